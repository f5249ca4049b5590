import type { JobStatus } from '@taxi/domain/jobs/status';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';
import type { Tone } from '../theme/tokens';

const STATUS_TONES = {
  received: 'accent',
  accepted: 'warning',
  assigned: 'info',
  en_route: 'info',
  on_site: 'info',
  passenger_on_board: 'info',
  completed: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
} satisfies Record<JobStatus, Tone>;

export function StatusChip({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
