import { messagesApi } from '@taxi/domain/api/messages';
import { Id } from '@taxi/domain/common/fields';
import { addMs, type Instant } from '@taxi/domain/common/time';
import { partyFields } from '@taxi/domain/jobs/visibility';
import { UNREAD_MARK_MS } from '@taxi/domain/messages/model';
import { conversationOf, MESSAGE_ALERTS, messageAsSeenBy } from '@taxi/domain/messages/rules';
import type { Actor } from '@taxi/domain/orgs/access';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { loadJob, visibleTo } from '../../core/jobs/queries';
import { anyOf } from '../../db/columns';
import type { Executor, Transaction } from '../../db/database';
import { pageById, pageFrom, readCursor } from '../../db/paging';
import { groupBy } from '../../runtime/slices';
import { loadThread } from './records';

/** Narrows the search by index. `conversationOf` decides what counts. */
function unreadOrOpen(executor: Executor, actor: Actor & { id: string }, now: Instant) {
  const awaited = {
    operator: sql`(awaits_assistance or job_id = any(array(
      select id from jobs where assistance_org_id = ${actor.orgId} and owner_id = ${actor.id} and stage <> 'done')))`,
    dispatcher: sql`(awaits_provider or jobs.driver_id = ${actor.id})`,
    driver: sql`shared`,
  }[actor.role];
  return executor.sql
    .selectFrom('jobMessages')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .where(`jobMessages.${partyFields(actor).own}`, '=', actor.orgId)
    .$if(actor.role === 'driver', (own) => own.where('jobs.driverId', '=', actor.id))
    .where(
      sql<boolean>`((kind = 'complaint' and resolved_at is null)
        or (${awaited} and job_messages.received_at >= ${addMs(now, -UNREAD_MARK_MS)} and ${actor.id} <> all(read_by)))`,
    );
}

export function registerReading({ api, db, bus, jobs }: Context): void {
  api.handle(messagesApi.list, async ({ actor, params, query: { limit, cursor } }) => {
    const job = visibleTo(actor, await jobs.load(params.id));
    const lastId = cursor ? readCursor(Id, cursor) : '';
    const rest = (await loadThread(db, actor, job)).filter(({ id }) => id > lastId);
    return pageFrom(
      rest.map((message) => messageAsSeenBy(actor, job, message)),
      limit,
      ({ id }) => id,
    );
  });

  api.handle(messagesApi.conversations, async ({ actor, query, now }) => {
    const candidates = unreadOrOpen(db, actor, now);
    const { items, nextCursor } = await pageById(
      candidates.select(['jobs.id', 'jobs.version']).distinct(),
      'jobs.id',
      query,
      'desc',
    );
    if (items.length === 0) return { items: [], nextCursor };
    const messages = await candidates
      .selectAll('jobMessages')
      .where('jobId', '=', anyOf(items.map(({ id }) => id)))
      .orderBy('jobMessages.id')
      .execute();
    const byJob = groupBy(messages, ({ jobId }) => jobId);
    return {
      items: (await jobs.atLeast(items)).flatMap(
        (job) => conversationOf(actor, job, byJob.get(job.id) ?? [], now) ?? [],
      ),
      nextCursor,
    };
  });

  /** Reading deals with the office's alerts about messages, but not with one that is still its owner's alone. */
  async function closeAlerts(tx: Transaction, { id, orgId }: Actor & { id: string }, jobId: string) {
    const { numUpdatedRows } = await tx.sql
      .updateTable('alerts')
      .set({ isOpen: false })
      .where((row) => row.and({ orgId, jobId, isOpen: true }))
      .where('kind', 'in', MESSAGE_ALERTS)
      .where((row) => row('role', 'is not', null).or('memberId', '=', id))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0)
      tx.afterCommit(() => bus.publish('changed', { topic: 'alerts', orgIds: [orgId] }));
  }

  api.write(messagesApi.markRead, async ({ tx, actor, params, body }) => {
    const job = visibleTo(actor, await loadJob(tx, params.id));
    const named = new Set(body.messageIds);
    const read = (await loadThread(tx, actor, job)).filter(
      ({ id, readBy }) => named.has(id) && !readBy.includes(actor.id),
    );
    if (read.length === 0) return;
    await tx.sql
      .updateTable('jobMessages')
      .set({
        readBy: sql`read_by || ${actor.id}::uuid`,
        ...(actor.role === 'operator' && { awaitsAssistance: false }),
        ...(actor.role === 'dispatcher' && { awaitsProvider: false }),
      })
      .where('id', '=', anyOf(read.map(({ id }) => id)))
      .execute();
    const orgIds = actor.role === 'driver' ? [] : [actor.orgId];
    tx.afterCommit(() => bus.publish('changed', { topic: 'conversations', orgIds, memberIds: [actor.id] }));
    if (actor.role !== 'driver') await closeAlerts(tx, actor, job.id);
  });
}
