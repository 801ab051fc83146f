import { useSyncExternalStore } from 'react';
import type { SendState } from '@/services/records/layers';
import type { Overlay } from '@/services/records/overlay';
import { device } from './device';
import { followRecords } from './redraws';

const { overlay } = device.view;

/** What every list and detail that reads from the server shows its answer through. */
export const useOverlay = (): Overlay => useSyncExternalStore(followRecords, overlay);

export const useSendState = (key: string | undefined): SendState | undefined =>
  useSyncExternalStore(followRecords, () => (key ? overlay().stateOf(key) : undefined));

export const useUnsentPhoto = (key: string | undefined): string | undefined =>
  useSyncExternalStore(followRecords, () => (key ? overlay().photoOf(key) : undefined));
