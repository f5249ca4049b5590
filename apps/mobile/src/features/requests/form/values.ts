import { type Control, get } from 'react-hook-form';
import { z } from 'zod';
import { isRough } from '@taxi/domain/addresses/rough';
import { Precision } from '@taxi/domain/addresses/suggestion';
import { Timestamp } from '@taxi/domain/common/fields';
import type { Point } from '@taxi/domain/common/geo';
import { addMs, fromWallClock, msBetween, startOfMinute, wallClock } from '@taxi/domain/common/time';
import { timeZoneAt } from '@taxi/domain/common/zones';
import { FinishedRide } from '@taxi/domain/jobs/changes/finished';
import { Need, NewRequest, PhoneInJob, RequestDetails } from '@taxi/domain/jobs/inputs';
import type { Job } from '@taxi/domain/jobs/model';
import { asTyped, typedNumber } from '@taxi/domain/common/typed-number';
import { FinishedValues, NOT_FINISHED, TYPED_FIGURES } from './finished-values';

/** Why a pin has to be confirmed. */
const Doubt = z.enum([...Precision.options, 'retyped']);
export type Doubt = z.infer<typeof Doubt>;

/** The tries that may have ordered a taxi although no answer came: their shared key, and each one's JSON. */
const Unanswered = z.object({ key: z.string(), bodies: z.array(z.string()) });
export type Unanswered = z.infer<typeof Unanswered>;

const StopValues = z.object({
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  precision: Precision.nullable(),
  doubt: Doubt.nullable(),
});
export const BLANK_STOP: z.infer<typeof StopValues> = {
  address: '',
  lat: null,
  lng: null,
  precision: null,
  doubt: null,
};

/** The form as typed, which is also what a draft stores. */
export const RequestValues = z.object({
  providerOrgId: z.string().nullable(),
  customerId: z.string().nullable(),
  customerName: z.string(),
  clientName: z.string(),
  clientPhone: z.string(),
  caseRef: z.string(),
  pickupAddress: z.string(),
  pickupLat: z.number().nullable(),
  pickupLng: z.number().nullable(),
  pickupPrecision: Precision.nullable(),
  pickupDoubt: Doubt.nullable(),
  destAddress: z.string(),
  destLat: z.number().nullable(),
  destLng: z.number().nullable(),
  destPrecision: Precision.nullable(),
  destDoubt: Doubt.nullable(),
  destProvisional: z.boolean(),
  stops: z.array(StopValues),
  isForLater: z.boolean(),
  scheduledAt: z.string().nullable(),
  passengers: z.number(),
  needs: z.array(Need),
  capEur: z.string(),
  capKm: z.string(),
  fixedPriceEur: z.string(),
  notes: z.string(),
  unanswered: Unanswered.nullable(),
  ...FinishedValues.shape,
});
export type RequestValues = z.infer<typeof RequestValues>;

export const RequestDraft = RequestValues.partial();

export type RequestControl = Control<RequestValues, unknown, RequestDetails>;

const ENDS = ['pickup', 'dest'] as const;
export type End = (typeof ENDS)[number];
/** A place of the form: one of the trip's ends, or the index of a stop between them. */
export type Stop = End | number;

export const stopsIn = ({ stops }: RequestValues): Stop[] => ['pickup', ...stops.keys(), 'dest'];

export const fieldOf = <Part extends 'Address' | 'Lat' | 'Lng' | 'Precision' | 'Doubt'>(
  stop: Stop,
  part: Part,
) =>
  (typeof stop === 'number' ? `stops.${stop}.${part.toLowerCase()}` : `${stop}${part}`) as
    `${End}${Part}` | `stops.${number}.${Lowercase<Part>}`;

export const BLANK_REQUEST: RequestValues = {
  providerOrgId: null,
  customerId: null,
  customerName: '',
  clientName: '',
  clientPhone: '',
  caseRef: '',
  pickupAddress: '',
  pickupLat: null,
  pickupLng: null,
  pickupPrecision: null,
  pickupDoubt: null,
  destAddress: '',
  destLat: null,
  destLng: null,
  destPrecision: null,
  destDoubt: null,
  destProvisional: false,
  stops: [],
  isForLater: false,
  scheduledAt: null,
  passengers: 1,
  needs: [],
  capEur: '',
  capKm: '',
  fixedPriceEur: '',
  notes: '',
  unanswered: null,
  ...NOT_FINISHED,
};

const stopValuesOf = ({ stops = [] }: Job) =>
  stops.map((stop) => ({ ...BLANK_STOP, ...stop, precision: stop.precision ?? null }));

