import { currencyDigits } from '../numbers/currency';
import { toMoney } from '../numbers/money';
import { toQuantity } from '../numbers/quantity';
import { billOf, type Bill, type BillTerms } from './bill';
import { EMPTY_CART } from './cart';
import { plainItem } from './shelf';

/** Two of one item, to show what a shop's settings do to a sale. */
export function sampleBill(name: string, shop: BillTerms & { currency: string }): Bill {
  const price = toMoney(currencyDigits(shop.currency) === 0 ? 12_345 : 499);
  const item = plainItem({ id: 'sample', name, price, photoKey: null });
  const cart = { ...EMPTY_CART, lines: [{ itemId: item.id, qty: toQuantity(2) }] };
  return billOf(cart, new Map([[item.id, item]]), shop);
}
