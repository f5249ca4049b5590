import { MAX_SHEETS_PER_FILE } from '@taxi/domain/api/route-sheets';
import { Refusal } from '@taxi/domain/common/refusals';
import { addMs, DAY, fromWallClock } from '@taxi/domain/common/time';
import { jobAsSeenBy, type Side, signatureAsSeenBy } from '@taxi/domain/jobs/visibility';
import type { Organisation } from '@taxi/domain/orgs/model';
import type { SheetJob } from '@taxi/domain/route-sheet/template';
import type { Executor } from '../../db/database';
import { inSlices } from '../../runtime/slices';
import { loadJobs, loadSignatures } from '../../core/jobs/queries';

const JOBS_PER_READ = 50;

/** These jobs in this order, read as they are needed. Too many are refused at once, before any is sent. */
export function sheetJobs(executor: Executor, side: Side, ids: string[]): AsyncIterable<SheetJob> {
  if (ids.length > MAX_SHEETS_PER_FILE) {
    throw new Refusal('too_large', { detail: `A file holds at most ${MAX_SHEETS_PER_FILE} route sheets.` });
  }
  return (async function* () {
    for await (const batch of inSlices(ids, JOBS_PER_READ)) {
      const jobs = await loadJobs(executor, batch);
      const signatures = await loadSignatures(executor, batch);
      jobs.sort((a, b) => batch.indexOf(a.id) - batch.indexOf(b.id));
      yield* jobs.map((job) => ({
        ...jobAsSeenBy(side, job),
        signature: signatureAsSeenBy(side, job, signatures.get(job.id)),
      }));
    }
  })();
}

/** The provider's jobs of that day that have a driver and were not called off for nothing. */
export async function jobsOfDay(
  { sql }: Executor,
  { id, timeZone }: Organisation,
  day: string,
): Promise<string[]> {
  const jobs = await sql
    .selectFrom('jobs')
    .select('id')
    .where('providerOrgId', '=', id)
    .where('scheduledAt', '>=', fromWallClock(day, '00:00', timeZone))
    .where('scheduledAt', '<', fromWallClock(addMs(day, DAY).slice(0, 10), '00:00', timeZone))
    .where('assignedAt', 'is not', null)
    .where((job) => job.or([job('status', '<>', 'cancelled'), job('cancelOutcome', 'is not', null)]))
    .orderBy('scheduledAt')
    .orderBy('id')
    .execute();
  return jobs.map((job) => job.id);
}
