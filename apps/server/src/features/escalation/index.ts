import type { Context } from '../../context';
import { registerForwardOnRejection } from './auto-forward';
import { registerSettings } from './settings';
import { registerTimers } from './timers';

export function registerEscalation(context: Context): void {
  registerSettings(context);
  registerTimers(context);
  registerForwardOnRejection(context);
}
