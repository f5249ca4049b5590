import type { Instant } from '../common/time';
import type { Actor } from '../orgs/access';
import { type JobAction, mayDo } from './actions';
import type { Alert, AlertKind } from './alerts';
import { arrivalDueAt, isForLater, type Urgency, urgencyOf } from './attention';
import type { Job } from './model';
import { isHeld } from './status';
import { type Fleet, strandedBy, type Stranding } from './stranded';

interface Case {
  job: Job;
  urgency: Urgency | null;
  stranding: Stranding | null;
  isLater: boolean;
  may: (action: JobAction) => boolean;
}

/** `open` is for what must be read on the job before it is answered. */
export type NextAction = JobAction | 'call' | 'open';

interface Rule {
  /** For what the job itself shows. A rule with neither this nor `alerts` holds for the jobs flagged with it. */
  when?: (given: Case) => boolean;
  /** It holds until these alerts have been dealt with. */
  alerts?: readonly AlertKind[];
  /** Each desk's next action. A desk that has none is not troubled. */
  operator?: NextAction;
  dispatcher?: NextAction | ((given: Case) => NextAction);
}

const is = (wanted: Urgency) => (given: Case) => given.urgency === wanted;

export const WAYS_OUT = {
  driver: 'assign',
  driver_off_duty: 'assign',
  vehicle: 'changeVehicle',
  vehicle_too_small: 'changeVehicle',
  vehicle_shared: 'changeVehicle',
  pencilled_driver: 'pencil',
  pencilled_off_duty: 'pencil',
  no_vehicle: 'cancel',
} as const satisfies Record<Stranding, JobAction>;

const getItMoving = ({ job, stranding }: Case): NextAction =>
  stranding ? WAYS_OUT[stranding] : job.driverId === null ? 'assign' : 'call';

/** Most urgent first: a client with no taxi, then one kept waiting, then questions, then paperwork. */
const REASONS = {
  // It comes before all that would have another taxi sent.
  late_pickup: { alerts: ['late_pickup'], operator: 'open' },
  nobody_left: { alerts: ['nobody_left'], operator: 'forward' },
  link_unsent: { alerts: ['link_unsent'], operator: 'open' },
  text_failed: { alerts: ['text_failed'], operator: 'open' },
  needs_taxi: { when: is('needs_taxi'), operator: 'forward' },
  stranded: { when: ({ stranding, isLater }) => stranding !== null && !isLater, dispatcher: getItMoving },
  late: { when: is('late'), operator: 'call', dispatcher: getItMoving },
  provider_offers_price: { when: ({ job }) => job.priceOffer?.by === 'provider', operator: 'open' },
  unanswered: { when: is('unanswered'), operator: 'forward', dispatcher: 'accept' },
  cancel_requested: { when: is('cancel_requested'), operator: 'call', dispatcher: 'open' },
  destination_proposed: {
    when: ({ job, may }) => !!job.proposedDest && may('approveDestination'),
    operator: 'open',
    dispatcher: 'open',
  },
  no_show: { when: is('no_show'), operator: 'call', dispatcher: 'call' },
  due_without_driver: { when: is('due_without_driver'), operator: 'call', dispatcher: getItMoving },
  will_be_late: { alerts: ['will_be_late'], operator: 'call', dispatcher: getItMoving },
  new_request: { when: ({ job }) => job.status === 'received', dispatcher: 'accept' },
  unread_message: { operator: 'open', dispatcher: 'open' },
  company_offers_price: { when: ({ job }) => job.priceOffer?.by === 'assistance', dispatcher: 'open' },
  stranded_booking: { when: ({ stranding }) => stranding !== null, dispatcher: getItMoving },
  late_report: { dispatcher: 'open' },
  link_report: { alerts: ['late_report'], operator: 'open' },
  complaint: { operator: 'open', dispatcher: 'open' },
} as const satisfies Record<string, Rule>;

export type AttentionReason = keyof typeof REASONS;
const RULES = Object.entries(REASONS) as [AttentionReason, Rule][];

