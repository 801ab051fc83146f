import { expect, test } from 'vitest';
import { shoppingList } from './shopping';

const BOUGHT_IN = { trackStock: true, recipe: [], packs: [], unit: 'pcs', hasMoves: true };

function toBuy(fields, usedInWeek, days = 7) {
  const product = { ...BOUGHT_IN, id: 'tea', name: 'Teh', lowStockAt: 0, ...fields };
  const [line] = shoppingList([product], new Map([['tea', usedInWeek]]), days);
  return line && `${line.count} ${line.unit.name}`;
}

test.each([
  ['what will last', { stockQty: 20 }, 14, undefined],
  ['what will run out', { stockQty: 4, lowStockAt: 2 }, 14, '12 pcs'],
  ['what is low and does not sell', { stockQty: 2, lowStockAt: 5 }, 0, '8 pcs'],
  ['what is below zero', { stockQty: -30 }, 7, '7 pcs'],
  ['what was never stocked', { stockQty: 0, hasMoves: false }, 0, undefined],
  ['cartons', { stockQty: 5, packs: [{ name: 'dus', unitSize: 40 }] }, 70, '2 dus'],
  ['a few of a carton', { stockQty: 1, packs: [{ name: 'dus', unitSize: 40 }] }, 4, '3 pcs'],
  ['grams', { stockQty: 100, unit: 'g' }, 2500, '3 kg'],
  ['what is made here', { stockQty: 0, recipe: [{}] }, 9, undefined],
])('%s', (_, fields, usedInWeek, listed) => {
  expect(toBuy(fields, usedInWeek)).toBe(listed);
});

test('a longer span needs more', () => {
  expect(toBuy({ stockQty: 20 }, 14, 14)).toBe('8 pcs');
});
