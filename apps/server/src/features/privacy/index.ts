import type { Context } from '../../context';
import { registerAccountDeletion } from './delete-account';
import { registerClientErasure } from './erase-client';
import { registerExport } from './export';
import { registerNotice } from './notice';

export function registerPrivacy(context: Context): void {
  registerNotice(context);
  registerExport(context);
  registerClientErasure(context);
  registerAccountDeletion(context);
}
