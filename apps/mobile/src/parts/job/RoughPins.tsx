import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { isRough } from '@taxi/domain/addresses/suggestion';
import type { Job } from '@taxi/domain/jobs/model';
import { Badge } from '@/ui';

/** Says which of a job's pins are only near their place, so that someone asks the client before arriving. */
export function RoughPinBadges({ job }: { job: Job }) {
  const { t } = useTranslation('addresses');
  return (['pickup', 'dest'] as const).map((stop) => {
    const precision = job[`${stop}Precision`];
    if (!isRough(precision) || (stop === 'pickup' && job.boardedAt)) return null;
    const label = t(`roughPin.${stop}`, { how: t(`roughPin.${precision}`) });
    return <Badge key={stop} tone="warning" icon={MapPinOff} label={label} />;
  });
}
