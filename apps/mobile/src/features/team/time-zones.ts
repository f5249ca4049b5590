import { DEFAULT_TIME_ZONE } from '@taxi/domain/orgs/model';
import { getTimeZone } from 'react-native-localize';

const SPANISH_ZONES = [DEFAULT_TIME_ZONE, 'Atlantic/Canary'];

/** A company founded in the Canaries keeps their time. A laptop set to somewhere abroad proves nothing. */
export const foundingTimeZone = () =>
  SPANISH_ZONES.find((zone) => zone === getTimeZone()) ?? DEFAULT_TIME_ZONE;

export const timeZoneChoices = (current: string) => [...new Set([...SPANISH_ZONES, current, getTimeZone()])];
