import { NO_MONEY, type Money } from '../numbers/money';
import type { Average } from '../stock/average';
import { isUnusualCost } from './previews';

/** Ten digits and more are a barcode or a phone number sooner than the cost of one thing. */
const ABSURD_AMOUNT = 1e10;
/** Past this, the cost has lost its thousands or the price has gained some. */
const ABSURD_MARKUP = 100;

export type CostDoubt = 'huge' | 'high' | 'low' | 'abovePrice' | 'farBelowPrice';

interface Costed {
  cost: Average;
  /** What it has cost until now. */
  usual?: Average;
  /** Left out for what has no set price. */
  price?: Money;
}

/** Why a cost of one unit, or its price, is more likely a slip than meant. */
export function doubtAboutCost({
  cost,
  usual = NO_MONEY,
  price = NO_MONEY,
}: Costed): CostDoubt | undefined {
  if (Math.max(cost, price) >= ABSURD_AMOUNT) return 'huge';
  if (isUnusualCost(cost, usual)) return cost > usual ? 'high' : 'low';
  if (price === 0 || cost === 0) return undefined;
  if (cost > price) return 'abovePrice';
  return price > cost * ABSURD_MARKUP ? 'farBelowPrice' : undefined;
}

/** The price that a product's cost is held against. */
export function setPriceOf(item: {
  price: Money;
  sellable: boolean;
  openPrice: boolean;
}): Money | undefined {
  return item.sellable && !item.openPrice ? item.price : undefined;
}
