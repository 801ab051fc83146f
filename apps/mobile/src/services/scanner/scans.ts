import { barcodeEnding } from '@cashier/core';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

export interface ScanListener {
  onCode: (code: string) => void;
  /** Whether the shop has this code, which tells a scan from typing. */
  isKnown: (code: string) => boolean;
}

const useListeners = create<ScanListener[]>(() => []);
const newest = (): ScanListener | undefined => useListeners.getState().at(-1);

/** Stands for whichever screen is listening. */
export const scans: ScanListener = {
  onCode: (code) => newest()?.onCode(code),
  isKnown: (code) => newest()?.isKnown(code) ?? false,
};

export const useIsAnyoneListening = (): boolean => useListeners((all) => all.length > 0);

/** Takes a USB or Bluetooth scanner's codes, whatever sheet is open and whichever field has the focus. */
export function useScans(listener: ScanListener, isListening: boolean): void {
  const onCode = useEffectEvent(listener.onCode);
  const isKnown = useEffectEvent(listener.isKnown);
  useEffect(() => {
    if (!isListening) return;
    const own: ScanListener = { onCode: (code) => onCode(code), isKnown: (code) => isKnown(code) };
    useListeners.setState((all) => [...all, own], true);
    return () => useListeners.setState((all) => all.filter((other) => other !== own), true);
  }, [isListening]);
}

/**
 * For the Enter in a field, which is all that a phone hears of a scanner. If the text ends in a
 * barcode, this gives the rest back to the field, hands the code on, and answers true.
 */
export function tookScanFrom(text: string, setText: ((text: string) => void) | undefined): boolean {
  const entered = text.trimEnd();
  const code = newest() && barcodeEnding(entered, scans.isKnown);
  if (!code) return false;
  setText?.(entered.slice(0, -code.length));
  scans.onCode(code);
  return true;
}
