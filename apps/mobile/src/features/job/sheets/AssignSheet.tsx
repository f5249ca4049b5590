import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import type { DriverOption } from '@taxi/domain/jobs/assignment';
import { isBooking } from '@taxi/domain/jobs/attention';
import type { Job } from '@taxi/domain/jobs/model';
import { useFormat } from '@/i18n/use-format';
import { api } from '@/sync';
import {
  Badge,
  Button,
  Column,
  Plate,
  QueryPart,
  Row,
  RowsSkeleton,
  Sheet,
  Text,
  toast,
  useLayout,
  type OptionContent,
} from '@/ui';
import { useJobSummary } from '../use-job-summary';
import { useJobWrite } from '@/parts/job/use-job-write';
import { ArrivalChips, inMinutes } from './ArrivalChips';
import { openJobSheet, type JobSheetProps } from '@/parts/job/open-sheet';
import { OptionList } from './OptionList';
import { SubmitButton } from '@/parts/SubmitButton';
import { VehicleOptions } from './VehicleOptions';

export function AssignSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation('job');
  const { isWide } = useLayout();
  const describeDriver = useDriverDescription(job);
  const Pair = isWide ? Row : Column;
  const { write, isWriting } = useJobWrite(job, { onSettled: onClose });
  const options = useQuery({
    queryKey: ['assign-options', job.id, job.version],
    queryFn: ({ signal }) => api(jobsApi.assignOptions, { params: { id: job.id } }, { signal }),
    // The ranking must not shift under the dispatcher's finger, nor be remembered for next time.
    staleTime: 'static',
    gcTime: 0,
  });
  const [chosenDriverId, chooseDriver] = useState<string>();
  const [chosenVehicleId, chooseVehicle] = useState<string>();
  const [minutes, setMinutes] = useState<number | null>(null);

  const eligible = options.data?.drivers.filter(({ refusal }) => refusal === null);
  const driver = eligible?.find(({ id }) => id === chosenDriverId) ?? eligible?.[0];
  const vehicleId = chosenVehicleId ?? driver?.vehicleId;

  const vehicle = options.data?.vehicles.find(({ id }) => id === vehicleId);

  async function assign() {
    if (!driver || !vehicleId) return;
    const promisedAt = minutes === null ? undefined : inMinutes(minutes);
    const assigned = await write(jobsApi.assign, { driverId: driver.id, vehicleId, promisedAt });
    if (assigned) toast.success(t('assign.done', { name: driver.displayName }));
    else void options.refetch();
  }

  const pencilIn = job.status === 'accepted' && isBooking(job) && (
    <Button
      size="regular"
      label={t('action.pencil')}
      style={{ flexGrow: 0 }}
      onPress={() => openJobSheet('pencil', job)}
    />
  );

  return (
    <Sheet
      width="wide"
      title={t(job.driverId ? 'assign.reassignTitle' : 'assign.title')}
      subtitle={useJobSummary(job)}
      onClose={onClose}
      footer={
        <>
          {isWide ? (
            pencilIn
          ) : (
            // On a phone the chosen car may be below the fold.
            <Row style={{ width: '100%' }}>
              {vehicle && <Plate plate={vehicle.plate} />}
              <Text color="textMuted" numberOfLines={1} style={{ flex: 1 }}>
                {vehicle?.model}
              </Text>
              {pencilIn}
            </Row>
          )}
          <SubmitButton
            label={driver ? t('assign.confirmNamed', { name: driver.displayName }) : t('action.assign')}
            disabled={!driver || !vehicleId}
            loading={isWriting}
            onPress={assign}
          />
        </>
      }
    >
      <QueryPart
        query={options}
        loading={
          <Row gap="lg">
            <RowsSkeleton rows={8} style={{ flex: 1 }} />
            {isWide && <RowsSkeleton rows={8} style={{ flex: 1 }} />}
          </Row>
        }
      >
        {({ drivers, vehicles }) => (
          <>
            <Pair gap="lg" align={isWide ? 'flex-start' : 'stretch'}>
              <Column grow={isWide}>
                <OptionList
                  label={t('driver')}
                  options={drivers}
                  selectedId={driver?.id}
                  searchText={({ displayName }) => displayName}
                  emptyMessage={t('assign.noDrivers')}
                  autoFocus
                  describe={describeDriver}
                  onChange={(id) => {
                    chooseDriver(id);
                    chooseVehicle(undefined);
                  }}
                />
              </Column>
              <Column grow={isWide}>
                <VehicleOptions
                  vehicles={vehicles}
                  driverId={driver?.id}
                  value={vehicleId}
                  onChange={(id) => chooseVehicle(id ?? undefined)}
                />
              </Column>
            </Pair>
            {!isBooking(job) && (
              <ArrivalChips
                optional
                minutes={minutes}
                onChange={(tapped) => setMinutes(tapped === minutes ? null : tapped)}
              />
            )}
          </>
        )}
      </QueryPart>
    </Sheet>
  );
}

function useDriverDescription(job: Job) {
  const { t } = useTranslation('job');
  const format = useFormat();
  const { isDesk } = useLayout();
  return ({ id, displayName, distanceKm, jobCount, refusal }: DriverOption): OptionContent => {
    const distance = distanceKm === null ? t('assign.positionUnknown') : format.km(distanceKm);
    const load = jobCount === 0 ? t('assign.free') : t('assign.jobs', { count: jobCount });
    const note =
      (refusal && t(`assign.refusal.${refusal}`)) ||
      (id === job.pencilledDriverId && t('assign.pencilled')) ||
      (id === job.driverId && t('assign.currentDriver'));
    return {
      title: displayName,
      subtitle: [!isDesk && note, distance, load].filter(Boolean).join(' · '),
      disabled: refusal !== null,
      trailing: isDesk && note && <Badge label={note} tone={refusal ? 'neutral' : 'info'} />,
    };
  };
}
