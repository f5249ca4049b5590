import { MAX_PAGE_SIZE } from '@taxi/domain/api/endpoint';
import { jobsApi } from '@taxi/domain/api/jobs';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormatIn } from '@/i18n/use-format';
import { api, KEPT_OFFLINE } from '@/sync';
import { Column, ListRow, Section, Text, useNow } from '@/ui';

/** The times of the bookings pencilled in for this driver. Nothing when there are none. */
export function Bookings() {
  const { t } = useTranslation('driver');
  const { data } = useQuery({
    queryKey: ['bookings'],
    queryFn: () => api(jobsApi.bookings, { query: { limit: MAX_PAGE_SIZE } }),
    meta: KEPT_OFFLINE,
  });
  if (!data?.items.length) return null;

  return (
    <Section title={t('bookings.title')} description={t('bookings.description')}>
      <Column>
        {data.items.map(({ jobId, ...booking }) => (
          <Booking key={jobId} {...booking} />
        ))}
      </Column>
    </Section>
  );
}

function Booking({ scheduledAt, pickupTimeZone }: { scheduledAt: string; pickupTimeZone: string | null }) {
  const { day, time, zoneNote } = useFormatIn(pickupTimeZone, scheduledAt);
  return (
    <ListRow
      leading={<Text variant="figure">{time(scheduledAt)}</Text>}
      title={day(scheduledAt, useNow())}
      subtitle={zoneNote}
    />
  );
}
