import type { FieldError } from '@taxi/domain/common/field-errors';
import { isOpenToDriver, type JobAction } from '@taxi/domain/jobs/actions';
import type { Job } from '@taxi/domain/jobs/model';
import { DriverStep } from '@taxi/domain/jobs/status';
import { isStopToTap } from '@taxi/domain/jobs/stops';
import { z } from 'zod';

// This is a format on people's phones, so it is spelled out rather than derived from the API's
// schemas: a limit that tightens there must not make a stored completion unreadable here.

const TypedCompletion = z.object({
  dropoffAt: z.string(),
  distanceKm: z.number(),
  waitingMin: z.number(),
  supplements: z.array(z.string()).optional(),
  tollsEur: z.number(),
  fareEur: z.number(),
  signedBy: z.string(),
  notes: z.string().optional(),
  gpsKm: z.number().nullish(),
  gpsEstimated: z.boolean().optional(),
  signature: z.string().nullish(),
});
export type TypedCompletion = z.infer<typeof TypedCompletion>;

const Intent = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('step'), toStatus: DriverStep }),
  z.object({ kind: z.literal('undo'), step: DriverStep }),
  // The position tells it from another stop that an edit has since put in its place.
  z.object({
    kind: z.literal('stop'),
    index: z.number(),
    lat: z.number(),
    lng: z.number(),
    undo: z.boolean(),
  }),
  z.object({ kind: z.literal('completion'), completion: TypedCompletion }),
  z.object({ kind: z.literal('hand_back'), reason: z.string() }),
  z.object({ kind: z.literal('no_show'), reason: z.string().optional() }),
]);
export type Intent = z.infer<typeof Intent>;

const ParkedReason = z.enum(['cancelled', 'reassigned', 'completed', 'moved_on', 'no_access']);
export type ParkedReason = z.infer<typeof ParkedReason>;

const State = z.discriminatedUnion('is', [
  z.object({ is: z.literal('pending') }),
  /** A completion with a bad field, waiting to be corrected. */
  z.object({ is: z.literal('refused'), errors: z.array(z.custom<FieldError>()) }),
  /** It can no longer apply. `report` follows the late report that tells the dispatcher. */
  z.object({ is: z.literal('parked'), reason: ParkedReason, report: z.enum(['due', 'sent', 'refused']) }),
]);
export type ActionState = z.infer<typeof State>;

/** The job as it was at the tap, since it may be out of sight by the time that the action is parked. */
export const TappedJob = z.object({
  id: z.string(),
  driverId: z.string().nullable(),
  caseRef: z.string(),
  pickupAddress: z.string(),
  destAddress: z.string(),
});
export type TappedJob = z.infer<typeof TappedJob> & { version: number };

export const QueuedAction = z.object({
  id: z.string(),
  job: TappedJob,
  intent: Intent,
  at: z.string(),
  place: z.object({ lat: z.number(), lng: z.number() }).optional(),
  version: z.number(),
  state: State,
});
export type QueuedAction = z.infer<typeof QueuedAction>;

export const isPending = (action: QueuedAction) => action.state.is === 'pending';

/** The status that an action leads to or takes back; a no-show report or a stop has none. */
export function targetOf(intent: Intent) {
  if (intent.kind === 'no_show' || intent.kind === 'stop') return undefined;
  if (intent.kind === 'undo') return intent.step;
  if (intent.kind === 'hand_back') return 'accepted';
  return intent.kind === 'step' ? intent.toStatus : 'completed';
}

const RULES = {
  undo: 'undo',
  completion: 'complete',
  no_show: 'reportNoShow',
  stop: 'reachStop',
  hand_back: 'handBack',
} as const;

/** The row of the domain's table of actions that decides on an intent. */
export const ruleFor = (intent: Intent): JobAction =>
  intent.kind === 'step' ? intent.toStatus : RULES[intent.kind];

/** The job is still the same driver's, and the action is still what comes next. */
export function stillApplies({ intent, job: tapped }: QueuedAction, job: Job) {
  if (job.driverId !== tapped.driverId || (intent.kind === 'undo' && job.status !== intent.step))
    return false;
  if (intent.kind === 'stop') return isStopToTap(job, { ...intent, stop: intent });
  return isOpenToDriver(job, ruleFor(intent));
}
