import { found } from '@taxi/domain/common/refusals';
import type { Context } from '../../context';

/** The two files with which Apple and Google let the phone apps open this server's `/app/` links. */
export function registerAppLinks({ http, config }: Context): void {
  const { iosAppId, android } = config.phoneApps;
  const hidden = { schema: { hide: true } };

  http.get('/.well-known/apple-app-site-association', hidden, () => ({
    applinks: { details: [{ appIDs: [found(iosAppId || undefined)], components: [{ '/': '/app/*' }] }] },
  }));

  http.get('/.well-known/assetlinks.json', hidden, () => {
    const { packageName, fingerprints } = found(android || undefined);
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: packageName,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ];
  });
}
