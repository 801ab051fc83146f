import { expect, it } from 'vitest';
import { openShopForEachTest, shop } from '../testing/each-shop';

const JANUARY = ['2026-01-01', '2026-01-31'] as const;

openShopForEachTest();

const spend = (amount: number, fields = {}) =>
  shop.record('expense.save', { date: '2026-01-15', category: 'Sewa', amount, ...fields });

it("spreads a year's rent", async () => {
  await spend(10_000_000, { months: 12 });
  expect((await shop.report(...JANUARY)).expenses).toBe(833_333);
  expect((await shop.report('2026-02-01', '2026-02-28')).expenses).toBe(833_334);
  expect((await shop.balance('2026-02-28')).prepaid).toBe(8_333_333);
  expect((await shop.balance('2026-12-01')).prepaid).toBe(0);
  expect(await shop.list('/postings?category=sewa')).toHaveLength(12);
});

it('wears out a fridge that was bought on a loan, and the rest when it breaks', async () => {
  await shop.moveMoney(await shop.contact('lender'), 'bank', 4_800_000);
  const id = await spend(4_800_000, { paidFrom: 'bank', months: 48, equipment: true });
  expect(await shop.report(...JANUARY)).toMatchObject({
    expenses: 100_000,
    expenseBreakdown: [{ source: 'depreciation' }],
  });
  expect(await shop.balance('2026-01-31')).toMatchObject({
    equipment: 4_700_000,
    loans: 4_800_000,
  });
  expect(await shop.cashFlow(...JANUARY)).toMatchObject({
    operating: 0,
    investing: -4_800_000,
    financing: 4_800_000,
    profitToMoney: { profit: -100_000, equipment: -4_700_000, loans: 4_800_000, change: 0 },
  });

  await shop.record('expense.save', { id, endedOn: '2026-03-10' });
  expect((await shop.report('2026-03-10')).expenses).toBe(4_500_000);
  expect((await shop.balance('2026-03-10')).equipment).toBe(0);
});

it('counts only the coming parts of what was paid before these books', async () => {
  await spend(1_200_000, { date: '2025-11-10', months: 12, paidFrom: 'opening' });
  expect((await shop.report('2025-11-01', '2026-01-31')).expenses).toBe(0);
  expect(await shop.balance()).toMatchObject({ prepaid: 900_000, capital: 900_000 });
});

it('counts wages once where recipes have them, and whole again after a void', async () => {
  const sale = await shop.sell([[await shop.service(10_000, { extraCostPerUnit: 1_000 }), 300]]);
  await spend(2_000_000, { category: 'Gaji', covers: 'extra' });
  expect(await shop.report()).toMatchObject({
    expenses: 1_700_000,
    expenseBreakdown: [{ category: 'Gaji' }, { source: 'alreadyInCosts', amount: -300_000 }],
  });
  expect((await shop.balance()).capitalParts.unrecorded).toBe(0);
  expect((await shop.client.pull()).coversAnswers).toMatchObject([
    { id: 'wages', covers: 'extra' },
  ]);
  await shop.voidSale(sale);
  expect((await shop.report()).expenses).toBe(2_000_000);
});

it('counts goods once where their deliveries are entered as expenses', async () => {
  await shop.sell([[await shop.product({ purchaseCost: 6_000 }), 100]]);
  await spend(600_000, { category: 'Pasar', covers: 'goods' });
  expect(await shop.report()).toMatchObject({
    netProfit: 400_000,
    stockValuation: 0,
    belowZero: [{ qty: -100 }],
  });
});
