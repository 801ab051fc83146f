import { expect, test } from 'vitest';
import { BACKSPACE, keypadRows, pressKey } from './cash-entry';

test.each([
  ['IDR', 'id', ['5', '0', '000'], '50000'],
  ['IDR', 'id', ['000', '0', '7'], '7'],
  ['IDR', 'id', ['1', '2', BACKSPACE, BACKSPACE, BACKSPACE], ''],
  ['IDR', 'en', ['9', ...Array(5).fill('000')], '9000000000000'],
  ['USD', 'en', ['.', '5'], '0.5'],
  ['USD', 'en', ['1', '.', '.', '5', '0', '0'], '1.50'],
  ['USD', 'id', ['1', '2', ',', '0', '0', '0'], '12,00'],
])('%s in %s: %j gives %j', (currency, language, keys, text) => {
  expect(keys.reduce((typed, key) => pressKey(typed, key, currency, language), '')).toBe(text);
});

test('the spare key suits the currency and the language', () => {
  expect(keypadRows('IDR', 'id')[3][0]).toBe('000');
  expect(keypadRows('EUR', 'id')[3][0]).toBe(',');
});
