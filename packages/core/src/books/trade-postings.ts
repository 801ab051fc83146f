import { contactPlace, type Place } from '../money/places';
import { negateMoney, subtractMoney, type Money } from '../numbers/money';
import type { Payment, PaymentMethod } from '../sales/records';
import { accountOf, type Account } from './accounts';
import type { PostedMove, PostedRefund, PostedSale } from './posted-records';
import { transfer, type RecordPosting } from './transfer';

const USUAL_PLACES: Record<Exclude<PaymentMethod, 'credit'>, Place> = {
  cash: 'cash',
  card: 'bank',
  transfer: 'bank',
  ewallet: 'ewallet',
};

export function placeOfPayment(
  { method, accountId }: Pick<Payment, 'method' | 'accountId'>,
  customerId: string | null,
): Place {
  if (method === 'credit') return contactPlace('customer', customerId ?? '');
  return accountId ?? USUAL_PLACES[method];
}

/** A cost stands as goods that never were in stock, but for what its moves then take from stock. */
function costPostings(cost: Money, extraCost: Money): RecordPosting[] {
  return [
    ...transfer('sold', 'cogs', 'unrecordedGoods', subtractMoney(cost, extraCost)),
    ...transfer('sold', 'cogs', 'unrecordedExtra', extraCost),
  ];
}

export function salePostings(sale: PostedSale): RecordPosting[] {
  if (sale.isVoided) return [];
  return [
    ...sale.payments.flatMap((payment) => {
      const account = accountOf(placeOfPayment(payment, sale.customerId), 'to');
      return [
        ...transfer('sales', account, 'sales', payment.amount),
        ...transfer('fees', 'fees', account, payment.fee),
      ];
    }),
    ...transfer('sales', 'discounts', 'sales', sale.discount),
    ...transfer('sales', 'sales', 'service', sale.service),
    ...transfer('sales', 'sales', 'rounding', sale.rounding),
    ...transfer('sales', 'sales', 'tax', sale.tax),
    ...costPostings(sale.cogs, sale.extraCost),
    ...transfer('sold', 'costCorrections', 'unrecordedGoods', sale.costCorrection),
  ];
}

export function refundPostings(refund: PostedRefund): RecordPosting[] {
  if (refund.cancelled) return [];
  const account = accountOf(placeOfPayment(refund, refund.customerId), 'from');
  return [
    ...transfer('refunds', 'refunds', account, refund.amount),
    ...transfer('refunds', 'service', 'refunds', refund.service),
    ...transfer('refunds', 'rounding', 'refunds', refund.rounding),
    ...transfer('refunds', 'tax', 'refunds', refund.tax),
    ...costPostings(negateMoney(refund.cost), negateMoney(refund.extraCost)),
  ];
}

const OTHER_SIDE_OF_STOCK: Record<Exclude<PostedMove['term'], 'purchases' | null>, Account> = {
  production: 'unrecordedGoods',
  sold: 'unrecordedGoods',
  counts: 'stockCounts',
  ownUse: 'drawings',
};

export function movePostings(move: PostedMove): RecordPosting[] {
  const { term, bookedValue, extraCost, paidFrom } = move;
  if (term === null) return [];
  const other =
    term === 'purchases' ? accountOf(paidFrom ?? 'owner', 'from') : OTHER_SIDE_OF_STOCK[term];
  return [
    ...transfer(term, 'stock', other, subtractMoney(bookedValue, extraCost)),
    ...transfer(term, 'stock', 'unrecordedExtra', extraCost),
    ...transfer('unentered', 'stock', 'unrecordedGoods', move.unentered),
    ...transfer('differences', 'stock', 'costDifferences', move.difference),
  ];
}
