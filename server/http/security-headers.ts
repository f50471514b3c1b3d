import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { ServerSettings } from '../settings.ts';

/** The browser app posts its crash reports here. */
const ERROR_COLLECTOR_ORIGIN = 'https://api.raygun.com';

export function registerSecurityHeaders(http: FastifyInstance, settings: ServerSettings): void {
  const isHttps = settings.publicUrl.startsWith('https:');
  // Photo URLs use `publicUrl`, which is not 'self' on a page opened under another host name.
  const imageSources = ["'self'", () => settings.publicUrl, 'blob:', 'data:'];
  // Safari before 15.4 does not match a WebSocket against 'self'.
  const getSocketOrigin = () => settings.publicUrl.replace('http', 'ws');
  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        // react-native-web inserts its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: imageSources,
        connectSrc: [...imageSources, getSocketOrigin, ERROR_COLLECTOR_ORIGIN],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    // Other sites embed share images. No reply depends on a cookie, so this exposes nothing.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Browsers reject these three on plain HTTP.
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps && { policy: 'same-origin-allow-popups' },
    originAgentCluster: isHttps,
  });
  http.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
