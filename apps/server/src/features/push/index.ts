import type { Context } from '../../context';
import { registerDelivery } from './delivery';
import { registerDevices } from './devices';
import { createPushGateway } from './gateway';
import { registerReach } from './reach';

export function registerPush(context: Context): void {
  const gateway = createPushGateway(context);
  registerDevices(context, gateway);
  registerDelivery(context, gateway);
  registerReach(context, gateway);
}
