import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { Instant } from '@taxi/domain/common/time';
import type { Urgency } from '@taxi/domain/jobs/attention';
import type { Job } from '@taxi/domain/jobs/model';
import { isFinal } from '@taxi/domain/jobs/status';
import { ConversationBadges } from '@/features/messages';
import { useJobFormat } from '@/i18n/use-format';
import { useHasPending } from '@/sync';
import { Badge, Row } from '@/ui';
import { CapBadges, NeedBadges, UrgencyBadge } from '@/parts/job/JobMarks';
import { RoughPinBadges } from '@/parts/job/RoughPins';
import { StopBadges } from '@/parts/job/StopMarks';
import { ArrivalBadge, FareBadge, TripBadge } from '@/parts/roads/TripMarks';
import { useCrewNotes } from '../use-crew-notes';

/** What a row has to say beyond the usual, the most pressing first. */
export function RowMarks({ job, urgency, now }: { job: Job; urgency: Urgency | null; now: Instant }) {
  const { t } = useTranslation(['job', 'common']);
  const format = useJobFormat(job);
  const { stranded, pencilledName } = useCrewNotes(job);
  const isUnsent = useHasPending(job.id);
  const isOpen = !isFinal(job.status);
  const promisedAt = isOpen && !job.onSiteAt && job.promisedAt;
  return (
    <Row wrap gap="xs">
      {urgency && <UrgencyBadge job={job} urgency={urgency} />}
      {stranded && <Badge tone="danger" icon={TriangleAlert} label={t(`stranded.${stranded}`)} />}
      <ConversationBadges jobId={job.id} />
      {isUnsent && <Badge tone="warning" label={t('timeline.pending')} />}
      {job.nextJobId && <Badge label={t('forward.sentOn')} />}
      {promisedAt && <Badge tone="info" label={t('promise.by', { time: format.when(promisedAt, now) })} />}
      {job.status === 'en_route' && <ArrivalBadge job={job} />}
      {pencilledName && <Badge icon={Pencil} label={pencilledName} />}
      {isOpen && job.driverId === null && <Badge label={t('common:passengers', { count: job.passengers })} />}
      {isOpen && <StopBadges job={job} />}
      {isOpen && <RoughPinBadges job={job} />}
      {isOpen && <NeedBadges needs={job.needs} />}
      {job.status === 'received' && (
        <>
          <TripBadge job={job} />
          <FareBadge job={job} />
          <CapBadges job={job} />
        </>
      )}
    </Row>
  );
}
