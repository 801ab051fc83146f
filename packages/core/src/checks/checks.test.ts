import { expect, it } from 'vitest';
import { isLikelyFree, missingCosts, needsDeliveryCorrected, profitDoubt } from './missing-costs';

const doubtOf = (sales: number, uncosted: number) =>
  profitDoubt({ sales, withoutCost: [{ sales: uncosted }] } as any);

it('doubts a profit only while over 5% of the sales have no cost', () => {
  expect(doubtOf(100_000, 5000)).toBeUndefined();
  expect(doubtOf(100_000, 5001)).toEqual({ amount: 5001, percent: 5 });
  expect(doubtOf(0, 0)).toBeUndefined();
  expect(doubtOf(-2000, 3000)).toEqual({ amount: 3000, percent: 100 });
});

it.each([
  ['opening stock', { purchaseCost: 0, lastCount: { isOpening: true } }, false],
  ['a delivery at 0', { purchaseCost: 0, lastCount: null }, true],
  ['stock that a typed cost did not reach', { purchaseCost: 900, lastCount: {} }, true],
])('knows whether %s needs its delivery corrected', (_, fields, needs) => {
  const product = { trackStock: true, hasReceived: true, ...fields };
  expect(needsDeliveryCorrected(product as any)).toBe(needs);
});

it.each([
  ['salon', {}, true],
  ['salon', { trackStock: true }, false],
  ['repair', { purchaseCost: 900 }, false],
  ['repair', { extraCostPerUnit: 900 }, false],
  ['car_wash', { recipe: [{}] }, false],
  ['restaurant', {}, false],
] as const)('knows whether a product of a %s with %j is likely free', (type, fields, isFree) => {
  const makeup = { trackStock: false, recipe: [], purchaseCost: 0, extraCostPerUnit: 0, ...fields };
  expect(isLikelyFree(type, makeup as any)).toBe(isFree);
});

it('asks for the costs of best sellers first, and of a dish through its ingredients', () => {
  const product = (id: string, fields = {}) => ({
    id,
    name: id,
    recipe: [],
    avgCost: 0,
    ...fields,
  });
  const products: any = [
    product('unsold'),
    product('costed', { avgCost: 500, purchaseCost: 500 }),
    product('gone', { archived: true }),
    product('soap'),
    product('rice'),
    product('dish', { recipe: [{ ingredientId: 'rice', qty: 1 }] }),
  ];
  const bundles: any = [{ id: 'set', items: [{ productId: 'dish', qty: 2 }] }];
  const sold: any = [
    { itemId: 'soap', sales: 9000 },
    { itemId: 'dish', sales: 6000 },
    { itemId: 'set', sales: 4000 },
  ];
  const listed = (first?: string) =>
    missingCosts({ products, bundles }, sold, first).map((row) => [row.product.id, row.sales]);
  expect(listed()).toEqual([
    ['rice', 10_000],
    ['soap', 9000],
    ['unsold', 0],
  ]);
  expect(listed('soap')[0]).toEqual(['soap', 9000]);
});
