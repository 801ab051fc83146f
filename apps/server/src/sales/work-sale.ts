import {
  fromMicros,
  movesOfSale,
  ONE_UNIT,
  subtractMoney,
  sumCosts,
  totalOf,
  type Average,
  type Cost,
  type Moment,
  type Usage,
} from '@cashier/core';
import { costingAt, type CostingAt } from '../ledger/costing-at';
import type { Ledgers } from '../ledger/ledgers';
import { placeMoves } from '../ledger/place-moves';
import type { MoveSource, StockMoveRow } from '../stock/tables';
import { findLines } from './sale-store';
import type { SaleLineRow, SaleRow, StoredSale } from './tables';

type SoldLine = Pick<SaleLineRow, 'itemId' | 'isBundle' | 'qty' | 'unitSize'>;

/** The averages at which a sale's stored moves took their stock. */
export function averagesOf(moves: readonly StockMoveRow[]): Map<string, Average> {
  return new Map(moves.map(({ productId, avgCostAfter }) => [productId, avgCostAfter]));
}

/** What each line costs by the books as they now stand at the sale's own moment. */
export async function costLines(
  ledgers: Ledgers,
  at: Moment,
  lines: readonly SoldLine[],
  averages?: ReadonlyMap<string, Average>,
): Promise<{ costs: Cost[]; costing: CostingAt }> {
  const costing = await costingAt(ledgers, at, {
    items: lines.map(({ itemId }) => itemId),
    averages,
  });
  const usages = lines.map(({ itemId, isBundle, qty, unitSize }): Usage => ({
    items: isBundle
      ? ledgers.catalog.bundleItemsAt(itemId, at)
      : [{ productId: itemId, qty: ONE_UNIT }],
    qty: fromMicros(qty),
    unitSize: unitSize === null ? null : fromMicros(unitSize),
  }));
  return { costs: costing.saleCosts(usages), costing };
}

export function sourceOfSale({ businessId, createdAt, arrival, id }: SaleRow): MoveSource {
  return { businessId, createdAt, arrival, refId: id, memberId: null };
}

export function withCosts(
  { sale, lines }: StoredSale,
  costs: ReadonlyMap<SaleLineRow, Cost | undefined>,
) {
  const corrected = lines.map((line) => {
    const cost = costs.get(line);
    return cost ? { ...line, costCorrection: subtractMoney(cost.total, line.lineCost) } : line;
  });
  return {
    sale: { ...sale, costCorrection: totalOf(corrected, 'costCorrection') },
    lines: corrected,
  };
}

/** Costs a sale again. What differs from its frozen cost is its correction. */
export async function workSale(
  ledgers: Ledgers,
  sale: SaleRow,
  moves: readonly StockMoveRow[],
): Promise<void> {
  if (sale.voidedAt !== null) return;
  const lines = await findLines(ledgers.db, [sale.arrival], { businessId: sale.businessId });
  const stored = { sale, lines };
  const productIds = moves.map(({ productId }) => productId);
  await ledgers.catalog.load([...lines.map(({ itemId }) => itemId), ...productIds]);
  const { costs, costing } = await costLines(ledgers, sale, lines);
  const cost = sumCosts(costs);
  await placeMoves(ledgers, sourceOfSale(sale), movesOfSale(cost), moves, costing);
  const worked = withCosts(stored, new Map(lines.map((line, index) => [line, costs[index]])));
  await ledgers.putSale(stored, { ...worked, sale: { ...worked.sale, extraCost: cost.extraCost } });
}
