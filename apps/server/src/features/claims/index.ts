import type { Context } from '../../context';
import { registerClaiming } from './claiming';
import { registerCodes } from './codes';

export function registerClaims(context: Context): void {
  registerCodes(context);
  registerClaiming(context);
}
