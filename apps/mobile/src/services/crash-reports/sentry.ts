import { captureException, captureMessage, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { FlaggedItem } from '../sync/attempts';
import { allowedEvent, SYNC_FAILED } from './allowed-event';

export interface CrashReporter {
  crashed(error: unknown): void;
  syncFailed(item: FlaggedItem): void;
}

export function startSentry(dsn: string): CrashReporter {
  const { release, dist } = Constants.expoConfig?.extra?.crashReports ?? {};
  init({
    dsn,
    release,
    dist,
    initialScope: { tags: { os: Platform.OS } },
    beforeSend: allowedEvent,
    // What the native SDKs gather and send does not pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    integrations: (defaults) => defaults.filter(({ name }) => name !== 'Breadcrumbs'),
  });
  return {
    crashed: (error) => void captureException(error),
    // The SDK drops an event like the last one, which it tells by the fingerprint.
    syncFailed: ({ kind, code }) =>
      void captureMessage(SYNC_FAILED, {
        level: 'error',
        tags: { kind, code },
        fingerprint: ['sync', kind, code],
      }),
  };
}
