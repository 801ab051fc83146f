import { expect, test } from 'vitest';
import { BUNDLES, itemsWithCode, searchShelf, shelfOf } from './shelf';

const product = (name, fields = {}) => ({
  id: name,
  name,
  sellable: true,
  categoryId: null,
  ...fields,
});
const shelf = shelfOf(
  [
    product('Teh Tarik', { categoryId: 'drinks', barcode: '041234567891' }),
    product('Es Teh', { categoryId: 'drinks', sku: 'ET-1' }),
    product('Crème Brûlée', { barcode: '41234567891' }),
    product('Teh Lama', { archived: true, barcode: '899' }),
    product('Daun Teh', { sellable: false, categoryId: 'stores' }),
  ],
  [{ id: 'Hemat', name: 'Hemat', archived: false }],
);
const names = (items) => items.map(({ name }) => name);

test.each([
  ['', undefined, ['Crème Brûlée', 'Es Teh', 'Hemat', 'Teh Tarik']],
  ['  TEH ', undefined, ['Teh Tarik', 'Es Teh']],
  ['brulee creme', undefined, ['Crème Brûlée']],
  ['et-1', undefined, ['Es Teh']],
  ['0041234', undefined, ['Teh Tarik']],
  ['.*', undefined, []],
  ['', 'drinks', ['Es Teh', 'Teh Tarik']],
  ['', BUNDLES, ['Hemat']],
])('searching for %j in %s', (typed, section, found) => {
  expect(names(searchShelf(shelf, typed, section))).toEqual(found);
});

test('a category with nothing for sale is no section', () => {
  expect(shelf.sections).toEqual(new Set([null, 'drinks', BUNDLES]));
});

test.each([
  ['0041234567891', ['Teh Tarik']],
  ['41234567891', ['Crème Brûlée']],
  ['et-1', ['Es Teh']],
  ['899', ['Teh Lama']],
  ['', []],
])('the code %j', (code, found) => {
  expect(names(itemsWithCode(shelf, code))).toEqual(found);
});
