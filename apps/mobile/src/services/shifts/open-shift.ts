import {
  can,
  isDrawerExpense,
  isDrawerMove,
  isOwnFirstCount,
  isOwnShiftAt,
  localDateAt,
  onDayOfEntry,
  openShiftOn,
  type Expense,
  type InShift,
  type LocalDate,
  type Shift,
  type UtcOffsetMinutes,
} from '@cashier/core';
import type { DeviceData } from '../device-data';
import type { ChangeItem, OutboxItem } from '../outbox/item';

/** One device is one drawer. Whoever is at it sells into the shift that is open there. */
export function openShiftOf({ installation, view }: DeviceData): Shift | undefined {
  return openShiftOn(installation.id(), view.records.shifts.list());
}

function expenseBefore(device: DeviceData, item: ChangeItem<'expense.save'>): Expense | undefined {
  return device.view.records.expenses.get(item.payload.id) ?? item.seen?.expenses?.[0];
}

/** Undefined leaves the item as it is, so that a correction keeps the shift of what it corrects. */
function shiftIdFor(device: DeviceData, item: ChangeItem): InShift['shiftId'] {
  const { records } = device.view;
  const open = openShiftOf(device);
  const dayOf = (at: string): LocalDate => localDateAt(at, device.cache.head().utcOffsetMinutes);
  const hasDay = ({ openedAt, closedAt }: Shift, day: LocalDate): boolean =>
    day >= dayOf(openedAt) && day <= dayOf(closedAt ?? item.createdAt);

  /** A record that is dated again to another day was not paid from that drawer. */
  function leaving(before: InShift | undefined, day: LocalDate | undefined): null | undefined {
    const shift = records.shifts.get(before?.shiftId ?? '');
    return shift && day && !hasDay(shift, day) ? null : undefined;
  }
  const openAt = (at?: string | null): string | undefined =>
    open && (!at || Date.parse(at) >= Date.parse(open.openedAt)) ? open.id : undefined;

  switch (item.kind) {
    case 'sale.create':
    case 'sale.refund':
      return open?.id;
    case 'expense.save': {
      const [before, { date }] = [expenseBefore(device, item), item.payload];
      if (before) return leaving(before, date);
      return open && date && hasDay(open, date) ? open.id : undefined;
    }
    case 'money.move': {
      const { replaces, at } = item.payload;
      return replaces
        ? leaving(records.moneyMoves.get(replaces), at ? dayOf(at) : undefined)
        : openAt(at);
    }
    case 'stock.in':
    case 'stock.purchase': {
      const { replaces, deliveredAt } = item.payload;
      const before = records.stockRecords.get(replaces ?? '')?.payload as InShift | undefined;
      return replaces ? leaving(before, deliveredAt && dayOf(deliveredAt)) : openAt(deliveredAt);
    }
    default:
      return undefined;
  }
}

/** Names the shift on any item that takes one, unless its form has said which, or none. */
export function intoShift<Item extends ChangeItem>(device: DeviceData, item: Item): Item {
  if ((item.payload as InShift).shiftId !== undefined) return item;
  const shiftId = shiftIdFor(device, item);
  return shiftId === undefined ? item : { ...item, payload: { ...item.payload, shiftId } };
}

/** An item of a cashier's kind that only a manager may send: it goes beyond one's own shift. */
export function isBeyondOwnShift(device: DeviceData, item: ChangeItem): boolean {
  const { shifts } = device.view.records;
  const { memberId, createdAt } = item;
  function isInOwn({ shiftId }: InShift): boolean {
    const shift = shifts.get(shiftId ?? '');
    return shift !== undefined && isOwnShiftAt(shift, memberId, createdAt);
  }

  if (item.kind === 'shift.close') {
    const shift = shifts.get(item.payload.id);
    const isManager = can(device.cache.head().holder?.role ?? 'cashier', 'manageShifts');
    const corrects = isManager && Boolean(shift?.closedAt);
    return !shift || corrects || !isOwnFirstCount(shift, memberId);
  }
  if (item.kind === 'money.move') return isDrawerMove(item.payload) && !isInOwn(item.payload);
  if (item.kind !== 'expense.save' || !isDrawerExpense(item.payload)) return false;
  const today = localDateAt(createdAt, device.cache.head().utcOffsetMinutes);
  const isNew = !expenseBefore(device, item);
  return !(isNew && item.payload.date === today && isInOwn(item.payload));
}

/** An item that has been dated again, with the date in its payload too. */
export function onItsNewDay(
  before: OutboxItem,
  item: OutboxItem,
  utcOffset: UtcOffsetMinutes,
): OutboxItem {
  if (item.kind !== 'expense.save') return item;
  const days = {
    was: localDateAt(before.createdAt, utcOffset),
    is: localDateAt(item.createdAt, utcOffset),
  };
  return { ...item, payload: onDayOfEntry(item.payload, days) };
}
