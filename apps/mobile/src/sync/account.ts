import type { Me } from '@taxi/domain/api/auth';
import type { Instant } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { canSeeJob } from '@taxi/domain/jobs/visibility';
import { createStore } from 'zustand/vanilla';
import { eraseSharedFiles } from '@/platform/share';
import { storage } from '@/platform/storage';
import { queryClient } from './cache/query-client';
import { openStoredCache } from './cache/stored-cache';
import type { Api } from '@taxi/client/http/client';
import { jobStore } from './jobs/app-jobs';
import { newId } from './new-id';
import { createOutbox, type Outgoing } from '@taxi/client/outbox/outbox';
import { showDelivered } from './outbox/delivered';
import { createPingQueue } from '@taxi/client/pings/ping-queue';
import type { QueuedAction } from '@taxi/client/queue/action';
import { createActionQueue } from '@taxi/client/queue/action-queue';
import { explainSetback } from './queue/explain-setback';
import { createKeptForms, type KeptForm } from '@taxi/client/queue/kept-forms';

/** What a person may see changes with their membership and role, so each has a cache of its own. */
export const scopeOf = ({ userId, member }: Me) => `${userId} ${member?.id} ${member?.role}`;

/** Everything on this device that belongs to one signed-in person. */
export async function openAccount(me: Me, api: Api, now: () => Instant) {
  const { userId } = me;
  const scope = scopeOf(me);
  const cache = await openStoredCache({ storage, queryClient, jobStore, userId, scope });
  const unsent = createStore(() => ({
    actions: [] as QueuedAction[],
    forms: [] as KeptForm[],
    outgoing: [] as Outgoing[],
    isStalled: false,
  }));
  let isOpen = true;

  async function keepJob(id: string, job: Job | undefined) {
    if (!isOpen) return;
    if (job) jobStore.hear(job);
    // The answer to a hand-back is a job that its driver may no longer see.
    if (!job || (me.member && !canSeeJob(me.member, job))) jobStore.remove(id);
    await cache.save();
  }

  const pings = createPingQueue({ userId, storage, api });
  const actions = createActionQueue({
    userId,
    storage,
    api,
    now,
    newId,
    jobs: { get: jobStore.get, keep: keepJob },
    onChange: (all) => unsent.setState({ actions: all }),
    onSettled: (isStalled) => unsent.setState({ isStalled }),
    onVerdict: (action, verdict) => explainSetback(action, verdict, me.member?.id),
  });
  const forms = createKeptForms(storage, userId, (all) => unsent.setState({ forms: all }));
  const outbox = createOutbox({
    userId,
    storage,
    api,
    now,
    newId,
    onChange: (outgoing) => unsent.setState({ outgoing }),
    onDelivered(jobId, delivered) {
      if (isOpen) showDelivered(jobId, delivered);
    },
  });
  await Promise.all([actions.load(), forms.load(), outbox.load()]);

  const stopWatchingJobs = jobStore.state.subscribe(() => {
    if (unsent.getState().actions.some(({ state }) => state.is === 'refused')) void actions.send();
    for (const { job, isTouched } of unsent.getState().forms)
      if (!isTouched && jobStore.get(job.id)?.completion) void forms.removeUntouched(job.id);
  });

  return {
    scope,
    actions,
    forms,
    pings,
    outbox,
    unsent,
    /** The queues stay stored, and go on when this person next signs in. */
    async close() {
      isOpen = false;
      stopWatchingJobs();
      actions.stop();
      forms.stop();
      pings.stop();
      outbox.stop();
      eraseSharedFiles();
      await cache.closeAndErase();
    },
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
