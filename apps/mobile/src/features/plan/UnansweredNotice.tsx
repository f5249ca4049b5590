import { useTranslation } from 'react-i18next';
import { useJobsWhere } from '@/sync';
import { Banner, Button } from '@/ui';
import { spanOf } from './time-scale';

/** A request is not on the board until it is accepted, so without this the day would look fully planned. */
export function UnansweredNotice({ day, timeZone }: { day: string; timeZone: string }) {
  const { t } = useTranslation('plan');
  const { start, end } = spanOf(day, timeZone);
  const requests = useJobsWhere(({ status }) => status === 'received').filter(({ scheduledAt }) => {
    const due = Date.parse(scheduledAt);
    return due >= start && due < end;
  });
  if (!requests[0]) return null;
  return (
    <Banner
      bleeds
      tone="warning"
      message={t('unanswered', { count: requests.length })}
      action={<Button label={t('answer')} href={`/jobs/${requests[0].id}`} />}
    />
  );
}
