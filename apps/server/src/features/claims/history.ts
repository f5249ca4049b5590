import { type Instant, MINUTE, msBetween, SECOND } from '@taxi/domain/common/time';
import { isRide, JobStatus } from '@taxi/domain/jobs/status';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Context } from '../../context';
import { loadJobs } from '../../core/jobs/queries';
import { bulkWrite } from '../../db/bulk-write';
import type { Transaction } from '../../db/database';
import { type Handover, handOverLedgers } from '../billing';
import { searchRows } from '../jobs';

/** Few, since each brings hundreds of positions. */
const JOBS_AT_ONCE = 2;
const LONGEST_RUN_MS = 20 * SECOND;
const RIDE_STATUSES = JobStatus.options.filter(isRide);

const NEXT_JOBS = `select id from jobs where provider_org_id = $1 and status <> all($2)
  order by created_at desc limit ${JOBS_AT_ONCE} for no key update`;

// From here on, $1 is the record, $2 the provider and $3 the jobs that move.
const holdsOne = (column: string) =>
  `exists (select from jobs where jobs.id = any($3::uuid[]) and ${column} = old.id and closed_at is null)`;
const twinOf = (member: string) =>
  `coalesce((select twin.id from members old join members twin using (user_id)
    where old.id = ${member} and old.org_id = $1 and twin.org_id = $2), ${member})`;

/** Columns beside a `job_id` that name the job's provider, or one of its drivers. Add a new table's here. */
const PROVIDER_COLUMNS = { tracking_links: 'org_id', job_messages: 'provider_org_id', job_photos: 'org_id' };
const DRIVER_COLUMNS = { job_events: 'actor_id', completions: 'entered_by', ride_spans: 'driver_id' };

// A job's driver and car must be its provider's own, so each gets a twin there, active only if it still has work.
const MOVES = [
  `update members old set active = false, on_duty = false where org_id = $1 and org_id <> $2 and ${holdsOne('driver_id')}`,
  `insert into members (id, user_id, org_id, role, is_admin, drives, display_name, phone, on_duty, active)
    select gen_random_uuid(), user_id, $2, role, false, drives, display_name, phone, false, ${holdsOne('driver_id')}
    from members old where org_id = $1
    on conflict (user_id, org_id) do update set active = true where excluded.active`,
  `insert into vehicles (id, org_id, plate, plate_key, model, licence_number, licence_town, seats, active)
    select gen_random_uuid(), $2, plate, plate_key, model, licence_number, licence_town, seats, ${holdsOne('vehicle_id')}
    from vehicles old where org_id = $1 on conflict do nothing`,
  // Positions are indexed by driver and time, so each job's are looked for within its own days.
  `update location_pings set member_id = ${twinOf('member_id')} where ctid = any(array(
    select ping.place from jobs, members old, lateral (
      select ctid as place from location_pings where member_id = old.id and job_id = jobs.id
        and at between jobs.created_at and coalesce(jobs.closed_at + interval '1 day', 'infinity') offset 0
    ) ping
    where jobs.id = any($3::uuid[]) and old.org_id = $1))`,
  `update jobs set provider_org_id = $2, version = version + 1, by_link = by_link and closed_at is null,
      driver_id = ${twinOf('driver_id')},
      vehicle_id = (select twin.id from vehicles old join vehicles twin using (plate_key)
        where old.id = vehicle_id and twin.org_id = $2)
    where id = any($3::uuid[])`,
  ...Object.entries(PROVIDER_COLUMNS).map(
    ([table, column]) =>
      `update ${table} set ${column} = $2 where ${column} = $1 and job_id = any($3::uuid[])`,
  ),
  ...Object.entries(DRIVER_COLUMNS).map(
    ([table, column]) => `update ${table} set ${column} = ${twinOf(column)} where job_id = any($3::uuid[])`,
  ),
];

/** Moves a record's jobs, newest first and a few at a time. A ride under way is left in peace until it ends. */
export function defineHistoryMove({ db, bus, tasks, clock }: Context) {
  async function moveSome(tx: Transaction, handover: Handover, now: Instant): Promise<number> {
    const { from, to } = handover;
    const ids = (await tx.prepared<{ id: string }>(NEXT_JOBS, [from, RIDE_STATUSES])).map(({ id }) => id);
    if (ids.length === 0) return 0;
    await handOverLedgers(tx, handover, ids, now);
    for (const statement of MOVES) await tx.prepared(statement, [from, to, ids]);

    const moved = await loadJobs(tx, ids);
    await bulkWrite(tx, moved.map(searchRows));
    for (const job of moved) if (!job.closedAt) tx.afterCommit(() => bus.publish('job', job));
    return ids.length;
  }

  return tasks.define<Handover>('claims.move-history', async (handover, { createdAt }) => {
    const { companyId, from, to } = handover;
    const startedAt = performance.now();
    let hasMoved = false;
    while (await db.transaction((tx) => moveSome(tx, handover, clock.now()))) {
      hasMoved = true;
      if (performance.now() - startedAt > LONGEST_RUN_MS) break;
      await letOthersRun();
    }
    if (hasMoved) {
      bus.publish('changed', { topic: 'all', orgIds: [companyId, to] });
      return { retryAfterMs: SECOND };
    }
    const [left] = await db.prepared('select from jobs where provider_org_id = $1 limit 1', [from]);
    // An order that was on its way during the claim may yet land on the record.
    return left || msBetween(createdAt, clock.now()) < MINUTE ? { retryAfterMs: MINUTE } : undefined;
  });
}
