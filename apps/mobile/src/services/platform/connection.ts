import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { host } from './host';

let online = true;

export const isOnline = (): boolean => online;

/** Asks again, since a phone may not report a change that happened while the app slept. */
export async function checkConnection(): Promise<void> {
  // Not `isInternetReachable`: a shop's own server needs only the shop's Wi-Fi.
  const { isConnected } = await getNetworkStateAsync();
  online = isConnected !== false || (await host.hasLocalServer());
}

export function onConnectionChange(listener: () => void): void {
  addNetworkStateListener(({ isConnected }) => {
    online = isConnected !== false;
    listener();
  });
}
