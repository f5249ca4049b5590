import type { Context } from '../../context';
import { registerForwardOnRejection } from './auto-forward';
import { registerSettings } from './settings';
import { registerTimers } from './timers';

export { loadWaits } from './settings';
export { SHORTEST_WAITS } from './timers';

export function registerEscalation(context: Context): void {
  registerSettings(context);
  registerTimers(context);
  registerForwardOnRejection(context);
}
