import type { Context } from '../../context';
import { registerImport } from './import';
import { registerOwnProfile } from './own-profile';
import { registerProviderRoutes } from './provider-routes';

export { rankProviders } from './ranking';
export { addProviders, detailsOf, saveProfile } from './store';

export function registerDirectory(context: Context): void {
  registerProviderRoutes(context);
  registerImport(context);
  registerOwnProfile(context);
}
