import type { WebhookPayload, WebhookType } from '@taxi/domain/api/partners';
import type { JobChange } from '@taxi/domain/jobs/changes/change';
import { JobStatus } from '@taxi/domain/jobs/status';
import { jobAsSeenBy, type Side } from '@taxi/domain/jobs/visibility';
import type { Context } from '../../../context';
import type { Tables } from '../../../db/tables';
import { newId } from '../../../runtime/secrets';
import type { TaskRow } from '../../../runtime/tasks';
import type { Consequences } from '../../../core/jobs/store';
import type { SendTask } from './sender';
import type { Subscriptions } from './subscriptions';

/** One change can pass through two statuses, as when an owner-driver accepts a job and takes it. */
function typesOf({ events }: JobChange): WebhookType[] {
  const statuses = events
    .filter(({ type }) => type === 'status')
    .map(({ toValue }) => JobStatus.parse(toValue));
  return statuses.length > 0 ? statuses.map((status) => `job.${status}` as const) : ['job.updated'];
}

function queued(
  change: JobChange,
  webhookIds: Record<Side, string[]>,
  sendTask: SendTask,
): Consequences | undefined {
  if (webhookIds.assistance.length + webhookIds.provider.length === 0) return undefined;
  const { id: jobId, caseRef, version: jobVersion, updatedAt: createdAt } = change.after;
  const unsent = {
    state: 'pending',
    attempts: 0,
    responseStatus: null,
    failure: null,
    attemptedAt: null,
    waitsFor: null,
  } as const;
  const webhookDeliveries: Tables['webhookDeliveries'][] = [];
  const tasks: TaskRow[] = [];

  for (const type of typesOf(change)) {
    for (const side of ['assistance', 'provider'] as const) {
      for (const webhookId of webhookIds[side]) {
        const payload: WebhookPayload = {
          type,
          timestamp: createdAt,
          data: { job: jobAsSeenBy(side, change.after) },
        };
        const delivery = {
          ...unsent,
          id: newId(),
          webhookId,
          jobId,
          jobVersion,
          caseRef,
          type,
          createdAt,
          nextAttemptAt: createdAt,
        };
        const task = sendTask(delivery);
        tasks.push(task);
        webhookDeliveries.push({ ...delivery, taskId: task.id, body: JSON.stringify(payload) });
      }
    }
  }
  return { rows: { webhookDeliveries, tasks } };
}

/** Writes the deliveries of each new version of a job in the same statement as that version. */
export function registerOutbox({ jobs }: Context, subscriptions: Subscriptions, sendTask: SendTask): void {
  jobs.addEffect(async (change, executor) => {
    if (change.after === change.before) return undefined;
    const webhooksOf = async (orgId: string | null) =>
      (orgId ? await subscriptions.get(orgId, executor) : []) ?? [];
    const assistance = await webhooksOf(change.after.assistanceOrgId);
    const provider = await webhooksOf(change.after.providerOrgId);
    return queued(change, { assistance, provider }, sendTask);
  });
}
