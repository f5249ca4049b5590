import { z } from 'zod';
import { Precision } from '../addresses/suggestion';
import { MAX_SUPPLEMENTS, Supplement } from '../billing/tariff';
import { Euros, Id, Latitude, Longitude, optionalText, Phone, text, Timestamp } from '../common/fields';
import { Licence, MAX_SEATS, Plate } from '../orgs/model';
import { DriverStep, JobStatus } from './status';

export const Need = z.enum(['child_seat', 'wheelchair', 'pet', 'luggage']);
export type Need = z.infer<typeof Need>;

export const CancelOutcome = z.enum(['no_show', 'late_cancellation']);
export type CancelOutcome = z.infer<typeof CancelOutcome>;

export const MAX_DISTANCE_KM = 2000;
export const SIGNATURE_BOX = { width: 600, height: 200, maxLength: 20_000 } as const;

const Kilometres = z
  .number()
  .min(0)
  .max(MAX_DISTANCE_KM)
  .overwrite((km) => Math.round(km * 1000) / 1000);
const Notes = optionalText(4000);
const PinPrecision = Precision.nullish().describe(
  'As `GET /geocode` gave it, so that a rough pin is marked for the driver. Moving the pin without it clears it.',
);
const Reason = text(500);
const version = z.int32().min(0).describe("The job's version when the caller last saw it.");

/** When and where a button was tapped. */
const tap = { at: Timestamp.nullish(), lat: Latitude.nullish(), lng: Longitude.nullish() };
export type Tap = z.infer<z.ZodObject<typeof tap>>;

export const MAX_STOPS = 4;
export const NewStop = z.object({
  address: text(500),
  lat: Latitude,
  lng: Longitude,
  precision: Precision.nullish(),
});
const StopIndex = z
  .int()
  .min(0)
  .max(MAX_STOPS - 1);

export const RequestDetails = z.object({
  caseRef: text(80),
  clientName: text(200),
  clientPhone: Phone,
  pickupAddress: text(500),
  pickupLat: Latitude,
  pickupLng: Longitude,
  pickupPrecision: PinPrecision,
  destAddress: text(500),
  destLat: Latitude,
  destLng: Longitude,
  destPrecision: PinPrecision,
  destProvisional: z
    .boolean()
    .optional()
    .describe('The destination may still change. Edit it to false to settle it.'),
  stops: z
    .array(NewStop)
    .max(MAX_STOPS)
    .optional()
    .describe('Between the pickup and the destination, in order.'),
  passengers: z.int().min(1).max(MAX_SEATS),
  scheduledAt: Timestamp.nullish().describe('Left out means now.'),
  notes: Notes.optional(),
  needs: z.array(Need).max(Need.options.length).optional(),
  capEur: Euros.nullish().describe("The policy's cap on the fare."),
  capKm: Kilometres.nullish().describe("The policy's cap on the distance."),
  fixedPriceEur: Euros.nullish().describe(
    "The whole fare with VAT and without tolls, in place of the tariff's. Accepting the job agrees to it.",
  ),
});
export type RequestDetails = z.infer<typeof RequestDetails>;

export const NewRequest = RequestDetails.extend({ providerOrgId: Id });
export type NewRequest = z.infer<typeof NewRequest>;

export const PhoneInJob = RequestDetails.extend({
  customerId: Id.nullish().describe('A saved customer.'),
  customerName: text(200).optional().describe('Required without `customerId`.'),
  caseRef: optionalText(80).default(''),
});
export type PhoneInJob = z.infer<typeof PhoneInJob>;

export const RequestEdit = RequestDetails.partial().extend({ version });
export type RequestEdit = z.infer<typeof RequestEdit>;

export const Advance = z.object({
  toStatus: JobStatus,
  version,
  ...tap,
  reason: optionalText(500).nullish().describe('Required to reject or cancel.'),
  promisedAt: Timestamp.nullish().describe('When accepting: the promised arrival time.'),
  outcome: CancelOutcome.nullish().describe('When a dispatcher cancels.'),
  chargeEur: Euros.nullish().describe('When a dispatcher cancels with an outcome.'),
});
export type Advance = z.infer<typeof Advance>;

export const Assignment = z.object({ driverId: Id, vehicleId: Id, version, promisedAt: Timestamp.nullish() });
export type Assignment = z.infer<typeof Assignment>;

export const NamedDriver = z.object({ driverName: text(80), plate: Plate, ...Licence.shape });

export const Take = Assignment.omit({ driverId: true })
  .partial({ vehicleId: true })
  .extend({
    driverName: NamedDriver.shape.driverName.optional().describe('Required for a provider with no account.'),
    plate: NamedDriver.shape.plate.optional().describe('Required for a provider with no account.'),
    ...Licence.shape,
  });
export type Take = z.infer<typeof Take>;

