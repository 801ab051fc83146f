import { expect, test } from 'vitest';
import { matchesBarcode, searchKey } from './search';

test('a search ignores case, accents and spare spaces', () => {
  expect(searchKey('  Café   CRÈME ')).toBe('cafe creme');
});

test.each([
  ['041234567891', '0041234567891', true],
  ['0041234567891', ' 041234 567891', true],
  ['abc-1', 'ABC-1', true],
  ['0123', '123', false],
  [null, '', false],
])('the barcode %s scanned as "%s" matches: %s', (saved, scanned, matches) => {
  expect(matchesBarcode(saved, scanned)).toBe(matches);
});
