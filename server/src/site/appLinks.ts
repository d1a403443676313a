import type { FastifyInstance } from 'fastify';

interface PhoneApps {
  APP_ID: string;
  APPLE_TEAM_ID?: string;
  ANDROID_CERT_SHA256?: string;
}

/** The files with which iOS and Android let our links open our app. */
export function serveAppLinks(server: FastifyInstance, apps: PhoneApps): void {
  const { APP_ID: appId, APPLE_TEAM_ID: teamId, ANDROID_CERT_SHA256: fingerprints } = apps;
  if (teamId) {
    const details = [
      { appIDs: [`${teamId}.${appId}`], components: [{ '/': '/s/*' }, { '/': '/join' }] },
    ];
    server.get('/.well-known/apple-app-site-association', async () => ({ applinks: { details } }));
  }
  if (fingerprints) {
    const target = {
      namespace: 'android_app',
      package_name: appId,
      sha256_cert_fingerprints: fingerprints.toUpperCase().split(/[\s,]+/),
    };
    const relation = ['delegate_permission/common.handle_all_urls'];
    server.get('/.well-known/assetlinks.json', async () => [{ relation, target }]);
  }
}
