import { expect, it } from 'vitest';
import { toQuantity } from '../numbers/quantity';
import { splitTypedUnit, typingUnits } from './typing-units';

const packs = [{ name: 'Dus 12', unitSize: toQuantity(12) }];

it.each([
  ['150ml', 'litre', '150', 0.001],
  [' 1,5 L ', 'liter', '1,5', 1],
  ['2 kg', 'gram', '2', 1000],
  ['250 gr.', 'kg', '250', 0.001],
  ['1½ kilo', 'kg', '1½', 1],
  ['2 dus 12', 'pcs', '2', 12],
  ['2', 'kg', '2', undefined],
  ['150ml', 'kg', '150ml', undefined],
])('parts %j, typed for a product kept in %s', (typed, unit, figure, unitSize) => {
  const split = splitTypedUnit(typed, typingUnits(unit, packs));
  expect([split.figure, split.named?.unitSize]).toEqual([figure, unitSize]);
});
