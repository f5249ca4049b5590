import type { Job } from '@taxi/domain/jobs/model';
import type { JobStop } from '@taxi/domain/jobs/stops';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/platform/haptics';
import { queueStop } from '@/sync';
import { Row, Text } from '@/ui';
import { GuardedButton } from './GuardedButton';
import { tapFailed } from './tap-guard';
import { recorder } from './tracking/device';

type Props = { job: Job; stop: JobStop; isMine: boolean; onSkip: () => void };

/** The large button while a stop lies ahead. A client may drop their stops, so the ride can always be ended. */
export function StopButton({ job, stop, isMine, onSkip }: Props) {
  const { t } = useTranslation('trips', { keyPrefix: 'stop' });
  return (
    <>
      <GuardedButton
        variant={isMine ? 'primary' : 'secondary'}
        size={isMine ? 'huge' : 'regular'}
        icon={MapPin}
        label={t(isMine ? 'reach' : 'reachOnBehalf', { number: stop.index + 1 })}
        onPress={() => void queueStop(job, stop, recorder.tapPosition()).then(haptics.step, tapFailed)}
      />
      <Row>
        <Text variant="smallStrong" numberOfLines={2} style={{ flex: 1 }}>
          {stop.address}
        </Text>
        <GuardedButton variant="ghost" label={t('skip')} onPress={onSkip} />
      </Row>
    </>
  );
}
