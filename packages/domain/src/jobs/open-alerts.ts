import { MINUTE } from '../common/time';
import type { AlertKind, Audience } from './alerts';
import { mayGetAnotherTaxi } from './driver-claims';
import type { Job } from './model';
import { isBeforeArrival, isFinal, type JobStatus } from './status';

/** How long a request's owner has an alert to themselves. */
export const OWNERS_TURN_MS = 2 * MINUTE;

/** What is meant for a company's operators goes first to the request's owner. */
export const ownerFirst = (audience: Audience, { ownerId }: Job): Audience =>
  audience.role === 'operator' && ownerId !== null
    ? { ...audience, role: null, memberId: ownerId }
    : audience;

type Condition = (job: Job) => boolean;
const whileIn = (status: JobStatus) => (job: Job) => job.status === status;
const untilSentOn: Condition = (job) => job.nextJobId === null;
const untilArrival: Condition = (job) => isBeforeArrival(job.status);
const whileOpen: Condition = (job) => !isFinal(job.status);

const STANDS: Partial<Record<AlertKind, Condition>> = {
  new_job: whileIn('received'),
  still_waiting: whileIn('received'),
  unanswered: whileIn('received'),
  link_unsent: (job) => job.status === 'received',
  nobody_left: (job) => job.needsTaxi || job.status === 'received',
  rejected: untilSentOn,
  cancelled_by_provider: untilSentOn,
  late_pickup: mayGetAnotherTaxi,
  due_without_driver: whileIn('accepted'),
  handed_back: whileIn('accepted'),
  unseen: whileIn('assigned'),
  no_show: (job) => job.status === 'on_site' && job.noShowAt !== null,
  will_be_late: untilArrival,
  promise_passed: untilArrival,
  pickup_suggested: untilArrival,
  cancel_requested: whileOpen,
  cancel_declined: whileOpen,
  edited: whileOpen,
  price_offered: (job) => job.priceOffer !== null,
  price_agreed: whileOpen,
  price_kept: whileOpen,
  client_moved: whileIn('on_site'),
  destination_proposed: (job) => !!job.proposedDest,
  destination_approved: whileOpen,
  destination_declined: whileOpen,
  stranded: whileOpen,
};

/** False once the job has moved on and left nothing to do. A kind that is not listed always waits for a person. */
export const stillStands = (kind: AlertKind, job: Job): boolean => STANDS[kind]?.(job) ?? true;
