import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { device } from '@/stores/device';
import { submit } from '@/stores/outbox';
import { renderScreen } from '@/testing/render';
import { aProduct, openTestShop } from '@/testing/test-shop';
import { press, type } from '@/testing/user';

jest.mock('expo-image-picker');

const button = (name: string | RegExp) => screen.queryByRole('button', { name });
const unsent = () => device.outbox.unsent().map(({ kind, payload }) => [kind, payload]);

test('Products finds by barcode, and lists archived products apart', async () => {
  const products = [
    aProduct({ name: 'Teh Botol', barcode: '041234567891' }),
    aProduct({ name: 'Kopi Susu' }),
    aProduct({ name: 'Es Campur', archived: true }),
  ];
  const listed = () => products.map(({ name }) => name).filter((name) => screen.queryByText(name));
  await openTestShop({ products });
  await renderScreen('Products');
  expect(listed()).toEqual(['Teh Botol', 'Kopi Susu']);
  await press('Archived');
  expect(listed()).toEqual(['Es Campur']);
  await press('All');
  await type('Search name, SKU or barcode', '0041234567891');
  expect(listed()).toEqual(['Teh Botol']);
});

test.each([
  ['cashier', [], false],
  ['manager', ['Stock in', 'Adjust', 'History'], true],
  ['owner', ['Stock in', 'Adjust', 'History', 'Edit product', 'Delete product'], true],
] as const)(
  'a product shows the %s what that role may see and do',
  async (role, actions, costs) => {
    const product = aProduct();
    await openTestShop({ role, products: [product] });
    await renderScreen('ProductDetail', { productId: product.id });
    expect(screen.getByText('10 pcs')).toBeTruthy();
    const all = ['Stock in', 'Adjust', 'History', 'Edit product', 'Delete product'];
    expect(all.filter(button)).toEqual(actions);
    expect(screen.queryAllByText(/cost|value|profit/i).length > 0).toBe(costs);
  },
);

test('the form spells out a change of unit after a move, and asks before it counts stock to zero', async () => {
  const product = aProduct();
  await openTestShop({ products: [product] });
  await renderScreen('ProductForm', { productId: product.id });
  await type('Unit', 'kg');
  expect(screen.getByText(/Stock: 10 pcs → 10 kg/)).toBeTruthy();
  await type('Unit', 'pcs');
  await press('Track stock', 'switch');
  expect(await screen.findByText(/10 pcs, worth Rp60,000, will be counted to zero/)).toBeTruthy();
  await press('Stop tracking');
  expect(unsent()).toEqual([]);
  await press('Save');
  await waitFor(() =>
    expect(unsent()).toEqual([['product.save', { id: product.id, trackStock: false }]]),
  );
});

test('an ingredient is saved without a price, and a refused camera says what to do', async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as any);
  await openTestShop();
  await renderScreen('ProductForm');
  await press('Take a photo');
  expect(await screen.findByText(/Allow it in the device’s settings/)).toBeTruthy();
  await type('Product name', 'Gula');
  await press('Sold at the till', 'switch');
  await press('Save');
  await waitFor(() =>
    expect(unsent()).toMatchObject([['product.save', { name: 'Gula', price: 0, sellable: false }]]),
  );
});

test.each([
  ['is saved as free', false, ['product.save', 'check.mark']],
  ['stays in doubt if its cost is unknown', true, ['product.save']],
])("a salon's new service %s", async (_, isUnknown, kinds) => {
  await openTestShop({ business: { type: 'salon' } });
  await renderScreen('ProductForm');
  await type('Product name', 'Potong rambut');
  await type('Selling price', '25000');
  await press('Track stock', 'switch');
  if (isUnknown) await press('It does have a cost');
  await press('Save');
  await screen.findByText(/Potong rambut.*saved/);
  expect(unsent().map(([kind]) => kind)).toEqual(kinds);
});

test("a salon's service that turns out to be goods is no longer free", async () => {
  const product = aProduct({ trackStock: false, purchaseCost: 0, avgCost: 0, hasMoves: false });
  await openTestShop({ business: { type: 'salon' }, products: [product] });
  await renderScreen('ProductForm', { productId: product.id });
  await press('Track stock', 'switch');
  await press('Save');
  await waitFor(() => expect(unsent()[1]).toMatchObject(['check.mark', { mark: null }]));
});

test('figures too large to work out leave the forms standing', async () => {
  const flour = aProduct({ name: 'Tepung', avgCost: 1e13 });
  const bread = aProduct({ recipe: [{ ingredientId: flour.id, qty: 1 }], trackStock: false });
  await openTestShop({ products: [flour, bread] });
  await renderScreen('ProductForm', { productId: bread.id });
  expect(screen.getByTestId('production-cost')).toBeTruthy();
  await type('Quantity of Tepung', '1000000000');
  // A cost stops at its ceiling, so that none can refuse a sale.
  expect(screen.getByTestId('production-cost')).toHaveTextContent(/Rp1,000,000,000,000,000$/);
  expect(button('Save')).toBeTruthy();
});

test('a delivery at under half the average is queried first', async () => {
  const product = aProduct();
  await openTestShop({ role: 'manager', products: [product] });
  await renderScreen('StockIn', { productId: product.id });
  await type('Quantity received', '10');
  await type('Unit cost', '600');
  expect(screen.getByText('Rp3,300')).toBeTruthy();
  await press('Save');
  await screen.findByText(/less than half the usual cost of Rp6,000/);
  await press('Yes, save it');
  await waitFor(() => expect(unsent()).toMatchObject([['stock.in', { qty: 10, unitCost: 600 }]]));
});

test('Stock flags its levels, and offline a history lists what is unsent', async () => {
  const flour = aProduct({ name: 'Tepung', unit: 'kg', stockQty: 1 });
  const bread = aProduct({ name: 'Roti', recipe: [{ ingredientId: flour.id, qty: 0.25 }] });
  await openTestShop({ products: [flour, bread] });
  await submit('stock.produce', { id: bread.id, productId: bread.id, qty: 8 });
  await renderScreen('Stock');
  await press('Below zero 1');
  expect(screen.queryByText('Roti')).toBeNull();
  await press(/Tepung/);
  expect(await screen.findByText('Used in a batch')).toBeTruthy();
  expect(screen.getByText(/^.2 kg$/)).toBeTruthy();

  await press(/Used in a batch/);
  expect(button('Correct')).toBeTruthy();
  await press('Cancel this entry');
  await type('Reason', 'Wrong product');
  await press('Cancel entry');
  await waitFor(() => expect(screen.getByTestId('stock-on-hand')).toHaveTextContent('1 kg'));
});

test.each([
  ['cashier', false],
  ['manager', true],
] as const)('Bundles shows the %s a cost: %s', async (role, seesCost) => {
  const product = aProduct();
  const { id, businessId } = aProduct();
  const items = [{ productId: product.id, qty: 2 }];
  const bundle: any = {
    id,
    businessId,
    name: 'Berdua',
    price: 16_000,
    photoKey: null,
    archived: false,
    items,
  };
  await openTestShop({ role, products: [product], bundles: [bundle] });
  await renderScreen('Bundles');
  expect(screen.getByText('2 × Kopi Susu')).toBeTruthy();
  expect(screen.queryAllByText(/^Cost|margin$/).map((text) => text.props.children)).toEqual(
    seesCost ? ['25% margin', 'Cost Rp12,000'] : [],
  );
  expect(button('Add bundle')).toBeNull();
});