export const VehicleChange = z.object({ vehicleId: Id, reason: Reason, version });
export const Pencilling = z.object({ driverId: Id.nullable(), version });
export const ArrivalPromise = z.object({ promisedAt: Timestamp.nullable(), version });
export const Forwarding = z.object({ providerOrgId: Id, version });
export const CancelRequest = z.object({ reason: Reason, version });
export const NamedPrice = z.object({
  fixedPriceEur: Euros.nullable().describe('Null means the tariff.'),
  version,
});
export const Versioned = z.object({ version });

export const NoShowReport = z.object({ version, ...tap, reason: optionalText(500).nullish() });
export type NoShowReport = z.infer<typeof NoShowReport>;

export const StepTime = z.object({ toStatus: DriverStep, at: Timestamp });
export type StepTime = z.infer<typeof StepTime>;

export const StepCorrection = StepTime.extend({ reason: Reason, version });
export type StepCorrection = z.infer<typeof StepCorrection>;

export const Undo = z.object({
  version,
  at: tap.at,
  reason: optionalText(500).nullish().describe('Required of a dispatcher.'),
});
export type Undo = z.infer<typeof Undo>;

export const StopTap = z.object({
  index: StopIndex.describe('Its place in `stops`, from 0.'),
  stop: NewStop.pick({ lat: true, lng: true })
    .optional()
    .describe('Refuses the tap if an edit has put another stop in its place.'),
  undo: z.boolean().optional(),
  version,
  ...tap,
});
export type StopTap = z.infer<typeof StopTap>;

export const ClientMove = RequestDetails.pick({
  pickupAddress: true,
  pickupLat: true,
  pickupLng: true,
  pickupPrecision: true,
}).extend({ version });
export type ClientMove = z.infer<typeof ClientMove>;

export const ProposalRefusal = z.object({ reason: optionalText(500).nullish(), version });
export type ProposalRefusal = z.infer<typeof ProposalRefusal>;

export const DestinationProposal = RequestDetails.pick({
  destAddress: true,
  destLat: true,
  destLng: true,
  destPrecision: true,
}).extend(ProposalRefusal.shape);
export type DestinationProposal = z.infer<typeof DestinationProposal>;

export const HandBack = z.object({ reason: Reason, version });
export const CorrectionRequest = z.object({
  reason: Reason.describe('What is wrong, and what it should be.'),
});

export const CompletionData = z.object({
  dropoffAt: Timestamp,
  distanceKm: Kilometres,
  waitingMin: z.int().min(0).max(1440),
  supplements: z
    .array(Supplement.shape.name)
    .max(MAX_SUPPLEMENTS)
    .optional()
    .describe("Names of the tariff's supplements that have no condition and are part of `fareEur`."),
  tollsEur: Euros,
  fareEur: Euros.describe('Includes waiting and VAT, not tolls.'),
  signedBy: text(200),
  notes: Notes.optional(),
});
export type CompletionData = z.infer<typeof CompletionData>;

/** What the phone adds to the typed figures. */
const evidence = {
  gpsKm: Kilometres.nullish().describe('As measured by the phone.'),
  gpsEstimated: z.boolean().nullish().describe('Part of `gpsKm` bridges a stretch with no GPS.'),
  signature: z
    .string()
    .max(SIGNATURE_BOX.maxLength)
    .regex(/^[MLQ\d .,-]*$/)
    .nullish()
    .describe('SVG path data (M, L and Q) in a 600 × 200 box.'),
};

export const NewCompletion = CompletionData.extend({ version, ...tap, ...evidence });
export type NewCompletion = z.infer<typeof NewCompletion>;

export const CompletionEdit = CompletionData.partial().extend({
  version,
  reason: optionalText(500).nullish(),
});
export type CompletionEdit = z.infer<typeof CompletionEdit>;

export const LateReport = z.object({
  toStatus: JobStatus.optional().describe('The step that was tapped.'),
  noShow: z.boolean().optional(),
  stop: StopIndex.optional().describe('The stop that was marked as reached.'),
  undo: z.boolean().optional().describe('That step was taken back.'),
  ...tap,
  reason: optionalText(500).nullish(),
  completion: CompletionData.partial()
    .extend(evidence)
    .optional()
    .describe(
      'What was typed into the completion form. Its fields may also stand at the top, as they were sent.',
    ),
  ...CompletionData.partial().shape,
  ...evidence,
});
export type LateReport = z.infer<typeof LateReport>;

const eventId = Id.describe("The report's event on the timeline.");

export const ClaimAcceptance = z.object({
  eventId,
  version,
  chargeEur: Euros.nullish().describe("For a no-show. Left out means the tariff's fee."),
});
export type ClaimAcceptance = z.infer<typeof ClaimAcceptance>;

export const ClaimRefusal = z.object({ eventId, reason: optionalText(500).nullish() });
export type ClaimRefusal = z.infer<typeof ClaimRefusal>;

export const LateCharge = z.object({ outcome: CancelOutcome, chargeEur: Euros.min(0.01), version });
export type LateCharge = z.infer<typeof LateCharge>;
