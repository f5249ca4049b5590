import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import { mayDo, type JobAction } from '@taxi/domain/jobs/actions';
import { urgencyOf } from '@taxi/domain/jobs/attention';
import type { Job, JobDetail } from '@taxi/domain/jobs/model';
import { ProviderLinkPanel } from '@/features/partners';
import { useJobFormat } from '@/i18n/use-format';
import { useHasPending, useMember } from '@/sync';
import { Banner, Button, Row } from '@/ui';
import { openJobSheet } from '@/parts/job/open-sheet';
import { TripNotices } from '@/parts/job/TripNotices';
import { useInstant } from '@/parts/use-instant';
import { useJobWrite } from '@/parts/job/use-job-write';
import { DriverClaims } from './DriverClaims';
import { LatePickupNotice } from './LatePickupNotice';
import { reasonText } from './event-text';
import { suggestedPickup } from '@/parts/job/suggested-pickup';
import { ReachNotices } from './ReachNotices';
import { ClientsPartOfJob } from '@/parts/job/ClientsPart';
import { PriceOffer } from './PriceOffer';
import { StrandedNotice } from './StrandedNotice';

/** Whatever about the job is out of the ordinary, with the button that answers it. */
export function JobNotices({ job }: { job: JobDetail }) {
  const { t } = useTranslation(['job', 'rides']);
  const isNoShowUnsent = useHasPending(job.id, 'no_show');
  const format = useJobFormat(job);
  const member = useMember();
  const now = useInstant();
  const { write, isWriting } = useJobWrite(job);
  const may = (action: JobAction) => mayDo(member, job, action, now);
  const suggestion = may('movePickup') ? suggestedPickup(job) : null;
  const cancel = () => openJobSheet('cancel', job);

  return (
    <>
      {job.cancelRequestReason !== null && (
        <Banner
          tone="danger"
          title={
            member.role === 'operator'
              ? t('requestCancel.waiting', { name: job.providerName })
              : t('requestCancel.asked', { name: job.customerName })
          }
          message={job.cancelRequestReason}
          action={
            may('declineCancel') && (
              <Row wrap style={{ flexGrow: 1, flexShrink: 1 }}>
                <Button
                  label={t('requestCancel.decline')}
                  loading={isWriting}
                  style={{ flexGrow: 1 }}
                  onPress={() => write(jobsApi.declineCancel, {})}
                />
                <Button
                  variant="danger"
                  label={t('requestCancel.accept')}
                  style={{ flexGrow: 1 }}
                  onPress={cancel}
                />
              </Row>
            )
          }
        />
      )}
      <LatePickupNotice job={job} />
      <TripNotices job={job} />
      {job.noShowAt !== null && urgencyOf(job, now) === 'no_show' && (
        <Banner
          tone="warning"
          message={
            isNoShowUnsent
              ? t('rides:noShowUnsent')
              : t('noShow.reported', { time: format.when(job.noShowAt, now) })
          }
          action={may('cancel') && <Button variant="danger" label={t('noShow.cancel')} onPress={cancel} />}
        />
      )}
      <HandedBack job={job} />
      <StrandedNotice job={job} />
      <PriceOffer job={job} />
      <ClientsPartOfJob job={job} />
      <ReachNotices job={job} />
      {suggestion && (
        <Banner
          icon={MapPin}
          title={t('suggestion.title')}
          message={t('suggestion.distance', {
            distance:
              suggestion.awayKm < 1
                ? `${Math.round(suggestion.awayKm * 1000)} m`
                : format.km(suggestion.awayKm),
          })}
          action={
            <Button
              label={t('suggestion.use')}
              loading={isWriting}
              onPress={() => write(jobsApi.acceptPickup, {})}
            />
          }
        />
      )}
      <DriverClaims job={job} />
      <Ending job={job} />
      <ProviderLinkPanel job={job} />
      {job.previousJobId && (
        <Banner
          tone="neutral"
          message={t('forward.cameFrom')}
          action={<Button label={t('forward.openEarlier')} href={`/jobs/${job.previousJobId}`} />}
        />
      )}
    </>
  );
}

function HandedBack({ job }: { job: JobDetail }) {
  const { t } = useTranslation('rides');
  const event = job.events.filter(({ type }) => type === 'hand_back').at(-1);
  if (job.status !== 'accepted' || !event?.reason) return null;
  return <Banner tone="warning" title={t('handBack.by', { name: event.actorName })} message={event.reason} />;
}

function Ending({ job }: { job: Job }) {
  const { t } = useTranslation('job');
  const format = useJobFormat(job);
  if (job.status !== 'rejected' && job.status !== 'cancelled') return null;
  const words = [
    reasonText(job.rejectReason ?? job.cancelReason, t),
    job.cancelOutcome && t(`outcome.${job.cancelOutcome}`),
    job.cancelChargeEur !== null && t('cancel.charged', { amount: format.euros(job.cancelChargeEur) }),
  ];
  const name = job.cancelledBy === 'operator' ? job.customerName : job.providerName;
  return (
    <Banner
      tone={job.needsTaxi ? 'danger' : 'neutral'}
      title={t(job.status === 'rejected' ? 'reject.by' : 'cancel.by', { name })}
      message={words.filter(Boolean).join(' · ')}
      action={job.nextJobId && <Button label={t('forward.openNext')} href={`/jobs/${job.nextJobId}`} />}
    />
  );
}
