import {
  moneyField,
  noteField,
  orderOf,
  positiveQuantityField,
  RuleError,
  type CartLine,
  type Picks,
  type ShelfItem,
} from '@cashier/core';
import { z } from 'zod';

export const lineForm = z.object({
  qty: positiveQuantityField,
  /** Null for the catalogue's own. */
  price: moneyField.nullable(),
  note: noteField,
});

export function lineOf(
  item: ShelfItem,
  { qty, price, note }: z.output<typeof lineForm>,
  picks: Picks,
): CartLine {
  if (item.openPrice && price === null) throw new RuleError('required', 'price');
  const addOnIds = picks.flat();
  return {
    ...orderOf(item),
    qty,
    ...(price !== null && { price }),
    ...(addOnIds.length > 0 && { addOnIds }),
    ...(note !== '' && { note }),
  };
}
