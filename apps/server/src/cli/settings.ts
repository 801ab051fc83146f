import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import type { Storage } from '../db/open';
import { DEFAULT_PHOTO_QUOTA_MB } from '../media/quota';

const environment = z.object({
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65535)
    .default(8787)
    .describe('The port; 0 takes a free one'),
  HOST: z.string().default('127.0.0.1').describe('The address to listen on; 0.0.0.0 for all'),
  DATA_DIR: z.string().default('./data').describe('The folder of the SQLite database'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'It must start with postgres://')
    .optional()
    .describe('A PostgreSQL database to use instead'),
  DAILY_BACKUPS: z.coerce
    .number()
    .int()
    .min(0)
    .default(7)
    .describe('How many daily backups of SQLite to keep'),
  NEW_BUSINESSES: z
    .enum(['open', 'closed'])
    .default('open')
    .describe('closed takes no business after the first'),
  PHOTO_QUOTA_MB: z.coerce
    .number()
    .min(0)
    .default(DEFAULT_PHOTO_QUOTA_MB)
    .describe("The space for each business's photos"),
  WEB_DIR: z.string().optional().describe('The folder of the web app, in place of the bundled one'),
  TRUST_PROXY: z
    .string()
    .optional()
    .describe('The addresses of your HTTPS proxy, such as loopback'),
  EXPO_PUBLIC_SENTRY_DSN: z
    .url()
    .optional()
    .describe('The Sentry DSN that the web app was built with'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
});

export interface Settings extends Storage {
  port: number;
  host: string;
  dailyBackups: number;
  newBusinesses: 'open' | 'closed';
  photoQuotaMb: number;
  webDir: string | undefined;
  trustProxy: string | undefined;
  sentryDsn: string | undefined;
  logLevel: string;
}

/** The package keeps the web build beside its bundle; a checkout keeps it in the app's folder. */
function builtWebApp(): string | undefined {
  return ['./web', '../../../mobile/dist']
    .map((path) => fileURLToPath(new URL(path, import.meta.url)))
    .find((folder) => existsSync(join(folder, 'index.html')));
}

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(variables).filter(([, value]) => value?.trim());
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`A setting is wrong.\n${z.prettifyError(error)}`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    dailyBackups: data.DAILY_BACKUPS,
    newBusinesses: data.NEW_BUSINESSES,
    photoQuotaMb: data.PHOTO_QUOTA_MB,
    webDir: data.WEB_DIR ? resolve(data.WEB_DIR) : builtWebApp(),
    trustProxy: data.TRUST_PROXY,
    sentryDsn: data.EXPO_PUBLIC_SENTRY_DSN,
    logLevel: data.LOG_LEVEL,
  };
}

export function describeSettings(): string {
  const lines = Object.entries(environment.shape).map(([name, setting]) => {
    const preset = setting.parse(undefined);
    return `  ${name.padEnd(24)}${setting.description}${preset ? ` (default ${preset})` : ''}`;
  });
  return ['', 'Settings, from the environment:', ...lines].join('\n');
}
