import { createApiClient } from '@taxi/client/http/client';
import { createClock } from '@taxi/client/http/clock';
import { createOutbox, type Outgoing } from '@taxi/client/outbox/outbox';
import { createPingQueue } from '@taxi/client/pings/ping-queue';
import { isPending, type Intent, type QueuedAction, type TappedJob } from '@taxi/client/queue/action';
import { createActionQueue } from '@taxi/client/queue/action-queue';
import { createKeptForms, type KeptForm } from '@taxi/client/queue/kept-forms';
import { storage } from '@taxi/client/storage/browser';
import type { Point } from '@taxi/domain/common/geo';
import { nanoid } from 'nanoid';
import { API, keepJob, link, refresh, TOKEN } from '../link';
import { createStore } from '../store';

export const clock = createClock(storage, Date.now);

export const { api, apiFile } = createApiClient({
  fetch: (url, init) => fetch(url, init),
  address: () => API,
  token: () => Promise.resolve(TOKEN),
  newKey: nanoid,
  clock,
});

/** Kept by job, so that a new link sends the taps made on a revoked one. */
function openQueues(jobId: string) {
  const state = createStore({
    actions: [] as QueuedAction[],
    form: undefined as KeptForm | undefined,
    outgoing: [] as Outgoing[],
    isLoaded: false,
    isStorageBroken: false,
  });
  const owner = { userId: `link-${jobId}`, storage, api };
  const pings = createPingQueue(owner);
  const forms = createKeptForms(storage, owner.userId, ([form]) => state.set({ form }));
  const actions = createActionQueue({
    ...owner,
    now: clock.now,
    newId: nanoid,
    jobs: {
      get: () => link.get().view?.job,
      keep: async (_id, job) => (job ? keepJob(job) : refresh()),
    },
    onChange: (all) => state.set({ actions: all }),
  });
  const outbox = createOutbox({
    ...owner,
    now: clock.now,
    newId: nanoid,
    onChange: (outgoing) => state.set({ outgoing }),
    onDelivered: () => void refresh(),
  });

  const send = () => void Promise.all([actions.send(), pings.send(), outbox.send()]);
  void Promise.allSettled([clock.restore(), actions.load(), forms.load(), outbox.load()]).then(() => {
    state.set({ isLoaded: true });
    send();
  });
  window.addEventListener('online', send);
  document.addEventListener('visibilitychange', send);
  window.addEventListener('beforeunload', (event) => {
    const unsent = state.get();
    if (unsent.actions.some(isPending) || unsent.outgoing.some(({ refusal }) => !refusal))
      event.preventDefault();
  });

  /** Answers whether the tap is safely stored. */
  async function tap(job: TappedJob, intent: Intent, place?: Point): Promise<boolean> {
    const [{ status }] = await Promise.allSettled([actions.add(job, intent, place)]);
    state.set({ isStorageBroken: status === 'rejected' });
    return status === 'fulfilled';
  }
  return { state, tap, pings, forms, outbox };
}

export type Queues = ReturnType<typeof openQueues>;

let queues: Queues | undefined;

/** The app's own queues. A page only ever has one job. */
export const queuesOf = (jobId: string): Queues => (queues ??= openQueues(jobId));
