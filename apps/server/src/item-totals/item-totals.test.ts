import { shiftDate } from '@cashier/core';
import { expect, it } from 'vitest';
import { checkBooks } from '../books/check';
import { bookkeeper, pushAll, salePayloadOf, seededRandom } from '../testing/bookkeeper';
import { testServer } from '../testing/server';
import { openShop } from '../testing/shop';

const HOUR = 3_600_000;

it.each([
  ['Asia/Jakarta', 7],
  ['UTC', 0],
  ['Pacific/Honolulu', -10],
])(
  'gives any period in %s what its lines sold, as late news reopens its days',
  async (timeZone, offset) => {
    const server = await testServer();
    const shop = bookkeeper(await openShop(server, { timeZone }));
    const random = seededRandom(offset + 20);
    const upTo = (most: number) => Math.floor(random() * most);
    const products = [await shop.product({ trackStock: false })];
    let standing: { id: string; itemId: string; day: string; qty: number }[] = [];

    for (let round = 0; round < 3; round++) {
      products.push(await shop.product({ trackStock: false, purchaseCost: 700 }));
      const voided = standing.filter(() => random() < 0.05);
      standing = standing.filter((sale) => !voided.includes(sale));
      const items = voided.map(({ id }) => shop.client.item('sale.void', { id, reason: 'Salah' }));
      for (let sold = 0; sold < 120 / (1 + 5 * round); sold++) {
        const [product, qty, at] = [
          products[upTo(products.length)]!,
          1 + upTo(9),
          server.now - upTo(130 * 24) * HOUR,
        ];
        const sale = salePayloadOf([[product, qty]]);
        items.push(shop.client.item('sale.create', sale, at));
        standing.push({
          id: sale.id,
          itemId: product.id,
          day: new Date(at + offset * HOUR).toJSON().slice(0, 10),
          qty,
        });
      }
      await pushAll(shop.client, items);

      for (const days of [0, 1, 2, 30, 61, 95, 140]) {
        const from = shiftDate('2025-09-01', upTo(141 - days));
        const to = shiftDate(from, days);
        const expected = products.flatMap(({ id }, index) => {
          const own = standing.filter(
            ({ itemId, day }) => itemId === id && day >= from && day <= to,
          );
          const qty = own.reduce((sum, sale) => sum + sale.qty, 0);
          const costs =
            index === 0 ? { cogs: 0, uncosted: qty * 10_000 } : { cogs: qty * 700, uncosted: 0 };
          return qty === 0 ? [] : { id, name: 'Kopi', qty, sales: qty * 10_000, ...costs };
        });
        expect(new Set(await shop.list(`/reports/items?from=${from}&to=${to}`))).toEqual(
          new Set(expected),
        );
      }
    }
    const blocks = await server.database.db
      .selectFrom('itemBlocks')
      .select('span')
      .distinct()
      .execute();
    expect(blocks).toHaveLength(2);
    expect(await checkBooks(server.database, shop.client.business.id)).toEqual([]);
  },
);
