import { jobsApi } from '@taxi/domain/api/jobs';
import { ridesApi } from '@taxi/domain/api/rides';
import { found } from '@taxi/domain/common/refusals';
import { advanceJob } from '@taxi/domain/jobs/changes/advance';
import { completeJob, editCompletion } from '@taxi/domain/jobs/changes/complete';
import { handBack, markSeen, reportNoShow } from '@taxi/domain/jobs/changes/driver-reports';
import {
  correctStepTime,
  type Retiming,
  setStepTime,
  undoStep,
} from '@taxi/domain/jobs/changes/step-corrections';
import type { Transaction } from '../../db/database';
import type { Context } from '../../context';
import { jobChangeRoutes } from './change-route';
import { loadJob, loadTimeline } from '../../core/jobs/queries';

async function moveEvent(tx: Transaction, { change, retimed }: Retiming) {
  if (retimed) {
    const { id, jobId, at, claimedAt, timeFlag } = retimed;
    await tx.sql
      .updateTable('jobEvents')
      .set({ at, claimedAt, timeFlag })
      .where((row) => row.and({ jobId, id }))
      .execute();
  }
  return change;
}

/** Moving a job through its statuses, and what a driver reports on the way. */
export function registerRideRoutes(context: Context): void {
  const { api, jobs } = context;
  const route = jobChangeRoutes(context);

  route.decided(jobsApi.advance, (call, job) => advanceJob(call, job, call.body));
  route.decided(jobsApi.complete, (call, job) => completeJob(call, job, call.body));
  route.decided(jobsApi.editCompletion, (call, job) => editCompletion(call, job, call.body));
  route.decided(jobsApi.reportNoShow, (call, job) => reportNoShow(call, job, call.body));

  route.decided(ridesApi.undo, (call, job) => undoStep(call, job, call.body));
  route.decided(ridesApi.handBack, (call, job) => handBack(call, job, call.body));

  route.transacted(jobsApi.correctStepTime, async (call, job, tx) =>
    moveEvent(tx, correctStepTime(call, job, await loadTimeline(tx, job), call.body)),
  );
  route.transacted(ridesApi.setStepTime, async (call, job, tx) =>
    moveEvent(tx, setStepTime(call, job, await loadTimeline(tx, job), call.body)),
  );

  api.write(jobsApi.markSeen, async (call) => {
    const { tx, params } = call;
    await tx.sql.selectFrom('jobs').select('id').where('id', '=', params.id).forNoKeyUpdate().execute();
    const job = found(await loadJob(tx, params.id));
    await jobs.commitIn(tx, [markSeen(call, job, await loadTimeline(tx, job))]);
  });
}
