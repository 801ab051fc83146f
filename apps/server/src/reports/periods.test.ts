import { expect, it } from 'vitest';
import { openShopForEachTest, server, shop } from '../testing/each-shop';

const HOUR = 3_600_000;

openShopForEachTest();

it('compares a running month with as much of the last one', async () => {
  const tea = await shop.service(100_000);
  server.setTime('2026-02-08T05:00:00Z');
  for (let day = Date.parse('2026-01-01T00:00+07:00'); day < server.now; day += 24 * HOUR) {
    for (const at of [day + 9 * HOUR, day + 18 * HOUR]) {
      if (at < server.now) await shop.sell([[tea, 1]], { at });
    }
  }
  expect(await shop.report('2026-02-01', '2026-02-28')).toMatchObject({
    sales: 1_500_000,
    previous: {
      from: '2026-01-01',
      to: '2026-01-08',
      until: '2026-01-08T05:00:00.000Z',
      sales: 1_500_000,
    },
  });
  expect((await shop.report('2026-02-07')).previous).toMatchObject({
    sales: 200_000,
    until: null,
  });
});

it('estimates the final tax above the threshold, and posts nothing for it', async () => {
  await shop.client.apply('business.update', { finalTaxPct: 0.5 });
  const job = await shop.service(400_000_000);
  for (const month of ['03', '04', '05']) {
    await shop.sell([[job, 1]], {
      discount: 1_000,
      taxRatePct: 10,
      at: `2025-${month}-10T03:00:00Z`,
    });
  }
  await shop.moveMoney('cash', 'tax', 39_999_900, { at: '2025-04-12T03:00:00Z' });
  const year = await shop.client.get('/reports/tax?year=2025');
  expect(year).toMatchObject({
    turnover: 1_200_000_000,
    finalTax: 3_500_000,
    taxOwed: 79_999_800,
  });
  expect(year.months.slice(2, 5)).toMatchObject([
    { month: '2025-03', finalTax: 0, tax: 39_999_900, taxPaid: 0 },
    { finalTax: 1_500_000, taxPaid: 39_999_900 },
    { finalTax: 2_000_000 },
  ]);
});
