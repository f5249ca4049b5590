import type { Endpoint } from '@taxi/domain/api/endpoint';
import { jobsApi } from '@taxi/domain/api/jobs';
import { messagesApi } from '@taxi/domain/api/messages';
import type { RefusalCode } from '@taxi/domain/common/refusals';
import { linkActor, linkReach } from '@taxi/domain/job-links/reach';
import { LINK_ROUTES } from '@taxi/domain/job-links/routes';
import { providerKnowsClient } from '@taxi/domain/privacy/provider-copy';
import type { Executor } from '../db/database';
import type { Clock } from '../runtime/clock';
import { hashSecret, isLinkToken } from '../runtime/secrets';
import type { Caller } from './callers';
import { loadJob } from './jobs/queries';
import { noAccountEmail } from './organisations';

declare module '../db/tables' {
  interface Tables {
    jobLinks: { tokenHash: string; jobId: string };
  }
}

export interface LinkCaller extends Caller {
  /** Why the link may not use this route on the thing in its path, or null when it may. */
  refusalAt(endpoint: Endpoint, id: string | undefined): RefusalCode | null;
}

// A provider that has since signed up may give the job to someone with an account, whom no link may act as.
const FIND_LINK = `select job_id as "jobId", (
    select members.id from members join users on users.id = user_id where members.id = driver_id and email like $2
  ) as "driverId"
  from job_links join jobs on jobs.id = job_id where token_hash = $1`;

/** Turns a job's link into who is calling. Nothing is cached, so revoking and withdrawing hold at once. */
export async function identifyLink(
  executor: Executor,
  token: string,
  clock: Clock,
): Promise<LinkCaller | undefined> {
  if (!isLinkToken(token)) return undefined;
  const tokenHash = hashSecret(token);
  const [link] = await executor.prepared<{ jobId: string; driverId: string | null }>(FIND_LINK, [
    tokenHash,
    noAccountEmail('%'),
  ]);
  const job = link && (await loadJob(executor, link.jobId));
  if (!job) return undefined;
  const reach = linkReach(job, clock.now());
  if (reach === 'nothing') return undefined;

  return {
    id: job.id,
    credentialId: job.id,
    tokenHash,
    userId: null,
    actor: linkActor(job, link.driverId),
    refusalAt(endpoint, id) {
      if (id !== undefined && id.toLowerCase() !== job.id) return 'not_found';
      if (reach === 'late_report') return endpoint === jobsApi.lateReport ? null : 'not_found';
      // A message may name the client.
      if (endpoint === messagesApi.list && !providerKnowsClient(job)) return 'forbidden';
      return LINK_ROUTES.has(endpoint) ? null : 'forbidden';
    },
  };
}
