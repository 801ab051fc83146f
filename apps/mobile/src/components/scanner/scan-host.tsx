import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { scans, useIsAnyoneListening } from '@/services/scanner/scans';
import { KeyboardScanner } from './keyboard-scanner';

/** In each layer. A phone's keys go to the layer on top; a browser's all pass the page. */
export function ScanHost({
  isOnTop,
  isPage,
}: {
  isOnTop: boolean;
  isPage?: boolean;
}): ReactElement | null {
  const hearsKeys = Platform.OS === 'web' ? isPage : isOnTop;
  return useIsAnyoneListening() && hearsKeys ? <KeyboardScanner {...scans} /> : null;
}
