import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { z } from 'zod';
import { jsonOf } from '../api/answers';
import { sendTo } from '../api/http';

const LOOK_MS = 3000;

let hasNetwork = true;
let isServerNear = false;

export const isOnline = (): boolean => hasNetwork || isServerNear;

// Not `isInternetReachable`: a shop's own server needs only the shop's Wi-Fi.
function note({ isConnected }: NetworkState): void {
  hasNetwork = isConnected !== false;
}

/** Asks again, since a phone may not report a change that happened while the app slept. */
export async function checkConnection(): Promise<void> {
  note(await getNetworkStateAsync());
}

/**
 * The system speaks only of its route to the internet. A phone that is the hotspot has none, nor
 * has the server's own computer, and both reach the server.
 */
export async function lookForServer(address: string): Promise<void> {
  const send = sendTo(address, { fetch: (url, init) => fetch(url, init), isOnline: () => true });
  const ask = (): Promise<unknown> =>
    send({ method: 'GET', path: '/health', timeoutMs: LOOK_MS, read: jsonOf(z.object({})) });
  isServerNear = !hasNetwork && (await ask().then(Boolean, () => false));
}

export function onConnectionChange(listener: () => void): void {
  addNetworkStateListener((state) => {
    note(state);
    listener();
  });
}
