import type { Context } from '../../context';
import { registerLinks } from './links';
import { registerPage } from './page';
import { registerPassenger } from './passenger';
import { registerTextedLinks } from './text-link';

export function registerTracking(context: Context): void {
  registerLinks(context);
  registerTextedLinks(context);
  registerPassenger(context);
  registerPage(context);
}
