import { customersApi } from '@taxi/domain/api/accounts';
import type { Job } from '@taxi/domain/jobs/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '@/ui';
import { useMay } from '../queries';
import { GiveJobsSheet } from './GiveJobsSheet';

/** For a phone-in job that was put down to the wrong customer, or to none. */
export function ChangeCustomer({ job }: { job: Job }) {
  const { t } = useTranslation('accounts');
  const [isOpen, setOpen] = useState(false);
  if (!useMay(customersApi.giveJobs) || job.assistanceOrgId !== null) return null;
  return (
    <Row>
      <Button label={t('give.change')} onPress={() => setOpen(true)} />
      {isOpen && (
        <GiveJobsSheet
          title={t('give.change')}
          groups={[{ key: job.id, title: job.customerName, jobIds: [job.id] }]}
          onClose={() => setOpen(false)}
        />
      )}
    </Row>
  );
}
