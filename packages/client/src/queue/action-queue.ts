import { Latitude, Longitude } from '@taxi/domain/common/fields';
import type { Point } from '@taxi/domain/common/geo';
import type { Instant } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { z } from 'zod';
import type { DeviceStorage } from '../storage/types';
import { hasCode, type ApiError } from '../http/api-error';
import type { Api } from '../http/client';
import { createRetryLoop } from '../retry-loop';
import { storedList } from '../stored-list';
import {
  isPending,
  QueuedAction,
  stillApplies,
  type ActionState,
  type Intent,
  type TappedJob,
} from './action';
import { deliver, reconcile, sendLateReport, type Verdict } from './delivery';

export interface ActionQueueDependencies {
  userId: string;
  storage: DeviceStorage;
  api: Api;
  now: () => Instant;
  newId: () => string;
  jobs: {
    /** The server's last word on a job, with no pending action applied. */
    get(id: string): Job | undefined;
    /** Takes a job's new state, or undefined once it is out of sight, and resolves when that is stored. */
    keep(id: string, job: Job | undefined): Promise<void>;
  };
  onChange?: (actions: QueuedAction[]) => void;
  onVerdict?: (action: QueuedAction, verdict: Verdict) => void;
  /** An attempt to send has ended, with or without something left to try again. */
  onSettled?: (failed: boolean) => void;
  backoff?: (failures: number) => number;
}

export const actionsKey = (userId: string) => `actions:${userId}`;

const Place = z.object({ lat: Latitude, lng: Longitude });

/** The list with a new action. It replaces a refused completion or an unsent hand-back, and a double tap adds nothing. */
function withAction(actions: QueuedAction[], action: QueuedAction): QueuedAction[] {
  const isOfJob = (other: QueuedAction) => other.job.id === action.job.id;
  const last = actions.filter(isOfJob).at(-1);
  if (last && isPending(last) && JSON.stringify(last.intent) === JSON.stringify(action.intent))
    return actions;
  const isCorrected = (other: QueuedAction) =>
    isOfJob(other) &&
    (other.intent.kind === 'hand_back' ||
      (other.state.is === 'refused' && action.intent.kind === 'completion'));
  return [...actions.filter((other) => !isCorrected(other)), action];
}

/** The list after the server's verdict on one of its actions. */
function withVerdict(actions: QueuedAction[], { id, job }: QueuedAction, verdict: Verdict): QueuedAction[] {
  if (verdict.is === 'refused') return withState(actions, id, verdict);
  if (verdict.is === 'parked')
    return withState(actions, id, { is: 'parked', reason: verdict.reason, report: 'due' });
  const left =
    verdict.is === 'resend'
      ? withState(actions, id, { is: 'pending' })
      : actions.filter((other) => other.id !== id);
  return left.map((other) =>
    other.job.id === job.id && isPending(other)
      ? { ...other, version: verdict.job?.version ?? other.version }
      : other,
  );
}

const withState = (actions: QueuedAction[], id: string, state: ActionState) =>
  actions.map((action) => (action.id === id ? { ...action, state } : action));

/** One user's taps and completions: stored first, then sent in order for as long as it takes. */
export function createActionQueue(dependencies: ActionQueueDependencies) {
  const { userId, storage, api, now, newId, jobs, onChange, onVerdict, onSettled, backoff } = dependencies;
  const key = actionsKey(userId);
  const stored = storedList(storage, key, QueuedAction);

  async function update(change: (actions: QueuedAction[]) => QueuedAction[]) {
    const actions = await stored.update(change);
    onChange?.(actions);
  }

  function needsServer(action: QueuedAction) {
    if (action.state.is === 'pending') return true;
    if (action.state.is === 'parked') return action.state.report === 'due';
    // A refused completion waits for its correction, unless the job has ended or moved meanwhile.
    const job = jobs.get(action.job.id);
    return !job || !stillApplies(action, job);
  }

  /** Takes an action one stage on. Returns false when it now waits for the user. */
  async function advance(action: QueuedAction) {
    const { id, state } = action;
    if (state.is === 'parked') {
      const reported = await sendLateReport(api, action, state.reason);
      await update((actions) => withState(actions, id, reported));
      return true;
    }
    const verdict = await (state.is === 'refused'
      ? reconcile(api, action, state.errors)
      : deliver(api, action));
    // The job goes first, so that neither a redraw nor a restart shows it without the tap.
    if (verdict.is !== 'refused') await jobs.keep(action.job.id, verdict.job);
    await update((actions) => withVerdict(actions, action, verdict));
    if (verdict.is !== state.is) onVerdict?.(action, verdict);
    return verdict.is !== 'refused';
  }

  async function sendAll() {
    const heldJobs = new Set<string>();
    let failure: ApiError | undefined;
    for (;;) {
      const next = (await stored.read()).find(
        (action) => !heldJobs.has(action.job.id) && needsServer(action),
      );
      if (!next) break;
      try {
        if (!(await advance(next))) heldJobs.add(next.job.id);
      } catch (error) {
        // Only these can be particular to one job; anything else would stop the others too.
        if (!hasCode(error, 'internal_error', 'unreadable')) throw error;
        heldJobs.add(next.job.id);
        failure = error;
      }
    }
    if (failure) throw failure;
  }

  const sender = createRetryLoop(() => storage.inOneTab(key, sendAll), { onSettled, backoff });

  async function load() {
    const actions = await stored.read();
    onChange?.(actions);
  }
  const stopListening = storage.onChangeElsewhere(key, () => void load().then(sender.run));

  return {
    load,
    send: sender.run,

    /** Resolves once the action is stored. A tap that is already pending is not added again. */
    async add(job: TappedJob, intent: Intent, place?: Point | null) {
      const { id, driverId, caseRef, pickupAddress, destAddress, version } = job;
      const action: QueuedAction = {
        id: newId(),
        job: { id, driverId, caseRef, pickupAddress, destAddress },
        intent,
        at: now(),
        // A bad fix must not cost the tap.
        place: Place.safeParse(place).data,
        version: jobs.get(id)?.version ?? version,
        state: { is: 'pending' },
      };
      // Refuses what could not be read back, such as a NaN, while the user can still be told.
      const readable = QueuedAction.parse(action);
      await update((actions) => withAction(actions, readable));
      void sender.run();
    },

    /** Forgets a parked action, once its late report has had an answer. */
    dismiss: (id: string) =>
      update((actions) =>
        actions.filter((action) => action.id !== id || action.state.is !== 'parked' || needsServer(action)),
      ),

    /** Tries a late report again that the server once turned down. */
    async reportAgain(id: string) {
      await update((actions) =>
        actions.map((action) =>
          action.id === id && action.state.is === 'parked' && action.state.report === 'refused'
            ? { ...action, state: { ...action.state, report: 'due' } }
            : action,
        ),
      );
      void sender.run();
    },

    erase: stored.erase,

    stop() {
      stopListening();
      sender.stop();
    },
  };
}

export type ActionQueue = ReturnType<typeof createActionQueue>;
