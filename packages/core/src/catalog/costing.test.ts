import { expect, test } from 'vitest';
import { createCosting, usageOfProduct } from './costing';
import { checkRecipes, savedProductFields } from './saves';
import { shownCosts } from './shown-costs';

const product = (name, fields, recipe = {}) => ({
  ...{ name, trackStock: false, perQty: 1, purchaseCost: 0, extraCostPerUnit: 0, average: null },
  recipe: Object.entries(recipe).map(([ingredientId, qty]) => ({ ingredientId, qty })),
  ...fields,
});
const lookUp = (products) => (id) => products.find(({ name }) => name === id);
const sourcesOf = (productAt) => ({ productAt, receivedAverage: (id) => productAt(id).average });

const cafe = sourcesOf(
  lookUp([
    product('flour', { trackStock: true, purchaseCost: 1, average: 12_000 }),
    product('cola', { trackStock: true, purchaseCost: 6000, extraCostPerUnit: 500 }),
    product('wash', { purchaseCost: 8000, extraCostPerUnit: 100 }),
    product('dough', { purchaseCost: 99, extraCostPerUnit: 200 }, { flour: 0.5 }),
    product('pizza', { extraCostPerUnit: 1000 }, { dough: 0.5, flour: 0.01 }),
    product('bread', { trackStock: true, extraCostPerUnit: 500 }, { flour: 0.25 }),
    product('ice', { purchaseCost: 15_000, perQty: 10_000 }),
    product('bun', { perQty: 3, extraCostPerUnit: 10 }, { flour: 0.000001, ice: 1 }),
  ]),
);
const costOf = (id, qty, unitSize?) =>
  createCosting(cafe).lineCost({ ...usageOfProduct(id, qty), unitSize });

test('each kind of product has its own unit cost', () => {
  const { unitCost, bundleCost } = createCosting(cafe);
  expect(['flour', 'cola', 'wash', 'dough', 'pizza', 'bread'].map(unitCost)).toEqual([
    12_000, 6500, 8100, 6200, 4220, 3500,
  ]);
  expect(['cola', 'pizza', 'ice'].map(shownCosts(cafe))).toEqual([6000, 4220, 1.5]);
  expect(bundleCost([{ productId: 'cola', qty: 2 }])).toBe(13_000);
});

test('a sale takes the ingredients of what is made to order, and nothing for a service', () => {
  const items = ['pizza', 'bread', 'wash'].map((productId) => ({ productId, qty: 1 }));
  expect(createCosting(cafe).lineCost({ items, qty: 2 })).toEqual({
    takes: [
      { productId: 'bread', qty: 2, value: 7000 },
      { productId: 'flour', qty: 0.52, value: 6240 },
    ],
    extraCost: 2400,
    goodsCost: 16_000,
    total: 31_640,
  });
});

test('a line is worked exactly, through thirds and packs, and rounded once', () => {
  // One and a half buns take half a millionth of flour, and one takes ice for 0.5.
  expect(costOf('bun', 1.5)).toMatchObject({ takes: [{ qty: 0.000001 }], extraCost: 15 });
  expect(costOf('bun', 1).goodsCost).toBe(1);
  expect(costOf('bun', 0.000001, 0.4).takes).toEqual([]);
  expect(costOf('cola', 2, 40)).toMatchObject({ takes: [{ qty: 80 }], total: 520_000 });
});

test('a cost that comes later reaches back only to what had none', () => {
  const shelf = lookUp([product('new', { trackStock: true })]);
  const later = [product('new', {}), product('new', { purchaseCost: 900, perQty: 2 }), 7000];
  expect(createCosting({ ...sourcesOf(shelf), laterCosts: () => later }).unitCost('new')).toBe(450);
  expect(createCosting({ ...cafe, laterCosts: () => later }).average('cola')).toBe(6000);
});

test('the cost of a whole sale stops at the limit', () => {
  const line = usageOfProduct('wash', 1e9);
  const costs = createCosting(cafe).saleCosts(Array(200).fill(line));
  expect(costs.reduce((sum, { total }) => sum + total, 0)).toBe(1e15);
});

test('nested recipes are each opened once', () => {
  const WIDTH = 30;
  const layer = (depth) => Array.from({ length: WIDTH }, (_, index) => `${depth} ${index}`);
  const products = new Map(
    layer(0).map((id) => [id, product(id, { trackStock: true, average: 1000 })]),
  );
  for (let depth = 1; depth <= 10; depth++) {
    const recipe = Object.fromEntries(layer(depth - 1).map((id) => [id, 1]));
    for (const id of layer(depth)) products.set(id, product(id, { perQty: WIDTH }, recipe));
  }
  let lookUps = 0;
  const sources = sourcesOf((id) => (lookUps++, products.get(id)));
  const lines = WIDTH * WIDTH * 10;
  expect(createCosting(sources).lineCost(usageOfProduct('10 0', WIDTH)).total).toBe(30_000);
  expect(lookUps).toBeLessThan(lines);
  expect(new Set([...products.keys()].map(shownCosts(sources)))).toEqual(new Set([1000]));
  expect(lookUps).toBeLessThan(3 * lines);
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
  expect(savedProductFields(bought, { unit: 'kg', unitWasWrong: true }).unit).toBe('kg');
});
