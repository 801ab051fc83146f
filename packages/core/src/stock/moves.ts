import type { Cost } from '../catalog/cost';
import type { Costing } from '../catalog/costing';
import { LIMITS } from '../input/limits';
import { RuleError } from '../input/problems';
import { NO_MONEY, type Money } from '../numbers/money';
import { deliveryUnitCost, deliveryValue, type DeliveryCost, type LedgerEntry } from './ledger';
import type { StockEntry } from './payloads';
import { purchasedGoods } from './purchases';
import type { BridgeTerm, MoveType } from './records';

/** What a record asks of one product's ledger. */
export interface PlannedMove {
  productId: string;
  type: MoveType;
  /** But for a count that turns out to be opening stock. */
  term: BridgeTerm;
  entry: LedgerEntry;
  /** The labour and packaging that a batch adds. */
  extraCost?: Money;
}

export function deliveryCostOf(paid: { unitCost?: Money; totalCost?: Money }): DeliveryCost {
  const { unitCost = NO_MONEY, totalCost } = paid;
  return totalCost === undefined ? { unitCost } : { totalCost };
}

function issued({ takes }: Pick<Cost, 'takes'>, type: MoveType, term: BridgeTerm): PlannedMove[] {
  return takes.map(({ productId, qty, value }) => {
    return { productId, type, term, entry: { effect: 'issue', qty, value } };
  });
}

/** `cost` is that of all its lines together. */
export const movesOfSale = (cost: Pick<Cost, 'takes'>): PlannedMove[] =>
  issued(cost, 'sale', 'sold');

/** `cost` is that of all that it puts back. */
export function movesOfRefund({ takes }: Cost): PlannedMove[] {
  return takes.map(({ productId, qty, value }) => {
    return { productId, type: 'refund', term: 'sold', entry: { effect: 'return', qty, value } };
  });
}

export function closingMove(productId: string): PlannedMove {
  return { productId, type: 'adjust', term: 'counts', entry: { effect: 'close' } };
}

/** The moves of a stock record, one for each product, by the costs of its own time. */
export function movesOfEntry({ kind, payload }: StockEntry, costing: Costing): PlannedMove[] {
  if (kind === 'stock.purchase') {
    return purchasedGoods(payload).map(({ productId, qty, value: totalCost }) => {
      const entry = { effect: 'receive', qty, cost: { totalCost } } as const;
      return { productId, type: 'stock_in', term: 'purchases', entry };
    });
  }
  const { productId } = payload;
  switch (kind) {
    case 'stock.in': {
      const entry = { effect: 'receive', qty: payload.qty, cost: deliveryCostOf(payload) } as const;
      return [{ productId, type: 'stock_in', term: 'purchases', entry }];
    }
    case 'stock.adjust': {
      const entry = { effect: 'count', countedQty: payload.countedQty } as const;
      return [{ productId, type: 'adjust', term: 'counts', entry }];
    }
    case 'stock.out': {
      const term = payload.use === 'owner' ? 'ownUse' : 'counts';
      return [{ productId, type: 'stock_out', term, entry: { effect: 'issue', qty: payload.qty } }];
    }
    case 'stock.produce': {
      const cost = costing.batchCost(productId, payload.qty);
      const entry = {
        effect: 'receive',
        qty: payload.qty,
        cost: { totalCost: cost.total },
      } as const;
      return [
        ...issued(cost, 'production', 'production'),
        { productId, type: 'production', term: 'production', entry, extraCost: cost.extraCost },
      ];
    }
  }
}

/** Refuses a delivery whose value, or cost for one unit, is past the limit on an amount. */
export function checkDeliveries(moves: readonly PlannedMove[]): void {
  for (const { entry, type } of moves) {
    if (type !== 'stock_in' || entry.effect !== 'receive') continue;
    const { qty, cost } = entry;
    if (deliveryValue(qty, cost) > LIMITS.amount) throw new RuleError('amount_too_large', 'qty');
    if (deliveryUnitCost(qty, cost) > LIMITS.amount) {
      throw new RuleError('amount_too_large', 'totalCost');
    }
  }
}
