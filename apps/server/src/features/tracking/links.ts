import { randomBytes } from 'node:crypto';
import { trackingApi } from '@taxi/domain/api/tracking';
import { enforce, found } from '@taxi/domain/common/refusals';
import { addMs, DAY, type Instant } from '@taxi/domain/common/time';
import { actionRefusal } from '@taxi/domain/jobs/actions';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { canSeeJob } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import { linkExpiry } from '@taxi/domain/tracking/passenger-view';
import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { spend } from '../../runtime/limits';
import { hashSecret } from '../../runtime/secrets';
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

/** A company's link follows its request to the next provider. A provider's does not, or it would learn of that one. */
export async function trackedJob(executor: Executor, token: string, now: Instant): Promise<JobRecord> {
  const [link] = await executor.prepared<{ jobId: string; orgId: string }>(
    'select job_id as "jobId", org_id as "orgId" from tracking_links where token_hash = $1',
    [hashSecret(token)],
  );
  const first = found(link && (await loadJob(executor, link.jobId)));
  const followsChain = link?.orgId === first.assistanceOrgId;
  const job = (followsChain && (await chainFrom(executor, first, 'nextJobId')).at(-1)) || first;
  return found(now < linkExpiry(job) ? job : null);
}

const MOVE_FORWARDED = `update tracking_links link set job_id = next_job_id from jobs
  where jobs.id = job_id and link.org_id = assistance_org_id and next_job_id is not null`;
const DELETE_ENDED = `delete from tracking_links link using jobs
  where jobs.id = job_id and closed_at < $1 and (next_job_id is null or link.org_id = provider_org_id)`;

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
      // Hexadecimal, because messaging apps cut a trailing dash or underscore off a link.
      const token = randomBytes(16).toString('hex');
      const link = { tokenHash: hashSecret(token), jobId: job.id, orgId: actor.orgId };
      await tx.sql.insertInto('trackingLinks').values(link).execute();
      return { token, url: `${config.publicUrl}/t/${token}` };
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

  background.addChore('delete dead tracking links', async () => {
    await db.prepared(MOVE_FORWARDED, []);
    await db.prepared(DELETE_ENDED, [addMs(clock.now(), -DAY)]);
  });
}
