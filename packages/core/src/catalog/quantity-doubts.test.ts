import { expect, test } from 'vitest';
import { parseQuantity } from '../numbers/number-input';
import { doubtAbout } from './quantity-doubts';

test.each([
  ['1.250', 'id', 'kg', [1.25, 1250]],
  ['1,250', 'en', ' Liter', [1.25, 1250]],
  ['1,250', 'id', 'kg', undefined],
  ['1250', 'id', 'kg', undefined],
  ['1.250', 'id', 'g', undefined],
  ['1.250', 'id', 'pcs', undefined],
  ['0,5', 'id', 'pcs', [0.5]],
  ['1,250', 'id', 'bungkus', [1.25]],
  ['0,5', 'id', 'kg', undefined],
])('%s, typed in %s for %s, asks %j', (typed, language, unit, answers) => {
  const { value } = parseQuantity(typed, language);
  expect(doubtAbout(typed, value, { unit, comesWhole: true })?.answers).toEqual(answers);
});

test('half an egg in a recipe is no slip', () => {
  expect(doubtAbout('0,5', 0.5, { unit: 'pcs' })).toBeUndefined();
});
