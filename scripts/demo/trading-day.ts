import { randomUUID } from 'node:crypto';
import { priceForQuantity, type LocalDate, type Money, type Quantity } from '@cashier/core';
import { salePayloadOf, type Line } from '../../apps/server/src/testing/bookkeeper';
import type { Action, Cafe, Entry } from './cafe';
import { MONTHLY_EXPENSES, type Parts } from './menu';

export const TAX_RATE_PCT = 10;

export type Job = 'manager' | 'morning' | 'evening';

export interface Deed {
  by: Job;
  /** On the café's clock, such as 7.5 for half past seven. */
  hour: number;
  action: Action;
}

export interface Day {
  cafe: Cafe;
  date: LocalDate;
  /** From 0 on the first day to 1 on the last: custom and prices both grow. */
  progress: number;
  /** The hour that the day has reached. */
  until: number;
  random: () => number;
  nextNumber: (till: Job) => string;
}

type Order = [Entry, number][];

const BUSY_HOURS = [7, 8, 8, 8, 9, 9, 10, 11, 12, 12, 12, 13, 14, 15, 16, 16, 17, 18, 19, 19, 20];
const METHODS = [
  'cash',
  'cash',
  'cash',
  'cash',
  'ewallet',
  'ewallet',
  'ewallet',
  'ewallet',
  'card',
  'card',
  'transfer',
];
const DAYS_OF_STOCK = 5;

const weekdayOf = (date: LocalDate): number => new Date(date).getUTCDay();
const partsOf = (entry: Entry): Parts => entry.bundle ?? { [entry.name]: 1 };

function pick<Choice>({ random }: Day, choices: readonly Choice[]): Choice {
  return choices[Math.floor(random() * choices.length)] as Choice;
}

function ordersOf(day: Day): Order[] {
  const menu = day.cafe.entries.flatMap((entry) => Array<Entry>(entry.appeal ?? 0).fill(entry));
  const weekendLift = [0, 6].includes(weekdayOf(day.date)) ? 1.35 : 1;
  const length = Math.round((32 + 12 * day.progress + 10 * day.random()) * weekendLift);
  return Array.from({ length }, () => {
    const entries = Array.from({ length: pick(day, [1, 1, 1, 2, 2, 3]) }, () => pick(day, menu));
    return [...new Set(entries)].map((entry) => {
      const isBulk = entry.tiers && day.random() < 0.08;
      return [entry, isBulk ? 6 : pick(day, [1, 1, 1, 1, 2])];
    });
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

  const deeds: Deed[] = [];
  function receive(kind: Action[0], hour: number, productId: string, qty: number, cost = {}): void {
    if (qty <= 0) return;
    cafe.shelve(productId, qty);
    deeds.push({
      by: 'manager',
      hour,
      action: [kind, { id: randomUUID(), productId, qty, ...cost }],
    });
  }
  for (const entry of cafe.stocked) {
    if (entry.cost === undefined) continue;
    const needed = (toSell.get(entry.id) ?? 0) + (toBake.get(entry.id) ?? 0);
    const price = entry.cost * (0.96 + 0.06 * day.progress + 0.05 * day.random());
    const unitCost = Math.round(price / 100) * 100;
    receive('stock.in', 6, entry.id, toGet(entry, needed, DAYS_OF_STOCK), { unitCost });
  }
  for (const { entry, qty } of batches) receive('stock.produce', 6.5, entry.id, qty);
  for (const [id, qty] of toBake) cafe.shelve(id, -qty);
  return deeds;
}

function sell(day: Day, order: Order, hour: number): Deed[] {
  const by = hour < 14 ? 'morning' : 'evening';
  const lines = order.map(([{ id, name, price = 0, tiers, bundle }, qty]): Line => {
    const prices = { price, tiers } as Parameters<typeof priceForQuantity>[0];
    const unitPrice: Money = priceForQuantity(prices, qty as Quantity).unitPrice;
    return [{ id, name, price, isBundle: bundle !== undefined }, qty, unitPrice];
  });
  const paymentMethod = pick(day, METHODS);
  const discount = day.random() < 0.07 ? 5_000 : 0;
  const terms = { number: day.nextNumber(by), paymentMethod, discount, taxRatePct: TAX_RATE_PCT };
  const { total } = salePayloadOf(lines, terms);
  const note = pick(day, [100, 10_000, 50_000]);
  const tendered = paymentMethod === 'cash' ? Math.ceil(total / note) * note : total;
  const sale = salePayloadOf(lines, { ...terms, tendered });

  const deeds: Deed[] = [{ by, hour, action: ['sale.create', sale] }];
  if (day.random() < 0.006) {
    const reason = pick(day, ['Salah pesanan', 'Pelanggan batal']);
    return [...deeds, { by: 'manager', hour, action: ['sale.void', { id: sale.id, reason }] }];
  }
  const takes = day.cafe.takenBy(order.map(([entry, qty]) => [partsOf(entry), qty]));
  for (const [id, qty] of takes) day.cafe.shelve(id, -qty);
  return deeds;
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

function payBills({ date }: Day): Deed[] {
  const bills = MONTHLY_EXPENSES.filter(({ dayOfMonth }) => dayOfMonth === Number(date.slice(8)));
  const gas = { category: 'Gas', amount: 210_000, note: 'Tabung 12 kg' };
  return [...bills, ...(weekdayOf(date) === 2 ? [gas] : [])].map(({ category, amount, note }) => {
    const expense = { id: randomUUID(), date, category, amount, note };
    return { by: 'manager', hour: 7, action: ['expense.save', expense] };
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
  const hours = orders.map(() => pick(day, BUSY_HOURS) + day.random()).sort((a, b) => a - b);
  const deeds = [
    ...restock(day, orders),
    ...orders.flatMap((order, index) => sell(day, order, hours[index] ?? 0)),
    ...countFreshGoods(day),
    ...payBills(day),
    ...workShift(day, 'manager', 6),
    ...workShift(day, 'morning', 7),
    ...workShift(day, 'evening', 14),
  ];
  return deeds.filter(({ hour }) => hour <= day.until).sort((a, b) => a.hour - b.hour);
}
