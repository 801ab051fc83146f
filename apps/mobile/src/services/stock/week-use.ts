import {
  cappedQuantity,
  entryOfRecord,
  movesOfEntry,
  NO_QUANTITY,
  toMicros,
  type Quantity,
} from '@cashier/core';
import { costingOver, takesOfLines } from '../catalog/lookups';
import type { StockBook } from './past-moves';

/** What the sales and batches since a time took of each product. */
export function usedSince(book: StockBook, since: string): Map<string, Quantity> {
  const sales = book.sales().filter((sale) => sale.status !== 'voided' && sale.createdAt >= since);
  const used = takesOfLines(
    book,
    sales.flatMap(({ lines }) => lines),
  );
  const costing = costingOver(book.product);
  const batches = book
    .stockRecords()
    .filter(
      ({ kind, cancelledAt, createdAt }) =>
        kind === 'stock.produce' && !cancelledAt && createdAt >= since,
    );
  for (const { productId, entry } of batches.flatMap((batch) =>
    movesOfEntry(entryOfRecord(batch), costing),
  )) {
    if (entry.effect !== 'issue') continue;
    const before = used.get(productId) ?? NO_QUANTITY;
    used.set(productId, cappedQuantity(toMicros(before) + toMicros(entry.qty)));
  }
  return used;
}
