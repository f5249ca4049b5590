import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import { isBooking } from '@taxi/domain/jobs/attention';
import { NamedDriver } from '@taxi/domain/jobs/inputs';
import type { JobSheetProps } from '@/parts/job/open-sheet';
import { FormSheet, TextField, useSubmit, useZodForm } from '@/ui';
import { ArrivalChips, inMinutes } from './ArrivalChips';
import { useReasonedWrite } from './use-reasoned-write';

/** What a provider with no account says on the phone: who comes, in which car, and when. */
export function NameDriverSheet(props: JobSheetProps) {
  const { job, onClose } = props;
  const { t } = useTranslation(['jobLink', 'team']);
  const { write } = useReasonedWrite(props, 'nameDriver');
  const [minutes, setMinutes] = useState<number | null>(null);
  const form = useZodForm(NamedDriver, {
    driverName: job.driverName ?? '',
    plate: job.vehiclePlate ?? '',
    licenceNumber: '',
    licenceTown: '',
  });
  const { submit } = useSubmit(form, async (named) => {
    await write(jobsApi.take, { ...named, promisedAt: minutes ? inMinutes(minutes) : undefined });
  });

  return (
    <FormSheet
      control={form.control}
      title={t('driver.title')}
      submitLabel={t('driver.save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField control={form.control} name="driverName" label={t('driver.name')} autoCapitalize="words" />
      <TextField control={form.control} name="plate" label={t('driver.plate')} autoCapitalize="characters" />
      <TextField
        control={form.control}
        name="licenceNumber"
        kind="code"
        label={t('team:vehicles.licenceNumber')}
        hint={t('driver.licenceHint')}
        optional
      />
      <TextField
        control={form.control}
        name="licenceTown"
        kind="name"
        label={t('team:vehicles.licenceTown')}
        optional
      />
      {job.status === 'accepted' && !isBooking(job) && (
        <ArrivalChips optional minutes={minutes} onChange={setMinutes} />
      )}
    </FormSheet>
  );
}
