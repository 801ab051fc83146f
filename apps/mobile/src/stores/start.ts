import { AppState } from 'react-native';
import { checkConnection, lookForServer, onConnectionChange } from '@/services/platform/connection';
import { device } from './device';
import { watchForReleases } from './release';

const POLL_MS = 4000;
/** Lets the receipt be drawn before its sale is sent. */
const AFTER_WRITE_MS = 100;

let started: Promise<void> | undefined;

const findServer = (): Promise<void> => lookForServer(device.signIns.serverAddress());

async function poll(): Promise<void> {
  await checkConnection();
  await findServer();
  await device.sync.run();
}

function keepSyncing(): void {
  const syncSoon = (): void => void setTimeout(device.sync.run, AFTER_WRITE_MS);
  device.outbox.onChange(({ type }) => type === 'appended' && syncSoon());
  device.signIns.onChange(syncSoon);
  onConnectionChange(() => void findServer().then(device.sync.runNow));
  AppState.addEventListener('change', (state) => state === 'active' && void poll());
  setInterval(() => {
    if (AppState.currentState !== 'background' || device.outbox.unsent().length > 0) void poll();
  }, POLL_MS);
  syncSoon();
  watchForReleases();
}

/** Opens the stored data and starts syncing. If it fails, it may be called again. */
export function startDevice(): Promise<void> {
  started ??= Promise.all([checkConnection(), device.open()]).then(
    keepSyncing,
    (error: unknown) => {
      started = undefined;
      throw error;
    },
  );
  return started;
}
