import { Refusal } from '@taxi/domain/common/refusals';
import { type Instant, later, SECOND } from '@taxi/domain/common/time';
import { demandOf } from '@taxi/domain/directory/fit';
import { firstChoice } from '@taxi/domain/directory/ranking';
import { mayDo } from '@taxi/domain/jobs/actions';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { systemActor } from '@taxi/domain/orgs/access';
import { tripOf } from '@taxi/domain/roads/quote';
import type { Context } from '../../context';
import { rankProviders } from '../directory';
import { forwarding } from '../jobs';
import { forwardsAutomatically } from './settings';

async function nextProviderId(context: Context, companyId: string, job: JobRecord, now: Instant) {
  const { sql } = context.db;
  const tried = [job.providerOrgId, ...job.triedProviderIds];
  const demand = { ...demandOf(job, now), at: later(job.scheduledAt, now) };
  const [ranked, byHandOnly, triedWithArea] = await Promise.all([
    rankProviders(context, companyId, demand, tripOf(job), now),
    sql
      .selectFrom('linkEscalations')
      .select('providerOrgId')
      .where((row) => row.and({ assistanceOrgId: companyId, takesForwarded: false }))
      .execute(),
    sql
      .selectFrom('providerProfiles')
      .select('providerOrgId')
      .where('providerOrgId', 'in', tried)
      .where('baseLat', 'is not', null)
      .execute(),
  ]);
  const passedOver = new Set([...tried, ...byHandOnly.map(({ providerOrgId }) => providerOrgId)]);
  const left = ranked.filter(({ providerOrgId }) => !passedOver.has(providerOrgId));
  // A company that works from a list with no areas keeps its list. A request placed by area stays within areas.
  return firstChoice(left, { mayLackArea: triedWithArea.length === 0 })?.providerOrgId;
}

/** Sends a request to the next of the ranking, if its company wants that. With nobody left, it tells the operators. */
export async function forwardAutomatically(context: Context, job: JobRecord) {
  const { db, jobs, alerts, clock } = context;
  if (!job.assistanceOrgId || !(await forwardsAutomatically(db, job.assistanceOrgId))) return undefined;
  const act = { actor: systemActor(job.assistanceOrgId), now: clock.now() };
  if (!mayDo(act.actor, job, 'forward', act.now)) return undefined;

  const providerOrgId = await nextProviderId(context, job.assistanceOrgId, job, act.now);
  if (!providerOrgId) {
    await alerts.raiseOnce('nobody_left', job, job.status);
    return undefined;
  }
  try {
    await db.transaction(async (tx) =>
      jobs.commitIn(tx, await forwarding(context, tx, act, job, { providerOrgId, version: job.version })),
    );
    return undefined;
  } catch (error) {
    // The job or the link changed at that instant; the next run decides on what is then true.
    if (error instanceof Refusal) return { retryAfterMs: SECOND };
    throw error;
  }
}

export function registerForwardOnRejection(context: Context): void {
  const { jobs, tasks } = context;
  const afterRejection = tasks.define<{ jobId: string }>('escalation.rejected', async ({ jobId }) => {
    const job = await jobs.load(jobId);
    return job?.needsTaxi ? forwardAutomatically(context, job) : undefined;
  });

  jobs.addEffect(({ before, after }) =>
    after.status === 'rejected' && before?.status === 'received'
      ? { rows: { tasks: [afterRejection({ jobId: after.id })] } }
      : undefined,
  );
}
