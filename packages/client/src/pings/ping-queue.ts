import { locationApi } from '@taxi/domain/api/location';
import { MAX_PINGS_PER_BATCH, Ping } from '@taxi/domain/location/positions';
import type { DeviceStorage } from '../storage/types';
import { awaitBriefly } from '../await-briefly';
import { isRefusal } from '../http/api-error';
import type { Api } from '../http/client';
import { createRetryLoop } from '../retry-loop';
import { storedList } from '../stored-list';

/** A whole day of riding with no coverage. Past it, the oldest give way. */
export const MAX_STORED_PINGS = 3000;

export const pingsKey = (userId: string) => `pings:${userId}`;

const identity = ({ at, jobId }: Ping) => `${at} ${jobId}`;

/** One user's positions, apart from their actions so that neither waits for the other. */
export function createPingQueue({
  userId,
  storage,
  api,
}: {
  userId: string;
  storage: DeviceStorage;
  api: Api;
}) {
  const key = pingsKey(userId);
  const stored = storedList(storage, key, Ping);

  async function sendAll() {
    for (let waiting = await stored.read(); waiting.length > 0;) {
      // Newest first: after a long gap the dispatcher wants to know where the taxi is now.
      const pings = waiting.slice(-MAX_PINGS_PER_BATCH);
      await api(locationApi.ping, { body: { pings } }, { idempotencyKey: null }).catch((error: unknown) => {
        if (!isRefusal(error)) throw error;
      });
      const answered = new Set(pings.map(identity));
      waiting = await stored.update((all) => all.filter((ping) => !answered.has(identity(ping))));
    }
  }

  const sender = createRetryLoop(() => storage.inOneTab(key, sendAll));

  return {
    send: sender.run,
    stop: sender.stop,
    erase: stored.erase,
    /** Stores the ping and tries to send it, since a background task may not live to see a timer. */
    async add(fix: Ping, waitMs?: number) {
      // One impossible fix would have the server refuse its whole batch.
      const { data: ping } = Ping.safeParse(fix);
      if (!ping) return;
      await stored.update((all) => [...all, ping].slice(-MAX_STORED_PINGS));
      await (waitMs === undefined ? sender.run() : awaitBriefly(sender.run(), waitMs));
    },
  };
}

export type PingQueue = ReturnType<typeof createPingQueue>;
