import { useQuery } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import { VehicleChange } from '@taxi/domain/jobs/inputs';
import { api } from '@/sync';
import { QueryPart, useZodForm } from '@/ui';
import type { JobSheetProps } from '@/parts/job/open-sheet';
import { ReasonedSheet } from './ReasonedSheet';
import { SubmitButton } from '@/parts/SubmitButton';
import { useReasonedWrite } from './use-reasoned-write';
import { VehicleOptions } from './VehicleOptions';

const Choice = VehicleChange.omit({ version: true });
const USUAL_REASONS = ['breakdown', 'moreRoom', 'refuelling', 'shiftChange'] as const;

export function ChangeVehicleSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation('job');
  const vehicles = useQuery({
    queryKey: ['vehicles', 'options', job.id],
    queryFn: ({ signal }) => api(jobsApi.vehicleOptions, { params: { id: job.id } }, { signal }),
    gcTime: 0,
  });
  const { write, isWriting } = useReasonedWrite({ job, onClose }, 'changeVehicle');
  const form = useZodForm(Choice, { vehicleId: '', reason: '' });
  const { field: vehicle } = useController({ control: form.control, name: 'vehicleId' });
  return (
    <ReasonedSheet
      job={job}
      title={t('action.changeVehicle')}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('action.changeVehicle')}
          disabled={!vehicle.value}
          loading={isWriting}
          onPress={form.handleSubmit((choice) => write(jobsApi.changeVehicle, choice))}
        />
      }
      control={form.control}
      name="reason"
      usual={USUAL_REASONS.map((reason) => t(`reason.${reason}`))}
      above={
        <QueryPart query={vehicles}>
          {(options) => (
            <VehicleOptions
              autoFocus
              vehicles={options.vehicles}
              driverId={job.driverId}
              leavingId={job.vehicleId}
              value={vehicle.value}
              onChange={vehicle.onChange}
            />
          )}
        </QueryPart>
      }
    />
  );
}
