import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui';

/** A statement's line will do for its job. */
type Props = { job: { stops?: unknown[]; destProvisional?: boolean } };

/** For a row that shows only a trip's two ends. */
export function StopBadges({ job: { stops = [], destProvisional } }: Props) {
  const { t } = useTranslation('trips');
  return (
    <>
      {stops.length > 0 && <Badge icon={MapPin} label={t('stop.count', { count: stops.length })} />}
      {destProvisional && <Badge icon={CircleDashed} label={t('provisional.label')} />}
    </>
  );
}

/** The same in a line of text, before the destination. */
export function StopWords({ job: { stops = [], destProvisional } }: Props) {
  const { t } = useTranslation('trips');
  const words = [
    stops.length > 0 && t('stop.count', { count: stops.length }),
    destProvisional && t('provisional.short'),
  ];
  return words.flatMap((word) => (word ? `${word} · ` : [])).join('');
}
