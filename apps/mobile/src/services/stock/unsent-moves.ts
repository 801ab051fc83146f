import { negateQuantity, type Quantity } from '@cashier/core';
import type { Stamp } from '../outbox/item';
import type { EffectContext } from '../records/effect';
import type { ShownMove } from './history';

type MoveItem = Stamp & { payload: { id: string } };
type MoveFacts = Pick<ShownMove, 'productId' | 'type'> & Partial<ShownMove>;

/** Shows an unsent item in a product's history. */
export function listMove(
  item: MoveItem,
  { list, isUndone }: EffectContext,
  facts: MoveFacts,
): void {
  list('stockMoves', {
    id: `${item.id} ${facts.productId}`,
    refId: item.payload.id,
    memberId: item.memberId,
    cancelled: isUndone(item.payload.id),
    countedQty: null,
    unitCost: null,
    reason: null,
    ...facts,
    createdAt: facts.createdAt ?? item.createdAt,
  });
}

export function listTakes(
  item: MoveItem,
  context: EffectContext,
  takes: Map<string, Quantity>,
  facts: Omit<MoveFacts, 'productId'>,
): void {
  for (const [productId, qty] of takes) {
    listMove(item, context, { ...facts, productId, qty: negateQuantity(qty) });
  }
}

/** The products that these moves count at or after a time. */
export function countedSince(moves: readonly ShownMove[], time: string): string[] {
  return moves
    .filter(({ type, cancelled }) => type === 'adjust' && !cancelled)
    .filter(({ createdAt }) => Date.parse(createdAt) >= Date.parse(time))
    .map(({ productId }) => productId);
}
