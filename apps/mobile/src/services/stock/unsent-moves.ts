import { negateQuantity, type Quantity } from '@cashier/core';
import type { Stamp } from '../outbox/item';
import type { EffectContext } from '../records/effect';
import { NO_FIGURES, type ShownMove } from './history';

/** Shows an unsent sale or refund in the history of each product that it moves. */
export function listTakes(
  { id, payload, memberId, createdAt }: Stamp & { payload: { id: string } },
  { list, isUndone }: EffectContext,
  takes: Map<string, Quantity>,
  { type, reason = null }: Pick<ShownMove, 'type'> & { reason?: string | null },
): void {
  for (const [productId, qty] of takes) {
    list('stockMoves', {
      ...{ id: `${id} ${productId}`, refId: payload.id, productId, type, memberId, createdAt },
      ...NO_FIGURES,
      qty: type === 'refund' ? qty : negateQuantity(qty),
      reason,
      cancelled: isUndone(payload.id),
      entered: null,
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
