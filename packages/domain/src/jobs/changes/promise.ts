import { fieldError } from '../../common/field-errors';
import { badFields } from '../../common/refusals';
import { addMs, type Instant, MINUTE } from '../../common/time';
import type { JobRecord } from '../model';
import { type Act, eventOf, type NewEvent } from './change';

/** A time is typed without its seconds, so the present minute can still be promised. */
export const isTooLateToPromise = (promisedAt: Instant, now: Instant): boolean =>
  promisedAt < addMs(now, -MINUTE);

export function checkedPromise({ now }: Act, promisedAt: Instant | null | undefined): Instant | null {
  if (promisedAt && isTooLateToPromise(promisedAt, now))
    throw badFields(fieldError('promisedAt', 'already_past'));
  return promisedAt ?? null;
}

/** The timeline's entry for a promise that changes along with something else. */
export const promiseEvents = (act: Act, job: JobRecord, promisedAt: Instant | null): NewEvent[] =>
  promisedAt === job.promisedAt
    ? []
    : [eventOf(act, 'promise', { fromValue: job.promisedAt, toValue: promisedAt })];
