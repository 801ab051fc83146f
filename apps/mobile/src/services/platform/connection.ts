import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

let online = true;

// Not `isInternetReachable`: a shop's own server needs only the shop's Wi-Fi.
function note({ isConnected }: NetworkState): void {
  online = isConnected !== false;
}

export const isOnline = (): boolean => online;

/** Asks again, since a phone may not report a change that happened while the app slept. */
export async function checkConnection(): Promise<void> {
  note(await getNetworkStateAsync());
}

export function onConnectionChange(listener: () => void): void {
  addNetworkStateListener((state) => {
    note(state);
    listener();
  });
}
