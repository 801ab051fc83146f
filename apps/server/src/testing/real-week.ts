import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { groupBy, type PushItem } from '@cashier/core';
import { parse } from 'csv-parse/sync';
import { salePayloadOf, type Line, type Sellable } from './bookkeeper';
import type { Client } from './client';

/** Invoice lines from the UCI Online Retail data set, which is not part of this repository. */
const REAL_WEEK_FILE =
  process.env.REAL_WEEK_CSV ??
  fileURLToPath(new URL('../../../../../shared/data/online-retail-week.csv', import.meta.url));

export const HAS_REAL_WEEK = existsSync(REAL_WEEK_FILE);
export const NO_REAL_WEEK = `No ${REAL_WEEK_FILE}: set REAL_WEEK_CSV to the week's invoice lines.`;
export const REAL_WEEK = { from: '2010-12-01', to: '2010-12-07' };
export const REAL_SHOP = { currency: 'GBP', timeZone: 'Europe/London' };

type InvoiceLine = Record<'invoice' | 'time' | 'code' | 'name' | 'qty' | 'price', string>;

/** The week's products and then its sales. The file has no costs, so each is half the price. */
export function realWeekItems(owner: Client): PushItem[] {
  const rows = parse<InvoiceLine>(readFileSync(REAL_WEEK_FILE), { columns: true });
  const products = new Map<string, Sellable>();
  const sales = [...groupBy(rows, 'invoice')].map(([number, invoice]) => {
    const lines = invoice.map(({ code, name, qty, price: pounds }): Line => {
      const price = Math.round(Number(pounds) * 100);
      const product = products.get(code) ?? { id: randomUUID(), name, price };
      products.set(code, product);
      return [{ ...product, price }, Number(qty)];
    });
    // London is on UTC in December.
    const at = `${invoice[0]?.time.replace(' ', 'T')}Z`;
    return owner.item(
      'sale.create',
      salePayloadOf(lines, { number, paymentMethod: 'transfer' }),
      at,
    );
  });
  const saves = [...products].map(([sku, product]) => {
    const fields = { ...product, sku, purchaseCost: Math.round(product.price / 2) };
    return owner.item('product.save', fields, REAL_WEEK.from);
  });
  return [...saves, ...sales];
}
