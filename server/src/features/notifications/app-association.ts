import { APP_LINK_PATH } from '@quadlet/core/links';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../../config';

/** Serves the files by which iOS and Android verify that the app may open this server's links. */
export function registerAppAssociation(scope: FastifyInstance, config: Config): void {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } = config;

  if (IOS_APP_ID) {
    scope.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [IOS_APP_ID], components: [{ '/': `${APP_LINK_PATH}*` }] }] },
      webcredentials: { apps: [IOS_APP_ID] },
    }));
  }

  if (ANDROID_PACKAGE && ANDROID_CERT_FINGERPRINTS) {
    const fingerprints = ANDROID_CERT_FINGERPRINTS.split(',').map((value) =>
      value.trim().toUpperCase(),
    );
    scope.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ]);
  }
}
