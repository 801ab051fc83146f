import { expect, test } from 'vitest';
import { applyLedgerEntry, EMPTY_STOCK, stockWorth } from './ledger';
import { stockLevel } from './levels';
import { landedCosts, purchasedGoods } from './purchases';

const receive = (qty, unitCost) => ({ effect: 'receive', qty, cost: { unitCost } });
const buy = (qty, totalCost) => ({ effect: 'receive', qty, cost: { totalCost } });
const issue = (qty) => ({ effect: 'issue', qty });
const count = (countedQty) => ({ effect: 'count', countedQty });

/** Of a product whose starting cost is 4,000. */
const lastStep = (...entries) =>
  entries.reduce((step, entry) => applyLedgerEntry(step.after, entry, 4000), {
    after: EMPTY_STOCK,
  });

test('a delivery moves the average', () => {
  expect(lastStep(receive(10, 6000), receive(10, 8000)).after).toMatchObject({ average: 7000 });
});

test('an average keeps six decimals under 1,000, and none from there', () => {
  expect(lastStep(buy(19_000, 7000)).after.average).toBe(0.368421);
  expect(lastStep(buy(3, 2999)).after.average).toBe(999.666667);
  expect(lastStep(buy(3, 10_000))).toMatchObject({
    after: { average: 3333 },
    bookedValue: 10_000,
    difference: -1,
  });
});

test('what is taken below zero is unentered, and the stock is worth nothing', () => {
  const step = lastStep(receive(1, 6000), issue(3));
  expect(step).toMatchObject({ bookedValue: -18_000, unentered: 12_000, difference: 0 });
  expect(stockWorth(step.after)).toBe(0);
});

test('a delivery fills a hole in proportion, and shows what the hole really cost', () => {
  expect(lastStep(issue(3), receive(1, 5000))).toMatchObject({
    after: { qty: -2, shortfall: 8000 },
    unentered: -4000,
    difference: -1000,
  });
  expect(lastStep(issue(3), count(0), receive(3, 5000))).toMatchObject({
    unentered: 0,
    difference: 0,
  });
});

test('only the count that first raises a product above zero is opening stock', () => {
  expect(lastStep(issue(5), count(100))).toMatchObject({
    isOpeningStock: true,
    bookedValue: 400_000,
  });
  expect(lastStep(issue(5), count(0))).toMatchObject({ isOpeningStock: false, bookedValue: 0 });
  expect(lastStep(count(100), count(101))).toMatchObject({ isOpeningStock: false, change: 1 });
});

test('a surplus is a gain only up to the loss of the count before', () => {
  expect(lastStep(count(10), count(8), count(13))).toMatchObject({
    bookedValue: 8000,
    unentered: 12_000,
  });
  expect(lastStep(count(10), count(8), count(8), count(9)).bookedValue).toBe(0);
});

test('a refund is no first receipt', () => {
  const back = { effect: 'return', qty: 1, value: 9000 };
  expect(lastStep(issue(1), back).after).toMatchObject({ hasReceived: false, average: 4000 });
  expect(lastStep(receive(1, 5000), back).after).toMatchObject({ average: 7000 });
});

test('no quantity or cost is too large to work', () => {
  const { after, bookedValue } = lastStep(receive(1, 1e13), ...Array(5).fill(issue(1e9)));
  expect([after.qty, bookedValue]).toEqual([-(2 ** 51) / 1e6, -1e15]);
});

test('an invoice shares its freight less its discount, and one product makes one move', () => {
  const line = (productId, totalCost) => ({ productId, qty: 1, totalCost });
  const lines = [line('a', 100), line('b', 100), line('a', 100)];
  expect(landedCosts({ lines, discount: 12, freight: 2 })).toEqual([96, 97, 97]);
  expect(landedCosts({ lines: [line('a', 0), line('b', 0)], freight: 5 })).toEqual([3, 2]);
  expect(purchasedGoods({ lines, freight: 1 })).toMatchObject([
    { qty: 2, value: 201 },
    { value: 100 },
  ]);
  expect(() => landedCosts({ lines, discount: 301 })).toThrow('discount');
});

test.each([
  [-1, 'below_zero'],
  [0, 'out'],
  [5, 'low'],
  [5.1, 'in_stock'],
])('%s in stock, with a threshold of 5, is %s', (stockQty, level) => {
  expect(stockLevel({ trackStock: true, stockQty, lowStockAt: 5 })).toBe(level);
});
