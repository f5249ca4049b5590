import { Refusal } from '@taxi/domain/common/refusals';
import { SECOND } from '@taxi/domain/common/time';
import { nextProviderId } from '@taxi/domain/escalation/settings';
import { mayDo } from '@taxi/domain/jobs/actions';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { systemActor } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';

import { forwarding } from '../jobs';
import { forwardsAutomatically, loadProviders } from './settings';

/** Sends a request down its company's list, if the company wants that and someone is left to try. */
export async function forwardAutomatically(context: Context, job: JobRecord) {
  const { db, jobs, clock } = context;
  if (!job.assistanceOrgId || !(await forwardsAutomatically(db, job.assistanceOrgId))) return undefined;
  const act = { actor: systemActor(job.assistanceOrgId), now: clock.now() };
  if (!mayDo(act.actor, job, 'forward', act.now)) return undefined;

  const providerOrgId = nextProviderId(job, await loadProviders(db, job.assistanceOrgId));
  if (!providerOrgId) return undefined;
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
