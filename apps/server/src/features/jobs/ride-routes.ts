import { jobsApi } from '@taxi/domain/api/jobs';
import { found } from '@taxi/domain/common/refusals';
import { advanceJob } from '@taxi/domain/jobs/changes/advance';
import { completeJob, editCompletion } from '@taxi/domain/jobs/changes/complete';
import {
  correctStepTime,
  markSeen,
  reportLate,
  reportNoShow,
} from '@taxi/domain/jobs/changes/driver-reports';
import type { Context } from '../../context';
import { jobChangeRoutes } from './change-route';
import { loadJob, loadTimeline } from '../../core/jobs/queries';

/** Moving a job through its statuses, and what a driver reports on the way. */
export function registerRideRoutes(context: Context): void {
  const { api, jobs } = context;
  const route = jobChangeRoutes(context);

  route.decided(jobsApi.advance, (call, job) => advanceJob(call, job, call.body));
  route.decided(jobsApi.complete, (call, job) => completeJob(call, job, call.body));
  route.decided(jobsApi.editCompletion, (call, job) => editCompletion(call, job, call.body));
  route.decided(jobsApi.reportNoShow, (call, job) => reportNoShow(call, job, call.body));

  route.transacted(jobsApi.correctStepTime, async (call, job, tx) => {
    const { change, retimed } = correctStepTime(call, job, await loadTimeline(tx, job), call.body);
    if (retimed) {
      const { id, jobId, at, claimedAt, timeFlag } = retimed;
      await tx.sql
        .updateTable('jobEvents')
        .set({ at, claimedAt, timeFlag })
        .where((row) => row.and({ jobId, id }))
        .execute();
    }
    return change;
  });

  api.write(jobsApi.markSeen, async (call) => {
    const { tx, params } = call;
    await tx.sql.selectFrom('jobs').select('id').where('id', '=', params.id).forNoKeyUpdate().execute();
    const job = found(await loadJob(tx, params.id));
    await jobs.commitIn(tx, [markSeen(call, job, await loadTimeline(tx, job))]);
  });

  // Keyed by member like the other queued actions, so a repeat is still known after signing in again.
  api.handle(jobsApi.lateReport, async (call) => {
    await context.idempotently<null, unknown>(call.request, call.actor.id, {
      run: (receipt) =>
        jobs.change(
          call.params.id,
          (job) => reportLate(call, job, call.body),
          receipt && (() => receipt(null)),
        ),
      replay: () => null,
    });
    return { received: true as const };
  });
}
