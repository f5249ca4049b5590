// A company and its provider share one stored job. What the provider may no longer know is taken out as it is read.
import { fieldNamed, fieldsWhere, type JobField, pickFields } from '../jobs/fields';
import type { Job, JobEvent, JobRecord } from '../jobs/model';
import { townOf } from './town';
import { blanked, eventWithoutClient, fieldsWithoutClient, withoutClient } from './without-client';

/** The request ended here without being accepted, or was withdrawn with nothing to bill. */
export const isLostToProvider = (job: Job): boolean =>
  job.closedAt !== null &&
  job.assistanceOrgId !== null &&
  job.completion === null &&
  job.cancelChargeEur === null &&
  (job.acceptedAt === null || (job.nextJobId !== null && job.driverId === null));

/** A link may be forwarded or sent to a wrong number, so it shows the client only once the job is accepted. */
const isOnOffer = (job: Job): boolean => job.byLink === true && job.status === 'received';

const knowsTownsOnly = (job: Job): boolean => isLostToProvider(job) || isOnOffer(job);

export const providerKnowsClient = (job: JobRecord): boolean =>
  !job.isErasedForProvider && !knowsTownsOnly(job);

const TRIP = fieldsWhere(({ personal }) => personal === 'trip');
const NEEDED_TO_ANSWER: JobField[] = ['needs', 'capEur', 'capKm', 'quote'];
const ADDRESSES = fieldsWhere(({ personal }) => personal === 'address');
const COORDINATES = fieldsWhere(({ personal }) => personal === 'coordinate');

/** To about 10 km. */
const roughly = (degrees: number) => Math.round(degrees * 10) / 10 || 0;

export const townWithoutClient = (address: string, job: Job): string => withoutClient(townOf(address), job);

function townsOnly(job: Job): Partial<JobRecord> {
  const vague = <Value>(fields: Partial<JobRecord>, blur: (value: Value) => Value) =>
    Object.entries(fields).map(([name, value]) => [name, value && blur(value as Value)] as const);
  return {
    ...pickFields({}, TRIP),
    ...Object.fromEntries(vague<string>(pickFields(job, ADDRESSES), (text) => townWithoutClient(text, job))),
    ...Object.fromEntries(vague(pickFields(job, COORDINATES), roughly)),
  };
}

/** What the provider may still have of `copy`, which is `job` or an earlier version of it. */
export function providerCopy<Copy extends Job>(copy: Copy, job: JobRecord): Copy {
  if (providerKnowsClient(job)) return copy;
  return {
    ...copy,
    ...fieldsWithoutClient(copy),
    ...(knowsTownsOnly(job) && townsOnly(copy)),
    ...(isOnOffer(job) && pickFields(copy, NEEDED_TO_ANSWER)),
  };
}

export function providerCopyOfEvent(event: JobEvent, job: JobRecord): JobEvent {
  if (providerKnowsClient(job)) return event;
  const kept = eventWithoutClient(event, job);
  if (!knowsTownsOnly(job) || !kept.details?.changes) return kept;
  const changes = kept.details.changes.map((change) =>
    fieldNamed(change.field)?.personal === 'no' ? change : blanked(change),
  );
  return { ...kept, details: { changes } };
}
