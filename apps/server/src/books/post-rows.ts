import {
  NO_MONEY,
  refundTakings,
  saleTakings,
  subtractMoney,
  type Moment,
  type Money,
  type PostedMove,
} from '@cashier/core';
import { dayAt, noonOf } from '../business/time-zone';
import type { ExpenseRow } from '../expenses/tables';
import type { MoneyCountRow, MoneyMoveRow } from '../money/tables';
import type { RefundRow } from '../refunds/tables';
import { storedPayments } from '../sales/stored-payments';
import type { SaleRow } from '../sales/tables';
import { toShift } from '../shifts/shift-store';
import type { ShiftRow } from '../shifts/tables';
import type { StockMoveRow } from '../stock/tables';
import type { Sign } from './summed';
import type { Tally } from './tally';

// Each stored record, handed to core's postings.

export const SALE_AMOUNTS = [
  'discount',
  'service',
  'rounding',
  'tax',
  'total',
  'cogs',
  'costCorrection',
  'extraCost',
] as const;
export const MOVE_AMOUNTS = ['bookedValue', 'unentered', 'difference', 'extraCost'] as const;

type SaleAmounts = Record<(typeof SALE_AMOUNTS)[number], Money>;
type SaleSums = Moment & SaleAmounts & Pick<SaleRow, 'memberId' | 'paymentMethod' | 'voidedAt'>;
type MoveSums = Moment & Record<(typeof MOVE_AMOUNTS)[number], Money> & Pick<PostedMove, 'term'>;

/** A sale without stored payments gets no posting rows. `count` of those may be posted as one. */
export function postSale(
  tally: Tally,
  row: SaleSums & Partial<SaleRow>,
  sign: Sign,
  count = 1,
): void {
  const { discount, service, rounding, tax, cogs, costCorrection, extraCost, id, dueDate } = row;
  const sale = {
    isVoided: row.voidedAt !== null,
    payments: storedPayments(row),
    customerId: row.customerId ?? null,
    discount,
    service,
    rounding,
    tax,
    cogs,
    costCorrection,
    extraCost,
  };
  const listing = id && row.payments ? { recordId: id, dueDate } : null;
  tally.take(row, saleTakings(sale, tally.post('sale', sale, row, listing, sign), count), sign);
}

const NO_AMOUNTS = Object.fromEntries(SALE_AMOUNTS.map((name) => [name, NO_MONEY])) as SaleAmounts;
const NO_SALE = { ...NO_AMOUNTS, isVoided: false, payments: [], customerId: null };

/** For a standing sale of which only the cost has changed: that change, and no takings. */
export function postSaleCorrection(tally: Tally, stored: SaleRow, worked: SaleRow): void {
  const costCorrection = subtractMoney(worked.costCorrection, stored.costCorrection);
  const extraCost = subtractMoney(worked.extraCost, stored.extraCost);
  tally.post('sale', { ...NO_SALE, costCorrection, extraCost }, stored, null, 1);
}

export function postRefund(tally: Tally, row: RefundRow, sign: Sign): void {
  const refund = { ...row, cancelled: row.cancelled === 1 };
  const postings = tally.post(
    'refund',
    refund,
    row,
    { recordId: row.id, settles: row.saleId },
    sign,
  );
  tally.take(row, refundTakings(refund, postings), sign);
}

export function postMove(tally: Tally, row: MoveSums & Partial<StockMoveRow>, sign: Sign): void {
  const {
    term,
    bookedValue,
    unentered,
    difference,
    extraCost,
    refId,
    paidFrom = null,
    dueDate,
  } = row;
  const move = { term, bookedValue, unentered, difference, extraCost, paidFrom };
  tally.post('stockMove', move, row, refId ? { recordId: refId, dueDate } : null, sign);
}

/** An expense stands at the time when it was first entered, if that is on its date; else at noon. */
export function postExpense(tally: Tally, row: ExpenseRow, sign: Sign): void {
  const { timeZone } = tally.business;
  const { id, date, enteredAt, arrival, dueDate, shiftId } = row;
  const enteredOn = enteredAt === null ? date : dayAt(enteredAt, timeZone);
  const createdAt = enteredAt !== null && enteredOn === date ? enteredAt : noonOf(date, timeZone);
  const expense = { ...row, deleted: row.deleted === 1, equipment: row.equipment === 1, enteredOn };
  tally.post('expense', expense, { createdAt, arrival, shiftId }, { recordId: id, dueDate }, sign);
}

export function postMoneyMove(tally: Tally, row: MoneyMoveRow, sign: Sign): void {
  const move = { ...row, cancelled: row.cancelledAt !== null };
  tally.post('moneyMove', move, row, { recordId: row.id, dueDate: row.dueDate }, sign);
}

export function postMoneyCount(tally: Tally, row: MoneyCountRow, sign: Sign): void {
  const flags = { isFirst: row.isFirst === 1, asLoss: row.asLoss === 1 };
  const count = { ...row, ...flags, cancelled: row.cancelledAt !== null };
  tally.post('moneyCount', count, row, { recordId: row.id }, sign);
}

/** A shift stands where it closed. */
export function postShift(tally: Tally, row: ShiftRow, sign: Sign): void {
  const { id, closedAt: createdAt, closeArrival: arrival } = row;
  if (createdAt === null) return;
  const { difference = null } = toShift(row);
  tally.post('shift', { difference }, { createdAt, arrival }, { recordId: id }, sign);
}
