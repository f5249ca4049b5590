import { isDeepStrictEqual } from 'node:util';
import type { TariffTerms } from '@taxi/domain/billing/tariff';
import {
  type ImportReport,
  reasonFor,
  type RowFault,
  type RowProblem,
} from '@taxi/domain/directory/import-report';
import type { NewProvider, Provider, ProviderDetails } from '@taxi/domain/directory/provider';
import { groupBy, inSlices } from '../../../runtime/slices';
import { changed, detailsOf, zoneOf } from '../store';
import { type Identity, identityOf, isRepeat, LIKENESSES, shareBase } from './identity';
import { type Prices, repriced } from './prices';
import { readProvider } from './provider-row';
import type { TableRow } from './read-table';

const ROWS_PER_TURN = 50;
const BASE_COLUMNS = ['town', 'address', 'lat', 'position'] as const;

type Where = Pick<RowProblem, 'row' | 'sheet' | 'name'>;

interface Entry {
  where: Where;
  given: NewProvider;
  prices: Prices;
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
      const { provider: given, prices, warnings } = read;
      const identity = identityOf(given);
      const namesakes = byName.get(identity.name) ?? [];
      const earlier = namesakes.find((other) => isRepeat(identity, other.identity));
      if (earlier) {
        skipped.push(problem(where, { code: 'repeated', value: String(earlier.where.row) }));
        continue;
      }
      // A plain list of phones is taken as it is. In a file with bases, a blank one is an oversight.
      const lacksBase = !identity.base && BASE_COLUMNS.some((column) => row.header.places[column]);
      const entry = { where, given, prices, identity, warnings, lacksBase };
      entries.push(entry);
      if (!lacksBase) byName.set(identity.name, [...namesakes, entry]);
    }
  }
  return { entries, skipped };
}

const byContact = <Holder extends { identity: Identity }>(holders: Holder[]) =>
  groupBy(
    holders.flatMap((holder) => holder.identity.contacts.map((contact) => ({ contact, holder }))),
    ({ contact }) => contact,
  );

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

  // A provider was renamed if a contact is its alone, in the file and in the directory. Many share a switchboard.
  const [listed, filed] = [byContact(known), byContact(entries)];
  for (const [contact, [row, ...otherRows]] of filed) {
    const [own, ...others] = listed.get(contact) ?? [];
    if (!row || !own || otherRows.length + others.length > 0) continue;
    const [entry, like] = [row.holder, own.holder];
    if (!entry.match && !like.isTaken && shareBase(entry.identity, like.identity))
      [like.isTaken, entry.match] = [true, like.provider];
  }
}

export interface Planned<Details> {
  details: Details;
  /** Its new tariff. */
  terms?: TariffTerms;
}

/** What importing these rows into this directory would do. */
export async function planImport(
  table: TableRow[],
  directory: Provider[],
  tariffs: Map<string, TariffTerms | null>,
) {
  const { entries, skipped } = await readEntries(table);
  await findMatches(entries, directory);

  const additions: Planned<ProviderDetails>[] = [];
  const updates: Planned<Provider>[] = [];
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
      const details = update ?? detailsOf(given);
      const inForce = match && tariffs.get(match.providerOrgId);
      const terms = repriced(inForce, entry.prices, zoneOf(details));
      if (!inForce && !terms && Object.values(entry.prices).some(Boolean))
        warnings.push(problem(where, { code: 'no_day_rate' }));
      if (match && !terms && isDeepStrictEqual(update, match)) continue;
      if (update) updates.push({ details: update, terms });
      else additions.push({ details, terms });
      const { phone, email, baseLabel, radiusKm } = details;
      const formerName = match?.name === details.name ? undefined : match?.name;
      changes.push({
        ...where,
        isNew: !match,
        formerName,
        phone,
        email,
        baseLabel,
        radiusKm,
        dayRateEur: terms?.dayRateEur,
      });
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
