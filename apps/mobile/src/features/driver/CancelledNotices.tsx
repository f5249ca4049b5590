import { HOUR } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useJobFormat } from '@/i18n/use-format';
import { storage } from '@/platform/storage';
import { correctedTime, onOwnChange, useJobs, useKnownJobs, useMember } from '@/sync';
import { jobStore } from '@/sync/jobs/app-jobs';
import { storedList } from '@taxi/client/stored-list';
import { Banner, Button, Row, toastError, useNow } from '@/ui';

const acknowledged = storedList(storage, 'acknowledged-cancellations', z.string());
const MOST_REMEMBERED = 100;
/** Longer than a shift, or a night's sleep before a booking. */
const NEWS_MS = 24 * HOUR;
/** More would leave a phone no room for the next job. */
const MOST_SHOWN = 2;

/** A driver's cancelled jobs, above every screen until each is acknowledged. */
export function CancelledNotices() {
  const { id } = useMember();
  // Brings the ones that were cancelled while the app was away.
  useJobs({ view: 'done', driverId: id });
  const since = correctedTime(useNow() - NEWS_MS);
  const jobs = useKnownJobs(
    (job) => job.driverId === id && job.status === 'cancelled' && job.statusAt > since && !job.lateAcceptedAt,
  );
  const seen = useQuery({
    queryKey: ['acknowledged'],
    queryFn: acknowledged.read,
    networkMode: 'always',
    gcTime: 0,
  });

  function acknowledge(jobId: string) {
    acknowledged
      .update((ids) => [...ids.slice(-MOST_REMEMBERED), jobId])
      .then(() => seen.refetch(), toastError);
  }
  useOwnCancellations(acknowledge);

  return jobs
    .filter((job) => seen.data?.includes(job.id) === false)
    .slice(0, MOST_SHOWN)
    .map((job) => <Notice key={job.id} job={job} onAcknowledge={() => acknowledge(job.id)} />);
}

/** An owner-driver needs no notice of what they cancelled themselves. */
function useOwnCancellations(acknowledge: (jobId: string) => void) {
  const { role } = useMember();
  const onChange = useEffectEvent((jobId: string) => {
    if (role === 'dispatcher' && jobStore.get(jobId)?.status === 'cancelled') acknowledge(jobId);
  });
  useEffect(() => onOwnChange(onChange), []);
}

function Notice({ job, onAcknowledge }: { job: Job; onAcknowledge: () => void }) {
  const { t } = useTranslation('rides');
  const { time } = useJobFormat(job);
  function enterRide() {
    onAcknowledge();
    router.navigate(`/jobs/${job.id}/completion`);
  }
  return (
    <Banner
      bleeds
      tone="danger"
      title={t('cancelled.title')}
      message={[time(job.scheduledAt), job.pickupAddress, job.cancelReason].filter(Boolean).join(' · ')}
      action={
        <Row wrap>
          {job.boardedAt && <Button label={t('cancelled.enterRide')} onPress={enterRide} />}
          <Button label={t('cancelled.acknowledge')} onPress={onAcknowledge} />
        </Row>
      }
    />
  );
}
