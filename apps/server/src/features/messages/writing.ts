import { messagesApi } from '@taxi/domain/api/messages';
import { enforce, found } from '@taxi/domain/common/refusals';
import { type Addition, additionRefusal } from '@taxi/domain/jobs/authorship';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { canSeeJob, sideOf } from '@taxi/domain/jobs/visibility';
import { type Message, MESSAGE_LIMITS } from '@taxi/domain/messages/model';
import { alertKindOf, messageAsSeenBy, type MessageDraft, newMessage } from '@taxi/domain/messages/rules';
import type { Actor } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';
import { loadJobToAddTo } from '../../core/jobs/additions';
import type { Transaction } from '../../db/database';
import { newId } from '../../runtime/secrets';
import { loadThread } from './records';

const COUNT_OF_SIDE = `select count(*) from job_messages where job_id = $1 and (author_role = 'operator') = $2`;

export function registerWriting({ api, alerts, bus, jobs }: Context): void {
  async function add(tx: Transaction, addition: Addition, job: JobRecord, draft: Omit<MessageDraft, 'id'>) {
    const { actor } = addition;
    const message = newMessage(addition, job, { ...draft, id: newId() });
    // A complaint can always be resolved, however much has been said.
    if (draft.kind !== 'resolution') {
      const [written] = await tx.prepared<{ count: number }>(COUNT_OF_SIDE, [
        job.id,
        sideOf(actor) === 'assistance',
      ]);
      enforce(found(written).count < MESSAGE_LIMITS.perJobAndSide ? null : 'limit_reached');
    }
    await tx.sql.insertInto('jobMessages').values(message).execute();
    await alerts.raiseIn(tx, alertKindOf(message), [job], { causedBy: actor.id });
    const { kind, shared, assistanceOrgId, providerOrgId, receivedAt } = message;
    const readership = { kind, shared, assistanceOrgId, providerOrgId, receivedAt };
    tx.afterCommit(() => bus.publish('messages', { job, readership }));
    return messageAsSeenBy(actor, job, message);
  }

  const onJob = {
    async isVisible(actor: Actor, id: string) {
      const job = await jobs.load(id);
      return Boolean(job && canSeeJob(actor, job));
    },
    async checkReplay({ jobId, at }: Message, { actor, now }: Addition) {
      enforce(additionRefusal({ actor, now, at }, found(await jobs.load(jobId))));
    },
  };

  api.write(
    messagesApi.write,
    async ({ tx, actor, now, params, body: { at, ...words } }) =>
      add(tx, { actor, now, at }, await loadJobToAddTo(tx, params.id), { kind: 'message', ...words }),
    onJob,
  );

  api.write(
    messagesApi.complain,
    async ({ tx, actor, now, params, body }) =>
      add(tx, { actor, now }, await loadJobToAddTo(tx, params.id), {
        kind: 'complaint',
        shared: true,
        ...body,
      }),
    onJob,
  );

  api.write(
    messagesApi.resolve,
    async ({ tx, actor, now, params, body }) => {
      const job = await loadJobToAddTo(tx, params.id);
      const thread = await loadThread(tx, actor, job);
      const complaint = found(
        thread.find(({ id, kind }) => id === params.complaintId && kind === 'complaint'),
      );
      enforce(complaint.resolvedAt === null ? null : 'already_resolved');
      await tx.sql
        .updateTable('jobMessages')
        .set({ resolvedAt: now })
        .where('id', '=', complaint.id)
        .execute();
      return add(tx, { actor, now }, job, { kind: 'resolution', shared: true, ...body });
    },
    onJob,
  );
}
