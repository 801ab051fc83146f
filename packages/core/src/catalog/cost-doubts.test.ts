import { expect, test } from 'vitest';
import { doubtAboutCost } from './cost-doubts';
import { doubtAboutProductPast, purchaseCostAt } from './cost-edits';
import { priceKeepingMargin } from './repricing';

test.each([
  [{ cost: 8991002101234 }, 'huge'],
  [{ cost: 6000, price: 8991002101234 }, 'huge'],
  [{ cost: 60_000, usual: 6000, price: 10_000 }, 'high'],
  [{ cost: 600, usual: 6000 }, 'low'],
  [{ cost: 60_000, price: 10_000 }, 'abovePrice'],
  [{ cost: 6, price: 10_000 }, 'farBelowPrice'],
  [{ cost: 8000, usual: 6000, price: 10_000 }, undefined],
  [{ cost: 0, price: 10_000 }, undefined],
  [{ cost: 0.368421 }, undefined],
])('%j is doubted as %s', (costed, doubt) => {
  expect(doubtAboutCost(costed as never)).toBe(doubt);
});

const EDITED = '2026-01-05T00:00:00.000Z';
const sold = { wasSold: true, recipe: [], purchaseCost: 6000, trackStock: true };

test.each([
  [{ ...sold, wasSold: false }, { purchaseCost: 5000 }, undefined],
  [sold, { price: 5000 }, undefined],
  [sold, { purchaseCost: 5000 }, { hadNoCost: false }],
  [{ ...sold, purchaseCost: 0 }, { purchaseCost: 5000 }, { hadNoCost: true }],
  [
    { ...sold, costsEditedAt: { purchaseCost: EDITED, recipe: '2026-02' } },
    { purchaseCost: 5000 },
    { hadNoCost: false, lastEditAt: EDITED },
  ],
  [sold, { trackStock: false }, { hadNoCost: false }],
  [{ ...sold, hasReceived: true }, { trackStock: false, purchaseCost: 7000 }, undefined],
])('of %j, the save %j raises %j about the past', (product, patch, doubt) => {
  expect(doubtAboutProductPast(product as never, patch as never)).toEqual(doubt);
});

test("a gram's average becomes the purchase cost of a thousand", () => {
  expect(purchaseCostAt(1.5 as never, 'g')).toEqual({ purchaseCost: 1500, perQty: 1000 });
  expect(purchaseCostAt(6000 as never, 'pcs')).toEqual({ purchaseCost: 6000, perQty: 1 });
});

test.each([
  [3500, 2800, 2940, 3700],
  [10_000, 6000, 7000, 12_000],
  [10_000, 5000, 6000, 12_000],
])('a price of %i, whose cost goes from %i to %i, is offered as %i', (...figures) => {
  const [price, before, cost, offered] = figures as never[];
  expect(priceKeepingMargin(price!, before!, cost!)).toBe(offered);
});