const rankOf = (reason: AttentionReason) => RULES.findIndex(([name]) => name === reason);

/** Someone is already kept waiting. The reasons after these can still be put right in time. */
export const isPressing = (reason: AttentionReason): boolean =>
  rankOf(reason) <= rankOf('due_without_driver');

/** What a desk knows beyond the jobs themselves. */
export interface DeskFacts {
  /** Empty for a company. */
  fleet: Omit<Fleet, 'held'>;
  /** Those not yet dealt with. */
  alerts: readonly Pick<Alert, 'jobId' | 'kind'>[];
  /** Job ids, by reason. */
  flagged: Partial<Record<AttentionReason, readonly string[]>>;
}

export interface Attention {
  job: Job;
  reason: AttentionReason;
  stranding: Stranding | null;
  action: NextAction;
  /** Told beside a more pressing reason, which the message often explains. */
  isAlsoUnread: boolean;
}

const TELLING_ALERTS = new Set(RULES.flatMap(([, { alerts = [] }]) => alerts));

/** The jobs that may need attention even if they have ended. */
export const jobsNamedIn = ({ alerts, flagged }: Omit<DeskFacts, 'fleet'>): Set<string> =>
  new Set([
    ...alerts.filter(({ kind }) => TELLING_ALERTS.has(kind)).map(({ jobId }) => jobId),
    ...RULES.flatMap(([reason]) => flagged[reason] ?? []),
  ]);

type Timing = Pick<Case, 'urgency' | 'isLater'> & { now: Instant; due: string };
const timings = new WeakMap<Job, Timing>();

/** A desk asks about every job whenever one changes, and reading their times again is most of that work. */
function timingOf(job: Job, now: Instant): Timing {
  const known = timings.get(job);
  if (known?.now === now) return known;
  const due = `${arrivalDueAt(job)} ${job.id}`;
  const timing = { now, due, urgency: urgencyOf(job, now), isLater: isForLater(job, now) };
  timings.set(job, timing);
  return timing;
}

/** The jobs that need this desk, most urgent first, each with its most pressing reason and one next action. */
export function needsAttention(actor: Actor, jobs: Job[], facts: DeskFacts, now: Instant): Attention[] {
  const desk = actor.role;
  if (desk === 'driver') return [];

  const rules = RULES.flatMap(([reason, { when, alerts, [desk]: next }]) => {
    const alerted = facts.alerts.filter(({ kind }) => alerts?.includes(kind)).map(({ jobId }) => jobId);
    return next ? { reason, when, next, ids: new Set([...alerted, ...(facts.flagged[reason] ?? [])]) } : [];
  });
  const unread = new Set(facts.flagged.unread_message);
  const heldByVehicle = new Map<string | null, Job[]>();
  for (const job of jobs) {
    if (job.vehicleId && isHeld(job.status))
      heldByVehicle.set(job.vehicleId, [...(heldByVehicle.get(job.vehicleId) ?? []), job]);
  }

  return jobs
    .flatMap((job) => {
      const held = heldByVehicle.get(job.vehicleId) ?? [];
      const stranding = desk === 'dispatcher' ? strandedBy(job, { ...facts.fleet, held }, now) : null;
      const may = (action: JobAction) => mayDo(actor, job, action, now);
      const { urgency, isLater, due } = timingOf(job, now);
      const given = { job, may, stranding, urgency, isLater };
      const rank = rules.findIndex(({ when, ids }) => ids.has(job.id) || when?.(given));
      const rule = rules[rank];
      if (!rule) return [];
      const wanted = typeof rule.next === 'function' ? rule.next(given) : rule.next;
      const isPossible = wanted === 'call' || wanted === 'open' || may(wanted);
      const row: Attention = {
        job,
        stranding,
        reason: rule.reason,
        action: isPossible ? wanted : 'open',
        isAlsoUnread: rule.reason !== 'unread_message' && unread.has(job.id),
      };
      return { row, rank, due };
    })
    .sort((a, b) => a.rank - b.rank || (a.due < b.due ? -1 : 1))
    .map(({ row }) => row);
}
