import type { Context } from '../../context';

const HAS_ACCOUNT = `select from organisations where id = $1
  and (listed_by is null or exists (select from merged_providers where record_id = $1))`;
const RELEASE_SOME = `update jobs set by_link = false, version = version + 1 where id = any (array(
    select id from jobs where provider_org_id = $1 and by_link and closed_at is not null limit 50
  )) returning id`;

/**
 * Once a provider has an account, the company no longer acts for it on a job that has ended: its figures are its own.
 * Returns the maker of the task that does this for a record's past jobs.
 */
export function defineRelease({ db, jobs, tasks, bus }: Context) {
  jobs.addAmendment(({ after, patch }, executor) =>
    after.byLink && patch?.closedAt
      ? executor
          .prepared(HAS_ACCOUNT, [after.providerOrgId])
          .then((rows) => (rows.length > 0 ? { byLink: false } : {}))
      : undefined,
  );

  return tasks.define<{ companyId: string; providerId: string }>(
    'claims.release',
    async ({ companyId, providerId }) => {
      if ((await db.prepared(RELEASE_SOME, [providerId])).length > 0) return { retryAfterMs: 1 };
      bus.publish('changed', { topic: 'all', orgIds: [companyId, providerId] });
      return undefined;
    },
  );
}
