import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  mainMethod,
  saleTotals,
  type BalanceSheet,
  type CashFlow,
  type ItemKind,
  type Product,
  type PushItem,
  type Report,
} from '@cashier/core';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { dayAt } from '../business/time-zone';
import type { Client } from './client';

export interface Sellable {
  id: string;
  name: string;
  price: number;
  isBundle?: boolean;
}

type When = string | number | undefined;
/** `fields` are the line's own, such as `unitSize`. */
export type Line = [item: Sellable, qty: number, unitPrice?: number, fields?: object];

export interface SaleTerms {
  number?: string;
  discount?: number;
  taxRatePct?: number;
  taxIncluded?: boolean;
  servicePct?: number;
  rounding?: number;
  paymentMethod?: string;
  payments?: { method: string; amount: number; accountId?: string; fee?: number }[];
  customerId?: string;
  dueDate?: string;
  shiftId?: string;
  tendered?: number;
}

/** The payload of a `sale.create` whose arithmetic is right. */
export function salePayloadOf(sold: Line[], terms: SaleTerms = {}) {
  const { number = 'A-0001', discount = 0, taxRatePct = 0, taxIncluded, servicePct } = terms;
  const { rounding, payments, customerId, dueDate, shiftId } = terms;
  const lines = sold.map(([{ id, name, price, isBundle }, qty, unitPrice = price, fields]) => {
    const item = isBundle ? { bundleId: id } : { productId: id };
    const tierApplied = unitPrice < price;
    return { id: randomUUID(), ...item, name, qty, unitPrice, tierApplied, ...fields };
  });
  const charges = { taxRatePct, taxIncluded, servicePct };
  const totals = saleTotals(lines as any, { kind: 'amount', amount: discount as any }, charges);
  const total = totals.total + (rounding ?? 0);
  const { tendered = total, paymentMethod = payments ? mainMethod(payments as any) : 'cash' } =
    terms;
  const paid = { paymentMethod, payments, tendered, change: tendered - total, customerId, dueDate };
  return {
    id: randomUUID(),
    number,
    lines,
    ...totals,
    ...charges,
    rounding,
    total,
    ...paid,
    shiftId,
  };
}

export const recipeOf = (...lines: [Sellable, number][]) =>
  lines.map(([{ id }, qty]) => ({ ingredientId: id, qty }));

/** The contact whose place this is. */
export const idOf = (place: string) => place.split(':')[1]!;

/** Pushes any number of items, all of which must be accepted. */
export async function pushAll(client: Client, items: PushItem[]): Promise<void> {
  for (let start = 0; start < items.length; start += LIMITS.pushItems) {
    const results = await client.push(items.slice(start, start + LIMITS.pushItems));
    const refused = results.find(({ status }) => status !== 200);
    if (refused) throw new Error(`An item was refused: ${JSON.stringify(refused)}`);
  }
}

/** Numbers from 0 up to 1, the same for the same seed. */
export function seededRandom(seed: number): () => number {
  const generator = xoroshiro128plus(seed);
  return () => uniformFloat64(generator);
}

/** A shop's doings in a bookkeeper's words. Each answers the id of the record that it made. */
export function bookkeeper(client: Client) {
  async function record(kind: ItemKind, fields: object, at?: When): Promise<string> {
    const payload = { id: randomUUID(), ...fields };
    await client.apply(kind, payload, at);
    return payload.id;
  }
  const today = () => dayAt(client.server.now, client.business.timeZone);

  return {
    client,
    record,

    async product(fields: Record<string, unknown> = {}, at?: When): Promise<Sellable> {
      const named = { name: 'Kopi', price: 10_000, ...fields };
      return { ...named, id: await record('product.save', named, at) };
    },
    service(price: number, fields = {}): Promise<Sellable> {
      return this.product({ price, trackStock: false, ...fields });
    },
    async bundle(price: number, items: [Sellable, number][], at?: When): Promise<Sellable> {
      const fields = { items: items.map(([{ id }, qty]) => ({ productId: id, qty })) };
      const id = await record('bundle.save', { name: 'Paket', price, ...fields }, at);
      return { id, name: 'Paket', price, isBundle: true };
    },
    edit: ({ id }: Sellable, fields: object, at?: When) =>
      record('product.save', { id, ...fields }, at),
    stockIn: ({ id }: Sellable, qty: number, unitCost: number, at?: When, deliveredAt?: string) =>
      record('stock.in', { productId: id, qty, unitCost, deliveredAt }, at),
    /** Corrects a stock-in. */
    replace: (replaces: string, { id }: Sellable, qty: number, unitCost: number, at?: When) =>
      record('stock.in', { productId: id, qty, unitCost, replaces }, at),
    count: ({ id }: Sellable, countedQty: number, at?: When) =>
      record('stock.adjust', { productId: id, countedQty, reason: 'Stock count' }, at),
    makeBatch: ({ id }: Sellable, qty: number, at?: When) =>
      record('stock.produce', { productId: id, qty }, at),
    cancel: (id: string, at?: When) => record('stock.cancel', { id, reason: 'Mistyped' }, at),
    sell: (lines: Line[], { at, ...terms }: SaleTerms & { at?: When } = {}) =>
      record('sale.create', salePayloadOf(lines, terms), at),
    voidSale: (id: string, at?: When) => record('sale.void', { id, reason: 'Mistake' }, at),
    spend: (amount: number, category = 'Sewa', date = today()) =>
      record('expense.save', { date, category, amount }),
    moveMoney: (from: string, to: string, amount: number, fields = {}, at?: When) =>
      record('money.move', { from, to, amount, ...fields }, at),
    countMoney: (accountId: string, counted: number, fields = {}, at?: When) =>
      record('money.count', { accountId, counted, ...fields }, at),
    /** Adds a contact, and answers their place. */
    contact: async (kind: string, name = 'Bu Sari') =>
      `${kind}:${await record('contact.save', { name, kind })}`,

    balance: (on = today()): Promise<BalanceSheet> => client.get(`/reports/balance?on=${on}`),
    cashFlow: (from = today(), to = from): Promise<CashFlow> =>
      client.get(`/reports/cash?from=${from}&to=${to}`),
    report: (from = today(), to = from): Promise<Report> =>
      client.get(`/reports?from=${from}&to=${to}`),
    async stockOf({ id }: Sellable): Promise<Product> {
      return (await client.pull()).products.find((product) => product.id === id)!;
    },
    /** Every page of a list. */
    async list(url: string): Promise<any[]> {
      const items = [];
      for (let cursor: string | null = ''; cursor !== null;) {
        const page = await client.get(`${url}${url.includes('?') ? '&' : '?'}cursor=${cursor}`);
        items.push(...page.items);
        cursor = page.next;
      }
      return items;
    },
  };
}

export type Bookkeeper = ReturnType<typeof bookkeeper>;
