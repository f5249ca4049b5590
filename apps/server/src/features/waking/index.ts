import type { Context } from '../../context';
import { registerOnCall } from './on-call';
import { registerPhoning } from './phoning';
import { registerRinging } from './ringing';

export function registerWaking(context: Context): void {
  registerOnCall(context);
  registerRinging(context);
  registerPhoning(context);
}
