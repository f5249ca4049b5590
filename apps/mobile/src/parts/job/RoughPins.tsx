import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { isRough } from '@taxi/domain/addresses/rough';
import { type Precision } from '@taxi/domain/addresses/suggestion';
import type { Job } from '@taxi/domain/jobs/model';
import { stopsAhead } from '@taxi/domain/jobs/stops';
import { Badge } from '@/ui';

/** The words for a rough pin at an end of the trip, or at the stop with this index. None for an exact one. */
export function useRoughPinText() {
  const { t } = useTranslation(['addresses', 'trips']);
  return (place: 'pickup' | 'dest' | number, precision: Precision | null | undefined) => {
    if (!isRough(precision)) return undefined;
    const how = t(`roughPin.${precision}`);
    return typeof place === 'number'
      ? t('trips:stop.roughPin', { number: place + 1, how })
      : t(`roughPin.${place}`, { how });
  };
}

/** Says which of a job's pins are only near their place, so that someone asks the client before arriving. */
export function RoughPinBadges({ job }: { job: Job }) {
  const text = useRoughPinText();
  return [
    job.boardedAt ? undefined : text('pickup', job.pickupPrecision),
    ...stopsAhead(job).map(({ index, precision }) => text(index, precision)),
    text('dest', job.destPrecision),
  ].map((label) => label && <Badge key={label} tone="warning" icon={MapPinOff} label={label} />);
}
