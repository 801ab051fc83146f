import { lookUpCode, type TypingUnit } from '@cashier/core';
import { records } from './records';
import { currentShelf } from './shelf';

export const isKnownCode = (code: string): boolean => lookUpCode(currentShelf(), code).length > 0;

/** The tracked product that a barcode or SKU stands for, and the pack if it is a pack's. */
export function stockOfCode(
  code: string,
): { productId: string; pack: TypingUnit | null } | undefined {
  const [item] = lookUpCode(currentShelf(), code)
    .map((scanned) => scanned.item)
    .filter(({ id }) => records.products.get(id)?.trackStock)
    .sort((a, b) => Number(a.archived) - Number(b.archived));
  const pack = item?.pack ? { name: item.pack.name, unitSize: item.pack.unitSize } : null;
  return item && { productId: item.id, pack };
}
