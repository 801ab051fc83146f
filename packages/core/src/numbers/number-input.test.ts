import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, formatPercent, formatQuantity, toMajorUnits } from './number-format';
import { parseMoney, parsePercent, parseQuantity } from './number-input';
import { fromMicros } from './quantity';

const outcome = (parsed) => (parsed.ok ? parsed.value : parsed.problem);

test.each([
  ['12.000', 'IDR', 'id', 12_000],
  ['Rp 12.000', 'IDR', 'id', 12_000],
  [' rp. 12.000,- ', 'IDR', 'id', 12_000],
  ['12.000,00', 'IDR', 'id', 12_000],
  ['12 000', 'IDR', 'id', 12_000],
  ['12,000', 'IDR', 'id', 12_000],
  ['12,000', 'IDR', 'en', 12_000],
  ['IDR 1.250.000', 'IDR', 'en', 1_250_000],
  ['$.50', 'USD', 'en', 50],
  ['1,234.5', 'USD', 'en', 123_450],
  ['2,5', 'EUR', 'en', 250],
  ['15rb', 'IDR', 'id', 15_000],
  ['15k', 'IDR', 'en', 15_000],
  ['Rp 15 ribu', 'IDR', 'id', 15_000],
  ['1,5jt', 'IDR', 'id', 1_500_000],
  ['1.5 JT', 'IDR', 'id', 1_500_000],
  ['2.5k', 'USD', 'en', 250_000],
  ['1.250jt', 'IDR', 'id', 'ambiguous_number'],
  ['1,2345rb', 'IDR', 'id', 'too_many_decimals'],
  ['4006381333931', 'IDR', 'id', 'looks_scanned'],
  ['rb', 'IDR', 'id', 'not_a_number'],
  ['12.000', 'USD', 'en', 'ambiguous_number'],
  ['12,5', 'IDR', 'id', 'too_many_decimals'],
  ['12.00', 'IDR', 'id', 'too_many_decimals'],
  ['1.0000', 'IDR', 'id', 'too_many_decimals'],
  ['12.00.0', 'IDR', 'id', 'not_a_number'],
  ['1e3', 'IDR', 'id', 'not_a_number'],
  ['-5', 'IDR', 'id', 'negative'],
  ['  ', 'IDR', 'id', 'required'],
  ['10000000000001', 'IDR', 'id', 'amount_too_large'],
])('the amount "%s" in %s, typed in %s, is %s', (typed, currency, language, expected) => {
  expect(outcome(parseMoney(typed, currency, language))).toBe(expected);
});

test.each([
  ['2,5', 'id', 2.5],
  ['2.5', 'id', 2.5],
  ['2.5', 'en', 2.5],
  ['0.175', 'id', 0.175],
  ['1.500', 'id', 1500],
  ['1,500', 'id', 1.5],
  ['1,500', 'en', 1500],
  ['1.500,25', 'en', 1500.25],
  ['1/4', 'id', 0.25],
  ['1 1/2', 'en', 1.5],
  ['1½', 'id', 1.5],
  ['2/3', 'id', 0.666667],
  ['1/0', 'id', 'not_a_number'],
  ['0,0000001', 'id', 'too_many_decimals'],
  ['1000000001', 'id', 'quantity_too_large'],
  [',', 'id', 'not_a_number'],
])('the quantity "%s", typed in %s, is %s', (typed, language, expected) => {
  expect(outcome(parseQuantity(typed, language))).toBe(expected);
});

test('grams become kilograms', () => {
  expect(outcome(parseQuantity('18,5', 'id', true))).toBe(0.0185);
  expect(outcome(parseQuantity('1.500', 'id', true))).toBe(1.5);
});

test('a percentage has up to two decimals and stops at 100', () => {
  expect(outcome(parsePercent('2,5 %', 'id'))).toBe(2.5);
  expect(outcome(parsePercent('100.01', 'en'))).toBe('invalid_percentage');
  expect(outcome(parsePercent('1.2345', 'en'))).toBe('too_many_decimals');
});

test('figures are written as each language writes them', () => {
  expect(formatMoney(30_000, 'IDR', 'id')).toBe('Rp30.000');
  expect(formatMoney(-3000, 'IDR', 'en')).toBe('-Rp3,000');
  expect(formatMoney(33_987_649, 'GBP', 'en')).toBe('£339,876.49');
  expect(formatMoney(5, 'KWD', 'en')).toBe('KWD\u00a00.005');
  expect(toMajorUnits(-5, 'USD')).toBe('-0.05');
  expect(formatQuantity(1000, 'id')).toBe('1.000');
  expect(formatPercent(12.5, 'id')).toBe('12,5%');
});

test('whatever is shown reads back as the same figure', () => {
  const language = fc.constantFrom('id', 'en');
  const currency = fc.constantFrom('IDR', 'USD', 'KWD', 'MYR');
  const size = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: 1e13 }));
  fc.assert(
    fc.property(size, currency, language, (n, code, lang) => {
      expect(outcome(parseMoney(formatMoney(n, code, lang), code, lang))).toBe(n);
      const qty = fromMicros(n * 100);
      expect(outcome(parseQuantity(formatQuantity(qty, lang), lang))).toBe(qty);
    }),
    { seed: 3, numRuns: 2000 },
  );
});
