import { fieldError } from '../../common/field-errors';
import { badFields, Refusal } from '../../common/refusals';
import { isProxy } from '../actions';
import type { Advance } from '../inputs';
import type { JobRecord } from '../model';
import { type DriverStep, STEP_TIME } from '../status';
import {
  type Act,
  changed,
  driverTap,
  type JobChange,
  moveTo,
  officeTap,
  permit,
  providerTap,
} from './change';
import { checkedPromise } from './promise';

function reasonOf({ reason }: Advance): string {
  if (!reason) throw badFields(fieldError('reason', 'required'));
  return reason;
}

function accept(act: Act, job: JobRecord, input: Advance): JobChange {
  permit(act, job, 'accept', input.version);
  const { event, patch } = moveTo(act, job, 'accepted', providerTap(act, job, input));
  return changed(
    act,
    job,
    { ...patch, acceptedAt: event.at, promisedAt: checkedPromise(act, input.promisedAt) },
    event,
  );
}

function reject(act: Act, job: JobRecord, input: Advance): JobChange {
  permit(act, job, 'reject', input.version);
  const reason = reasonOf(input);
  const { event, patch } = moveTo(act, job, 'rejected', { ...providerTap(act, job, input), reason });
  return changed(act, job, { ...patch, rejectReason: reason, needsTaxi: true }, event);
}

function cancel(act: Act, job: JobRecord, input: Advance): JobChange {
  permit(act, job, 'cancel', input.version);
  const reason = reasonOf(input);
  const cancelOutcome = input.outcome ?? null;
  const cancelChargeEur = input.chargeEur ?? null;
  if (cancelChargeEur !== null && !cancelOutcome) throw badFields(fieldError('outcome', 'required'));
  if (cancelOutcome && act.actor.role !== 'dispatcher' && !isProxy(act.actor, job))
    throw new Refusal('forbidden');

  const { event, patch } = moveTo(act, job, 'cancelled', { ...officeTap(act, job, input), reason });
  // A dispatcher who grants the operator's request is not the one who called it off.
  const cancelledBy = job.cancelRequestReason === null ? act.actor.role : 'operator';
  const needsTaxi = cancelledBy === 'dispatcher' && !cancelOutcome && job.assistanceOrgId !== null;
  const cancellation = { cancelReason: reason, cancelledBy, cancelOutcome, cancelChargeEur, needsTaxi };
  return changed(act, job, { ...patch, ...cancellation }, event);
}

function step(act: Act, job: JobRecord, input: Advance, status: DriverStep): JobChange {
  permit(act, job, status, input.version);
  const { event, patch } = moveTo(act, job, status, driverTap(act, job, input));
  patch[STEP_TIME[status]] = event.at;
  return changed(act, job, patch, event);
}

export function advanceJob(act: Act, job: JobRecord, input: Advance): JobChange {
  switch (input.toStatus) {
    case 'accepted':
      return accept(act, job, input);
    case 'rejected':
      return reject(act, job, input);
    case 'cancelled':
      return cancel(act, job, input);
    case 'en_route':
    case 'on_site':
    case 'passenger_on_board':
      return step(act, job, input, input.toStatus);
    // These two have routes of their own, and nothing goes back to received.
    case 'assigned':
    case 'completed':
    case 'received':
      permit(act, job, input.toStatus === 'completed' ? 'complete' : 'assign', input.version);
      throw new Refusal('illegal_transition');
  }
}
