import {
  addQuantity,
  multiplyQuantity,
  NO_QUANTITY,
  quantityField,
  type Quantity,
  type TypingUnit,
} from '@cashier/core';
import { z } from 'zod';

/** A count as it is made: whole packs, in the order of the product's, and what lies loose. */
export const tallyFields = z.object({
  loose: quantityField.nullable(),
  packs: z.array(quantityField.nullable()),
});

export interface Tally {
  loose: number | null;
  packs: readonly (number | null)[];
}

/** In stock units. Undefined while nothing is typed, which is not the same as none left. */
export function totalOfTally(tally: Tally, packs: readonly TypingUnit[]): Quantity | undefined {
  if ([tally.loose, ...tally.packs].every((qty) => qty === null)) return undefined;
  return packs
    .map(({ unitSize }, index) => multiplyQuantity((tally.packs[index] ?? 0) as Quantity, unitSize))
    .reduce(addQuantity, (tally.loose as Quantity | null) ?? NO_QUANTITY);
}
