import type { FastifyInstance } from 'fastify';
import type { ServerSettings } from '../settings.ts';

/** Android takes its paths from the app's own intent filters. */
const IOS_LINK_PATHS = ['/listings/*', '/users/*'];

/** Serves the files with which iOS and Android verify that this site's links may open the app. */
export function registerAppLinks(
  http: FastifyInstance,
  { iosApp, androidApp }: ServerSettings,
): void {
  const options = { schema: { hide: true } };
  if (iosApp) {
    http.get('/.well-known/apple-app-site-association', options, async () => ({
      applinks: {
        details: [
          {
            appIDs: [`${iosApp.teamId}.${iosApp.bundleId}`],
            components: IOS_LINK_PATHS.map((path) => ({ '/': path })),
          },
        ],
      },
    }));
  }
  if (androidApp) {
    http.get('/.well-known/assetlinks.json', options, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.packageName,
          sha256_cert_fingerprints: androidApp.certificateFingerprints,
        },
      },
    ]);
  }
}
