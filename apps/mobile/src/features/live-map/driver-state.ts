import type { DriverOnDuty } from '@taxi/domain/api/location';
import { isRide, type DriverStep } from '@taxi/domain/jobs/status';
import type { Colors } from '@/ui';

export const STATE_COLORS = {
  free: 'success',
  assigned: 'border',
  en_route: 'info',
  on_site: 'warning',
  passenger_on_board: 'text',
} as const satisfies Record<DriverStep | 'free' | 'assigned', keyof Colors>;

export type DriverState = keyof typeof STATE_COLORS;
export const DRIVER_STATES = Object.keys(STATE_COLORS) as DriverState[];

export function stateOf({ jobStatus }: DriverOnDuty): DriverState {
  if (jobStatus === null) return 'free';
  return isRide(jobStatus) ? jobStatus : 'assigned';
}
