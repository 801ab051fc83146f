import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scaleFormatOf, scaleLayoutOf } from './scale-label';
import { lookUpCode } from './scan';
import { BUNDLES, searchShelf, shelfOf } from './shelf';
import { shelfAfter } from './shelf-edits';

const product = (name, fields = {}) => ({
  id: name,
  name,
  sellable: true,
  favourite: false,
  categoryId: null,
  packs: [],
  tiers: [],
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
  expect(names(lookUpCode(shelf, code).map(({ item }) => item))).toEqual(found);
});

const grocery = shelfOf(
  [
    product('Ayam', { unit: 'kg', price: 38_500, sku: '123' }),
    product('Keju', { unit: 'g', price: 150, barcode: '00124' }),
    product('Kue', { unit: 'pcs', price: 0, openPrice: true, sku: '125' }),
    product('Mi', {
      ...{ unit: 'pcs', price: 3500, favourite: true, tiers: [{ minQty: 2, unitPrice: 3000 }] },
      packs: [
        { name: 'dus', unitSize: 40, price: 120_000, barcode: '14006381333938' },
        { name: 'ikat', unitSize: 5, price: null, barcode: 'IKAT' },
      ],
    }),
  ],
  [],
);

test('favourites come first, and a pack with a price is offered beside its product', () => {
  const offered = (typed) => searchShelf(grocery, typed).map(({ name, unit }) => `${name} ${unit}`);
  expect(offered('')).toEqual(['Mi pcs', 'Mi dus', 'Ayam kg', 'Keju g', 'Kue pcs']);
  expect(offered('dus')).toEqual(['Mi dus']);
});

test.each([
  ['14006381333938', { unit: 'dus', price: 120_000, tiers: [] }],
  ['ikat', { unit: 'ikat', price: 17_500, tiers: [] }],
])('the barcode %s is a pack’s', (code, item) => {
  expect(lookUpCode(grocery, code)).toMatchObject([{ item, qty: 1 }]);
});

function labelled(digits) {
  const sum = [...digits].reduce((total, digit, at) => total + digit * (at % 2 ? 3 : 1), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

test.each([
  ['20IIIIIWWWWWC', '200012301250', [{ item: { name: 'Ayam' }, qty: 1.25 }]],
  ['20IIIIIWWWWWC', '200012400250', [{ item: { name: 'Keju' }, qty: 250 }]],
  ['2IIIIXPPPPPPC', '201239048125', [{ item: { name: 'Ayam' }, qty: 1.25 }]],
  ['2IIIIXPPPPPPC', '201239048100', [{ qty: 1.249351 }]],
  ['2IIIIXPPPPPPC', '201250012000', [{ item: { name: 'Kue' }, qty: 1, price: 12_000 }]],
  ['20IIIIIWWWWWC', '210012301250', []],
  ['20IIIIIWWWWWC', '200012300000', []],
  ['', '200012301250', []],
])('with a scale set to %j, the label %s', (layout, digits, found) => {
  expect(lookUpCode(grocery, labelled(digits), layout)).toMatchObject(found);
  if (layout) expect(scaleLayoutOf(scaleFormatOf(layout))).toBe(layout);
});

test('a misread label is nobody’s', () => {
  const misread = labelled('200012301250').replace('125', '725');
  expect(lookUpCode(grocery, misread, '20IIIIIWWWWWC')).toEqual([]);
});

test('a shelf that is edited step by step is the one that would be built whole', () => {
  const code = fc.constantFrom(null, '11', '22', '33');
  const fields = fc.record({
    name: fc.constantFrom('Teh', 'Kopi', 'Teh Manis'),
    barcode: code,
    sku: code,
    price: fc.nat(3),
    favourite: fc.boolean(),
    archived: fc.boolean(),
    categoryId: fc.constantFrom(null, 'drinks', 'food'),
    packs: fc.subarray([{ name: 'dus', unitSize: 12, price: 9, barcode: '33' }]),
  });
  const step = fc.record({ at: fc.nat(6), fields: fc.option(fields), hasBundle: fc.boolean() });
  const seen = (built) => ({
    items: ['Hemat', ...Array(12).keys()].map((id) => built.byId.get(`${id}`)),
    forSale: built.forSale,
    sections: built.sections,
    codes: ['11', '22', '33'].map((each) => new Set(lookUpCode(built, each))),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 8, maxLength: 12 }), (steps) => {
      let products = [];
      let edited = shelfOf([], []);
      steps.forEach(({ at, fields, hasBundle }, serial) => {
        const saved = fields
          ? [product('', { ...fields, id: products[at]?.id ?? `${serial}` })]
          : [];
        products = products.toSpliced(at, 1, ...saved);
        const bundles = hasBundle ? [{ id: 'Hemat', name: 'Hemat', price: serial }] : [];
        const whole = shelfOf(products, bundles);
        edited = serial === 5 ? whole : shelfAfter(edited, products, bundles);
        expect(seen(edited)).toEqual(seen(whole));
      });
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('an edit leaves the other items as they were', () => {
  const products = [product('Teh'), product('Kopi')];
  const before = shelfOf(products, []);
  const after = shelfAfter(before, products.with(1, product('Kopi', { price: 5 })), []);
  expect(after.byId.get('Teh')).toBe(before.byId.get('Teh'));
  expect(after.byId.get('Kopi').price).toBe(5);
});
