import { LIMITS } from '../input/limits';
import { addMoney, NO_MONEY, sumMoney, toMoney, totalOf, type Money } from '../numbers/money';
import { cappedQuantity, toMicros, type Quantity } from '../numbers/quantity';

/** What is taken of one stock product, and what that is worth. */
export interface Take {
  productId: string;
  qty: Quantity;
  value: Money;
}

/** What a sale line or a batch costs, and why. */
export interface Cost {
  takes: Take[];
  /** Labour and packaging. */
  extraCost: Money;
  /** Services, and goods that no one counts. */
  goodsCost: Money;
  total: Money;
}

export function costOf(takes: Take[], extraCost: Money, goodsCost: Money): Cost {
  const total = sumMoney([totalOf(takes, 'value'), extraCost, goodsCost]);
  return { takes, extraCost, goodsCost, total };
}

export const NO_COST = costOf([], NO_MONEY, NO_MONEY);

/** Passes amounts on until they reach the limit together, so that no record's cost is past it. */
export type Allowance = (amount: Money) => Money;

export function costAllowance(): Allowance {
  let left: number = LIMITS.cost;
  return (amount) => {
    const allowed = Math.min(amount, left);
    left -= allowed;
    return toMoney(allowed);
  };
}

/** The cost of a record's lines together, with one take for each product. */
export function sumCosts(costs: readonly Cost[]): Cost {
  const takes = new Map<string, Take>();
  for (const take of costs.flatMap((cost) => cost.takes)) {
    const known = takes.get(take.productId);
    const sum = known && {
      productId: take.productId,
      qty: cappedQuantity(toMicros(known.qty) + toMicros(take.qty)),
      value: addMoney(known.value, take.value),
    };
    takes.set(take.productId, sum ?? take);
  }
  return costOf([...takes.values()], totalOf(costs, 'extraCost'), totalOf(costs, 'goodsCost'));
}
