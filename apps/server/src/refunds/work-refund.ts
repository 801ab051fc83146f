import {
  compareMoments,
  fromMicros,
  movesOfRefund,
  nextPartOf,
  NO_COST,
  NO_MONEY,
  refundParts,
  restockedCost,
  sumCosts,
  type Quantity,
} from '@cashier/core';
import { costingAt } from '../ledger/costing-at';
import type { Ledgers } from '../ledger/ledgers';
import { placeMoves } from '../ledger/place-moves';
import { findLines, findSale } from '../sales/sale-store';
import { averagesOf, costLines } from '../sales/work-sale';
import { findMovesAt } from '../stock/move-store';
import type { StockMoveRow } from '../stock/tables';
import { loadRefunds, toRefund } from './refund-store';
import type { RefundLineRow, RefundRow } from './tables';

/** How much of each sale line these refund lines have. */
function quantitiesOf(lines: readonly RefundLineRow[]): (lineId: string) => Quantity {
  const micros = new Map<string, number>();
  for (const { lineId, qty } of lines) micros.set(lineId, (micros.get(lineId) ?? 0) + qty);
  return (lineId) => fromMicros(micros.get(lineId) ?? 0);
}

/** Works out a refund's part of its sale's tax and cost, and puts back what it restocks. */
export async function workRefund(
  ledgers: Ledgers,
  refund: RefundRow,
  storedMoves: readonly StockMoveRow[],
): Promise<void> {
  const { db, businessId, catalog } = ledgers;
  const [sale] = await findSale(db, { businessId, id: refund.saleId });
  const refunds = await loadRefunds(db, businessId, [refund.saleId]);
  const stored = refunds.find((each) => each.refund.id === refund.id);
  if (!sale || !stored || refund.cancelled) return;
  const earlier = refunds.filter(
    (each) => !each.refund.cancelled && compareMoments(each.refund, refund) < 0,
  );
  const earlierLines = earlier.flatMap(({ lines }) => lines);
  const refunded = quantitiesOf(earlierLines);
  const putBack = quantitiesOf(earlierLines.filter(({ restock }) => restock));

  const soldLines = await findLines(db, [sale.arrival], { businessId });
  await catalog.load(soldLines.map(({ itemId }) => itemId));
  const averages = averagesOf(await findMovesAt(db, sale));
  const { costs } = await costLines(ledgers, sale, soldLines, averages);
  const sold = new Map(soldLines.map((line, index) => [line.id, { ...line, cost: costs[index] }]));
  const priced = soldLines.map((line) => ({ ...line, qty: fromMicros(line.qty) }));
  const { lineSales, ...parts } = refundParts(
    { ...sale, lines: priced },
    earlier.map(toRefund),
    toRefund(stored),
  );

  const worked = stored.lines.map((line, index) => {
    const { lineId } = line;
    const { cost: whole = NO_COST, qty: micros = line.qty, stockQty } = sold.get(lineId) ?? {};
    const [all, qty, sales] = [
      fromMicros(micros),
      fromMicros(line.qty),
      lineSales[index] ?? NO_MONEY,
    ];
    const cost = line.restock ? restockedCost(whole, all, putBack(lineId), qty) : NO_COST;
    const figures = {
      stockQty: nextPartOf(stockQty ?? micros, all, refunded(lineId), qty),
      sales,
      cost: cost.total,
      uncosted: whole.total === 0 ? sales : NO_MONEY,
    };
    return { cost, line: { ...line, ...figures } };
  });

  const cost = sumCosts(worked.map((each) => each.cost));
  const costing = await costingAt(ledgers, refund, {
    stocked: cost.takes.map((take) => take.productId),
  });
  const { createdAt, arrival, id: refId, memberId, reason } = refund;
  const source = { businessId, createdAt, arrival, refId, memberId, reason };
  await placeMoves(ledgers, source, movesOfRefund(cost), storedMoves, costing);
  await ledgers.putRefund(stored, {
    refund: {
      ...refund,
      ...parts,
      customerId: sale.customerId ?? refund.customerId,
      cost: cost.total,
      extraCost: cost.extraCost,
    },
    lines: worked.map(({ line }) => line),
  });
}
