import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { Job } from '@taxi/domain/jobs/model';
import { expectedFareEur, tripOf } from '@taxi/domain/roads/quote';
import type { Trip } from '@taxi/domain/roads/trip';
import { useFormat } from '@/i18n/use-format';
import { Badge } from '@/ui';
import { useArrivals } from './queries';

export function useTripText() {
  const { t } = useTranslation('roads');
  const { km, duration } = useFormat();
  return ({ source, distanceKm, durationMin }: Trip) =>
    t(`trip.${source}`, { distance: km(distanceKm), duration: duration(durationMin) });
}

export function TripBadge({ job }: { job: Job }) {
  return <Badge icon={Route} label={useTripText()(tripOf(job))} />;
}

export function FareBadge({ job }: { job: Job }) {
  const { t } = useTranslation(['roads', 'billing']);
  const { euros } = useFormat();
  if (job.fixedPriceEur !== null)
    return <Badge tone="info" label={t('billing:price.fixedAt', { price: euros(job.fixedPriceEur) })} />;
  const fareEur = expectedFareEur(job, tripOf(job));
  return fareEur !== null && <Badge label={t('fare', { fare: euros(fareEur) })} />;
}

/** For the offices, while the taxi is on its way to the pickup. */
export function ArrivalBadge({ job }: { job: Job }) {
  const { t } = useTranslation('roads');
  const { time } = useFormat();
  const arrival = useArrivals((arrivals) =>
    arrivals.find(({ jobId, to }) => jobId === job.id && to === 'pickup'),
  );
  if (!arrival) return null;
  return arrival.willBeLate ? (
    <Badge tone="warning" icon={TriangleAlert} label={t('willBeLate', { time: time(arrival.at) })} />
  ) : (
    <Badge label={t('expected', { time: time(arrival.at) })} />
  );
}
