import type { DriverOnDuty } from '@taxi/domain/api/location';
import { isRide, type DriverStep } from '@taxi/domain/jobs/status';
import { MARKER_COLORS } from '@/platform/map';

export const STATE_COLORS = {
  free: MARKER_COLORS.green,
  assigned: MARKER_COLORS.grey,
  en_route: MARKER_COLORS.blue,
  on_site: MARKER_COLORS.orange,
  passenger_on_board: MARKER_COLORS.purple,
} as const satisfies Record<DriverStep | 'free' | 'assigned', string>;

export type DriverState = keyof typeof STATE_COLORS;
export const DRIVER_STATES = Object.keys(STATE_COLORS) as DriverState[];

export function stateOf({ jobStatus }: DriverOnDuty): DriverState {
  if (jobStatus === null) return 'free';
  return isRide(jobStatus) ? jobStatus : 'assigned';
}
