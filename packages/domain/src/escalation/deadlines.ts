import { addMs, type Instant, later, MINUTE } from '../common/time';
import type { AlertKind } from '../jobs/alerts';
import { dueSoonAt, unansweredAt } from '../jobs/attention';
import type { Job } from '../jobs/model';
import { isBeforeArrival } from '../jobs/status';
import type { Waits } from './settings';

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
  // A provider with no account names its own driver, and its fleet is not watched.
  if (status === 'assigned' && assignedAt && !job.byLink) {
    deadlines.push({ kind: 'unseen', at: addMs(assignedAt, TIME_TO_SEE_MS), occasion: assignedAt });
    // A booking's driver and car are looked at again while there is time to find others.
    if (dueSoonAt(job) > assignedAt)
      deadlines.push({ kind: 'stranded', at: dueSoonAt(job), occasion: scheduledAt });
  }
  if (promisedAt && isBeforeArrival(status)) {
    deadlines.push({ kind: 'promise_passed', at: promisedAt, occasion: promisedAt });
  }
  return deadlines;
}
