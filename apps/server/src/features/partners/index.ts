import type { Context } from '../../context';
import { registerApiKeys } from './api-keys';
import { registerReference } from './reference';
import { registerWebhooks } from './webhooks';

export function registerPartners(context: Context): void {
  registerApiKeys(context);
  registerWebhooks(context);
  registerReference(context);
}
