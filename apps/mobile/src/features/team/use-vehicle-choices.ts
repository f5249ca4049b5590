import { useTranslation } from 'react-i18next';
import { useMember, useVehicles } from '@/sync';

/** What a driver's default vehicle can be. The present one is offered even if it has been deactivated. */
export function useVehicleChoices(presentId: string | null = null) {
  const { t } = useTranslation('team');
  const { data: vehicles = [] } = useVehicles(useMember().role !== 'operator');
  return [
    { value: null, label: t('members.noVehicle') },
    ...vehicles
      .filter(({ id, active }) => active || id === presentId)
      .map(({ id, plate }) => ({ value: id, label: plate })),
  ];
}
