import {
  NO_MONEY,
  placeKindOf,
  toMoney,
  type ItemKind,
  type Outcome,
  type Payload,
} from '@cashier/core';
import { isPhoto, outboxItemSchema, type OutboxItem } from '../outbox/item';
import { decode, encode } from '../storage/format';
import { OUTBOX_ITEM_STEPS } from '../storage/steps';
import type { Cipher } from './cipher';

type Cut<Kind extends ItemKind> = (payload: Payload<Kind>) => Payload<Kind>;

function withoutAverages<Record extends { outcome?: Outcome }>(record: Record): Record {
  return { ...record, outcome: record.outcome?.map((each) => ({ ...each, average: NO_MONEY })) };
}

const asItIs = <Kept>(payload: Kept): Kept => payload;

/** What stays readable of each kind: enough for the till's prices, stock and customers' debts. */
const FOR_THE_TILL: { [Kind in ItemKind]: Cut<Kind> } = {
  'business.update': asItIs,
  'member.update': ({ payNote, ...member }) => member,
  'category.save': asItIs,
  'product.save': ({ purchaseCost, extraCostPerUnit, ...product }) => product,
  'bundle.save': asItIs,
  'stock.in': ({ totalCost, typedAs, ...delivery }) =>
    withoutAverages({ ...delivery, unitCost: NO_MONEY }),
  'stock.purchase': ({ discount, freight, lines, ...purchase }) =>
    withoutAverages({
      ...purchase,
      lines: lines.map(({ productId, qty }) => ({ productId, qty, totalCost: NO_MONEY })),
    }),
  'stock.adjust': withoutAverages,
  'stock.produce': withoutAverages,
  'stock.out': withoutAverages,
  'stock.cancel': withoutAverages,
  'sale.create': asItIs,
  'sale.void': asItIs,
  'sale.payments': asItIs,
  'sale.refund': asItIs,
  'expense.save': ({ id }) => ({ id }),
  'expense.delete': asItIs,
  'contact.save': (contact) =>
    (contact.kind ?? 'customer') === 'customer' ? contact : { id: contact.id, kind: contact.kind },
  'account.save': asItIs,
  'money.move'(move) {
    const { id, from, to, replaces } = move;
    const isCustomers = [from, to].some((place) => placeKindOf(place) === 'customer');
    return isCustomers ? move : { id, from, to, replaces, amount: toMoney(1) };
  },
  'money.count': (count) => ({ ...count, counted: NO_MONEY }),
  'money.cancel': asItIs,
  'shift.open': asItIs,
  'shift.float': asItIs,
  'shift.close': ({ note, ...count }) => count,
  'check.mark': asItIs,
  'attendance.clock_in': asItIs,
  'attendance.clock_out': asItIs,
  'attendance.photo': asItIs,
  'attendance.mark': ({ note, ...mark }) => mark,
  'attendance.unmark': asItIs,
};

export function lockedItem(item: OutboxItem, cipher: Cipher): OutboxItem {
  if (item.locked || isPhoto(item)) return item;
  const { seen, ...open } = item;
  const payload = (FOR_THE_TILL[item.kind] as Cut<ItemKind>)(item.payload);
  const locked = cipher.lock(encode(item, OUTBOX_ITEM_STEPS));
  // Nothing is stored that the next start could not read.
  return outboxItemSchema.safeParse({ ...open, payload, locked }).data ?? item;
}

/** Its time and its attempts may have changed while it was locked, and stay as they are. */
export function unlockedItem(item: OutboxItem, cipher: Cipher): OutboxItem {
  const { locked, ...open } = item;
  const whole = locked && decode(cipher.unlock(locked), outboxItemSchema, OUTBOX_ITEM_STEPS);
  return whole ? ({ ...open, payload: whole.payload, seen: whole.seen } as OutboxItem) : item;
}
