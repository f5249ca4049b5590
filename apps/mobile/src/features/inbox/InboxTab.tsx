import Archive from 'lucide-react-native/icons/archive';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import type { Stage } from '@taxi/domain/jobs/status';
import { JobList } from '@/features/job';
import { FirstSteps, useNeedsFirstSteps } from '@/features/team';
import { useJobs } from '@/sync';
import { EmptyState } from '@/ui';

const ICONS = { incoming: Inbox, active: CarTaxiFront, done: Archive };

export function InboxTab({ stage }: { stage: Stage }) {
  return (
    <JobList
      followsArrivals={stage === 'incoming'}
      setsLaterApart={stage === 'active'}
      jobs={useJobs({ view: stage })}
      empty={<EmptyTab stage={stage} />}
    />
  );
}

function EmptyTab({ stage }: { stage: Stage }) {
  const { t } = useTranslation('inbox');
  if (useNeedsFirstSteps() && stage === 'incoming') return <FirstSteps />;
  return (
    <EmptyState icon={ICONS[stage]} title={t(`empty.${stage}.title`)} message={t(`empty.${stage}.message`)} />
  );
}
