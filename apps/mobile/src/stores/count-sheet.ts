import { addQuantity, ONE_UNIT, previewOf, type Product, type Quantity } from '@cashier/core';
import { z } from 'zod';
import { totalOfTally, type Tally } from '@/services/stock/tallies';
import { newId } from './outbox';
import { createPersistedStore } from './persisted';
import { now } from './session';

const typedNumber = z.number().nullable();

const line = z.object({
  loose: typedNumber,
  packs: z.array(typedNumber),
  /** In stock units, by the packs as they were when it was counted. */
  countedQty: z.number(),
  at: z.number(),
  /** Known from the start, so that a save which is cut short cannot enter a line twice. */
  recordId: z.string(),
});

const schema = z.object({ categoryId: z.string().nullable(), lines: z.record(z.string(), line) });

/** The count in progress, by product. */
export const useCountSheet = createPersistedStore<z.infer<typeof schema>>({
  name: 'count-sheet',
  scope: 'member',
  schema,
  initial: { categoryId: null, lines: {} },
});

function dropLine(productId: string): void {
  useCountSheet.setState(({ lines }) => ({
    lines: Object.fromEntries(Object.entries(lines).filter(([id]) => id !== productId)),
  }));
}

/** The line stands at this moment, so what is sold afterwards is taken off it. */
export function noteCount(product: Product, tally: Tally): void {
  const countedQty = previewOf(() => totalOfTally(tally, product.packs));
  if (countedQty === undefined) return dropLine(product.id);
  const counted = { ...tally, packs: [...tally.packs], countedQty, at: now(), recordId: newId() };
  useCountSheet.setState(({ lines }) => ({ lines: { ...lines, [product.id]: counted } }));
}

export function tallyOf({ id, packs }: Product): Tally {
  const counted = useCountSheet.getState().lines[id];
  const packsOnSheet = packs.map((_, index) => counted?.packs[index] ?? null);
  const tally = { loose: counted?.loose ?? null, packs: packsOnSheet };
  const isAsCounted = !counted || totalOfTally(tally, packs) === counted.countedQty;
  return isAsCounted ? tally : { loose: counted.countedQty, packs: packs.map(() => null) };
}

/** A scan counts one more of the product, or of its pack. */
export function countOneMore(product: Product, packName: string | undefined): void {
  const { loose, packs } = tallyOf(product);
  const position = product.packs.findIndex(({ name }) => name === packName);
  const oneMore = (qty: number | null) => addQuantity((qty ?? 0) as Quantity, ONE_UNIT);
  noteCount(product, {
    loose: position < 0 ? oneMore(loose) : loose,
    packs: packs.map((qty, index) => (index === position ? oneMore(qty) : qty)),
  });
}
