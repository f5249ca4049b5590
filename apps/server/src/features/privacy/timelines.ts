import { type Job, JobEvent } from '@taxi/domain/jobs/model';
import type { Executor } from '../../db/database';

/** Many jobs' timelines in one query, each oldest first and as of the version given. */
export async function loadTimelines(
  { sql }: Executor,
  jobs: Pick<Job, 'id' | 'version'>[],
): Promise<Map<string, JobEvent[]>> {
  const versions = new Map(jobs.map(({ id, version }) => [id, version]));
  const timelines = new Map<string, JobEvent[]>(jobs.map(({ id }) => [id, []]));
  const rows = await sql
    .selectFrom('jobEvents')
    .select([...JobEvent.keyof().options, 'jobVersion'])
    .where((row) => row('jobId', '=', row.fn.any(row.val([...versions.keys()]))))
    .orderBy('jobVersion')
    .orderBy('id')
    .execute();
  for (const { jobVersion, ...event } of rows) {
    if (jobVersion <= (versions.get(event.jobId) ?? 0)) timelines.get(event.jobId)?.push(event);
  }
  return timelines;
}
