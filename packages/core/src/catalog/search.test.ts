import { expect, test } from 'vitest';
import { searchIndex } from './search';
import { indexByName, searchKey } from './search-index';

test('a search ignores case, accents and spare spaces', () => {
  expect(searchKey('  Café   CRÈME ')).toBe('cafe creme');
});

const NAMES = [
  ...['Dad’s Kopi', 'Teh-Manis 350 ML', 'Air 1,5 L', 'Air 15 L', 'Mi Lezaat', 'Mie Lezat Pedas'],
  ...['Es Teh', 'Teh', 'Telur', 'Indomie Goreng', '=1+1', '珍珠奶茶'],
];
const index = indexByName(NAMES.map((name) => ({ name })));

test.each([
  ['dads', ['Dad’s Kopi']],
  ["dad's", ['Dad’s Kopi']],
  ['tehmanis', ['Teh-Manis 350 ML']],
  ['350ml', ['Teh-Manis 350 ML']],
  ['360ml', []],
  ['1.5', ['Air 1,5 L']],
  ['air 15', ['Air 15 L']],
  ['mie lezat', ['Mie Lezat Pedas', 'Mi Lezaat']],
  ['teh', ['Teh', 'Teh-Manis 350 ML', 'Es Teh']],
  ['goreng indomei', ['Indomie Goreng']],
  ['indo mie', ['Indomie Goreng']],
  ['telor', ['Telur']],
  ['+', ['=1+1']],
  ['奶茶', ['珍珠奶茶']],
  ['(kopi"', ['Dad’s Kopi']],
])('searching for %s', (typed, found) => {
  expect(searchIndex(index, typed).map(({ name }) => name)).toEqual(found);
});
