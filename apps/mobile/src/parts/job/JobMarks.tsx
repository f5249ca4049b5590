import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import Luggage from 'lucide-react-native/icons/luggage';
import PawPrint from 'lucide-react-native/icons/paw-print';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { Urgency } from '@taxi/domain/jobs/attention';
import { latePickupOf } from '@taxi/domain/jobs/driver-claims';
import type { Need } from '@taxi/domain/jobs/inputs';
import { isPaidByClient } from '@taxi/domain/billing/split';
import type { Job } from '@taxi/domain/jobs/model';
import { useFormat } from '@/i18n/use-format';
import { useJob } from '@/sync';
import { Badge, type IconSource } from '@/ui';

export const NEED_ICONS: Record<Need, IconSource> = {
  child_seat: Baby,
  wheelchair: Accessibility,
  pet: PawPrint,
  luggage: Luggage,
};

export function NeedBadges({ needs }: { needs: Need[] }) {
  const { t } = useTranslation('job');
  return needs.map((need) => <Badge key={need} icon={NEED_ICONS[need]} label={t(`need.${need}`)} />);
}

export function UrgencyBadge({ job, urgency }: { job: Job; urgency: Urgency }) {
  return job.status === 'cancelled' ? <DroppedJobBadge job={job} /> : <DangerBadge urgency={urgency} />;
}

/** Only the timeline tells whether the driver took the client all the same. */
function DroppedJobBadge({ job }: { job: Job }) {
  const { t } = useTranslation('job');
  const { data } = useJob(job.id);
  if (!latePickupOf(job, data?.events ?? [])) return <DangerBadge urgency="needs_taxi" />;
  return <Badge tone="warning" icon={TriangleAlert} label={t('latePickup.mark')} />;
}

function DangerBadge({ urgency }: { urgency: Urgency }) {
  const { t } = useTranslation('job');
  return <Badge tone="danger" icon={TriangleAlert} label={t(`urgency.${urgency}`)} />;
}

export function CapBadges({ job: { capEur, capKm } }: { job: Job }) {
  const { t } = useTranslation('job');
  const format = useFormat();
  return (
    <>
      {capEur !== null && (
        <Badge
          tone="warning"
          label={isPaidByClient({ capEur }) ? t('clientPays') : t('cap', { amount: format.euros(capEur) })}
        />
      )}
      {capKm !== null && <Badge tone="warning" label={t('cap', { amount: format.km(capKm) })} />}
    </>
  );
}
