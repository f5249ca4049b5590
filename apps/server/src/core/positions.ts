import { addMs, HOUR } from '@taxi/domain/common/time';
import type { JobRecord } from '@taxi/domain/jobs/model';
import type { Position } from '@taxi/domain/location/positions';
import { FIXES_TO_JUDGE, withoutWildFixes } from '@taxi/domain/location/wild-fixes';
import type { Executor } from '../db/database';

const FIELDS = `member_id as "memberId", job_id as "jobId", lat, lng, accuracy_m as "accuracyM", at`;
/** Two days of pings 30 seconds apart. */
const MAX_TRACE_POINTS = 6000;

/** Each member's newest believable fix, by the time of the fix. */
export async function latestPositions(
  executor: Executor,
  memberIds: string[],
): Promise<Map<string, Position>> {
  const positions = await executor.prepared<Position>(
    `select latest.* from unnest($1::uuid[]) member (id),
     lateral (
       select distinct on (at) ${FIELDS} from location_pings where member_id = member.id order by at desc limit ${FIXES_TO_JUDGE}
     ) latest order by at`,
    [memberIds],
  );
  const byMember = new Map<string, Position[]>();
  for (const fix of positions) byMember.set(fix.memberId, [...(byMember.get(fix.memberId) ?? []), fix]);
  return new Map([...byMember.values()].flatMap(withoutWildFixes).map((fix) => [fix.memberId, fix]));
}

/** Where the job's present driver has been on it, oldest first. Empty before they set off. */
export async function rideTrace(
  executor: Executor,
  job: JobRecord,
  limit = MAX_TRACE_POINTS,
): Promise<Position[]> {
  if (!job.driverId || !job.enRouteAt) return [];
  const newestFirst = await executor.prepared<Position>(
    `select ${FIELDS} from location_pings where member_id = $1 and job_id = $2 and at between $3 and $4 order by at desc limit $5`,
    [
      job.driverId,
      job.id,
      job.enRouteAt,
      job.closedAt ? addMs(job.closedAt, HOUR) : 'infinity',
      limit + FIXES_TO_JUDGE,
    ],
  );
  return withoutWildFixes(newestFirst.reverse()).slice(-limit);
}
