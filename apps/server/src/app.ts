import compress from '@fastify/compress';
import { milliseconds } from 'date-fns';
import fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerTokens } from './auth/tokens';
import { finishRestore } from './backup/finish-restore';
import { scheduleRework } from './books/rework-routes';
import { scheduleHousekeeping, type HousekeepingOptions } from './deletion/housekeeping';
import { guardRoutes } from './http/access';
import { checkApiVersions } from './http/api-version';
import { sendError } from './http/errors';
import { loggerOptions, logRequests, type LogOptions } from './http/logging';
import { describeApi } from './http/openapi';
import { addSecurityHeaders } from './http/security-headers';
import type { App, Services } from './http/services';
import { validateWithZod } from './http/validation';
import { serveWebApp } from './http/web-app';
import { ROUTES } from './routes';

const BODY_BYTES = 64 * 1024;

export interface AppOptions extends Services, HousekeepingOptions {
  /** The folder of the web build. Without it only the API is served. */
  webDir?: string | undefined;
  /** The addresses of the proxies whose `X-Forwarded-*` headers are believed, with commas. */
  trustProxy?: string | undefined;
  sentryDsn?: string | undefined;
  log?: LogOptions | undefined;
}

/** The whole server, short of listening. */
export async function buildApp(options: AppOptions): Promise<App> {
  const { database, clock, newBusinesses, photoQuotaMb } = options;
  const services = { database, clock, newBusinesses, photoQuotaMb };
  await finishRestore(database);
  const app = fastify({
    logger: options.log ? loggerOptions(options.log) : false,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy ?? false,
    bodyLimit: BODY_BYTES,
    requestTimeout: milliseconds({ minutes: 5 }),
    // Start-up includes the purge, which can take minutes.
    pluginTimeout: 0,
    // A request that slips in during a stop is answered in full, not with a bare 503.
    return503OnClosing: false,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  validateWithZod(app);
  app.setErrorHandler(sendError);
  logRequests(app);
  addSecurityHeaders(app, options.sentryDsn);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: 8192,
    globalDecompression: false,
  });
  await registerTokens(app, services.database.db);
  scheduleRework(app, services); // Its hook comes before any that reads the database.
  checkApiVersions(app);
  guardRoutes(app, services);
  await serveWebApp(app, options.webDir);
  await describeApi(app);
  scheduleHousekeeping(app, services, options);
  app.register(async (api: App) => {
    for (const addRoutes of ROUTES) addRoutes(api, services);
  });
  return app;
}
