import { useTranslation } from 'react-i18next';
import type { VehicleOption } from '@taxi/domain/jobs/assignment';
import { Banner, Column, Plate } from '@/ui';
import { OptionList } from './OptionList';

type Props = {
  vehicles: VehicleOption[];
  /** Who is to drive it. A car that someone else needs cannot be chosen. */
  driverId: string | null | undefined;
  /** The car that is being replaced. */
  leavingId?: string | null;
  value: string | null | undefined;
  onChange: (vehicleId: string | null) => void;
  autoFocus?: boolean;
};

export const isTakenFrom = (driverId: string | null | undefined, { usedBy }: VehicleOption) =>
  driverId !== undefined && usedBy.some((user) => user !== driverId);

/** The same for every driver, so that the list stays still as the choice of driver changes. */
const bestFirst = (a: VehicleOption, b: VehicleOption) =>
  Number(a.refusal !== null) - Number(b.refusal !== null) ||
  Number(a.usedBy.length > 0) - Number(b.usedBy.length > 0) ||
  a.missingEquipment.length - b.missingEquipment.length;

export function VehicleOptions({ vehicles, driverId, leavingId, value, ...choice }: Props) {
  const { t } = useTranslation(['job', 'dispatch', 'common']);

  function obstacleOf(vehicle: VehicleOption) {
    if (vehicle.id === leavingId) return t('assign.currentVehicle');
    if (vehicle.refusal) return t('assign.notEnoughSeats');
    return isTakenFrom(driverId, vehicle) && t('dispatch:vehicle.inUse');
  }
  const lacksOf = ({ missingEquipment }: VehicleOption) =>
    missingEquipment.map((item) => t(`dispatch:vehicle.lacks.${item}`));
  const chosen = vehicles.find(({ id }) => id === value);
  const isStepFree = (vehicle: VehicleOption) => !vehicle.missingEquipment.includes('wheelchair');

  return (
    <Column gap="sm">
      <OptionList
        label={t('vehicle')}
        options={[...vehicles].sort(bestFirst)}
        selectedId={value}
        searchText={({ plate, model }) => `${plate} ${model}`}
        emptyMessage={t('assign.noVehicles')}
        {...choice}
        describe={(vehicle) => {
          const obstacle = obstacleOf(vehicle);
          return {
            title: vehicle.model || vehicle.plate,
            subtitle: [
              t('common:seats', { count: vehicle.seats }),
              ...(obstacle ? [obstacle] : lacksOf(vehicle)),
            ].join(' · '),
            trailing: <Plate plate={vehicle.plate} />,
            disabled: Boolean(obstacle),
          };
        }}
      />
      {chosen && !isStepFree(chosen) && (
        <Banner tone="warning" message={t('dispatch:vehicle.wheelchairWarning')} />
      )}
    </Column>
  );
}
