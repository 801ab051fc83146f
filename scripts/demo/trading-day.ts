import { randomUUID } from 'node:crypto';
import { priceForQuantity, shiftDate, type Money, type Quantity } from '@cashier/core';
import { salePayloadOf, type Line } from '../../apps/server/src/testing/bookkeeper';
import type { Action, Entry } from './cafe';
import { pick, weekdayOf, type Day, type Deed, type Job } from './day';
import { runDrawer } from './drawer';
import { SUPPLIERS, type Parts } from './menu';
import { morningMoney, paymentTerms } from './money-day';
import { SAFE, type Person } from './purse';

export const TAX_RATE_PCT = 10;

type Order = [Entry, number][];

const BUSY_HOURS = [7, 8, 8, 8, 9, 9, 10, 11, 12, 12, 12, 13, 14, 15, 16, 16, 17, 18, 19, 19, 20];
const DAYS_OF_STOCK = 5;

const partsOf = (entry: Entry): Parts => entry.bundle ?? { [entry.name]: 1 };

function ordersOf(day: Day): Order[] {
  const menu = day.cafe.entries.flatMap((entry) => Array<Entry>(entry.appeal ?? 0).fill(entry));
  const weekendLift = [0, 6].includes(weekdayOf(day.date)) ? 1.35 : 1;
  const length = Math.round((32 + 12 * day.progress + 10 * day.random()) * weekendLift);
  return Array.from({ length }, () => {
    const entries = Array.from({ length: pick(day, [1, 1, 1, 2, 2, 3]) }, () => pick(day, menu));
    return [...new Set(entries)].flatMap((entry): Order => {
      const isBulk = entry.tiers && day.random() < 0.08;
      const qty = isBulk ? 6 : pick(day, [1, 1, 1, 1, 2]);
      const addOns = (entry.addOns ?? []).filter(() => day.random() < 0.2);
      return [entry, ...addOns.map((name) => day.cafe.named(name))].map((each) => [each, qty]);
    });
  });
}

function invoicesFor(day: Day, goods: readonly { entry: Entry; qty: number }[]): Action[] {
  const supplierOf = ({ name }: Entry) =>
    SUPPLIERS.find(({ sells }) => sells?.includes(name) ?? true);
  return SUPPLIERS.flatMap((supplier): Action[] => {
    const lines = goods
      .filter(({ entry }) => supplierOf(entry) === supplier)
      .map(({ entry: { id, cost = 0 }, qty }) => {
        const price = cost * (0.96 + 0.06 * day.progress + 0.05 * day.random());
        return { productId: id, qty, totalCost: Math.round(price / 100) * 100 * qty };
      });
    const [name, termDays] = [supplier.name as Person, supplier.termDays];
    const terms = termDays
      ? { paidFrom: day.purse.placeOf(name), dueDate: shiftDate(day.date, termDays) }
      : { paidFrom: SAFE.id };
    const invoice = { id: randomUUID(), supplierId: day.purse.idOf(name), lines, ...terms };
    return lines.length > 0 ? [['stock.purchase', invoice]] : [];
  });
}

/** Before opening: buy what would run out today, then bake. */
function restock(day: Day, orders: readonly Order[]): Deed[] {
  const { cafe } = day;
  const toSell = cafe.takenBy(orders.flat().map(([entry, qty]) => [partsOf(entry), qty]));
  const toGet = ({ id, pack = 1 }: Entry, needed: number, days: number): number => {
    const held = cafe.onShelf.get(id) ?? 0;
    return held > needed ? 0 : Math.ceil((needed * days - held) / pack) * pack;
  };
  const batches = cafe.stocked
    .filter(({ recipe }) => recipe)
    .map((entry) => ({ entry, qty: toGet(entry, toSell.get(entry.id) ?? 0, 1) }));
  const toBake = cafe.takenBy(batches.map(({ entry, qty }) => [entry.recipe ?? {}, qty]));

  const bought = cafe.stocked.flatMap((entry) => {
    const needed = (toSell.get(entry.id) ?? 0) + (toBake.get(entry.id) ?? 0);
    return entry.cost === undefined ? [] : { entry, qty: toGet(entry, needed, DAYS_OF_STOCK) };
  });
  for (const { entry, qty } of [...bought, ...batches]) cafe.shelve(entry.id, qty);
  for (const [id, qty] of toBake) cafe.shelve(id, -qty);
  const isSome = ({ qty }: { qty: number }): boolean => qty > 0;
  return [
    ...invoicesFor(day, bought.filter(isSome)).map((action): Deed => ({
      by: 'manager',
      hour: 6,
      action,
    })),
    ...batches.filter(isSome).map(({ entry, qty }): Deed => {
      const batch = { id: randomUUID(), productId: entry.id, qty };
      return { by: 'manager', hour: 6.5, action: ['stock.produce', batch] };
    }),
  ];
}

