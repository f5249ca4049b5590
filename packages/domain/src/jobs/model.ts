import { z } from 'zod';
import { Precision } from '../addresses/suggestion';
import { BaseLegs } from '../billing/base-legs';
import { TariffTerms } from '../billing/tariff';
import { Id, Timestamp } from '../common/fields';
import type { Point } from '../common/geo';
import { Role } from '../orgs/model';
import { CancelOutcome, CompletionData, LateReport, Need } from './inputs';
import { Trip } from '../roads/trip';
import { JobStatus } from './status';

export const Completion = z.object({
  jobId: Id,
  dropoffAt: Timestamp,
  distanceKm: z.number(),
  gpsKm: z.number().nullable(),
  gpsEstimated: z.boolean().optional().describe('Part of `gpsKm` bridges a stretch with no GPS.'),
  waitingMin: z.int(),
  supplements: z.array(z.string()).optional().describe("The tariff's that were ticked, by name."),
  tollsEur: z.number(),
  fareEur: z.number(),
  signedBy: z.string(),
  notes: z.string(),
  enteredBy: Id,
  enteredAt: Timestamp.describe('When the server received it; the 72 hours for edits count from here.'),
});
export type Completion = z.infer<typeof Completion>;

const maybeText = z.string().nullable();
const maybeTime = Timestamp.nullable();

const Stop = z.object({
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  precision: Precision.nullish(),
});

const ProposedDestination = Stop.extend({
  precision: Precision.nullable(),
  reason: maybeText,
  by: z.string().describe('The name of whoever proposed it.'),
  at: Timestamp,
  quote: Trip.describe('The whole trip, were it approved.'),
  baseLegs: BaseLegs.nullable(),
  fareEur: z
    .number()
    .nullable()
    .describe('What the job would then be expected to cost. Null without a tariff.'),
});

/** Names, tax IDs, the plate and the tariff are copies: later edits elsewhere rewrite no job. */
export const Job = z.object({
  id: Id,
  assistanceOrgId: Id.nullable().describe('Null when the provider typed the job in from a phone call.'),
  customerId: Id.nullable().describe("For a phone-in job, one of the provider's saved customers."),
  customerName: z.string().describe('The assistance company, or the customer who phoned.'),
  customerTaxId: z.string(),
  providerOrgId: Id,
  providerName: z.string(),
  providerTaxId: z.string(),
  timeZone: z.string().describe("The provider's."),
  byLink: z
    .boolean()
    .optional()
    .describe('The provider had no account when it was ordered, and does it through a link.'),

  caseRef: z.string(),
  clientName: z.string(),
  clientPhone: z.string(),
  pickupAddress: z.string(),
  pickupLat: z.number(),
  pickupLng: z.number(),
  pickupPrecision: Precision.nullable().describe('How exact the pin is, if whoever asked said so.'),
  destAddress: z.string(),
  destLat: z.number(),
  destLng: z.number(),
  destPrecision: Precision.nullable(),
  destProvisional: z.boolean().optional().describe('Present while the destination may still change.'),
  proposedDest: ProposedDestination.nullish().describe(
    "Present while another destination awaits the company's answer.",
  ),
  stops: z.array(Stop).optional().describe('Between the pickup and the destination. Present if it has any.'),
  stopTimes: z.array(Timestamp).optional().describe('When each stop was reached. Present from the first.'),
  pickupMovedAt: Timestamp.nullish().describe('Present if the client moved with the driver on site.'),
  scheduledAt: Timestamp,
  passengers: z.int(),
  notes: z.string(),
  needs: z.array(Need),
  capEur: z.number().nullable(),
  capKm: z.number().nullable(),
  splitsAtCap: z
    .boolean()
    .describe('The client pays the driver whatever passes a cap. False for a job ordered with version 0.1.'),
  fixedPriceEur: z.number().nullable().describe("The whole fare, in place of the tariff's."),
  priceOffer: z
    .object({ fixedPriceEur: z.number().nullable(), by: z.enum(['assistance', 'provider']) })
    .nullable()
    .describe("Another price, which awaits the other side's answer. A null price means the tariff."),
  tariff: TariffTerms.nullable(),
  baseLegs: BaseLegs.nullish().describe(
    'Left out unless the tariff charges them and the provider has a base.',
  ),
  quote: Trip.nullable().describe('The distance and time as ordered, renewed when a place is edited.'),

  status: JobStatus,
  statusAt: Timestamp.describe('When the job took this status.'),
  driverId: Id.nullable(),
  driverName: maybeText,
  vehicleId: Id.nullable(),
  vehiclePlate: maybeText,
  vehicleModel: maybeText,
  licenceNumber: maybeText.optional().describe("The vehicle's taxi licence."),
  licenceTown: maybeText.optional(),
  pencilledDriverId: Id.nullable().describe('Shown to the provider only.'),
  promisedAt: maybeTime,
  acceptedAt: maybeTime,
  assignedAt: maybeTime,
  enRouteAt: maybeTime,
  onSiteAt: maybeTime,
  boardedAt: maybeTime,
  closedAt: maybeTime.describe('When the server learnt that the job had ended.'),

  rejectReason: maybeText,
  cancelReason: maybeText,
  cancelledBy: Role.nullable().describe('The last status event names the person.'),
  cancelOutcome: CancelOutcome.nullable(),
  cancelChargeEur: z.number().nullable(),
  cancelRequestReason: maybeText.describe("Set while the operator's request to cancel awaits an answer."),
  noShowAt: maybeTime.describe('When the driver reported that nobody came.'),
  lateAcceptedAt: maybeTime.describe('When a dispatcher added a ride or a charge after the fact.'),

  previousJobId: Id.nullable().describe(
    'The same request at an earlier provider. Shown to the company only.',
  ),
  nextJobId: Id.nullable().describe('The same request at the next provider. Shown to the company only.'),
  needsTaxi: z
    .boolean()
    .describe(
      'Its provider rejected or dropped it, and nobody has sent it on or said that no taxi is needed. Shown to the company only.',
    ),
  ownerId: Id.nullable().describe(
    'The operator who ordered it or took it over; null for an API key. Shown to the company only.',
  ),
  triedProviderIds: z.array(Id).describe('Earlier providers of this request. Shown to the company only.'),

  writtenAfterwards: z.boolean().describe('The office entered the whole ride once it was over.'),
  completion: Completion.nullable(),
  createdAt: Timestamp,
  updatedAt: Timestamp,
  version: z.int(),
});
export type Job = z.infer<typeof Job>;

