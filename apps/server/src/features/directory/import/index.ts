import { directoryApi } from '@taxi/domain/api/directory';
import { Refusal } from '@taxi/domain/common/refusals';
import { HOUR, type Instant, wallClock } from '@taxi/domain/common/time';
import type { ImportReport } from '@taxi/domain/directory/import-report';
import type { Provider, ProviderDetails } from '@taxi/domain/directory/provider';
import type { Context } from '../../../context';
import { lockOrganisation } from '../../../core/organisations';
import { loadDirectory } from '../../../core/providers';
import { type Limit, spend } from '../../../runtime/limits';
import { inSlices } from '../../../runtime/slices';
import { saveListedTariffs, tariffsFor } from '../../billing';
import { addProviders, countProviders, requireRoom, saveListed, zoneOf } from '../store';
import { asFormerlyListed } from './former-listings';
import { planImport, type Planned } from './plan';
import { readTable, type TableRow } from './read-table';

const FILES: Limit = { name: 'provider imports', max: 300, perMs: HOUR };
const MAX_PLANS = 50;

const idsOf = (providers: Provider[]) => providers.map(({ providerOrgId }) => providerOrgId);

/** `ids` are the providers', in order. */
const tariffsFromToday = (planned: Planned<ProviderDetails>[], ids: string[], now: Instant) =>
  ids.flatMap((providerOrgId, at) => {
    const { details, terms } = planned[at] ?? {};
    return details && terms ? { providerOrgId, terms, startsOn: wallClock(now, zoneOf(details)).date } : [];
  });

export function registerImport({ api, db, bus, organisations }: Context): void {
  /** Null if the directory grew or shrank meanwhile, as when two people import one file: the plan is then out of date. */
  async function tryToImport(orgId: string, table: TableRow[], isPreview: boolean, now: Instant) {
    const directory = await loadDirectory(db, orgId);
    const { additions, updates, report } = await planImport(
      table,
      [...directory, ...(await asFormerlyListed(db, orgId, directory))],
      await tariffsFor(db, idsOf(directory), orgId, now),
    );
    requireRoom(directory.length + additions.length);
    if (isPreview) return report;

    // In short transactions, so that nobody waits. An import that is cut short is finished by running it again.
    let size = directory.length;
    for await (const slice of inSlices(additions)) {
      const ids = await db.transaction(async (tx) => {
        await lockOrganisation(tx, orgId);
        if ((await countProviders(tx, orgId)) !== size) return null;
        const added = await addProviders(
          tx,
          orgId,
          slice.map(({ details }) => details),
          now,
        );
        await saveListedTariffs(tx, orgId, tariffsFromToday(slice, added, now));
        return added;
      });
      if (!ids) return null;
      size += ids.length;
    }
    for await (const slice of inSlices(updates, 100)) {
      const providers = slice.map(({ details }) => details);
      await db.transaction(async (tx) => {
        await saveListed(tx, organisations, orgId, providers);
        await saveListedTariffs(tx, orgId, tariffsFromToday(slice, idsOf(providers), now));
      });
    }
    for (const topic of ['links', 'billing'] as const) bus.publish('changed', { topic, orgIds: [orgId] });
    return report;
  }

  // The work is done before the route's own transaction, which only keeps the answer for a repeat.
  const reports = new WeakMap<object, ImportReport>();
  api.write(
    directoryApi.import,
    ({ request }) => {
      const report = reports.get(request);
      return report ? Promise.resolve(report) : Promise.reject(new Refusal('unavailable'));
    },
    {
      async before({ actor, query, body, now, request }) {
        await spend(db, FILES, actor.orgId, now);
        const table = await readTable(Buffer.from(body));
        for (let plans = 0; plans < MAX_PLANS && !reports.has(request); plans++) {
          const report = await tryToImport(actor.orgId, table, query.preview === 'true', now);
          if (report) reports.set(request, report);
        }
      },
    },
  );
}
