import helmet from 'helmet';
import type { App } from './services';

const HSTS = 'max-age=31536000';

/** `sentryDsn` is the web app's: its origin is the only other one that the page may call. */
export function addSecurityHeaders(app: App, sentryDsn: string | undefined): void {
  const crashReports = sentryDsn ? [new URL(sentryDsn).origin] : [];
  // Helmet's Fastify plugin would work the policy out again for every request.
  const setHeaders = helmet({
    // Helmet's default policy upgrades requests to HTTPS, which breaks a plain-HTTP shop network.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:', ...crashReports],
        frameSrc: ["'self'", 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    // Browsers honour these three only over TLS, and warn of them elsewhere.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('permissions-policy', 'camera=(self), microphone=(), geolocation=()');
    // Photos and the web app's files set their own.
    reply.header('cache-control', 'no-store');
    if (request.protocol === 'https') {
      reply.header('strict-transport-security', HSTS);
      reply.header('cross-origin-opener-policy', 'same-origin');
    }
    setHeaders(request.raw, reply.raw, () => done());
  });
}
