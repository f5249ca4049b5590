import type { Context } from '../../context';
import { registerOwnProfile } from './own-profile';
import { registerProviderRoutes } from './provider-routes';

export function registerDirectory(context: Context): void {
  registerProviderRoutes(context);
  registerOwnProfile(context);
}
