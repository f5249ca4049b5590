import { customersApi } from '@taxi/domain/api/accounts';
import { RideCorrection } from '@taxi/domain/jobs/changes/finished';
import type { Job } from '@taxi/domain/jobs/model';
import { useTranslation } from 'react-i18next';
import { changeJob, useMembers, useVehicles } from '@/sync';
import { ChoiceField, DateTimeField, FormSheet, useSubmit, useZodForm } from '@/ui';

const Form = RideCorrection.omit({ version: true });

export function CorrectRideSheet({ job, onClose }: { job: Job; onClose: () => void }) {
  const { t } = useTranslation(['accounts', 'common']);
  const drivers = useMembers().data?.filter(
    ({ id, drives, active }) => drives && (active || id === job.driverId),
  );
  const vehicles = useVehicles().data?.filter(({ id, active }) => active || id === job.vehicleId);
  const form = useZodForm(Form, {
    driverId: job.driverId ?? '',
    vehicleId: job.vehicleId ?? '',
    boardedAt: job.boardedAt ?? '',
  });
  const { control } = form;
  const { submit } = useSubmit(form, (typed) =>
    changeJob(customersApi.correctRide, {
      params: { id: job.id },
      body: { ...typed, version: job.version },
    }).then(onClose),
  );
  return (
    <FormSheet
      control={control}
      title={t('finished.correct')}
      submitLabel={t('common:save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <DateTimeField
        control={control}
        name="boardedAt"
        timeZone={job.timeZone}
        label={t('finished.boardedAt')}
        hint={t('finished.dropoffMoves')}
      />
      <ChoiceField
        control={control}
        name="driverId"
        label={t('finished.driver')}
        options={drivers?.map(({ id, displayName }) => ({ value: id, label: displayName })) ?? []}
      />
      <ChoiceField
        control={control}
        name="vehicleId"
        label={t('finished.vehicle')}
        options={vehicles?.map(({ id, plate }) => ({ value: id, label: plate })) ?? []}
      />
    </FormSheet>
  );
}