/** A job as stored, before `jobAsSeenBy` takes out what one side may not see. */
export interface JobRecord extends Job {
  formerDriverIds: string[];
  /** The provider has erased the client, whom the company still knows. */
  isErasedForProvider: boolean;
  /** The car that each former driver had, by driver. */
  formerVehicleIds: Record<string, string>;
}

const FieldValue = z.union([z.string(), z.number(), z.array(z.string()), z.null()]);

export const FieldChange = z.object({ field: z.string(), from: FieldValue, to: FieldValue });
export type FieldChange = z.infer<typeof FieldChange>;

const Report = LateReport.pick({
  noShow: true,
  stop: true,
  undo: true,
  gpsKm: true,
  gpsEstimated: true,
  signature: true,
}).extend({ completion: CompletionData.partial().optional() });

export const JobEvent = z.object({
  id: Id,
  jobId: Id,
  type: z.enum([
    'status',
    'assignment',
    'vehicle_change',
    'vehicle_correction',
    'ride_correction',
    'completion_edit',
    'edit',
    'promise',
    'pencil',
    'cancel_request',
    'cancel_request_declined',
    'no_show',
    'step_time',
    'forward',
    'job_link',
    'no_taxi_needed',
    'owner',
    'erasure',
    'provider_erasure',
    'seen',
    'text_or_call',
    'late_report',
    'late_pickup',
    'late_pickup_undone',
    'report_accepted',
    'report_declined',
    'late_charge',
    'price_offered',
    'price_agreed',
    'price_kept',
    'price_lapsed',
    'undo',
    'hand_back',
    'correction_request',
    'customer',
    'pickup_suggestion',
    'stop_reached',
    'stop_undone',
    'client_moved',
    'destination_proposed',
    'destination_approved',
    'destination_declined',
    'destination_withdrawn',
  ]),
  fromValue: maybeText.describe("A status, a driver's name, a plate or a time, by type."),
  toValue: maybeText,
  reason: maybeText,
  actorId: Id.nullable().describe('Null for the server and the passenger.'),
  actorName: z.string(),
  actorRole: Role.nullable(),
  onBehalf: z
    .boolean()
    .describe('A dispatcher took this step for the driver, or an operator for a provider with no account.'),
  at: Timestamp,
  claimedAt: maybeTime.describe("The device's own time for it."),
  receivedAt: Timestamp,
  timeFlag: z.enum(['before_previous', 'in_future']).nullable().describe('Why `at` is not the time claimed.'),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  details: z
    .object({
      changes: z.array(FieldChange).optional(),
      report: Report.optional(),
      replaced: Report.optional().describe('The completion that an accepted report took the place of.'),
    })
    .nullable(),
});
export type JobEvent = z.infer<typeof JobEvent>;

export const JobDetail = Job.extend({
  events: z.array(JobEvent).describe('Oldest first.'),
  signature: maybeText,
});
export type JobDetail = z.infer<typeof JobDetail>;

export const pickupOf = (job: Pick<Job, 'pickupLat' | 'pickupLng'>) => ({
  lat: job.pickupLat,
  lng: job.pickupLng,
});
export const destinationOf = (job: Pick<Job, 'destLat' | 'destLng'>) => ({
  lat: job.destLat,
  lng: job.destLng,
});

/** Where the ride goes, in order. */
export const placesOf = (
  job: Pick<Job, 'pickupLat' | 'pickupLng' | 'destLat' | 'destLng'> & { stops?: Point[] },
): Point[] => [pickupOf(job), ...(job.stops ?? []).map(({ lat, lng }) => ({ lat, lng })), destinationOf(job)];
