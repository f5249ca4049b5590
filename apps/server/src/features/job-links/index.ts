import type { Context } from '../../context';
import { registerLinks } from './links';
import { registerNotices } from './notices';
import { registerPage } from './page';

export function registerJobLinks(context: Context): void {
  registerLinks(context);
  registerNotices(context);
  registerPage(context);
}
