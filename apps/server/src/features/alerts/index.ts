import { alertsApi } from '@taxi/domain/api/jobs';
import { addMs, DAY } from '@taxi/domain/common/time';
import { Alert } from '@taxi/domain/jobs/alerts';
import type { Context } from '../../context';
import { expireRows } from '../../db/table-slices';
import { alertsAsKeptBy } from '../../core/jobs/provider-copies';
import { pageFrom, readCursor, TimeAndId } from '../../db/paging';
import { registerOpenAlerts } from './open-alerts';
import { registerOwnersTurn } from './owners-turn';

const LISTED_MS = DAY;
/** One that nobody has dealt with must outlast a long weekend. */
const KEPT_MS = 7 * DAY;

export function registerAlerts(context: Context): void {
  const { api, db, clock, background } = context;
  registerOpenAlerts(context);
  registerOwnersTurn(context);

  api.handle(alertsApi.list, async ({ actor, query: { limit, cursor }, now }) => {
    const position = cursor ? readCursor(TimeAndId, cursor) : null;
    const newest = db.sql
      .selectFrom('alerts')
      .select(Alert.keyof().options)
      .where('createdAt', '>', addMs(now, -LISTED_MS))
      .where('exceptMemberId', 'is distinct from', actor.id)
      .where((row) =>
        position ? row(row.refTuple('createdAt', 'id'), '<', row.tuple(...position)) : row.lit(true),
      )
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(limit + 1);

    // Two short walks of an index, where one query with an `or` would read the whole day.
    const personal = newest.where('memberId', '=', actor.id);
    const byRole = newest
      .where('orgId', '=', actor.orgId)
      .where('role', '=', actor.role === 'operator' ? 'operator' : 'dispatcher');
    const alerts = db.sql.selectFrom(personal.as('personal')).selectAll();
    const rows = await (
      actor.role === 'driver' ? alerts : alerts.union(db.sql.selectFrom(byRole.as('byRole')).selectAll())
    )
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .execute();
    return pageFrom(await alertsAsKeptBy(db, actor.orgId, rows), limit, ({ createdAt, id }) => [
      createdAt,
      id,
    ]);
  });

  background.addChore('expire alerts', () =>
    expireRows(db, 'alerts', 'createdAt', addMs(clock.now(), -KEPT_MS)),
  );
}
