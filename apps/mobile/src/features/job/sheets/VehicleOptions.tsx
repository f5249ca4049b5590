import { useTranslation } from 'react-i18next';
import type { RefusalCode } from '@taxi/domain/common/refusals';
import type { Vehicle } from '@taxi/domain/orgs/model';
import { Plate } from '@/ui';
import { OptionList } from './OptionList';

type Props = {
  vehicles: (Vehicle & { refusal: RefusalCode | null })[];
  value: string | null | undefined;
  onChange: (vehicleId: string) => void;
  autoFocus?: boolean;
};

export function VehicleOptions({ vehicles, value, ...choice }: Props) {
  const { t } = useTranslation(['job', 'common']);
  const refusalText = (refusal: RefusalCode) =>
    t(refusal === 'same_vehicle' ? 'assign.currentVehicle' : 'assign.notEnoughSeats');
  return (
    <OptionList
      label={t('vehicle')}
      options={vehicles.filter(({ active }) => active)}
      selectedId={value}
      searchText={({ plate, model }) => `${plate} ${model}`}
      emptyMessage={t('assign.noVehicles')}
      {...choice}
      describe={({ plate, model, seats, refusal }) => ({
        title: model || plate,
        subtitle: [t('common:seats', { count: seats }), refusal && refusalText(refusal)]
          .filter(Boolean)
          .join(' · '),
        trailing: <Plate plate={plate} />,
        disabled: refusal !== null,
      })}
    />
  );
}
