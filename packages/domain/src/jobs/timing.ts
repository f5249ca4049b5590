import { type FieldError, fieldError } from '../common/field-errors';
import { type Instant, later, MINUTE, msBetween, startOfMinute } from '../common/time';
import type { Job, JobEvent } from './model';

const MAX_MINUTES_AHEAD = 5;

const isTooFarAhead = (at: Instant, now: Instant) => msBetween(now, at) > MAX_MINUTES_AHEAD * MINUTE;

/** The time that a tap gets. An impossible claim is corrected and flagged, never refused. */
export function stepTime(
  claimedAt: Instant | null | undefined,
  previousAt: Instant,
  now: Instant,
): Pick<JobEvent, 'at' | 'claimedAt' | 'timeFlag'> {
  if (!claimedAt) return { at: later(now, previousAt), claimedAt: null, timeFlag: null };
  if (isTooFarAhead(claimedAt, now)) return { at: later(now, previousAt), claimedAt, timeFlag: 'in_future' };
  if (claimedAt < previousAt) return { at: previousAt, claimedAt, timeFlag: 'before_previous' };
  return { at: claimedAt, claimedAt, timeFlag: null };
}

/** The form has no seconds, so a drop-off in the minute of boarding is valid. */
export function dropoffError(
  dropoffAt: Instant,
  job: Pick<Job, 'boardedAt'>,
  now: Instant,
): FieldError | null {
  if (job.boardedAt && dropoffAt < startOfMinute(job.boardedAt))
    return fieldError('dropoffAt', 'before_boarding');
  return isTooFarAhead(dropoffAt, now) ? fieldError('dropoffAt', 'in_future', MAX_MINUTES_AHEAD) : null;
}
