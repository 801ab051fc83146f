import { itemsWithCode, type ShelfItem } from '@cashier/core';
import { useState } from 'react';
import { haptics } from '@/services/haptics';
import { currentShelf } from '@/stores/shelf';
import { stepItem } from '../cart/cart-actions';

export type ScanOutcome =
  | { kind: 'added' | 'notForSale'; item: ShelfItem }
  | { kind: 'several'; items: ShelfItem[] }
  | { kind: 'unknown'; code: string };

export interface Scanning {
  /** What came of the last code. */
  result: ScanOutcome | undefined;
  scan: (code: string) => void;
  choose: (item: ShelfItem) => void;
  dismiss: () => void;
}

export function useScanning(): Scanning {
  const [result, setResult] = useState<ScanOutcome>();

  function choose(item: ShelfItem): void {
    setResult(stepItem(item.id) ? { kind: 'added', item } : undefined);
  }

  function scan(code: string): void {
    const known = itemsWithCode(currentShelf(), code);
    const items = known.filter(({ isForSale }) => isForSale);
    if (items[0] && items.length === 1) return choose(items[0]);
    haptics.error();
    if (items.length > 1) setResult({ kind: 'several', items });
    else setResult(known[0] ? { kind: 'notForSale', item: known[0] } : { kind: 'unknown', code });
  }

  return { result, scan, choose, dismiss: () => setResult(undefined) };
}
