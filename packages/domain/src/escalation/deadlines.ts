import { addMs, type Instant, later, MINUTE, toInstant } from '../common/time';
import type { AlertKind } from '../jobs/alerts';
import { DUE_SOON_MS, isBooking } from '../jobs/attention';
import type { Job } from '../jobs/model';
import type { Waits } from './settings';

/** How many times longer a booking may go unanswered than a call for now. */
const BOOKING_PATIENCE = 10;
/** A dispatcher who has only just accepted a job needs no reminder to assign it. */
const TIME_TO_ASSIGN_MS = 5 * MINUTE;
const TIME_TO_SEE_MS = 2 * MINUTE;

/** An alert that a job will cause unless it changes first. */
export interface Deadline {
  kind: AlertKind;
  at: Instant;
  /** What set it. Each occasion alerts once; a new promise or assignment is a new occasion. */
  occasion: Instant;
}

const dueSoonAt = (job: Job) => addMs(job.scheduledAt, -DUE_SOON_MS);

function unansweredAt(job: Job, minutes: number): Instant {
  const wait = minutes * MINUTE;
  if (!isBooking(job)) return addMs(job.createdAt, wait);
  // A booking that has come close is as urgent as a call for now.
  return toInstant(
    Math.min(Date.parse(job.createdAt) + wait * BOOKING_PATIENCE, Date.parse(dueSoonAt(job)) + wait),
  );
}

/** The deadlines that stand for a job as it is now. */
export function deadlinesOf(job: Job, waits: Waits): Deadline[] {
  const { status, scheduledAt, assignedAt, promisedAt } = job;
  if (status === 'received') {
    return [
      { kind: 'still_waiting', at: unansweredAt(job, waits.remindAfterMin), occasion: job.createdAt },
      { kind: 'unanswered', at: unansweredAt(job, waits.escalateAfterMin), occasion: job.createdAt },
    ];
  }

  const deadlines: Deadline[] = [];
  if (status === 'accepted') {
    const at = later(dueSoonAt(job), addMs(job.statusAt, TIME_TO_ASSIGN_MS));
    deadlines.push({ kind: 'due_without_driver', at, occasion: scheduledAt });
  }
  if (status === 'assigned' && assignedAt) {
    deadlines.push({ kind: 'unseen', at: addMs(assignedAt, TIME_TO_SEE_MS), occasion: assignedAt });
  }
  if (promisedAt && (status === 'accepted' || status === 'assigned' || status === 'en_route')) {
    deadlines.push({ kind: 'promise_passed', at: promisedAt, occasion: promisedAt });
  }
  return deadlines;
}
