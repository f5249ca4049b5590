import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverOption } from '@taxi/domain/jobs/assignment';
import { isBooking } from '@taxi/domain/jobs/attention';
import type { Job } from '@taxi/domain/jobs/model';
import { useFormat } from '@/i18n/use-format';
import { useUnreachable } from '@/parts/use-unreachable';
import { DutySheet } from '@/features/team';
import {
  Badge,
  Banner,
  Button,
  Column,
  Icon,
  Plate,
  QueryPart,
  Row,
  RowsSkeleton,
  Sheet,
  Text,
  useLayout,
  type OptionContent,
} from '@/ui';
import { useJobSummary } from '../use-job-summary';
import { ArrivalChips } from './ArrivalChips';
import { ClashBanner, useClashes } from '@/parts/job/clashes';
import { openJobSheet, type JobSheetProps } from '@/parts/job/open-sheet';
import { OptionList } from './OptionList';
import { SubmitButton } from '@/parts/SubmitButton';
import { useAssignment } from './use-assignment';
import { VehicleOptions } from './VehicleOptions';

export function AssignSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation(['job', 'dispatch']);
  const { isWide } = useLayout();
  const clashOf = useBookingClashes(job);
  const describeDriver = useDriverDescription(job, clashOf);
  const Pair = isWide ? Row : Column;
  const { options, driver, vehicle, minutes, isWriting, assign, chooseDriver, chooseVehicle, chooseMinutes } =
    useAssignment(job, onClose);
  const [isSettingDuty, setSettingDuty] = useState(false);
  const clash = clashOf(driver?.id);

  const keepsDriver = driver?.id === job.driverId;
  const changesOnlyCar = keepsDriver && vehicle?.id !== job.vehicleId;
  const changesNothing = keepsDriver && !changesOnlyCar && minutes === null;
  const confirmation = driver ? t('assign.confirmNamed', { name: driver.displayName }) : t('action.assign');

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
          {clash && <ClashBanner clash={clash} />}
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
            label={changesOnlyCar ? t('action.changeVehicle') : confirmation}
            disabled={!driver || !vehicle || changesNothing}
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
            {driver && !driver.vehicleId && !vehicle && vehicles.length > 0 && (
              <Banner tone="warning" message={t('dispatch:vehicle.choose')} />
            )}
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
                  onChange={chooseDriver}
                />
                {drivers.some(({ refusal }) => refusal === 'driver_off_duty') && (
                  <Button
                    variant="ghost"
                    label={t('dispatch:duty.open')}
                    onPress={() => setSettingDuty(true)}
                  />
                )}
              </Column>
              <Column grow={isWide}>
                <VehicleOptions
                  vehicles={vehicles}
                  driverId={driver?.id}
                  value={vehicle?.id}
                  onChange={chooseVehicle}
                />
              </Column>
            </Pair>
            {!isBooking(job) && <ArrivalChips optional minutes={minutes} onChange={chooseMinutes} />}
          </>
        )}
      </QueryPart>
      {isSettingDuty && (
        <DutySheet onChanged={() => void options.refetch()} onClose={() => setSettingDuty(false)} />
      )}
    </Sheet>
  );
}

/** Two calls for now are simply driven one after the other. */
function useBookingClashes(job: Job) {
  const clashOf = useClashes(job);
  return (driverId?: string) => {
    const clash = clashOf(driverId);
    return clash && (isBooking(job) || isBooking(clash.other)) ? clash : null;
  };
}

function useDriverDescription(job: Job, clashOf: ReturnType<typeof useBookingClashes>) {
  const { t } = useTranslation(['job', 'roads', 'plan']);
  const format = useFormat();
  const { isDesk } = useLayout();
  const unreachable = useUnreachable();
  return ({ id, displayName, distanceKm, roadMin, jobCount, refusal }: DriverOption): OptionContent => {
    const distance = distanceKm === null ? t('assign.positionUnknown') : format.km(distanceKm);
    const load = jobCount === 0 ? t('assign.free') : t('assign.jobs', { count: jobCount });
    const note =
      (refusal && t(`assign.refusal.${refusal}`)) ||
      (id === job.pencilledDriverId && t('assign.pencilled')) ||
      (id === job.driverId && t('assign.currentDriver'));
    const obstacle = !refusal && unreachable(id);
    return {
      title: displayName,
      subtitle: [
        !isDesk && note,
        distance,
        roadMin !== null && t('roads:byRoad', { duration: format.duration(roadMin) }),
        clashOf(id) ? t('plan:clash.would') : load,
        obstacle,
      ]
        .filter(Boolean)
        .join(' · '),
      disabled: refusal !== null,
      trailing:
        isDesk && note ? (
          <Badge label={note} tone={refusal ? 'neutral' : 'info'} />
        ) : (
          obstacle && <Icon as={BellOff} color="warning" />
        ),
    };
  };
}
