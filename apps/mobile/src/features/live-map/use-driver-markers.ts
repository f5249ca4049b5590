import { useTranslation } from 'react-i18next';
import type { DriverOnDuty } from '@taxi/domain/api/location';
import { MINUTE, msBetween } from '@taxi/domain/common/time';
import { isFresh } from '@taxi/domain/location/positions';
import { useInstant } from '@/parts/use-instant';
import { useFormat } from '@/i18n/use-format';
import type { MapMarker } from '@/platform/map';
import { DRIVER_STATES, STATE_COLORS, stateOf } from './driver-state';

export function useDriverMarkers(drivers: DriverOnDuty[]): MapMarker[] {
  const { t } = useTranslation('map');

  const format = useFormat();
  const now = useInstant();
  // Translating costs more than all the rest, so it is done once for each state and each minute of age.
  const stateNames = new Map(DRIVER_STATES.map((state) => [state, t(`state.${state}`)]));
  const ages = new Map<number, string>();
  return drivers.flatMap((driver) => {
    const { memberId, displayName, position } = driver;
    if (!position) return [];
    const state = stateOf(driver);
    const minutes = Math.floor(msBetween(position.at, now) / MINUTE);
    const age = ages.get(minutes) ?? format.ago(position.at, now);
    ages.set(minutes, age);
    return {
      id: memberId,
      kind: 'person',
      lat: position.lat,
      lng: position.lng,
      color: STATE_COLORS[state],
      label: displayName,
      caption: age,
      detail: stateNames.get(state),
      stale: !isFresh(position, now),
    };
  });
}
