import {
  compareText,
  DRAWER_ACCOUNT,
  isShiftEntry,
  placeOf,
  shiftSales,
  sumWhere,
  type Shift,
  type ShiftEntry,
  type ShiftReport,
} from '@cashier/core';
import type { Booking } from '../money/bookings';
import { heldBookings, type OnDevice } from '../money/entries';

function entryOf({ postings, shiftId: _, ...about }: Booking): ShiftEntry[] {
  const own = postings.filter(({ account }) => isShiftEntry(account, about.kind === 'sale.refund'));
  const [first] = own;
  if (!first || about.kind === 'sale.create') return [];
  const [other, inDrawer] = [placeOf(first.other) ?? first.other, first.account === DRAWER_ACCOUNT];
  return [{ ...about, amount: sumWhere(own, () => true), other, inDrawer }];
}

/** A shift's report from the records on a manager's device, unsent ones included. */
export function heldShiftReport(shift: Shift, onDevice: OnDevice): ShiftReport {
  const isInShift = ({ shiftId }: { shiftId?: string | null }): boolean => shiftId === shift.id;
  const sales = onDevice.records.sales.list().filter(isInShift);
  const paid = sales.map(({ status, payments, customerId }) => {
    return { isVoided: status === 'voided', payments, customerId, count: 1 };
  });
  const bookings = heldBookings(onDevice, (sale) => sale.refunds.some(isInShift));
  const entries = bookings.filter(isInShift).flatMap(entryOf);
  return { shift, ...shiftSales(paid), entries: entries.sort((a, b) => compareText(b.at, a.at)) };
}
