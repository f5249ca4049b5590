import type { Context } from '../../context';
import { registerLinks } from './links';
import { registerPage } from './page';
import { registerPassenger } from './passenger';

export function registerTracking(context: Context): void {
  registerLinks(context);
  registerPassenger(context);
  registerPage(context);
}
