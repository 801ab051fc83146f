import { expect, test } from 'vitest';
import { applyLedgerEntry, EMPTY_STOCK, stockLevel } from './ledger';

const receive = (qty, unitCost) => ({ effect: 'receive', qty, cost: { unitCost } });
const issue = (qty, cost) => ({ effect: 'issue', qty, frozenAverage: cost, startingCost: cost });
const count = (countedQty) => ({ effect: 'count', countedQty, startingCost: 6000 });

const lastStep = (...entries) =>
  entries.reduce((step, entry) => applyLedgerEntry(step.after, entry), { after: EMPTY_STOCK });

test('a delivery moves the average', () => {
  expect(lastStep(receive(10, 6000), receive(10, 8000)).after).toMatchObject({ avgCost: 7000 });
});

test('a delivery into a hole sets the average, and shows what the hole really cost', () => {
  expect(lastStep(issue(3, 4000), receive(3, 5000))).toMatchObject({
    after: { qty: 0, avgCost: 5000 },
    difference: -3000,
  });
});

test('a total paid is booked as paid, and its rounding is a difference', () => {
  expect(lastStep({ effect: 'receive', qty: 3, cost: { totalCost: 10_000 } })).toMatchObject({
    after: { avgCost: 3333 },
    bookedValue: 10_000,
    difference: -1,
  });
});

test('only the count that first raises a product is opening stock', () => {
  expect(lastStep(count(100))).toMatchObject({ isOpeningStock: true, bookedValue: 600_000 });
  expect(lastStep(count(100), count(101))).toMatchObject({ isOpeningStock: false, change: 1 });
});

test.each([
  [-1, 'below_zero'],
  [0, 'out'],
  [5, 'low'],
  [5.1, 'in_stock'],
])('%s in stock, with a threshold of 5, is %s', (stockQty, level) => {
  expect(stockLevel({ trackStock: true, stockQty, lowStockAt: 5 })).toBe(level);
});
