import type { RefusalCode } from '../common/refusals';
import { HOUR, type Instant, msBetween } from '../common/time';
import type { Actor } from '../orgs/access';
import { isErased } from '../privacy/erased';
import type { Job } from './model';
import { isBeforeArrival, isFinal, isHeld, isRide, type JobStatus } from './status';
import { canSeeJob } from './visibility';

export const COMPLETION_EDIT_WINDOW_MS = 72 * HOUR;

/**
 * The parts that one actor can play in one job. An owner-driver plays two, and so does whoever holds a job's `link`.
 * A `proxy` is an operator who records what a provider with no account tells them.
 */
const PARTS = ['operator', 'dispatcher', 'driver', 'link', 'proxy'] as const;
type Part = (typeof PARTS)[number];
type Condition = (job: Job) => boolean;
type Rule = Partial<Record<Part, Condition>>;

const whenIn =
  (...statuses: JobStatus[]): Condition =>
  (job) =>
    statuses.includes(job.status);
const whileOpen: Condition = (job) => !isFinal(job.status);
const whileHeld: Condition = (job) => isHeld(job.status);
const untilArrival: Condition = (job) => isBeforeArrival(job.status);
const acceptedUntilArrival: Condition = (job) => job.status !== 'received' && untilArrival(job);
const whileProposed: Condition = (job) => whileOpen(job) && !!job.proposedDest;
/** A ride under way is cancelled by its dispatcher, where there is one. */
const takesAsking: Condition = (job) => isRide(job.status) && !job.byLink;
const officeOrProxy = (when: Condition) => ({ dispatcher: when, proxy: when });
const driverOrOnBehalf = (when: Condition) => ({ driver: when, ...officeOrProxy(when) });

/** Who may do what to a job, and when. Whatever is not listed is forbidden. */
const RULES = {
  accept: officeOrProxy(whenIn('received')),
  reject: officeOrProxy(whenIn('received')),
  assign: { dispatcher: whenIn('accepted', 'assigned', 'en_route', 'on_site') },
  take: { dispatcher: whenIn('received', 'accepted') },
  nameDriver: { link: whileOpen, proxy: whileOpen },
  pencil: { dispatcher: whenIn('accepted') },
  promise: officeOrProxy(acceptedUntilArrival),
  en_route: driverOrOnBehalf(whenIn('assigned')),
  on_site: driverOrOnBehalf(whenIn('en_route')),
  passenger_on_board: driverOrOnBehalf(whenIn('on_site')),
  complete: driverOrOnBehalf(whenIn('passenger_on_board')),
  changeVehicle: { driver: whileHeld, dispatcher: whileHeld },
  reportNoShow: driverOrOnBehalf(whenIn('on_site')),
  correctStepTime: { driver: () => true },
  undo: driverOrOnBehalf((job) => isRide(job.status)),
  setStepTime: officeOrProxy((job) => isRide(job.status) || job.completion !== null),
  handBack: { driver: whenIn('assigned', 'en_route', 'on_site') },
  askForCorrection: { driver: (job) => job.completion !== null },
  answerReport: officeOrProxy(() => true),
  addCharge: officeOrProxy(
    (job) => job.status === 'cancelled' && job.driverId !== null && !job.completion && !job.cancelChargeEur,
  ),
  markSeen: { driver: () => true },
  editCompletion: officeOrProxy((job) => job.completion !== null),
  correctRide: { dispatcher: (job) => job.writtenAfterwards },
  cancel: { operator: (job) => whileOpen(job) && !takesAsking(job), dispatcher: whileOpen },
  requestCancel: { operator: takesAsking },
  declineCancel: { dispatcher: (job) => whileOpen(job) && job.cancelRequestReason !== null },
  edit: { operator: whileOpen, dispatcher: whileOpen },
  movePickup: { operator: untilArrival, dispatcher: acceptedUntilArrival },
  reachStop: driverOrOnBehalf(whenIn('passenger_on_board')),
  clientMoved: { operator: whenIn('on_site'), ...driverOrOnBehalf(whenIn('on_site')) },
  proposeDestination: {
    driver: whileHeld,
    dispatcher: (job) => whileOpen(job) && job.status !== 'received' && !isPhonedIn(job),
  },
  approveDestination: { operator: whileProposed, dispatcher: whileProposed },
  dropProposal: { operator: whileProposed, ...driverOrOnBehalf(whileProposed) },
  forward: { operator: (job) => job.needsTaxi || whenIn('received', 'accepted', 'rejected')(job) },
  noTaxiNeeded: { operator: (job) => job.needsTaxi },
  shareJobLink: { operator: (job) => job.byLink === true && whileOpen(job) },
  changeOwner: { operator: () => true },
  namePrice: { operator: whileOpen, dispatcher: whileOpen },
  shareTracking: { operator: whileOpen, dispatcher: whileOpen },
} as const satisfies Record<string, Rule>;

export type JobAction = keyof typeof RULES;

/** Typed in by the provider, though it may since be billed to a company. */
export const isPhonedIn = (job: Pick<Job, 'assistanceOrgId' | 'customerId'>): boolean =>
  job.assistanceOrgId === null || job.customerId !== null;

export const isProxy = (actor: Actor, job: Pick<Job, 'byLink'>): boolean =>
  job.byLink === true && actor.role === 'operator' && actor.userId !== null;

/** The office that answers a proposed destination. */
export const approverOf = (job: Job): string => (isPhonedIn(job) ? job.providerName : job.customerName);

function playsPart(actor: Actor, job: Job, part: Part, action: JobAction): boolean {
  if (part === 'driver') return actor.id !== null && actor.id === job.driverId;
  if (part === 'link') return actor.linkedJobId === job.id;
  if (part === 'proxy') return isProxy(actor, job);
  // A company's request is the company's to edit.
  if ((action === 'edit' || action === 'approveDestination') && part === 'dispatcher' && !isPhonedIn(job))
    return false;
  if (action === 'take' && !actor.drives) return false;
  return actor.role === part;
}

/** Why this actor may not do this to this job now, or null when they may. */
export function actionRefusal(actor: Actor, job: Job, action: JobAction, now: Instant): RefusalCode | null {
  if (!canSeeJob(actor, job)) return 'not_found';

  const rule: Rule = RULES[action];
  const parts = PARTS.filter((part) => part in rule && playsPart(actor, job, part, action));
  if (parts.length === 0) return 'forbidden';
  if (!parts.some((part) => rule[part]?.(job))) {
    return action === 'movePickup' && !isFinal(job.status) ? 'pickup_locked' : 'illegal_transition';
  }

  if (action === 'forward' && job.nextJobId !== null) return 'already_forwarded';
  if (action === 'forward' && isErased(job)) return 'illegal_transition';
  if (
    (action === 'editCompletion' || action === 'setStepTime') &&
    msBetween(job.completion?.enteredAt ?? now, now) > COMPLETION_EDIT_WINDOW_MS
  ) {
    return 'edit_window_closed';
  }
  return null;
}

export const mayDo = (actor: Actor, job: Job, action: JobAction, now: Instant): boolean =>
  actionRefusal(actor, job, action, now) === null;

/** Whether the job is in a state for this action of its driver's, whoever asks. */
export const isOpenToDriver = (job: Job, action: JobAction): boolean =>
  (RULES[action] as Rule).driver?.(job) === true;
