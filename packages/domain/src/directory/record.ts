import { arrivalDueAt } from '../jobs/attention';
import type { Job } from '../jobs/model';
import type { ProviderRecord } from './ranking';

export const RECORD_FIELDS = [
  'providerOrgId',
  'status',
  'cancelledBy',
  'nextJobId',
  'createdAt',
  'scheduledAt',
  'acceptedAt',
  'promisedAt',
  'onSiteAt',
] as const;
export type EndedJob = Pick<Job, (typeof RECORD_FIELDS)[number]>;

/** Rejected, or sent to another after it was ignored or dropped. A client who calls it off counts for nothing. */
const wasLetDown = ({ status, nextJobId, acceptedAt, cancelledBy }: EndedJob) =>
  status === 'rejected' || (nextJobId !== null && (acceptedAt === null || cancelledBy === 'dispatcher'));

export function recordOf(jobs: readonly EndedJob[]): ProviderRecord | null {
  const count = (test: (job: EndedJob) => boolean) => jobs.filter(test).length;
  const taken = count((job) => job.acceptedAt !== null && !wasLetDown(job));
  const offered = taken + count(wasLetDown);
  if (offered === 0) return null;
  return {
    offered,
    taken,
    arrived: count(({ onSiteAt }) => onSiteAt !== null),
    onTime: count((job) => job.onSiteAt !== null && job.onSiteAt <= arrivalDueAt(job)),
  };
}
