import { jobsApi } from '@taxi/domain/api/jobs';
import type { JobStatus } from '@taxi/domain/jobs/status';
import { eventually } from '../../apps/server/test/waiting';
import type { Team } from './world';

/** The job as the server has it now. */
export const readJob = ({ dispatcher }: Team, { id }: { id: string }) =>
  dispatcher.api(jobsApi.get, { params: { id } });

/** Waits until the server has the job in that status, and answers it. */
export const reaches = (team: Team, job: { id: string }, status: JobStatus) =>
  eventually(async () => {
    const current = await readJob(team, job);
    if (current.status !== status) throw new Error(`The job is ${current.status}, not ${status}.`);
    return current;
  });
