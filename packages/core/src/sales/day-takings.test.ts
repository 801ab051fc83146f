import { expect, it } from 'vitest';
import { dayTakings } from './day-takings';

const sale = (fields = {}): any => ({
  status: 'completed',
  total: 44_000,
  tax: 4000,
  payments: [{ method: 'cash', amount: 44_000 }],
  cogs: 240_000,
  costCorrection: -216_000,
  ...fields,
});

it('counts a corrected cost, and leaves an unsent sale out of the profit', () => {
  const sales = [sale(), sale({ status: 'pending_sync' }), sale({ status: 'voided' })];
  expect(dayTakings(sales)).toMatchObject({ count: 2, collected: 88_000, grossProfit: 16_000 });
});

it("takes off the day's refunds", () => {
  const refund: any = { amount: 11_000, tax: 1000, method: 'cash', cost: 6000, cancelled: false };
  expect(dayTakings([sale()], [refund, { ...refund, cancelled: true }])).toMatchObject({
    count: 1,
    collected: 33_000,
    tax: 3000,
    cash: 33_000,
    grossProfit: 12_000,
  });
});
