import { barcodeKey } from '@cashier/core';

// Long enough to bridge a few blurred frames, short enough to show a second tin of the same kind.
const OUT_OF_VIEW_MS = 1200;

/** A camera reads a code many times a second. This answers true once each time it is held up. */
export function trackPresentations(): (code: string, nowMs: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, nowMs) => {
    const key = barcodeKey(code);
    const isNew = nowMs - (lastSeen.get(key) ?? -Infinity) > OUT_OF_VIEW_MS;
    lastSeen.set(key, nowMs);
    return isNew;
  };
}