function sell(day: Day, order: Order, hour: number): Deed[] {
  const by = hour < 14 ? 'morning' : 'evening';
  let parentId = '';
  const lines = order.map(([{ id, name, price = 0, tiers, bundle, appeal }, qty]): Line => {
    const prices = { price, tiers } as Parameters<typeof priceForQuantity>[0];
    const unitPrice: Money = priceForQuantity(prices, qty as Quantity).unitPrice;
    // An add-on comes after the line that it belongs to.
    const fields = appeal ? { id: (parentId = randomUUID()) } : { parentId };
    return [{ id, name, price, isBundle: bundle !== undefined }, qty, unitPrice, fields];
  });
  const discount = day.random() < 0.07 ? 5_000 : 0;
  const shiftId = day.shiftIds[by];
  const terms = { number: day.nextNumber(by), shiftId, discount, taxRatePct: TAX_RATE_PCT };
  const { total } = salePayloadOf(lines, terms);
  const sale = salePayloadOf(lines, { ...terms, ...paymentTerms(day, total) });

  const deeds: Deed[] = [{ by, hour, action: ['sale.create', sale] }];
  if (day.random() < 0.006) {
    const reason = pick(day, ['Salah pesanan', 'Pelanggan batal']);
    return [...deeds, { by: 'manager', hour, action: ['sale.void', { id: sale.id, reason }] }];
  }
  const takes = day.cafe.takenBy(order.map(([entry, qty]) => [partsOf(entry), qty]));
  for (const [id, qty] of takes) day.cafe.shelve(id, -qty);
  if (sale.paymentMethod !== 'cash' || day.random() > 0.012) return deeds;
  const refund = {
    ...{ id: randomUUID(), saleId: sale.id, amount: total, method: 'cash', shiftId },
    lines: sale.lines.map(({ id, qty }) => ({ lineId: id, qty, restock: false })),
    reason: pick(day, ['Terlalu lama menunggu', 'Rasa tidak sesuai']),
  };
  return [...deeds, { by: 'manager', hour, action: ['sale.refund', refund] }];
}

/** On Sunday night the fresh goods are counted, and some have spoiled. */
function countFreshGoods({ cafe, date, random }: Day): Deed[] {
  if (weekdayOf(date) !== 0) return [];
  return ['Susu Segar', 'Pisang', 'Roti Mentega'].map((name) => {
    const { id: productId, unit } = cafe.named(name);
    const left = Math.max(0, cafe.onShelf.get(productId) ?? 0) * (0.85 + 0.13 * random());
    const countedQty = unit ? Math.floor(left * 10) / 10 : Math.floor(left);
    cafe.onShelf.set(productId, countedQty);
    const count = { id: randomUUID(), productId, countedQty, reason: 'Hitung mingguan' };
    return { by: 'manager', hour: 21.5, action: ['stock.adjust', count] };
  });
}

function workShift({ random }: Day, by: Job, start: number): Deed[] {
  const stamp = { offline: true };
  return [
    { by, hour: start - 0.25 + 0.55 * random(), action: ['attendance.clock_in', stamp] },
    { by, hour: start + 7.1 + 0.3 * random(), action: ['attendance.clock_out', stamp] },
  ];
}

/** What the staff did on one day, in order. */
export function tradingDay(day: Day): Deed[] {
  const orders = ordersOf(day);
  const hours = orders
    .map(() => pick(day, BUSY_HOURS) + 0.01 + 0.98 * day.random())
    .sort((a, b) => a - b);
  const preparing = [...morningMoney(day), ...restock(day, orders)];
  const selling = orders.flatMap((order, index) => sell(day, order, hours[index] ?? 0));
  const deeds = [
    ...preparing,
    ...selling,
    ...runDrawer(day, 'morning', 7, selling),
    ...runDrawer(day, 'evening', 14, selling),
    ...countFreshGoods(day),
    ...workShift(day, 'manager', 6),
    ...workShift(day, 'morning', 7),
    ...workShift(day, 'evening', 14),
  ];
  day.purse.follow(
    deeds.map(({ action }) => action),
    day.date,
  );
  return deeds.filter(({ hour }) => hour <= day.until).sort((a, b) => a.hour - b.hour);
}
