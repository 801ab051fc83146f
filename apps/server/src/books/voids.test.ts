import { describe, expect, it } from 'vitest';
import { bookkeeper } from '../testing/bookkeeper';
import { openShopForEachTest, server, shop } from '../testing/each-shop';
import { addStaff } from '../testing/shop';

// Worked examples in rupiah, each short enough to check by hand.
// `stockIn(tea, 10, 6_000)` receives 10 at 6,000 each.

/** A time on the shop's clock, on 15 January unless another day is given. */
const at = (time: string, day = '01-15') => `2026-${day}T${time}:00+07:00`;

openShopForEachTest(at('13:00'));

describe('voids and cancellations', () => {
  it('brings stock back at what it cost, after a dearer delivery', async () => {
    const tea = await shop.product();
    await shop.stockIn(tea, 10, 6_000);
    const sale = await shop.sell([[tea, 5]]);
    await shop.stockIn(tea, 5, 8_000);
    await shop.voidSale(sale);
    expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 15, avgCost: 6_667 });
    expect(await shop.report()).toMatchObject({ sales: 0, stockBridge: { differences: 5 } });
  });

  it('keeps a count that was made between a mistaken sale and its void', async () => {
    const tea = await shop.product();
    await shop.stockIn(tea, 10, 6_000);
    const sale = await shop.sell([[tea, 2]]);
    await shop.count(tea, 10);
    await shop.voidSale(sale);
    expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 10 });
    expect(await shop.report()).toMatchObject({ stockBridge: { counts: 0 } });
  });

  it('restores stock once when two managers void one sale', async () => {
    const manager = bookkeeper(await addStaff(shop.client, 'manager'));
    const tea = await shop.product();
    await shop.stockIn(tea, 8, 6_000);
    const sale = await shop.sell([[tea, 2]]);
    await Promise.all([shop.voidSale(sale), manager.voidSale(sale)]);
    expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 8 });
    expect(await shop.list('/stock-moves?type=void')).toMatchObject([{ qty: 2, refId: sale }]);
  });

  it("takes a sale voided in February out of January's books", async () => {
    const tea = await shop.product({ price: 10_000 });
    await shop.stockIn(tea, 10, 6_000);
    await shop.sell([[tea, 3]]);
    const second = await shop.sell([[tea, 2]]);
    server.setTime(at('09:00', '02-02'));
    await shop.voidSale(second);
    const unmoved = { production: 0, counts: 0, differences: 0 };
    expect(await shop.report('2026-01-01', '2026-01-31')).toMatchObject({
      sales: 30_000,
      voided: { count: 1, amount: 20_000 },
      stockBridge: { opening: 0, purchases: 60_000, sold: -18_000, ...unmoved, closing: 42_000 },
    });
    server.setTime('2026-03-01T03:00:00Z');
    expect(await shop.report('2026-02-01', '2026-02-28')).toMatchObject({
      sales: 0,
      voided: { count: 0 },
      stockBridge: { opening: 42_000, purchases: 0, sold: 0, ...unmoved, closing: 42_000 },
      previous: { from: '2026-01-01', to: '2026-01-31', sales: 30_000, grossProfit: 12_000 },
    });
  });

  it('forgets a mistyped cost once it is cancelled', async () => {
    const tea = await shop.product();
    await shop.stockIn(tea, 10, 6_000);
    await shop.cancel(await shop.stockIn(tea, 10, 60_000));
    await shop.stockIn(tea, 10, 6_000);
    expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 20, avgCost: 6_000 });
    expect(await shop.report()).toMatchObject({ stockBridge: { purchases: 120_000 } });
  });
});
