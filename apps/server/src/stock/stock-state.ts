import { fromMicros, toMicros, type Average, type StockState } from '@cashier/core';
import { toFlag } from '../db/values';
import type { StateColumns } from './tables';

export const STATE_COLUMNS = [
  'qtyAfter',
  'avgCostAfter',
  'hasReceived',
  'shortfall',
  'countLoss',
] as const satisfies (keyof StateColumns)[];

export function stateOf(row: StateColumns): StockState {
  const { qtyAfter, avgCostAfter: average, shortfall, countLoss } = row;
  return {
    qty: fromMicros(qtyAfter),
    average,
    hasReceived: row.hasReceived === 1,
    shortfall,
    countLoss,
  };
}

export function stateColumns(state: StockState): StateColumns {
  const { qty, average: avgCostAfter, shortfall, countLoss } = state;
  const hasReceived = toFlag(state.hasReceived);
  return { qtyAfter: toMicros(qty), avgCostAfter, hasReceived, shortfall, countLoss };
}

/** Null while the product is still costed by its starting cost. */
export function receivedAverage({ hasReceived, average }: StockState): Average | null {
  return hasReceived ? average : null;
}
