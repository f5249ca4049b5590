import type { Point } from '@taxi/domain/common/geo';
import { openingForm } from '@taxi/client/completion/opening-form';
import type { Instant } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import type { DriverStep } from '@taxi/domain/jobs/status';
import type { JobStop } from '@taxi/domain/jobs/stops';
import type { Ping } from '@taxi/domain/location/positions';
import { currentAccount, currentMe } from '../device';
import { ApiError } from '@taxi/client/http/api-error';
import { ownChanges } from '../live/messages';
import type { Intent, TappedJob, TypedCompletion } from '@taxi/client/queue/action';
import type { KeptForm } from '@taxi/client/queue/kept-forms';

async function queue(job: TappedJob, intent: Intent, place?: Point | null) {
  const account = await currentAccount();
  if (!account) throw new ApiError('unauthenticated', { status: 401 });
  // A step taken on a driver's behalf says nothing of where the taxi is.
  await account.actions.add(job, intent, job.driverId === currentMe()?.member?.id ? place : null);
  ownChanges.emit(job.id);
}

export const queueStep = (job: TappedJob, toStatus: DriverStep, place?: Point | null) =>
  queue(job, { kind: 'step', toStatus }, place);

export async function queueUndo(job: TappedJob, step: DriverStep) {
  await queue(job, { kind: 'undo', step });
  await (await currentAccount())?.forms.removeUntouched(job.id);
}

export const queueStop = (job: TappedJob, { index, lat, lng }: JobStop, place?: Point | null) =>
  queue(job, { kind: 'stop', index, lat, lng, undo: false }, place);

export const queueStopUndo = (job: TappedJob, { index, lat, lng }: JobStop) =>
  queue(job, { kind: 'stop', index, lat, lng, undo: true });

/** The queue takes over from the kept form. */
export async function queueCompletion(job: TappedJob, completion: TypedCompletion, place?: Point | null) {
  await queue(job, { kind: 'completion', completion }, place);
  await deleteForm(job.id);
}

export const queueNoShow = (job: TappedJob, reason?: string, place?: Point | null) =>
  queue(job, { kind: 'no_show', reason }, place);

export const queueHandBack = (job: TappedJob, reason: string) => queue(job, { kind: 'hand_back', reason });

export const dismissParked = async (actionId: string) => (await currentAccount())?.actions.dismiss(actionId);

export const reportAgain = async (actionId: string) =>
  (await currentAccount())?.actions.reportAgain(actionId);

export const keepForm = async (form: KeptForm) => (await currentAccount())?.forms.keep(form);

/** Keeps a form for each of a driver's jobs that has its passenger on board, and no spare one for the others. */
export async function keepSpareForms(jobs: Job[], moment: { now: Instant; language: string }) {
  const account = await currentAccount();
  if (!account) return;
  for (const job of jobs) {
    const { actions, forms } = account.unsent.getState();
    if (actions.some((action) => action.job.id === job.id && action.intent.kind === 'completion')) continue;
    if (job.status === 'passenger_on_board')
      await account.forms.keepSpare(openingForm(job, { ...moment, measure: null }));
    else if (forms.some((form) => form.job.id === job.id && form.isSpare)) await account.forms.remove(job.id);
  }
}

export const deleteForm = async (jobId: string) => (await currentAccount())?.forms.remove(jobId);

export const enqueuePing = async (ping: Ping, waitMs?: number) =>
  (await currentAccount())?.pings.add(ping, waitMs);
