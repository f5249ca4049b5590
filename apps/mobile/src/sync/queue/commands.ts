import type { Point } from '@taxi/domain/common/geo';
import type { Job } from '@taxi/domain/jobs/model';
import type { DriverStep } from '@taxi/domain/jobs/status';
import type { Ping } from '@taxi/domain/location/positions';
import { currentAccount, currentMe } from '../device';
import { ApiError } from '../http/api-error';
import { ownChanges } from '../live/messages';
import type { Intent, TypedCompletion } from './action';

async function queue(job: Job, intent: Intent, place?: Point | null) {
  const account = await currentAccount();
  if (!account) throw new ApiError('unauthenticated', { status: 401 });
  // A step taken on a driver's behalf says nothing of where the taxi is.
  await account.actions.add(job, intent, job.driverId === currentMe()?.member?.id ? place : null);
  ownChanges.emit(job.id);
}

export const queueStep = (job: Job, toStatus: DriverStep, place?: Point | null) =>
  queue(job, { kind: 'step', toStatus }, place);

export const queueCompletion = (job: Job, completion: TypedCompletion, place?: Point | null) =>
  queue(job, { kind: 'completion', completion }, place);

export const queueNoShow = (job: Job, reason?: string, place?: Point | null) =>
  queue(job, { kind: 'no_show', reason }, place);

export const dismissParked = async (actionId: string) => (await currentAccount())?.actions.dismiss(actionId);

export const enqueuePing = async (ping: Ping, waitMs?: number) =>
  (await currentAccount())?.pings.add(ping, waitMs);