export const valuesOf = (job: Job, language: string): RequestValues =>
  RequestValues.parse({
    ...BLANK_REQUEST,
    ...job,
    ...NOT_FINISHED,
    destProvisional: !!job.destProvisional,
    stops: stopValuesOf(job),
    isForLater: true,
    capEur: asTyped(job.capEur, language),
    capKm: asTyped(job.capKm, language),
    fixedPriceEur: asTyped(job.fixedPriceEur, language),
  });

/** A rough pin is asked about again each time that it is used. */
const doubtAbout = (precision: Precision | null) => (isRough(precision) ? precision : null);

const copiedStops = (job: Job) =>
  stopValuesOf(job).map((stop) => ({ ...stop, doubt: doubtAbout(stop.precision) }));

export const copyOf = (job: Job, language: string): RequestValues => ({
  ...valuesOf(job, language),
  pickupDoubt: doubtAbout(job.pickupPrecision),
  destDoubt: doubtAbout(job.destPrecision),
  stops: copiedStops(job),
  fixedPriceEur: '',
  isForLater: false,
  scheduledAt: null,
});

export const returnTripOf = (job: Job, language: string): RequestValues => ({
  ...copyOf(job, language),
  pickupAddress: job.destAddress,
  pickupLat: job.destLat,
  pickupLng: job.destLng,
  pickupPrecision: job.destPrecision,
  pickupDoubt: doubtAbout(job.destPrecision),
  destAddress: job.pickupAddress,
  destLat: job.pickupLat,
  destLng: job.pickupLng,
  destPrecision: job.pickupPrecision,
  destDoubt: doubtAbout(job.pickupPrecision),
  destProvisional: false,
  stops: copiedStops(job).reverse(),
});

const typedFields = {
  scheduledAt: z.string().min(1).pipe(Timestamp).nullable(),
  capEur: typedNumber(RequestDetails.shape.capEur, null),
  capKm: typedNumber(RequestDetails.shape.capKm, null),
  fixedPriceEur: typedNumber(RequestDetails.shape.fixedPriceEur, null),
};

/** "Now" is no time at all, while "later" with no time is an empty field. */
const fromForm = <Output>(schema: z.ZodType<Output>) =>
  RequestValues.transform((values): unknown => ({
    ...values,
    scheduledAt: values.isForLater ? (values.scheduledAt ?? '') : null,
  })).pipe(schema);

const PhonedIn = PhoneInJob.extend(typedFields);

export const REQUEST_SCHEMAS = {
  request: fromForm(
    NewRequest.extend({ ...typedFields, providerOrgId: NewRequest.shape.providerOrgId.nullable() }),
  ),
  phoneIn: fromForm(
    // Whoever phones for a taxi is usually its passenger too.
    z.preprocess(
      (values: RequestValues) => ({
        ...values,
        customerName: values.customerName.trim() || values.clientName,
        signedBy: values.signedBy.trim() || values.clientName,
      }),
      z.discriminatedUnion('isFinished', [
        PhonedIn.extend({ isFinished: z.literal(false) }),
        FinishedRide.extend({ ...typedFields, ...TYPED_FIGURES, isFinished: z.literal(true) }),
      ]),
    ),
  ),
  editRequest: fromForm(RequestDetails.extend(typedFields)),
  editPhoneIn: fromForm(PhonedIn.omit({ customerId: true, customerName: true })),
};

/** Only what the user changed, so that an edit does not undo someone else's or trip the lock on the pickup. */
export function changedDetails(before: RequestDetails, after: RequestDetails): Partial<RequestDetails> {
  const isChanged = ([field, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(before[field as keyof RequestDetails]);
  const changes: Partial<RequestDetails> = Object.fromEntries(Object.entries(after).filter(isChanged));
  // The server takes a pin that moves for exact, unless it is told otherwise.
  for (const stop of ENDS) {
    if (`${stop}Lat` in changes || `${stop}Lng` in changes)
      changes[`${stop}Precision`] = after[`${stop}Precision`];
  }
  return changes;
}

export const addressOf = (values: RequestValues, stop: Stop): string => get(values, fieldOf(stop, 'Address'));

export function pointOf(values: Partial<RequestValues>, stop: Stop): Point | null {
  const [lat, lng] = (['Lat', 'Lng'] as const).map((axis): unknown => get(values, fieldOf(stop, axis)));
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

export const pickupZoneOf = (values: Partial<RequestValues>, otherwise: string): string => {
  const pickup = pointOf(values, 'pickup');
  return (pickup && timeZoneAt(pickup)) ?? otherwise;
};

/** The instant at which the clocks of `to` show what those of `from` show at `at`. */
export function sameClockTime(at: string, from: string, to: string): string {
  if (from === to) return at;
  const { date, time } = wallClock(at, from);
  return addMs(at, msBetween(startOfMinute(at), fromWallClock(date, time, to)));
}
