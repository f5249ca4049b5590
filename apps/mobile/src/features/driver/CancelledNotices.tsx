import { alertsApi } from '@taxi/domain/api/jobs';
import { HOUR } from '@taxi/domain/common/time';
import type { Alert } from '@taxi/domain/jobs/alerts';
import type { Job } from '@taxi/domain/jobs/model';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormatIn, useJobFormat } from '@/i18n/use-format';
import { storage } from '@/platform/storage';
import {
  api,
  correctedTime,
  onOwnChange,
  onServerMessage,
  refetchAfterChange,
  useJobs,
  useJobsWhere,
  useKeptForm,
  useMember,
  useQueuedActions,
} from '@/sync';
import { jobStore } from '@/sync/jobs/app-jobs';
import { storedList } from '@taxi/client/stored-list';
import { Banner, Button, Row, toastError, useNow } from '@/ui';

const acknowledged = storedList(storage, 'acknowledged-cancellations', z.string());
const MOST_REMEMBERED = 100;
/** Longer than a shift, or a night's sleep before a booking. */
const NEWS_MS = 24 * HOUR;
/** More would leave a phone no room for the next job. */
const MOST_SHOWN = 2;
const ALERTS_KEY = ['alerts', 'own'];

const isAssignment = ({ kind }: Alert) => kind === 'assigned' || kind === 'unassigned';

/** The jobs that a driver has lost, cancelled or reassigned, above every screen until each is acknowledged. */
export function CancelledNotices() {
  const { id } = useMember();
  // Brings the ones that were cancelled while the app was away.
  useJobs({ view: 'done', driverId: id });
  const since = correctedTime(useNow() - NEWS_MS);
  const jobs = useJobsWhere(
    (job) => job.driverId === id && job.status === 'cancelled' && job.statusAt > since && !job.lateAcceptedAt,
  );
  const reassignments = useReassignments();
  const seen = useQuery({
    queryKey: ['acknowledged'],
    queryFn: acknowledged.read,
    networkMode: 'always',
    gcTime: 0,
  });

  function acknowledge(noticeId: string) {
    acknowledged
      .update((ids) => [...ids.slice(-MOST_REMEMBERED), noticeId])
      .then(() => seen.refetch(), toastError);
  }
  useOwnCancellations(acknowledge);

  return [...jobs, ...reassignments]
    .filter((lost) => seen.data?.includes(lost.id) === false)
    .slice(0, MOST_SHOWN)
    .map((lost) =>
      'kind' in lost ? (
        <Reassigned key={lost.id} alert={lost} onAcknowledge={() => acknowledge(lost.id)} />
      ) : (
        <Cancelled key={lost.id} job={lost} onAcknowledge={() => acknowledge(lost.id)} />
      ),
    );
}

/** A reassigned job is out of the driver's sight, so only its alert can tell of it. */
function useReassignments() {
  const { data: alerts = [] } = useQuery({
    queryKey: ALERTS_KEY,
    queryFn: async () => (await api(alertsApi.list, { query: {} })).items,
  });
  useEffect(
    () =>
      onServerMessage((message) => {
        if (message.type === 'alert' && isAssignment(message.alert)) void refetchAfterChange(ALERTS_KEY);
      }),
    [],
  );
  const latestOf = (id: string) => alerts.find((alert) => alert.jobId === id && isAssignment(alert));
  return alerts.filter((alert) => alert.kind === 'unassigned' && alert === latestOf(alert.jobId));
}

/** An owner-driver needs no notice of what they cancelled themselves. */
function useOwnCancellations(acknowledge: (jobId: string) => void) {
  const { role } = useMember();
  const onChange = useEffectEvent((jobId: string) => {
    if (role === 'dispatcher' && jobStore.get(jobId)?.status === 'cancelled') acknowledge(jobId);
  });
  useEffect(() => onOwnChange(onChange), []);
}

type Acknowledged = { onAcknowledge: () => void };

function Cancelled({ job, onAcknowledge }: Acknowledged & { job: Job }) {
  const { t } = useTranslation('rides');
  const { zonedTime } = useJobFormat(job);
  const facts = [zonedTime(job.scheduledAt), job.pickupAddress, job.cancelReason];
  return (
    <Notice
      jobId={job.id}
      title={t('cancelled.title')}
      facts={facts}
      hasBoarded={!!job.boardedAt}
      onAcknowledge={onAcknowledge}
    />
  );
}

function Reassigned({ alert, onAcknowledge }: Acknowledged & { alert: Alert }) {
  const { t } = useTranslation('rides');
  const { zonedTime } = useFormatIn(alert.pickupTimeZone, alert.scheduledAt);
  const facts = [zonedTime(alert.scheduledAt), alert.pickupAddress];
  return (
    <Notice
      jobId={alert.jobId}
      title={t('cancelled.reassigned')}
      facts={facts}
      onAcknowledge={onAcknowledge}
    />
  );
}

type NoticeProps = Acknowledged & {
  jobId: string;
  title: string;
  facts: (string | null)[];
  hasBoarded?: boolean;
};

function Notice({ jobId, title, facts, hasBoarded, onAcknowledge }: NoticeProps) {
  const { t } = useTranslation('rides');
  const hasForm = useKeptForm(jobId) !== undefined;
  const isEntered = useQueuedActions().some(
    ({ job, intent }) => job.id === jobId && intent.kind === 'completion',
  );
  function enterRide() {
    onAcknowledge();
    router.navigate(`/jobs/${jobId}/completion`);
  }
  return (
    <Banner
      bleeds
      tone="danger"
      title={title}
      message={facts.filter(Boolean).join(' · ')}
      action={
        <Row wrap>
          {(hasBoarded || hasForm) && !isEntered && (
            <Button label={t('cancelled.enterRide')} onPress={enterRide} />
          )}
          <Button label={t('cancelled.acknowledge')} onPress={onAcknowledge} />
        </Row>
      }
    />
  );
}
