import type { TFunction } from 'i18next';
import { LINK_NEWS } from '@taxi/domain/job-links/view';
import { WITHDRAWN } from '@taxi/domain/jobs/changes/create';
import { NOBODY_THERE } from '@taxi/domain/jobs/changes/settle';
import { Need } from '@taxi/domain/jobs/inputs';
import type { FieldChange, JobEvent } from '@taxi/domain/jobs/model';
import { JobStatus } from '@taxi/domain/jobs/status';
import { type TextReport, textReportOf } from '@taxi/domain/texts/outcomes';
import { job as english } from '@/i18n/en/job';
import type { Formats } from '@/i18n/formats';

type Translate = TFunction<'job'>;
type Words = { t: Translate; format: Formats };

export const reasonText = (reason: string | null, t: Translate) =>
  reason === WITHDRAWN ? t('reason.withdrawn') : reason === NOBODY_THERE ? t('reason.nobodyThere') : reason;

function statusText(value: string | null, t: Translate): string {
  const status = JobStatus.safeParse(value);
  return status.success ? t(`status.${status.data}`, { ns: 'common' }) : '';
}

function valueText(field: string, value: FieldChange['to'] | undefined, { t, format }: Words): string {
  if (value === null || value === undefined || value === '') return '—';
  if (Array.isArray(value))
    return value.map((item) => (field === 'needs' ? t(`need.${Need.parse(item)}`) : item)).join(', ') || '—';
  if (typeof value === 'string') return field.endsWith('At') ? format.dateTime(value) : value;
  if (field.endsWith('Eur')) return format.euros(value);
  return field.endsWith('Km') ? format.km(value) : format.number(value);
}

const isNamedField = (field: string): field is keyof typeof english.field =>
  Object.hasOwn(english.field, field);
const fieldText = (field: string, t: Translate) => (isNamedField(field) ? t(`field.${field}`) : field);

function changeText({ field, from, to }: FieldChange, words: Words): string {
  const { t } = words;
  if (/(Lat|Lng|Precision)$/.test(field))
    return t(field.startsWith('pickup') ? 'timeline.pickupPin' : 'timeline.destPin');
  if (field === 'destProvisional') return t(to === 'settled' ? 'timeline.settled' : 'timeline.provisional');
  if (field === 'stops' && from && from === to) return t('timeline.stopPin');
  // The timeline never holds a client's name or phone.
  if (from === null && to === null) return fieldText(field, t);
  return `${fieldText(field, t)}: ${valueText(field, from, words)} → ${valueText(field, to, words)}`;
}

export const textReportText = ({ purpose, outcome }: TextReport, t: Translate): string =>
  t('report', {
    ns: 'texts',
    purpose: t(`purpose.${purpose}`, { ns: 'texts' }),
    outcome: t(`outcome.${outcome}`, { ns: 'texts' }),
  });

function reportedStep(report: NonNullable<JobEvent['details']>['report'], t: Translate) {
  if (report?.stop !== undefined) return t('event.stop_reached', { to: String(report.stop + 1) });
  return report?.noShow ? t('outcome.no_show') : undefined;
}

function titleOf({ type, fromValue, toValue, details }: JobEvent, { t, format }: Words): string {
  const values = { from: fromValue ?? '', to: toValue ?? '' };
  switch (type) {
    case 'status':
      return statusText(toValue, t);
    case 'assignment':
      return t(fromValue ? 'event.reassignment' : 'event.assignment', values);
    case 'promise':
      return toValue ? t('event.promise', { time: format.time(toValue) }) : t('event.promiseWithdrawn');
    case 'pencil':
      return toValue ? t('event.pencil', values) : t('event.pencilRubbedOut');
    case 'text_or_call': {
      const report = textReportOf({ type, fromValue, toValue });
      return report ? textReportText(report, t) : '';
    }
    case 'job_link': {
      const news = LINK_NEWS.find((known) => known === toValue);
      return news ? t(`news.${news}`, { ns: 'jobLink' }) : '';
    }
    case 'undo':
      return t('event.undo', { step: statusText(fromValue, t) });
    case 'report_declined':
      return t(toValue === 'boarding' ? 'event.report_noted' : 'event.report_declined');
    case 'late_report':
      if (toValue === 'accepted') return t('event.late_hand_back');
      return t(details?.report?.undo ? 'event.late_undo' : 'event.late_report', {
        step: reportedStep(details?.report, t) ?? statusText(toValue, t),
      });
    default:
      return t(`event.${type}`, values);
  }
}

/** An event in words: what happened, then one line for each thing that it carries. */
export function describeEvent(event: JobEvent, words: Words): { title: string; lines: string[] } {
  const { t } = words;
  const changes = event.details?.changes?.map((change) => changeText(change, words)) ?? [];
  const typed = Object.entries(event.details?.report?.completion ?? {})
    .filter(([, value]) => value !== '')
    .map(([field, value]) => `${fieldText(field, t)}: ${valueText(field, value, words)}`);
  const reason = reasonText(event.reason, t);
  return {
    title: titleOf(event, words),
    lines: [...new Set([...(reason ? [reason] : []), ...changes, ...typed])],
  };
}

/** An assignment also logs a move to `assigned`, which would say the same thing twice. */
export const isWorthShowing = ({ type, toValue }: JobEvent) => type !== 'status' || toValue !== 'assigned';
