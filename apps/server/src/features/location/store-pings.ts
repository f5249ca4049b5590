import { PING_SPACING_MS, type Position, spacedOut } from '@taxi/domain/location/positions';
import { asColumns } from '../../db/columns';
import type { Executor } from '../../db/database';

const SPACING = `interval '${PING_SPACING_MS} milliseconds'`;

// The ordered subquery keeps the plan on the index, however small the table was when it was planned.
const STORE = `insert into location_pings (member_id, at, job_id, lat, lng, accuracy_m)
  select member_id, at, job_id, lat, lng, accuracy_m from json_populate_recordset(null::location_pings, $1) fix
  where (
    select near.at from location_pings near
    where near.member_id = fix.member_id and near.at > fix.at - ${SPACING} and near.at < fix.at + ${SPACING}
      and near.job_id is not distinct from fix.job_id and near.is_tap is null
    order by near.at limit 1
  ) is null
  on conflict do nothing`;

/** Leaves out each fix that is too close in time to one already kept for its driver and job. */
export async function storePings(executor: Executor, batches: Position[][]): Promise<void> {
  const rows = spacedOut(batches.flat()).map((fix) => asColumns(fix, { keepNulls: false }));
  await executor.prepared(STORE, [JSON.stringify(rows)]);
}
