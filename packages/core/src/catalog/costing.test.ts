import { expect, test } from 'vitest';
import { stockTakes } from '../stock/takes';
import { createCosting } from './costing';
import { checkRecipes, savedProductFields } from './saves';

const product = (name, fields, recipe = {}) => ({
  ...{ name, trackStock: false, purchaseCost: 0, extraCostPerUnit: 0, receivedAverage: null },
  recipe: Object.entries(recipe).map(([ingredientId, qty]) => ({ ingredientId, qty })),
  ...fields,
});
const lookUp = (products) => (id) => products.find(({ name }) => name === id);

const cafe = lookUp([
  product('flour', { trackStock: true, purchaseCost: 1, receivedAverage: 12_000 }),
  product('cola', { trackStock: true, purchaseCost: 6000, extraCostPerUnit: 500 }),
  product('wash', { purchaseCost: 8000, extraCostPerUnit: 100 }),
  product('dough', { purchaseCost: 99, extraCostPerUnit: 200 }, { flour: 0.5 }),
  product('pizza', { extraCostPerUnit: 1000 }, { dough: 0.5, flour: 0.01 }),
  product('bread', { trackStock: true, extraCostPerUnit: 500 }, { flour: 0.25 }),
]);

test('each kind of product has its own unit cost', () => {
  const { unitCost, averageCost, extraCost, bundleCost } = createCosting(cafe);
  expect(['flour', 'cola', 'wash', 'dough', 'pizza', 'bread'].map(unitCost)).toEqual([
    12_000, 6500, 8100, 6200, 4220, 3500,
  ]);
  expect(['cola', 'pizza'].map(averageCost)).toEqual([6000, 4220]);
  expect(['pizza', 'bread'].map(extraCost)).toEqual([1100, 0]);
  expect(bundleCost([{ productId: 'cola', qty: 2 }])).toBe(13_000);
});

test('a sale takes the ingredients of what is made to order, and nothing for a service', () => {
  const items = ['pizza', 'bread', 'wash'].map((productId) => ({ productId, qty: 1 }));
  expect(Object.fromEntries(stockTakes([{ items, qty: 2 }], cafe))).toEqual({
    flour: 0.52,
    bread: 2,
  });
});

test('what a sale takes is rounded once, not line by line', () => {
  const speck = { items: [{ productId: 'flour', qty: 0.000001 }], qty: 0.4 };
  expect(stockTakes(Array(5).fill(speck), cafe).get('flour')).toBe(0.000002);
});

test('a loop is refused by name', () => {
  const loop = lookUp([product('A', {}, { B: 1 }), product('B', {}, { A: 1 })]);
  expect(() => checkRecipes(['A'], loop)).toThrow('A → B → A');
});

test('recipes nest ten deep and no deeper', () => {
  const chain = (id) => product(id, {}, id === '0' ? {} : { [id - 1]: 1 });
  expect(() => checkRecipes(['10'], chain)).not.toThrow();
  expect(() => checkRecipes(['11'], chain)).toThrow('10 deep');
});

test('a first recipe line turns tracking off, unless the product has stock', () => {
  const bought = { ...savedProductFields(undefined, { name: 'Roti', price: 1 }), hasMoves: true };
  const patch = { recipe: [{ ingredientId: 'flour', qty: 1 }] };
  expect(savedProductFields({ ...bought, stockQty: 0 }, patch).trackStock).toBe(false);
  expect(savedProductFields({ ...bought, stockQty: 3 }, patch).trackStock).toBe(true);
  expect(() => savedProductFields({ ...bought, stockQty: 3 }, { unit: 'kg' })).toThrow('unit');
});
