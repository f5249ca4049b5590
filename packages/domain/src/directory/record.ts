import { arrivalDueAt, unansweredAt } from '../jobs/attention';
import type { Job } from '../jobs/model';
import type { ProviderRecord } from './ranking';

// The ranking and the scorecard both judge a provider by these rules.

export const CONDUCT_TIMES = [
  'createdAt',
  'scheduledAt',
  'statusAt',
  'acceptedAt',
  'promisedAt',
  'onSiteAt',
] as const;
export const CONDUCT_FIELDS = [
  'providerOrgId',
  'status',
  'cancelledBy',
  'cancelOutcome',
  'lateAcceptedAt',
  'nextJobId',
  ...CONDUCT_TIMES,
] as const;
export type JudgedJob = Pick<Job, (typeof CONDUCT_FIELDS)[number]>;

/** A request that is called off sooner than this was not ignored. */
const FAIR_TIME_TO_ANSWER_MIN = 10;

/** `dropped` is accepted and then cancelled by the provider, with no fault of the client's. */
export type Conduct = 'taken' | 'rejected' | 'ignored' | 'dropped';

/** What the provider did with a request. Null if it can still answer, or had no time to. */
export function conductOf(job: JudgedJob): Conduct | null {
  if (job.status === 'rejected') return 'rejected';
  if (job.acceptedAt !== null) {
    const isDropped = job.cancelledBy === 'dispatcher' && !job.cancelOutcome && !job.lateAcceptedAt;
    return isDropped ? 'dropped' : 'taken';
  }
  if (job.status !== 'cancelled') return null;
  return job.nextJobId !== null || job.statusAt >= unansweredAt(job, FAIR_TIME_TO_ANSWER_MIN)
    ? 'ignored'
    : null;
}

export const cameOnTime = (job: JudgedJob): boolean =>
  job.onSiteAt !== null && job.onSiteAt <= arrivalDueAt(job);

export function recordOf(jobs: readonly JudgedJob[]): ProviderRecord | null {
  const offered = jobs.map(conductOf).filter((conduct) => conduct !== null);
  if (offered.length === 0) return null;
  return {
    offered: offered.length,
    taken: offered.filter((conduct) => conduct === 'taken').length,
    arrived: jobs.filter(({ onSiteAt }) => onSiteAt !== null).length,
    onTime: jobs.filter(cameOnTime).length,
  };
}
