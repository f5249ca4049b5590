import { trackingApi } from '@taxi/domain/api/tracking';
import { enforce, found } from '@taxi/domain/common/refusals';
import { addMs, DAY, type Instant } from '@taxi/domain/common/time';
import { actionRefusal } from '@taxi/domain/jobs/actions';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { canSeeJob } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import { linkExpiry } from '@taxi/domain/tracking/passenger-view';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { forEachSliceOf, type Slice } from '../../db/table-slices';
import { spend } from '../../runtime/limits';
import { hashSecret, newLinkToken } from '../../runtime/secrets';
import { loadJob, visibleTo } from '../../core/jobs/queries';

const LINKS_PER_JOB = { name: 'tracking links', max: 100, perMs: DAY };

/** The same request at the providers before or after this one, nearest first. */
async function chainFrom(
  executor: Executor,
  job: JobRecord,
  way: 'previousJobId' | 'nextJobId',
): Promise<JobRecord[]> {
  const neighbour = job[way] && (await loadJob(executor, job[way]));
  return neighbour ? [neighbour, ...(await chainFrom(executor, neighbour, way))] : [];
}

// A company's link follows its request to the next provider. A provider's does not, or it would learn of that one.
const FOLLOW_LINK = `with recursive chain (id, follows, forwards) as (
    select job_id, org_id = assistance_org_id, 0 from tracking_links join jobs on jobs.id = job_id where token_hash = $1
    union all
    select next_job_id, true, forwards + 1 from chain join jobs using (id) where follows and next_job_id is not null
  ) select id from chain order by forwards desc limit 1`;

export async function trackedJob(executor: Executor, token: string, now: Instant): Promise<JobRecord> {
  const [last] = await executor.prepared<{ id: string }>(FOLLOW_LINK, [hashSecret(token)]);
  const job = found(last && (await loadJob(executor, last.id)));
  return found(now < linkExpiry(job) ? job : null);
}

export async function makeLink(
  { publicUrl }: Context['config'],
  executor: Executor,
  jobId: string,
  orgId: string,
) {
  const token = newLinkToken();
  await executor.sql
    .insertInto('trackingLinks')
    .values({ tokenHash: hashSecret(token), jobId, orgId })
    .execute();
  return { token, url: `${publicUrl}/t/${token}` };
}

const moveForwarded = (slice: Slice) => sql`update tracking_links set job_id = next_job_id from jobs
  where ${slice} and jobs.id = job_id and org_id = assistance_org_id and next_job_id is not null`;
const deleteEnded = (slice: Slice, before: Instant) => sql`delete from tracking_links using jobs
  where ${slice} and jobs.id = job_id and closed_at < ${before} and (next_job_id is null or org_id = provider_org_id)`;

export function registerLinks({ api, db, jobs, config, clock, background }: Context): void {
  const onJob = {
    async isVisible(actor: Actor, id: string) {
      const job = await jobs.load(id);
      return Boolean(job && canSeeJob(actor, job));
    },
  };

  api.write(
    trackingApi.createLink,
    async ({ tx, actor, params, now }) => {
      const job = found(await loadJob(tx, params.id));
      enforce(actionRefusal(actor, job, 'shareTracking', now));
      await spend(tx, LINKS_PER_JOB, `${job.id} ${actor.orgId}`, now);
      return makeLink(config, tx, job.id, actor.orgId);
    },
    { ...onJob, isConfidential: true },
  );

  api.write(
    trackingApi.revokeLinks,
    async ({ tx, actor, params }) => {
      const job = visibleTo(actor, await loadJob(tx, params.id));
      const links = tx.sql.deleteFrom('trackingLinks');
      if (actor.orgId === job.providerOrgId) {
        await links.where('jobId', '=', job.id).where('orgId', '=', actor.orgId).execute();
        return;
      }
      const chain = [
        ...(await chainFrom(tx, job, 'previousJobId')),
        job,
        ...(await chainFrom(tx, job, 'nextJobId')),
      ];
      await links
        .where(
          'jobId',
          'in',
          chain.map(({ id }) => id),
        )
        .execute();
    },
    onJob,
  );

  background.addChore('delete dead tracking links', () =>
    forEachSliceOf(db, 'trackingLinks', async (slice) => {
      await moveForwarded(slice).execute(db.sql);
      await deleteEnded(slice, addMs(clock.now(), -DAY)).execute(db.sql);
    }),
  );
}
