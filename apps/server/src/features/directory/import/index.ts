import { directoryApi } from '@taxi/domain/api/directory';
import { Refusal } from '@taxi/domain/common/refusals';
import { HOUR, type Instant } from '@taxi/domain/common/time';
import type { ImportReport } from '@taxi/domain/directory/import-report';
import type { Context } from '../../../context';
import { lockOrganisation } from '../../../core/organisations';
import { loadDirectory } from '../../../core/providers';
import { type Limit, spend } from '../../../runtime/limits';
import { inSlices } from '../../../runtime/slices';
import { addProviders, countProviders, requireRoom, saveListed } from '../store';
import { asFormerlyListed } from './former-listings';
import { planImport } from './plan';
import { readTable, type TableRow } from './read-table';

const FILES: Limit = { name: 'provider imports', max: 300, perMs: HOUR };
const MAX_PLANS = 50;

export function registerImport({ api, db, bus, organisations }: Context): void {
  /** Null if the directory grew or shrank meanwhile, as when two people import one file: the plan is then out of date. */
  async function tryToImport(orgId: string, table: TableRow[], isPreview: boolean, now: Instant) {
    const directory = await loadDirectory(db, orgId);
    const { additions, updates, report } = await planImport(table, [
      ...directory,
      ...(await asFormerlyListed(db, orgId, directory)),
    ]);
    requireRoom(directory.length + additions.length);
    if (isPreview) return report;

    // In short transactions, so that nobody waits. An import that is cut short is finished by running it again.
    let size = directory.length;
    for await (const slice of inSlices(additions)) {
      const ids = await db.transaction(async (tx) => {
        await lockOrganisation(tx, orgId);
        return (await countProviders(tx, orgId)) === size ? addProviders(tx, orgId, slice, now) : null;
      });
      if (!ids) return null;
      size += ids.length;
    }
    for await (const slice of inSlices(updates, 100))
      await db.transaction((tx) => saveListed(tx, organisations, orgId, slice));
    bus.publish('changed', { topic: 'links', orgIds: [orgId] });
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
