import excel from 'exceljs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { checkBooks } from '../books/check';
import { bookkeeper } from '../testing/bookkeeper';
import { groceryList, imported, productsOf, sendList } from '../testing/imports';
import { startServer } from '../testing/server';
import { openShop } from '../testing/shop';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const REPORT = '/reports?from=2026-01-01&to=2026-01-31';
const notesOf = ({ notes }) => notes.map(({ row, code }) => `${row} ${code}`);

async function workbookOf(sheets) {
  const workbook = new excel.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

const UNTIDY = [
  'STOK WARUNG BU SRI',
  '',
  'No; NAMA BARANG ;Kategori;Satuan;Harga Beli (Rp);Harga Jual (Rp);Stok',
  '1;Tepung Café;Dapur;kg;Rp 9.000;Rp11.000,00;12,5',
  ';;;;;;',
  '2;"Pipa 1/2"" ; putih";dapur;;;15rb;1.100',
  '3;=Garam;;;2.000;3.000;-2',
  '4;Cabai;;;;pasar;1',
  ';Total;;;;;1.111,5',
].join('\r\n');

test.each([
  ['UTF-8', Buffer.from(UNTIDY)],
  ['Windows-1252', Buffer.from(UNTIDY, 'latin1')],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${UNTIDY.replace(/;(?! putih)/g, '\t')}`, 'utf16le')],
])(
  'an untidy list in %s is read whole, earns nothing, and changes nothing the second time',
  async (_, file) => {
    const owner = await openShop(server);
    const preview = await imported(owner, file, {});
    expect(await productsOf(owner)).toEqual([]);

    const result = await imported(owner, file);
    expect(result).toEqual(preview);
    expect(result).toMatchObject({
      created: 3,
      skipped: 1,
      withoutCost: 1,
      columns: { name: 'NAMA BARANG' },
    });
    expect(notesOf(result)).toEqual(['7 stock_below_zero', '8 not_a_number']);
    const products = await productsOf(owner);
    expect(products).toMatchObject([
      { name: '=Garam', price: 3000, stockQty: 0, categoryId: null },
      { name: 'Pipa 1/2" ; putih', price: 15_000, purchaseCost: 0, stockQty: 1100 },
      {
        name: 'Tepung Café',
        unit: 'kg',
        price: 11_000,
        stockQty: 12.5,
        categoryId: products[1].categoryId,
      },
    ]);
    expect(await owner.get(REPORT)).toMatchObject({ stockValuation: 112_500, profit: 0 });

    await bookkeeper(owner).sell([[products[2], 1]]);
    const sold = await productsOf(owner);
    expect(await imported(owner, file)).toMatchObject({ created: 0, updated: 0, unchanged: 3 });
    expect(await productsOf(owner)).toEqual(sold);
    expect(await checkBooks(server.database, owner.business.id)).toEqual([]);
  },
);

test.each([
  [
    'Loyverse',
    'Handle,SKU,Name,Option 1 value,Option 2 value,Cost,Track stock,Price [Toko],In stock [Toko]\ntopi,1,Topi,M,Biru,7000.00,Y,9000.00,36.000\ntopi,2,,L,Biru,7000.00,,variable,',
    [
      { name: 'Topi L Biru', openPrice: true, trackStock: true },
      { name: 'Topi M Biru', price: 9000, stockQty: 36 },
    ],
  ],
  [
    'Moka',
    'Internal ID Variant (Do Not Edit),Category,SKU,Items Name (Do Not Edit),Variant name,Basic - Price,Track Stock,In Stock\n71,Kopi,,Latte,Large,28000,No,0',
    [{ name: 'Latte Large', price: 28_000, trackStock: false }],
  ],
  [
    'Kasir Pintar',
    'kode_barang_edit,nama_barang_edit,harga_jual_edit,harga_beli_edit,stok_edit\n0089686010947,Mi Goreng,3500,2800,40',
    [{ name: 'Mi Goreng', sku: '0089686010947', price: 3500, avgCost: 2800, stockQty: 40 }],
  ],
])("%s's export is understood", async (_, file, products) => {
  const owner = await openShop(server);
  expect(notesOf(await imported(owner, file))).toEqual([]);
  expect(await productsOf(owner)).toMatchObject(products);
});

test("a workbook's list is found on a later sheet, with its codes and fractions whole", async () => {
  const owner = await openShop(server);
  const file = await workbookOf({
    Baca: [['Isi lembar berikutnya']],
    Daftar: [
      [],
      ['barcode', 'produk', 'modal', 'jual', 'stok'],
      [8991234567895, 'Permen', 166.67, '1.000', 300],
      [],
      ['8.99E+12', 'Roti', null, 4000.4],
      [null, 'Susu', null, 12.5],
    ],
  });
  expect(notesOf(await imported(owner, file))).toEqual([
    '5 price_rounded',
    '5 code_ruined',
    '6 too_many_decimals',
  ]);
  expect(await productsOf(owner)).toMatchObject([
    { barcode: '8991234567895', price: 1000, purchaseCost: 16_667, perQty: 100 },
    { barcode: null, price: 4000 },
  ]);
  expect((await owner.get(REPORT)).stockValuation).toBe(50_001);
});

test.each([
  ['IDR', 'Name;Price;Stock\nRice;9000;1.250', { stockQty: 1.25 }, { stockQty: 1250 }],
  [
    'IDR',
    'Name;Price;Stock\nRice;9.000;1.250\nSalt;2.000;0.5',
    { stockQty: 1.25 },
    { stockQty: 1250 },
  ],
  ['USD', 'Name;Price\nRice;1.250', { price: 125 }, { price: 125_000 }],
])('in %s, %j asks for the decimal mark', async (currency, file, withDot, withComma) => {
  const owner = await openShop(server, { currency });
  expect((await sendList(owner, file)).body.error).toMatchObject({
    code: 'decimal_mark_needed',
    values: { row: '2', text: '1.250' },
  });
  expect((await imported(owner, file, { decimalMark: '.' })).sample[0]).toMatchObject(withDot);
  expect((await imported(owner, file, { decimalMark: ',' })).sample[0]).toMatchObject(withComma);
});

test("a unit written after a figure is the row's, unless the row has another", async () => {
  const file = 'Nama;Satuan;Harga;Stok\nBeras;;14.000/kg;2,5 Kg\nMi;pcs;3.500;4 dus';
  const result = await imported(await openShop(server), file, {});
  expect(result.sample).toMatchObject([
    { price: 14_000, stockQty: 2.5, unit: 'Kg' },
    { stockQty: null },
  ]);
  expect(notesOf(result)).toEqual(['3 cell_left_out']);
});

test('unknown headings are offered, and the chosen ones are read', async () => {
  const owner = await openShop(server);
  const file = 'Daftar\nDagangan,Bandrol,Stok\nTeh,4000,9';
  const { error } = (await sendList(owner, file)).body;
  expect(JSON.parse(error.values.headings)).toEqual(['Dagangan', 'Bandrol', 'Stok']);
  const columns = JSON.stringify({ name: 'dagangan', price: 'Bandrol', stockQty: null });
  await imported(owner, file, { apply: 'true', columns });
  expect(await productsOf(owner)).toMatchObject([{ name: 'Teh', price: 4000, stockQty: 0 }]);
});

test('twins are all imported, each once, and a row that a rule refuses is named', async () => {
  const owner = await openShop(server);
  const tiers = [{ minQty: 5, unitPrice: 900 }];
  await bookkeeper(owner).product({ name: 'Lilin', sku: 'L1', price: 1000, tiers });
  const file =
    'SKU,Name,Barcode,Price\n,Teh,111,3000\n,Teh,111,5000\n,Kopi,111,0\nl1,Lilin,,800\n,Gula,,1,500';
  const result = await imported(owner, file);
  expect(notesOf(result)).toEqual([
    '3 name_shared',
    '3 barcode_shared',
    '4 price_is_zero',
    '4 barcode_shared',
    '5 tier_price_not_lower',
    '6 row_too_wide',
  ]);
  expect(result).toMatchObject({ created: 3, skipped: 2 });
  const [heading, ...rows] = file.split('\n');
  expect(await imported(owner, [heading, ...rows.reverse()].join('\n'))).toMatchObject({
    created: 0,
    updated: 0,
  });
});

test.each(['en', 'id'])(
  'the catalogue in %s comes back unchanged, but for its edits',
  async (language) => {
    const owner = await openShop(server);
    const books = bookkeeper(owner);
    await imported(owner, groceryList(30));
    const ice = await books.product({ name: '=Es', purchaseCost: 1000, perQty: 3, barcode: '007' });
    await books.product({ name: 'Total', openPrice: true });
    await books.product({ name: 'Es  teh', perQty: 4, recipe: [{ ingredientId: ice.id, qty: 1 }] });
    const [unpriced] = await productsOf(owner).then((all) => all.filter(({ sku }) => sku === 'B0'));
    await books.sell([[unpriced, 1]]);
    const { bytes } = await owner.request('GET', `/exports/products.xlsx?language=${language}`);
    const again = await imported(owner, bytes);
    expect(again).toMatchObject({ created: 0, updated: 0, unchanged: 33, notes: [] });
    expect(Object.keys(again.columns)).toHaveLength(12);

    const workbook = await new excel.Workbook().xlsx.load(bytes);
    workbook.worksheets[0].eachRow((row) => {
      if (row.getCell(1).value === '=Es')
        [row.getCell(1).value, row.getCell(2).value] = ['Es batu', 700];
      if (row.getCell(1).value === unpriced.name) row.getCell(3).value = 800;
    });
    expect(await imported(owner, Buffer.from(await workbook.xlsx.writeBuffer()))).toMatchObject({
      created: 0,
      updated: 2,
    });
    expect(await productsOf(owner)).toContainEqual(
      expect.objectContaining({ id: ice.id, name: 'Es batu', price: 700, perQty: 3 }),
    );
    expect((await owner.get(REPORT)).cogs).toBe(800);
  },
);
