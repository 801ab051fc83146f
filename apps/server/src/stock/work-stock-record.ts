import {
  closingMove,
  movesOfEntry,
  productsOf,
  reasonOf,
  type Moment,
  type StockEntry,
} from '@cashier/core';
import { partsOf } from '../catalog/timeline';
import { costingAt, type CostingAt } from '../ledger/costing-at';
import type { Ledgers } from '../ledger/ledgers';
import { placeMoves } from '../ledger/place-moves';
import { entryOf } from './record-store';
import type { MoveSource, StockMoveRow, StockRecordRow } from './tables';

/** All that the moves of a record are costed by. Its products must be loaded. */
export function costingOfEntry(
  ledgers: Ledgers,
  at: Moment,
  entry: StockEntry,
): Promise<CostingAt> {
  const { kind, payload } = entry;
  if (kind === 'stock.adjust' || kind === 'stock.out') {
    return costingAt(ledgers, at, { stocked: [payload.productId] });
  }
  if (kind !== 'stock.produce') return costingAt(ledgers, at, {});
  // A batch may be dated before its recipe was written down.
  const catalogAt = ledgers.catalog.madeAheadFrom(payload.productId, at) ?? at;
  const items = partsOf(ledgers.catalog.productAt(payload.productId, catalogAt));
  return costingAt(ledgers, at, { items, catalogAt });
}

function sourceOf(record: StockRecordRow, { kind, payload }: StockEntry): MoveSource {
  const { businessId, createdAt, arrival, id: refId, memberId } = record;
  const source = { businessId, createdAt, arrival, refId, memberId };
  if (kind === 'stock.purchase' || kind === 'stock.in') {
    const { paidFrom, dueDate, shiftId } = payload;
    const productId = kind === 'stock.in' ? payload.productId : undefined;
    return { ...source, productId, paidFrom, dueDate, shiftId };
  }
  return { ...source, productId: payload.productId, reason: reasonOf(payload) };
}

/** Answers the moves that the record now has. */
export async function workStockRecord(
  ledgers: Ledgers,
  record: StockRecordRow,
  stored: readonly StockMoveRow[],
): Promise<StockMoveRow[]> {
  if (record.cancelledAt !== null) return [];
  const entry = entryOf(record);
  const productIds = productsOf(entry);
  await ledgers.catalog.load(productIds);
  const costing = await costingOfEntry(ledgers, record, entry);
  const [productId = ''] = productIds;
  // A product that never moved has nothing to count to zero.
  const closing = async () =>
    (await ledgers.before(productId, record)).lastMove ? [closingMove(productId)] : [];
  const planned = record.kind === 'close' ? await closing() : movesOfEntry(entry, costing);
  return placeMoves(ledgers, sourceOf(record, entry), planned, stored, costing);
}
