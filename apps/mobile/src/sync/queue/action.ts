import type { FieldError } from '@taxi/domain/common/field-errors';
import type { Job } from '@taxi/domain/jobs/model';
import { DriverStep, nextStep } from '@taxi/domain/jobs/status';
import { z } from 'zod';

// This is a format on people's phones, so it is spelled out rather than derived from the API's
// schemas: a limit that tightens there must not make a stored completion unreadable here.

const TypedCompletion = z.object({
  dropoffAt: z.string(),
  distanceKm: z.number(),
  waitingMin: z.number(),
  tollsEur: z.number(),
  fareEur: z.number(),
  signedBy: z.string(),
  notes: z.string().optional(),
  gpsKm: z.number().nullish(),
  signature: z.string().nullish(),
});
export type TypedCompletion = z.infer<typeof TypedCompletion>;

const Intent = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('step'), toStatus: DriverStep }),
  z.object({ kind: z.literal('completion'), completion: TypedCompletion }),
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

export const QueuedAction = z.object({
  id: z.string(),
  /** The job as it was at the tap, since it may be out of sight by the time that the action is parked. */
  job: z.object({
    id: z.string(),
    driverId: z.string().nullable(),
    caseRef: z.string(),
    pickupAddress: z.string(),
    destAddress: z.string(),
  }),
  intent: Intent,
  at: z.string(),
  place: z.object({ lat: z.number(), lng: z.number() }).optional(),
  version: z.number(),
  state: State,
});
export type QueuedAction = z.infer<typeof QueuedAction>;

export const isPending = (action: QueuedAction) => action.state.is === 'pending';

/** The status that an action leads to; a no-show report leads to none. */
export function targetOf(intent: Intent) {
  if (intent.kind === 'no_show') return undefined;
  return intent.kind === 'step' ? intent.toStatus : 'completed';
}

/** The job is still the same driver's, and the action is still what comes next. */
export function stillApplies({ intent, job: tapped }: QueuedAction, job: Job) {
  if (job.driverId !== tapped.driverId) return false;
  return intent.kind === 'no_show' ? job.status === 'on_site' : nextStep(job.status) === targetOf(intent);
}
