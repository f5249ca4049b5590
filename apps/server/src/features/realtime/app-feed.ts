import type { ServerMessage, Topic } from '@taxi/domain/api/socket';
import { isInAudience } from '@taxi/domain/jobs/alerts';
import { canReadMessage } from '@taxi/domain/messages/rules';
import { canSeePhotos } from '@taxi/domain/photos/photo';
import type { Bus } from '../../runtime/bus';
import { watchersOf } from './job-feed';
import { frameOf, send, type Subscriber, type Subscribers } from './subscribers';

declare module '../../runtime/bus' {
  interface BusMessages {
    /** Tells the offices of `orgIds`, their drivers if asked, and `memberIds` to fetch a list again. */
    changed: { topic: Topic; orgIds?: string[]; withDrivers?: boolean; memberIds?: string[] };
  }
}

export function sendToApps(audience: Iterable<Subscriber>, message: ServerMessage): void {
  let frame: Buffer | undefined;
  for (const { socket, channel } of audience)
    if (channel === 'app') send(socket, (frame ??= frameOf(message)));
}

/** Everything but jobs, for the sockets of our own app. */
export function registerAppFeed(bus: Bus, subscribers: Subscribers, canSend: () => boolean): void {
  const on: Bus['on'] = (topic, listener) =>
    bus.on(topic, (payload) => {
      if (subscribers.all.size > 0 && canSend()) listener(payload);
    });

  on('timeline', (job) => sendToApps(watchersOf(subscribers, job), { type: 'timeline', jobId: job.id }));

  on('messages', ({ job, readership }) => {
    const readers = watchersOf(subscribers, job).filter(({ actor }) =>
      canReadMessage(actor, job, readership),
    );
    sendToApps(readers, { type: 'messages', jobId: job.id });
  });

  on('photos', (job) => {
    const viewers = watchersOf(subscribers, job).filter(({ actor }) => canSeePhotos(actor, job));
    sendToApps(viewers, { type: 'photos', jobId: job.id });
  });

  on('position', ({ position, orgIds }) => {
    for (const orgId of orgIds) sendToApps(subscribers.officeOf(orgId), { type: 'position', position });
  });

  on('alert', ({ orgId, role, memberId, exceptMemberId, isOpen, jobVersion, ...alert }) => {
    const candidates = new Set([...subscribers.officeOf(orgId), ...subscribers.of(memberId)]);
    const audience = [...candidates].filter(({ actor }) =>
      isInAudience(actor, { orgId, role, memberId, exceptMemberId }),
    );
    sendToApps(audience, { type: 'alert', alert });
  });

  on('changed', ({ topic, orgIds = [], withDrivers, memberIds = [] }) => {
    const audience = [
      ...orgIds.flatMap((id) => [
        ...subscribers.officeOf(id),
        ...(withDrivers ? subscribers.driversOf(id) : []),
      ]),
      ...memberIds.flatMap((id) => [...subscribers.of(id)]),
    ];
    sendToApps(new Set(audience), { type: 'changed', topic });
  });
}
