import { useTranslation } from 'react-i18next';
import { type Alert, alertText } from '@taxi/domain/jobs/alerts';
import { useFormat } from '@/i18n/use-format';
import { useInstant } from '@/parts/use-instant';

export type JobsAlerts = [newest: Alert, ...earlier: Alert[]];

/** One job's alerts in words: the newest as the title, then its age and the titles of the rest. */
export function useAlertWords(alerts: JobsAlerts) {
  const language = useTranslation().i18n.language === 'es' ? 'es' : 'en';
  const format = useFormat();
  const now = useInstant();
  // Worded as of now, so that yesterday's pickup has its date.
  const textOf = (alert: Alert) => alertText({ ...alert, createdAt: now }, language, format.timeZone);
  const earlier = [...new Set(alerts.map((alert) => textOf(alert).title))].slice(1);
  return { ...textOf(alerts[0]), more: [format.ago(alerts[0].createdAt, now), ...earlier].join(' · ') };
}
