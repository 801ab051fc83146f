import {
  deliveryUnitCost,
  negateQuantity,
  reasonOf,
  roundAverage,
  type LedgerEntry,
  type PlannedMove,
  type Quantity,
  type StockEntry,
} from '@cashier/core';
import type { Stamp } from '../outbox/item';
import type { EffectContext } from '../records/effect';
import type { ShownMove } from './history';

type MoveItem = Stamp & { payload: { id: string } };
type MoveFacts = Pick<ShownMove, 'productId' | 'type'> & Partial<ShownMove>;

/** Shows an unsent item in a product's history. */
function listMove(item: MoveItem, { list, isUndone }: EffectContext, facts: MoveFacts): void {
  list('stockMoves', {
    id: `${item.id} ${facts.productId}`,
    refId: item.payload.id,
    memberId: item.memberId,
    cancelled: isUndone(item.payload.id),
    countedQty: null,
    unitCost: null,
    totalCost: null,
    reason: null,
    ...facts,
    createdAt: facts.createdAt ?? item.createdAt,
  });
}

function figuresOf(entry: LedgerEntry): Partial<ShownMove> {
  if (entry.effect === 'count') return { countedQty: entry.countedQty };
  if (entry.effect === 'close') return {};
  if (entry.effect === 'issue') return { qty: negateQuantity(entry.qty) };
  if (entry.effect === 'return') return { qty: entry.qty };
  const { qty, cost } = entry;
  const totalCost = 'totalCost' in cost ? cost.totalCost : null;
  return { qty, unitCost: roundAverage(deliveryUnitCost(qty, cost)), totalCost };
}

export function listPlannedMoves(
  item: MoveItem & Pick<StockEntry, 'payload'>,
  context: EffectContext,
  planned: readonly PlannedMove[],
  createdAt: string,
): void {
  const reason = reasonOf(item.payload);
  for (const { productId, type, entry } of planned) {
    listMove(item, context, { productId, type, createdAt, reason, ...figuresOf(entry) });
  }
}

export function listTakes(
  item: MoveItem,
  context: EffectContext,
  takes: Map<string, Quantity>,
  facts: Omit<MoveFacts, 'productId'>,
): void {
  for (const [productId, qty] of takes) {
    listMove(item, context, {
      ...facts,
      productId,
      qty: facts.type === 'refund' ? qty : negateQuantity(qty),
    });
  }
}

/** The products that these moves count at or after a time. */
export function countedSince(moves: readonly ShownMove[], time: string): string[] {
  return moves
    .filter(({ type, cancelled }) => type === 'adjust' && !cancelled)
    .filter(({ createdAt }) => Date.parse(createdAt) >= Date.parse(time))
    .map(({ productId }) => productId);
}
