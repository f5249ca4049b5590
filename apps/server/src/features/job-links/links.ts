import { jobLinksApi } from '@taxi/domain/api/job-links';
import { numberToDial } from '@taxi/domain/common/phone';
import { found } from '@taxi/domain/common/refusals';
import { addMs, DAY } from '@taxi/domain/common/time';
import { LINK_OUTLIVES_JOB_MS } from '@taxi/domain/job-links/reach';
import type { LinkNews } from '@taxi/domain/job-links/view';
import { type Act, eventOf, noted, permit } from '@taxi/domain/jobs/changes/change';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { canSeeJob, jobAsSeenBy } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { loadJob, visibleTo } from '../../core/jobs/queries';
import { loadProfile } from '../../core/providers';
import { chatNumber } from '../../core/texts/spending';
import type { Executor } from '../../db/database';
import { forEachSliceOf } from '../../db/table-slices';
import { spend } from '../../runtime/limits';
import { hashSecret, newLinkToken } from '../../runtime/secrets';
import { messageAbout } from './messages';
import { offerOf } from './offer';

const LINKS_PER_JOB = { name: 'provider links', max: 100, perMs: DAY };

/** Only the token's hash is kept, so each message carries a link of its own. */
export async function makeLink({ config }: Pick<Context, 'config'>, executor: Executor, jobId: string) {
  const token = newLinkToken();
  await executor.sql
    .insertInto('jobLinks')
    .values({ tokenHash: hashSecret(token), jobId })
    .execute();
  return { token, url: `${config.publicUrl}/j/${token}` };
}

export const linkNews = (act: Act<Actor | null>, job: JobRecord, news: LinkNews) =>
  noted(job, eventOf(act, 'job_link', { toValue: news }));

export async function providerContact(
  { organisations }: Pick<Context, 'organisations'>,
  executor: Executor,
  { providerOrgId }: JobRecord,
) {
  const { email, language } = await loadProfile(executor, providerOrgId);
  return { email, language, phone: found(await organisations.get(providerOrgId, executor)).phone };
}

export function registerLinks(context: Context): void {
  const { api, db, jobs, organisations, clock, background } = context;
  const onJob = {
    async isVisible(actor: Actor, id: string) {
      const job = await jobs.load(id);
      return Boolean(job && canSeeJob(actor, job));
    },
  };

  api.write(
    jobLinksApi.create,
    async (call) => {
      const { tx, params, now } = call;
      const job = found(await loadJob(tx, params.id));
      permit(call, job, 'shareJobLink');
      await spend(tx, LINKS_PER_JOB, job.id, now);
      const link = await makeLink(context, tx, job.id);
      await jobs.commitIn(tx, [linkNews(call, job, 'shared')]);
      const { language, phone } = await providerContact(context, tx, job);
      const { text } = messageAbout(job, language, { kind: 'offer', url: link.url });
      return { ...link, message: text, phone: chatNumber(phone) };
    },
    { ...onJob, isConfidential: true },
  );

  api.write(
    jobLinksApi.revoke,
    async (call) => {
      const { tx, actor, params } = call;
      const job = visibleTo(actor, await loadJob(tx, params.id));
      const links = tx.sql.deleteFrom('jobLinks').where('jobId', '=', job.id);
      const revoked = await links.returning('jobId').execute();
      if (revoked.length > 0) await jobs.commitIn(tx, [linkNews(call, job, 'revoked')]);
    },
    onJob,
  );

  api.handle(jobLinksApi.view, async ({ actor, now }) => {
    const job = found(await jobs.load(actor.linkedJobId));
    const seen = jobAsSeenBy('provider', job);
    const company = found(await organisations.get(found(job.assistanceOrgId)));
    return {
      now,
      job: seen,
      offer: offerOf(job),
      language: (await loadProfile(db, job.providerOrgId)).language,
      dial: { company: numberToDial(company.phone), client: numberToDial(seen.clientPhone) },
    };
  });

  background.addChore('delete dead job links', () =>
    forEachSliceOf(db, 'jobLinks', (slice) =>
      sql`delete from job_links using jobs
        where ${slice} and jobs.id = job_id and closed_at < ${addMs(clock.now(), -LINK_OUTLIVES_JOB_MS)}`.execute(
        db.sql,
      ),
    ),
  );
}
