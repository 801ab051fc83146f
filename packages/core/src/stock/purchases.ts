import { NO_COST, sumCosts, type Take } from '../catalog/cost';
import { LIMITS } from '../input/limits';
import { RuleError } from '../input/problems';
import {
  addMoney,
  apportion,
  NO_MONEY,
  subtractMoney,
  totalOf,
  type Money,
} from '../numbers/money';
import type { Purchase } from './payloads';

type Invoice = Pick<Purchase, 'lines' | 'discount' | 'freight'>;

/** What is paid or owed for the whole invoice. */
export function purchaseTotal({ lines, discount = NO_MONEY, freight = NO_MONEY }: Invoice): Money {
  const total = subtractMoney(addMoney(totalOf(lines, 'totalCost'), freight), discount);
  if (total < 0) throw new RuleError('discount_too_large', 'discount');
  if (total > LIMITS.amount) throw new RuleError('amount_too_large', 'lines');
  return total;
}

/** What each line cost with its share of the freight and the discount. */
export function landedCosts(invoice: Invoice): Money[] {
  const costs = invoice.lines.map(({ totalCost }) => totalCost);
  const added = subtractMoney(purchaseTotal(invoice), totalOf(invoice.lines, 'totalCost'));
  return apportion(added, costs).map((share, index) => addMoney(share, costs[index] ?? NO_MONEY));
}

/** What arrives of each product: the lines of one product make one move. */
export function purchasedGoods(invoice: Invoice): Take[] {
  const costs = landedCosts(invoice);
  const takes = invoice.lines.map(({ productId, qty }, index) => {
    return { productId, qty, value: costs[index] ?? NO_MONEY };
  });
  return sumCosts([{ ...NO_COST, takes }]).takes;
}
