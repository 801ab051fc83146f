import { RuleError, type SoldItem, type Quantity } from '@cashier/core';
import memoizeOne from 'memoize-one';
import { useSyncExternalStore } from 'react';
import { records, stockTakenBy } from '@/stores/records';
import { followRecords } from '@/stores/redraws';

export interface Shortage {
  productId: string;
  needed: Quantity;
}

const needsOf = memoizeOne((lines: readonly SoldItem[]): Shortage[] => {
  try {
    return [...stockTakenBy(lines)].map(([productId, needed]) => ({ productId, needed }));
  } catch (error) {
    // A recipe edited since the cart was filled can take more than a quantity holds.
    if (error instanceof RuleError) return [];
    throw error;
  }
});

const isShort = ({ productId, needed }: Shortage): boolean =>
  needed > (records.products.get(productId)?.stockQty ?? needed);

/** The products that these lines would take below zero, ingredients and bundle items included. */
export function useShortages(lines: readonly SoldItem[]): Shortage[] {
  const needs = needsOf(lines);
  // As text, so that a change of stock redraws nothing unless the answer changes.
  const marks = useSyncExternalStore(followRecords, () =>
    needs.map((need) => (isShort(need) ? '!' : ' ')).join(''),
  );
  return needs.filter((_, index) => marks[index] === '!');
}
