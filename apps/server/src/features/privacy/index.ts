import type { Context } from '../../context';
import { registerAccountDeletion } from './delete-account';
import { registerClientErasure } from './erase-client';
import { registerExport } from './export';

export function registerPrivacy(context: Context): void {
  registerExport(context);
  registerClientErasure(context);
  registerAccountDeletion(context);
}
