import { z } from 'zod';
import { Language, Timestamp } from '../common/fields';
import { Job, type JobEvent } from '../jobs/model';
import { Trip } from '../roads/trip';
import { isTextFailure } from '../texts/outcomes';

/** What a provider decides on, with nothing of the client. */
export const Offer = z.object({
  towns: z.array(z.string()).describe('Of the pickup, each stop and the destination. Empty where unknown.'),
  trip: Trip,
  priceEur: z.number().nullable().describe("The fixed price, or else the tariff's for the trip."),
  collectEur: z.number().nullable().describe('The part of it that the client is expected to pay.'),
});
export type Offer = z.infer<typeof Offer>;

export const LinkView = z.object({
  now: Timestamp,
  job: Job,
  offer: Offer,
  language: Language.describe("The provider's, as the directory has it."),
  dial: z.object({ company: z.string(), client: z.string() }).describe('Numbers to call, or empty.'),
});
export type LinkView = z.infer<typeof LinkView>;

/** What became of a link: the `toValue` of a `job_link` event. The first five are about its e-mail. */
export const LINK_NEWS = [
  'sent',
  'delayed',
  'refused',
  'printed',
  'over_limit',
  'shared',
  'revoked',
] as const;
export type LinkNews = (typeof LINK_NEWS)[number];

/** Whether a link that still works has left by any way, as far as the timeline knows. */
export function hasLinkGoneOut(timeline: Pick<JobEvent, 'type' | 'fromValue' | 'toValue'>[]): boolean {
  let [isMailedOrShared, isTexted] = [false, false];
  for (const { type, fromValue, toValue } of timeline) {
    if (type === 'text_or_call' && fromValue === 'job_link') isTexted = !isTextFailure(toValue);
    if (type !== 'job_link') continue;
    if (toValue === 'revoked') isMailedOrShared = isTexted = false;
    else isMailedOrShared ||= toValue === 'sent' || toValue === 'shared';
  }
  return isMailedOrShared || isTexted;
}
