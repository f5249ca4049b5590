import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { searchKey } from '@/parts/search-key';
import { useJobs } from '@/sync';
import { Banner, Button } from '@/ui';
import type { RequestControl } from './values';

/** Only a warning: a return trip or a second taxi rightly shares its case. */
export function DuplicateCaseWarning({
  control,
  exceptJobId,
}: {
  control: RequestControl;
  exceptJobId?: string;
}) {
  const { t } = useTranslation(['requests', 'common']);
  const typed = searchKey(useWatch({ control, name: 'caseRef' }));
  const openJobs = useJobs({ view: 'open' }).data;
  const twin =
    typed &&
    openJobs?.find(
      ({ id, caseRef, needsTaxi }) => id !== exceptJobId && !needsTaxi && searchKey(caseRef) === typed,
    );
  if (!twin) return null;
  return (
    <Banner
      tone="warning"
      title={t('duplicate.title')}
      message={[twin.clientName, twin.pickupAddress, t(`common:status.${twin.status}`)].join(' · ')}
      action={<Button label={t('duplicate.open')} href={`/jobs/${twin.id}`} />}
    />
  );
}
