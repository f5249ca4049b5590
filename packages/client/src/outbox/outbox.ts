import { messagesApi } from '@taxi/domain/api/messages';
import { photosApi } from '@taxi/domain/api/photos';
import type { Instant } from '@taxi/domain/common/time';
import type { Message } from '@taxi/domain/messages/model';
import type { Photo } from '@taxi/domain/photos/photo';
import { z } from 'zod';
import { type ApiError, hasCode, isRefusal } from '../http/api-error';
import type { Api } from '../http/client';
import { TappedJob } from '../queue/action';
import { createRetryLoop } from '../retry-loop';
import type { DeviceStorage } from '../storage/types';
import { storedList } from '../stored-list';

// This is a format on people's phones, so it is spelled out rather than derived from the API's schemas.
const Content = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('message'), text: z.string(), shared: z.boolean() }),
  z.object({ kind: z.literal('read'), messageIds: z.array(z.string()) }),
  /** The picture is stored apart, in base64, so that the list stays quick to read and write. */
  z.object({ kind: z.literal('photo'), pictureKey: z.string() }),
]);
type Content = z.infer<typeof Content>;

const Outgoing = z.object({
  id: z.string(),
  job: TappedJob,
  at: z.string(),
  content: Content,
  /** Why the server turned it down. It then waits for the user. */
  refusal: z.string().optional(),
});
export type Outgoing = z.infer<typeof Outgoing>;

export type Delivered = { message: Message } | { photo: Photo } | { readIds: string[] };

export interface OutboxDependencies {
  userId: string;
  storage: DeviceStorage;
  api: Api;
  now: () => Instant;
  newId: () => string;
  onChange?: (items: Outgoing[]) => void;
  onDelivered?: (jobId: string, delivered: Delivered) => void;
  backoff?: (failures: number) => number;
}

const laneOf = ({ content }: Outgoing) => (content.kind === 'photo' ? 'photos' : 'words');

/**
 * One user's messages and photos: stored first, then sent for as long as it takes. They travel apart from the
 * steps of a ride and from each other, so that a slow photo holds up nothing.
 */
export function createOutbox({
  userId,
  storage,
  api,
  now,
  newId,
  onChange,
  onDelivered,
  backoff,
}: OutboxDependencies) {
  const key = `outbox:${userId}`;
  const picturePrefix = `${key}:picture:`;
  const stored = storedList(storage, key, Outgoing);

  async function update(change: (items: Outgoing[]) => Outgoing[]) {
    const items = await stored.update(change);
    onChange?.(items);
  }
  const amend = (id: string, fields: Partial<Outgoing>) =>
    update((items) => items.map((item) => (item.id === id ? { ...item, ...fields } : item)));

  async function remove({ id, job, content }: Outgoing, delivered?: Delivered) {
    const left = await stored.update((items) => items.filter((item) => item.id !== id));
    // Together, so that a screen shows it neither twice nor not at all.
    if (delivered) onDelivered?.(job.id, delivered);
    onChange?.(left);
    if (content.kind === 'photo') await storage.removeItem(content.pictureKey);
  }

  async function deliver({ id, job, at, content }: Outgoing): Promise<Delivered> {
    const params = { id: job.id };
    const once = { idempotencyKey: id };
    switch (content.kind) {
      case 'message': {
        const body = { text: content.text, shared: content.shared, at };
        return { message: await api(messagesApi.write, { params, body }, once) };
      }
      case 'read': {
        const { messageIds } = content;
        await api(messagesApi.markRead, { params, body: { messageIds } }, { idempotencyKey: null });
        return { readIds: messageIds };
      }
      case 'photo': {
        const body = z.util.base64ToUint8Array((await storage.getItem(content.pictureKey)) ?? '');
        return { photo: await api(photosApi.add, { params, query: { at }, body }, once) };
      }
    }
  }

  async function sendAll(lane: ReturnType<typeof laneOf>) {
    const failures = new Map<string, ApiError>();
    for (;;) {
      const next = (await stored.read()).find(
        (item) => laneOf(item) === lane && !item.refusal && !failures.has(item.job.id),
      );
      if (!next) break;
      try {
        await remove(next, await deliver(next));
      } catch (error) {
        if (isRefusal(error))
          await (next.content.kind === 'read' ? remove(next) : amend(next.id, { refusal: error.code }));
        // Only these can be particular to one job; anything else would stop the others too.
        else if (hasCode(error, 'internal_error', 'unreadable')) failures.set(next.job.id, error);
        else throw error;
      }
    }
    const [failure] = failures.values();
    if (failure) throw failure;
  }

  const senders = (['words', 'photos'] as const).map((lane) =>
    createRetryLoop(() => storage.inOneTab(`${key}:${lane}`, () => sendAll(lane)), { backoff }),
  );
  const send = () => Promise.all(senders.map(({ run }) => run()));

  async function add(job: Outgoing['job'], content: Content) {
    const item = Outgoing.parse({ id: newId(), job, at: now(), content });
    await update((items) => {
      const last = items
        .filter((other) => other.job.id === job.id && other.content.kind === content.kind)
        .at(-1);
      const isDoubleTap = !last?.refusal && JSON.stringify(last?.content) === JSON.stringify(item.content);
      return isDoubleTap ? items : [...items, item];
    });
    void send();
  }

  async function load() {
    const items = await stored.read();
    onChange?.(items);
  }
  const stopListening = storage.onChangeElsewhere(key, () => void load().then(send));

  return {
    load,
    send,
    /** Resolves once it is stored. */
    add,

    async addPhoto(job: Outgoing['job'], base64: string) {
      const pictureKey = picturePrefix + newId();
      await storage.setItem(pictureKey, base64);
      await add(job, { kind: 'photo', pictureKey });
    },

    /** Under a new id, since the server would repeat its refusal to the old one. */
    async sendAgain({ id }: Outgoing) {
      await amend(id, { id: newId(), refusal: undefined });
      void send();
    },

    discard: (item: Outgoing) => remove(item),

    async erase() {
      await stored.erase();
      for (const name of await storage.keys())
        if (name.startsWith(picturePrefix)) await storage.removeItem(name);
    },

    stop() {
      stopListening();
      for (const sender of senders) sender.stop();
    },
  };
}
