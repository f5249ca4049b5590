import { waitingMinutes } from '@taxi/domain/billing/completion-draft';
import type { Job } from '@taxi/domain/jobs/model';
import { drivingTo, nextStop, stopsAhead, stopsOf } from '@taxi/domain/jobs/stops';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Timer from 'lucide-react-native/icons/timer';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageButton } from '@/features/messages';
import { PhotoButton } from '@/features/photos';
import { ClientsPartOfJob } from '@/parts/job/ClientsPart';
import { CommandButton } from '@/parts/job/CommandButton';
import { isOffered } from '@/parts/job/commands';
import { CapBadges, NeedBadges } from '@/parts/job/JobMarks';
import { RoughPinBadges } from '@/parts/job/RoughPins';
import { TripNotices } from '@/parts/job/TripNotices';
import { FareBadge, TripBadge } from '@/parts/roads/TripMarks';
import { useJobFormat } from '@/i18n/use-format';
import { correctedTime, useHasPending, useIsQueueStalled, useMember } from '@/sync';
import { Badge, Banner, Column, Fact, makeStyles, Plate, Row, StatusChip, Text, useNow } from '@/ui';
import { ContactButtons } from '../ContactButtons';
import { NoShowButton } from '../NoShowButton';
import { UndoButton } from '../UndoButton';
import { ScheduledTime } from './ScheduledTime';
import { StepsTaken } from './StepsTaken';

/** The job that the big button acts on, with where to drive now in the largest type. */
export function JobInHand({ job }: { job: Job }) {
  const { t } = useTranslation(['driver', 'common', 'trips']);
  const styles = useStyles();
  const member = useMember();
  // These buttons look the same at every step, so a tap's frame does not wait for them.
  const jobOfButtons = useDeferredValue(job);
  const isOnBoard = job.status === 'passenger_on_board';
  const stop = nextStop(job);
  const afterwards = [...stopsAhead(job).map(({ address }) => address), job.destAddress].slice(
    isOnBoard ? 1 : 0,
  );

  return (
    <Column gap="md" style={styles.job}>
      <Row wrap gap="md" justify="space-between">
        <ScheduledTime job={job} variant="display" />
        <Row wrap gap="xs" style={styles.badges}>
          <Progress job={job} />
        </Row>
      </Row>
      <StepsTaken status={job.status} />
      {job.status !== 'assigned' && (
        <Row>
          <UndoButton job={job} />
        </Row>
      )}

      {job.cancelRequestReason !== null && <Banner tone="warning" message={t('cancelRequested')} />}
      <UnsentHandBack job={job} />
      {job.noShowAt && job.status === 'on_site' && <NoShowBanner job={job} at={job.noShowAt} />}

      <Fact
        label={
          stop
            ? t('trips:stop.of', { number: stop.index + 1, total: stopsOf(job).length })
            : t(isOnBoard ? 'driveTo' : 'pickUpAt')
        }
      >
        <Text variant="title" level={2} selectable>
          {drivingTo(job).address}
        </Text>
      </Fact>
      <TripNotices job={job} />
      {afterwards.length > 0 && <Fact label={t('then')}>{afterwards.join('\n')}</Fact>}

      <Row wrap gap="xs">
        <Text variant="bodyStrong" style={styles.client}>
          {job.clientName}
        </Text>
        <Row wrap gap="xs" style={styles.badges}>
          <Badge label={t('common:passengers', { count: job.passengers })} />
          <TripBadge job={job} />
          <RoughPinBadges job={job} />
          <NeedBadges needs={job.needs} />
          {job.fixedPriceEur !== null && <FareBadge job={job} />}
          <CapBadges job={job} />
        </Row>
      </Row>
      <ClientsPartOfJob job={job} />
      <ContactButtons job={jobOfButtons} />
      {!!job.notes && <Fact label={t('notes')}>{job.notes}</Fact>}
      {job.status === 'on_site' && <CommandButton command="clientMoved" job={job} />}
      <NoShowButton job={job} />
      <Row wrap>
        <MessageButton job={jobOfButtons} style={styles.half} />
        <PhotoButton isBrief job={jobOfButtons} style={styles.half} />
      </Row>

      <Row wrap justify="space-between">
        {job.vehiclePlate && <Plate plate={job.vehiclePlate} />}
        <CommandButton command="changeVehicle" job={jobOfButtons} variant="ghost" />
        {!isOnBoard && <CommandButton command="handBack" job={jobOfButtons} variant="ghost" />}
        {isOffered('proposeDestination', member, job, job.statusAt) && (
          <CommandButton command="proposeDestination" job={jobOfButtons} variant="ghost" />
        )}
      </Row>
    </Column>
  );
}

function UnsentHandBack({ job }: { job: Job }) {
  const { t } = useTranslation('rides');
  const isPending = useHasPending(job.id, 'hand_back');
  const isStalled = useIsQueueStalled();
  return (
    isPending && isStalled && <Banner tone="warning" icon={CloudUpload} message={t('handBack.unsent')} />
  );
}

function NoShowBanner({ job, at }: { job: Job; at: string }) {
  const { t } = useTranslation(['driver', 'rides']);
  const { time } = useJobFormat(job);
  return useHasPending(job.id, 'no_show') ? (
    <Banner tone="warning" icon={CloudUpload} message={t('rides:noShowUnsent')} />
  ) : (
    <Banner message={t('noShow.reported', { time: time(at) })} />
  );
}

function Progress({ job }: { job: Job }) {
  const { t } = useTranslation('driver');
  const { duration, time } = useJobFormat(job);
  const now = correctedTime(useNow());
  const hasPending = useHasPending(job.id);
  const isStalled = useIsQueueStalled();
  const waited = job.status === 'on_site' ? waitingMinutes({ ...job, boardedAt: now }) : 0;
  return (
    <>
      <StatusChip status={job.status} />
      {waited > 0 && <Badge icon={Timer} label={t('waiting', { duration: duration(waited) })} />}
      {job.promisedAt && !job.onSiteAt && (
        <Badge
          tone={now > job.promisedAt ? 'danger' : 'neutral'}
          label={t('promised', { time: time(job.promisedAt) })}
        />
      )}
      {hasPending && isStalled && <Badge tone="warning" icon={CloudUpload} label={t('pending')} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  job: { paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  half: { flexGrow: 1, minWidth: '48%' },
  badges: { flexShrink: 1 },
  client: { flexShrink: 1, marginRight: space.xs },
}));
