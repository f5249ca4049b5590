import type { Job } from '@taxi/domain/jobs/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/sync';
import { Button, Row } from '@/ui';
import { CorrectRideSheet } from './CorrectRideSheet';
import { GiveJobsSheet } from './GiveJobsSheet';

/** Ways to put right a job that the office typed in itself. */
export function OfficeSlips({ job }: { job: Job }) {
  const { t } = useTranslation('accounts');
  const [sheet, setSheet] = useState<'customer' | 'ride' | null>(null);
  const close = () => setSheet(null);
  const hasNoCompany = job.assistanceOrgId === null;
  if (useMember().role !== 'dispatcher' || !(hasNoCompany || job.writtenAfterwards)) return null;
  return (
    <Row wrap>
      {hasNoCompany && <Button label={t('give.change')} onPress={() => setSheet('customer')} />}
      {job.writtenAfterwards && <Button label={t('finished.correct')} onPress={() => setSheet('ride')} />}
      {sheet === 'customer' && (
        <GiveJobsSheet
          title={t('give.change')}
          groups={[{ key: job.id, title: job.customerName, jobIds: [job.id] }]}
          onClose={close}
        />
      )}
      {sheet === 'ride' && <CorrectRideSheet job={job} onClose={close} />}
    </Row>
  );
}
