import { entryOfRecord, productsOf, type MoveType } from '@cashier/core';
import { useServerList, type ServerList } from '@/hooks/sync/use-server';
import { costingOver } from '@/services/catalog/lookups';
import { movesOfRecord, type ShownMove } from '@/services/stock/history';
import type { StockBook } from '@/services/stock/past-moves';
import { useOverlay } from '@/stores/overlay';
import { useStockBook } from './use-stock-book';

/** Without the server, the week's records on the device join what was last read. */
function withDeviceMoves(book: StockBook, productId: string, read: ShownMove[]): ShownMove[] {
  const costing = costingOver(book.product);
  const readIds = new Set(read.map(({ refId }) => refId));
  const others = book
    .stockRecords()
    .filter((record) => !readIds.has(record.id))
    .filter(
      (record) =>
        record.kind === 'stock.produce' || productsOf(entryOfRecord(record)).includes(productId),
    )
    .sort((a, b) => Date.parse(b.enteredAt) - Date.parse(a.enteredAt))
    .flatMap((record) => movesOfRecord(record, costing));
  return [...others, ...read].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** A product's moves, newest first. */
export function useStockHistory(productId: string, type?: MoveType): ServerList<ShownMove> {
  const book = useStockBook();
  const { listed } = useOverlay();
  const sent = useServerList(['stock-moves', productId, type], (api, cursor) =>
    api.stockMoves({ productId, type, cursor }),
  );
  const known = sent.error ? withDeviceMoves(book, productId, sent.items) : sent.items;
  const held = new Map(book.stockRecords().map((record) => [record.id, record]));
  const items = listed('stockMoves', known)
    .filter((move) => move.productId === productId && (!type || move.type === type))
    .map((move) => {
      const entered = move.entered && held.get(move.refId);
      return entered ? { ...move, entered, cancelled: entered.cancelledAt !== null } : move;
    });
  return { ...sent, items };
}
