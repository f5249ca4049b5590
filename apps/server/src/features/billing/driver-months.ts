import { driverMonthsApi } from '@taxi/domain/api/accounts';
import { EXPORT_TYPES } from '@taxi/domain/api/billing';
import {
  type DriverLine,
  driverLineOf,
  driverMonthOf,
  type DriverMonths,
} from '@taxi/domain/billing/driver-month';
import type { Month } from '@taxi/domain/billing/month';
import { enforce, found } from '@taxi/domain/common/refusals';
import { isPermitted } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';
import { ownedIn } from '../../core/organisations';
import type { Executor } from '../../db/database';
import { languageOf, sendFile } from '../../http/files';
import { loadClosings } from './candidates';
import { driverLinesTable, driversTable } from './exports/accounts';
import { WORDS } from './exports/words';
import { sheetOf, workbook } from './exports/workbook';
import { refreshScreens } from './refresh-screens';
import type { Scope } from './scope';
import { forEachEntry } from './statements';

const selectDrivers = ({ sql }: Executor, orgId: string, month: Month) =>
  sql
    .selectFrom('members')
    .select(['id as driverId', 'displayName as name', 'drives', 'active'])
    .select((member) =>
      member
        .selectFrom('driverShares')
        .select('percent')
        .whereRef('driverShares.driverId', '=', 'members.id')
        .where('fromMonth', '<=', month)
        .orderBy('fromMonth', 'desc')
        .limit(1)
        .as('sharePercent'),
    )
    .where('orgId', '=', orgId)
    .orderBy('displayName');

/** Made from the statements' own entries, so that the drivers' takings add up to the month's fares. */
async function readDriverMonths(
  executor: Executor,
  scope: Scope & { providerOrgId: string },
  month: Month,
): Promise<DriverMonths> {
  const [closing] = await loadClosings(executor, scope);
  const linesOf = new Map<string | null, DriverLine[]>();
  await forEachEntry(executor, scope, { from: month, to: month }, (entry, ledger) => {
    const lines = linesOf.get(ledger.job.driverId) ?? [];
    lines.push(driverLineOf(ledger, entry));
    linesOf.set(ledger.job.driverId, lines);
  });
  const members = await selectDrivers(executor, scope.providerOrgId, month).execute();
  const drivers = members
    .filter(({ driverId, drives, active }) =>
      scope.driverId ? driverId === scope.driverId : (drives && active) || linesOf.has(driverId),
    )
    .map(({ driverId, name, sharePercent }) => {
      const lines = (linesOf.get(driverId) ?? []).sort((a, b) => (a.at < b.at ? -1 : Number(a.at > b.at)));
      return driverMonthOf({ driverId, name, sharePercent }, lines);
    });
  return { month, closed: closing !== undefined && closing.closedThrough >= month, drivers };
}

export function registerDriverMonths({ api, db, bus }: Context): void {
  api.handle(driverMonthsApi.get, async (call) => {
    const { actor, caller, query } = call;
    const seesAll = isPermitted(caller, 'providerBilling');
    const driverId = query.driverId ?? (seesAll ? undefined : actor.id);
    enforce(seesAll || driverId === actor.id ? null : 'forbidden');
    const months = await readDriverMonths(db, { providerOrgId: actor.orgId, driverId }, query.month);
    if (query.format === 'json')
      return driverId ? months : { ...months, drivers: months.drivers.map((one) => ({ ...one, lines: [] })) };

    const words = WORDS[await languageOf(db, call)];
    const name = [words.drivers, query.month, driverId ? (months.drivers[0]?.name ?? '') : ''];
    const sheets = [sheetOf(driversTable(months, words)), sheetOf(driverLinesTable(months, words))];
    return sendFile(call.reply, { name, extension: 'xlsx', type: EXPORT_TYPES.xlsx }, workbook(sheets));
  });

  api.write(
    driverMonthsApi.setShare,
    async ({ tx, actor: { orgId }, params, body }) => {
      const member = selectDrivers(tx, orgId, body.fromMonth).where('id', '=', params.id);
      const { driverId } = found(await member.executeTakeFirst());
      await tx.sql
        .insertInto('driverShares')
        .values({ driverId, ...body })
        .onConflict((conflict) => conflict.columns(['driverId', 'fromMonth']).doUpdateSet(body))
        .execute();
      tx.afterCommit(() => refreshScreens(bus, [orgId]));
    },
    ownedIn(db, 'members'),
  );
}
