import { isDeepStrictEqual } from 'node:util';
import {
  type ImportReport,
  reasonFor,
  type RowFault,
  type RowProblem,
} from '@taxi/domain/directory/import-report';
import type { NewProvider, Provider, ProviderDetails } from '@taxi/domain/directory/provider';
import { groupBy, inSlices } from '../../../runtime/slices';
import { changed, detailsOf } from '../store';
import { type Identity, identityOf, isRepeat, LIKENESSES } from './identity';
import { readProvider } from './provider-row';
import type { TableRow } from './read-table';

const ROWS_PER_TURN = 50;
const BASE_COLUMNS = ['town', 'address', 'lat', 'position'] as const;

type Where = Pick<RowProblem, 'row' | 'sheet' | 'name'>;

interface Entry {
  where: Where;
  given: NewProvider;
  identity: Identity;
  warnings: RowFault[];
  lacksBase: boolean;
  match?: Provider;
}

const problem = (where: Where, fault: RowFault): RowProblem => ({
  ...where,
  ...fault,
  reason: reasonFor(fault),
});

async function readEntries(table: TableRow[]) {
  const entries: Entry[] = [];
  const skipped: RowProblem[] = [];
  const byName = new Map<string, Entry[]>();
  for await (const rows of inSlices(table, ROWS_PER_TURN)) {
    for (const row of rows) {
      const read = await readProvider(row);
      const where = { row: row.row, sheet: row.sheet, name: read.name };
      if ('fault' in read) {
        skipped.push(problem(where, read.fault));
        continue;
      }
      const { provider: given, warnings } = read;
      const identity = identityOf(given);
      const namesakes = byName.get(identity.name) ?? [];
      const earlier = namesakes.find((other) => isRepeat(identity, other.identity));
      if (earlier) {
        skipped.push(problem(where, { code: 'repeated', value: String(earlier.where.row) }));
        continue;
      }
      // A plain list of phones is taken as it is. In a file with bases, a blank one is an oversight.
      const lacksBase = !identity.base && BASE_COLUMNS.some((column) => row.header.places[column]);
      const entry = { where, given, identity, warnings, lacksBase };
      entries.push(entry);
      if (!lacksBase) byName.set(identity.name, [...namesakes, entry]);
    }
  }
  return { entries, skipped };
}

/** Gives each entry the provider that it is about, if there is one. No two get the same, unless it has an account. */
async function findMatches(entries: Entry[], directory: Provider[]): Promise<void> {
  const known: { provider: Provider; identity: Identity; isTaken?: true }[] = [];
  for await (const providers of inSlices(directory))
    known.push(...providers.map((provider) => ({ provider, identity: identityOf(provider) })));
  const byName = groupBy(known, ({ identity }) => identity.name);

  for (const isLike of LIKENESSES) {
    for await (const slice of inSlices(
      entries.filter(({ match }) => !match),
      ROWS_PER_TURN,
    )) {
      for (const entry of slice) {
        const like = byName
          .get(entry.identity.name)
          ?.find(({ identity, isTaken }) => !isTaken && isLike(entry.identity, identity));
        if (like) [like.isTaken, entry.match] = [true, like.provider];
      }
    }
  }

  // A provider that signs up chooses its own name.
  const accounts = new Map(
    known.flatMap(({ provider, identity }) =>
      provider.hasAccount ? identity.contacts.map((contact) => [contact, provider] as const) : [],
    ),
  );
  for (const entry of entries)
    entry.match ??= entry.identity.contacts.map((contact) => accounts.get(contact)).find(Boolean);
}

/** What importing these rows into this directory would do. */
export async function planImport(table: TableRow[], directory: Provider[]) {
  const { entries, skipped } = await readEntries(table);
  await findMatches(entries, directory);

  const additions: ProviderDetails[] = [];
  const updates: Provider[] = [];
  const warnings: RowProblem[] = [];
  const changes: ImportReport['changes'] = [];
  for await (const slice of inSlices(entries)) {
    for (const { where, given, match, lacksBase, ...entry } of slice) {
      if (match ? match.hasAccount : lacksBase) {
        skipped.push(
          problem(where, match ? { code: 'has_account', value: match.name } : { code: 'no_base' }),
        );
        continue;
      }
      warnings.push(...entry.warnings.map((warning) => problem(where, warning)));
      const update = match && changed(match, given);
      if (match && isDeepStrictEqual(update, match)) continue;
      const details = update ?? detailsOf(given);
      if (update) updates.push(update);
      else additions.push(details);
      const { phone, email, baseLabel, radiusKm } = details;
      changes.push({ ...where, isNew: !match, phone, email, baseLabel, radiusKm });
    }
  }

  const report: ImportReport = {
    added: additions.length,
    updated: updates.length,
    unchanged: table.length - changes.length - skipped.length,
    skipped: skipped.sort((a, b) => (a.sheet ?? '').localeCompare(b.sheet ?? '') || a.row - b.row),
    warnings,
    ignoredColumns: [
      ...new Set([...new Set(table.map(({ header }) => header))].flatMap(({ ignored }) => ignored)),
    ],
    changes,
  };
  return { additions, updates, report };
}
