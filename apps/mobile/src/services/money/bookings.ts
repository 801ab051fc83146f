import {
  deliveryCostOf,
  deliveryValue,
  localDateAt,
  NO_MONEY,
  noonOn,
  payloadOf,
  postingsOf,
  purchaseTotal,
  type Expense,
  type InShift,
  type ListedPosting,
  type MoneyCount,
  type MoneyMove,
  type RecordPosting,
  type Refund,
  type Sale,
  type Shift,
  type StockRecord,
  type UtcOffsetMinutes,
} from '@cashier/core';

/** A record on this device, named as the server's list of postings names it, with all of its own. */
export interface Booking extends Omit<ListedPosting, 'amount' | 'balanceAfter' | 'other'>, InShift {
  postings: RecordPosting[];
}

// Costs touch no money and no debt.
const NO_COSTS = { cogs: NO_MONEY, cost: NO_MONEY, costCorrection: NO_MONEY, extraCost: NO_MONEY };

export function saleBooking(sale: Sale): Booking {
  const { id, number, createdAt, dueDate, status } = sale;
  const postings = postingsOf('sale', { ...sale, ...NO_COSTS, isVoided: status === 'voided' });
  return {
    recordId: id,
    kind: 'sale.create',
    at: createdAt,
    dueDate,
    sale: { id, number },
    postings,
    shiftId: sale.shiftId,
  };
}

export function refundBooking({ id, number, customerId }: Sale, refund: Refund): Booking {
  const postings = postingsOf('refund', { ...refund, ...NO_COSTS, customerId });
  const { id: recordId, createdAt: at } = refund;
  return {
    recordId,
    kind: 'sale.refund',
    at,
    dueDate: null,
    sale: { id, number },
    postings,
    shiftId: refund.shiftId,
  };
}

/** Undefined for a stock record that nothing pays for. */
export function deliveryBooking(record: StockRecord): Booking | undefined {
  const [purchase, single] = [payloadOf(record, 'stock.purchase'), payloadOf(record, 'stock.in')];
  const paid = purchase ?? single;
  const bookedValue = single
    ? deliveryValue(single.qty, deliveryCostOf(single))
    : purchase && purchaseTotal(purchase);
  if (!paid || bookedValue === undefined) return undefined;
  const { paidFrom = null, dueDate = null, shiftId } = paid;
  const values = { bookedValue, unentered: NO_MONEY, difference: NO_MONEY, extraCost: NO_MONEY };
  const postings = postingsOf('stockMove', { term: 'purchases', ...values, paidFrom });
  return {
    recordId: record.id,
    kind: record.kind,
    at: record.createdAt,
    dueDate,
    postings,
    shiftId,
  };
}

export function expenseTime(
  { date, enteredAt }: Pick<Expense, 'date' | 'enteredAt'>,
  utcOffsetMinutes: UtcOffsetMinutes,
): string {
  const isOnItsDate = enteredAt && localDateAt(enteredAt, utcOffsetMinutes) === date;
  return isOnItsDate ? enteredAt : noonOn(date, utcOffsetMinutes);
}

export function expenseBooking(expense: Expense, utcOffsetMinutes: UtcOffsetMinutes): Booking {
  const { id, date, dueDate } = expense;
  const at = expenseTime(expense, utcOffsetMinutes);
  const postings = postingsOf('expense', { ...expense, enteredOn: date });
  return {
    recordId: id,
    kind: 'expense.save',
    at,
    dueDate,
    expense,
    postings,
    shiftId: expense.shiftId,
  };
}

export function moveBooking(move: MoneyMove): Booking {
  const { id, at, dueDate } = move;
  return {
    recordId: id,
    kind: 'money.move',
    at,
    dueDate,
    move,
    shiftId: move.shiftId,
    postings: postingsOf('moneyMove', move),
  };
}

export function countBooking(count: MoneyCount): Booking {
  const found = { ...count, difference: count.difference ?? NO_MONEY };
  const postings = postingsOf('moneyCount', found);
  return { recordId: count.id, kind: 'money.count', at: count.at, dueDate: null, count, postings };
}

export function shiftBooking(shift: Shift): Booking {
  const { id, openedAt, closedAt, difference = null } = shift;
  const postings = postingsOf('shift', { difference });
  return {
    recordId: id,
    kind: 'shift.close',
    at: closedAt ?? openedAt,
    dueDate: null,
    shift,
    postings,
  };
}
