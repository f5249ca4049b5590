import { badFields, found } from '../../common/refusals';
import type { Instant } from '../../common/time';
import type { CompletionEdit, NewCompletion } from '../inputs';
import type { Completion, JobRecord } from '../model';
import { dropoffError } from '../timing';
import {
  type Act,
  changed,
  differences,
  driverTap,
  eventOf,
  type JobChange,
  moveTo,
  noted,
  permit,
  valuesOf,
} from './change';

function checkDropoff(dropoffAt: Instant, job: JobRecord, now: Instant): void {
  const error = dropoffError(dropoffAt, job, now);
  if (error) throw badFields(error);
}

export const completionOf = (
  act: Act,
  job: JobRecord,
  input: Omit<NewCompletion, 'version'>,
): Completion => ({
  jobId: job.id,
  dropoffAt: input.dropoffAt,
  distanceKm: input.distanceKm,
  gpsKm: input.gpsKm ?? null,
  gpsEstimated: input.gpsEstimated ?? false,
  waitingMin: input.waitingMin,
  supplements: input.supplements ?? [],
  tollsEur: input.tollsEur,
  fareEur: input.fareEur,
  signedBy: input.signedBy,
  notes: input.notes ?? '',
  enteredBy: found(act.actor.id),
  enteredAt: act.now,
});

/** What a completion does to a job, with nothing checked. */
export function recordCompletion(act: Act, job: JobRecord, input: Omit<NewCompletion, 'version'>): JobChange {
  const { event, patch } = moveTo(act, job, 'completed', driverTap(act, job, input));
  const completion = completionOf(act, job, input);
  return { ...changed(act, job, { ...patch, completion }, event), signature: input.signature || null };
}

export function completeJob(act: Act, job: JobRecord, input: NewCompletion): JobChange {
  permit(act, job, 'complete', input.version);
  checkDropoff(input.dropoffAt, job, act.now);
  return recordCompletion(act, job, input);
}

export function editCompletion(
  act: Act,
  job: JobRecord,
  { version, reason, ...fields }: CompletionEdit,
): JobChange {
  permit(act, job, 'editCompletion', version);
  const completion = found(job.completion);
  if (fields.dropoffAt) checkDropoff(fields.dropoffAt, job, act.now);

  const changes = differences(completion, fields);
  if (changes.length === 0) return noted(job);
  const event = eventOf(act, 'completion_edit', {
    fromValue: JSON.stringify(valuesOf(changes, 'from')),
    toValue: JSON.stringify(valuesOf(changes, 'to')),
    reason: reason || null,
    details: { changes },
  });
  return changed(act, job, { completion: { ...completion, ...valuesOf(changes, 'to') } }, event);
}
