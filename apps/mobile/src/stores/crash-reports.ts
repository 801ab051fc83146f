import type * as Sentry from '@/services/crash-reports/sentry';
import { onItemFlagged } from './sync';

let reporter: Sentry.CrashReporter | undefined;

export function startCrashReports(): void {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- a build with no DSN then leaves the SDK out
    const { startSentry } = require('@/services/crash-reports/sentry') as typeof Sentry;
    reporter = startSentry(process.env.EXPO_PUBLIC_SENTRY_DSN);
    onItemFlagged(reporter.syncFailed);
  }
}

export function reportCrash(error: unknown): void {
  reporter?.crashed(error);
}
