import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { LIMITS, saleTotals } from '@cashier/core';
import { expect, test } from 'vitest';
import type { Client } from '../../apps/server/src/testing/client';
import type { Disk } from './support/disk';
import { cartOf } from './support/phone';
import { shopWithPhone } from './support/shop';

const MEGABYTE = 1024 * 1024;
/** What Android reads from one key. */
const KEY_LIMIT = 2 * MEGABYTE;
/** A phone pads a value to this length. */
const SMALLEST_VALUE = 1025;

const plugin = readFileSync('apps/mobile/plugins/async-storage-size.js', 'utf8');
const STORE_LIMIT = Number(/SIZE_IN_MB = (\d+)/.exec(plugin)![1]) * MEGABYTE;

const sizesOn = (disk: Disk) =>
  [...disk.values.values()].map((text) => Math.max(Buffer.byteLength(text), SMALLEST_VALUE));

const times = <Made>(length: number, make: (index: number) => Made) =>
  Array.from({ length }, (_, index) => make(index));

function cartOfMany(products: { id: string; name: string; price: number }[]) {
  const lines = products.flatMap((product) => cartOf(product).lines);
  const totals = saleTotals(lines as never, null, { taxRatePct: 0 });
  return { ...cartOf(products[0]!), lines, ...totals, tendered: totals.total };
}

async function pushAll(owner: Client, kind: 'product.save' | 'sale.create', payloads: object[]) {
  for (let start = 0; start < payloads.length; start += LIMITS.pushItems) {
    const batch = payloads.slice(start, start + LIMITS.pushItems);
    await owner.push(batch.map((payload) => owner.item(kind, payload)));
  }
}

test("5,000 products, 3,500 sales and 3,000 unsent ones fit a phone's storage", async () => {
  const { owner, phone } = await shopWithPhone();
  const products = times(4999, (n) => ({
    id: randomUUID(),
    name: `Minyak Goreng Kemasan Ekonomis ${n}`,
    barcode: String(8_990_000_000_000 + n),
    price: 15_000,
  }));
  const basket = (n: number) => cartOfMany(products.slice(n, n + 3));
  await pushAll(owner, 'product.save', products);
  await pushAll(
    owner,
    'sale.create',
    times(3500, (n) => ({ ...basket(n), number: `A-${n}` })),
  );
  await phone.sync();
  for (let n = 0; n < 3000; n++) await phone.app.recordSale(basket(n));

  const sizes = sizesOn(phone.disk);
  expect(Math.max(...sizes)).toBeLessThan(KEY_LIMIT / 10);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(STORE_LIMIT / 4);
  const { records, unsent } = await phone.restart();
  expect([records.products.list().length, records.sales.list().length, unsent.length]).toEqual([
    5000, 6500, 3000,
  ]);
});

test('the largest sales, with the longest names, each fit one key, sent or not', async () => {
  const { phone, tea } = await shopWithPhone();
  const longest = { ...tea, name: '茶'.repeat(LIMITS.nameLength) };
  for (let n = 0; n < 2; n++)
    await phone.app.recordSale(cartOfMany(times(LIMITS.saleLines, () => longest)));
  expect(Math.max(...sizesOn(phone.disk))).toBeLessThan(KEY_LIMIT);

  await phone.sync();
  expect(phone.unsent).toEqual([]);
  expect(Math.max(...sizesOn(phone.disk))).toBeLessThan(KEY_LIMIT);
});
