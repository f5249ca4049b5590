import { isRide } from '@taxi/domain/jobs/status';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import { useTranslation } from 'react-i18next';
import { NotificationWarning } from '@/features/alerts';
import { UnreadNotices } from '@/features/messages';
import { useMember } from '@/sync';
import { Column, EmptyState, QueryView } from '@/ui';
import { DutySwitch } from '../DutySwitch';
import { LocationBanner } from '../LocationBanner';
import { SendPositionButton } from '../SendPositionButton';
import { useHeldJobs } from './held-jobs';
import { JobInHand } from './JobInHand';
import { JobInHandSkeleton } from './JobInHandSkeleton';
import { PhoneCheckOffer } from './PhoneCheckOffer';
import { WaitingJob } from './WaitingJob';

/** The driver's jobs by time. Duty and permissions come before them only when they are in the way. */
export function JobsToDo() {
  const { t } = useTranslation('driver');
  const { onDuty } = useMember();
  const { query, inHand, choose } = useHeldJobs();
  const inRide = query.data?.some(({ status }) => isRide(status));
  // The duty switch reads the jobs too. Shown on their failure, it would fetch them again without end.
  const isLoaded = query.data !== undefined;
  const isBetweenRides = isLoaded && onDuty && !inRide;

  return (
    <Column gap="md">
      <UnreadNotices held={query.data} />
      {isLoaded && (!inHand || !onDuty) && <DutySwitch />}
      {inRide && <LocationBanner isBrief />}
      {isLoaded && !inHand && <PhoneCheckOffer />}
      <QueryView query={query} loading={<JobInHandSkeleton />}>
        {(jobs) =>
          inHand ? (
            jobs.map((job) =>
              job === inHand ? (
                <JobInHand key={job.id} job={job} />
              ) : (
                <WaitingJob key={job.id} job={job} onChoose={choose} />
              ),
            )
          ) : (
            <EmptyState
              icon={CarTaxiFront}
              title={t('empty.title')}
              message={t(onDuty ? 'empty.onDuty' : 'empty.offDuty')}
              action={onDuty && <SendPositionButton />}
            />
          )
        }
      </QueryView>
      {isBetweenRides && inHand && <DutySwitch />}
      {isBetweenRides && <LocationBanner />}
      {isBetweenRides && <NotificationWarning />}
      {isLoaded && inHand && !inRide && <PhoneCheckOffer />}
    </Column>
  );
}
