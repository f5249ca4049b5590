import Bell from 'lucide-react-native/icons/bell';
import { Banner } from '@/ui';
import { DealWithButton } from './DealWithButton';
import { useOpenAlerts } from './open-alerts';
import { type JobsAlerts, useAlertWords } from './use-alert-words';

/** Lets an operator who has opened a job say so, before its alert goes to everyone. */
export function JobAlerts({ jobId }: { jobId: string }) {
  const [newest, ...earlier] = useOpenAlerts().data?.filter((alert) => alert.jobId === jobId) ?? [];
  return newest ? <AlertsBanner alerts={[newest, ...earlier]} /> : null;
}

function AlertsBanner({ alerts }: { alerts: JobsAlerts }) {
  const { title, more } = useAlertWords(alerts);
  return (
    <Banner
      tone="neutral"
      icon={Bell}
      message={`${title} · ${more}`}
      action={<DealWithButton alerts={alerts} />}
    />
  );
}
