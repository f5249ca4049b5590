import type { Job, JobEvent } from '../jobs/model';
import { isBeforeArrival, isFinal } from '../jobs/status';

/** Why the server texts or phones someone about a job. It is the `fromValue` of a `text_or_call` event. */
export const TEXT_PURPOSES = [
  'job_link',
  'job_changed',
  'job_cancelled',
  'wake_text',
  'wake_call',
  'passenger_link',
] as const;
export type TextPurpose = (typeof TEXT_PURPOSES)[number];

export const TEXT_FAILURES = [
  'bad_number',
  'country_not_allowed',
  'over_daily_cap',
  'refused',
  'gateway_down',
  'undelivered',
  'not_answered',
] as const;
export type TextFailure = (typeof TEXT_FAILURES)[number];

/** How it went: the event's `toValue`. `sent` is followed by another event once the network has reported. */
export const TEXT_OUTCOMES = ['sent', 'delivered', 'answered', ...TEXT_FAILURES] as const;
export type TextOutcome = (typeof TEXT_OUTCOMES)[number];

export const isTextFailure = (outcome: string | null): outcome is TextFailure =>
  TEXT_FAILURES.some((failure) => failure === outcome);

export interface TextReport {
  purpose: TextPurpose;
  outcome: TextOutcome;
}

type Event = Pick<JobEvent, 'type' | 'fromValue' | 'toValue'>;

/** Null for any other event, and for a report that only a newer version understands. */
export function textReportOf({ type, fromValue, toValue }: Event): TextReport | null {
  const purpose = TEXT_PURPOSES.find((known) => known === fromValue);
  const outcome = TEXT_OUTCOMES.find((known) => known === toValue);
  return type === 'text_or_call' && purpose && outcome ? { purpose, outcome } : null;
}

/** Whether the job is still at the point where this message is of use. */
export function isTextNeeded(purpose: TextPurpose, { status }: Pick<Job, 'status'>): boolean {
  if (purpose === 'job_changed') return !isFinal(status);
  if (purpose === 'job_cancelled') return status === 'cancelled';
  return purpose === 'passenger_link'
    ? isBeforeArrival(status) || status === 'on_site'
    : status === 'received';
}

/** The failures that someone should make up for by hand: the last word on a message that is still needed. */
export function standingTextFailures(job: Pick<Job, 'status'>, timeline: Event[]): TextReport[] {
  const reports = timeline.flatMap((event) => textReportOf(event) ?? []);
  return [...new Map(reports.map((report) => [report.purpose, report])).values()].filter(
    ({ purpose, outcome }) => isTextFailure(outcome) && isTextNeeded(purpose, job),
  );
}

/** A provider with no account may have no other way to learn what a failed text was to tell it. */
export function alertsForFailedText(event: Event): ('link_unsent' | 'text_failed')[] {
  const report = textReportOf(event);
  if (!report || !isTextFailure(report.outcome)) return [];
  if (report.purpose === 'job_link') return ['link_unsent'];
  return report.purpose === 'job_changed' || report.purpose === 'job_cancelled' ? ['text_failed'] : [];
}
