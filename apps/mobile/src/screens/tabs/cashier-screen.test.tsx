import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { saleOfBill } from '@cashier/core';
import { addToCart, clearCart, currentBill, holdCart, setDiscount } from '@/stores/cart';
import { newId, recordSale, submit } from '@/stores/outbox';
import { records } from '@/stores/records';
import { currentShelf } from '@/stores/shelf';
import { renderScreen } from '@/testing/render';
import { aProduct, openTestShop } from '@/testing/test-shop';
import { press, type } from '@/testing/user';

const teh = aProduct({ name: 'Teh', price: 10_000, stockQty: 1, barcode: '041234567891' });

async function openTill(shop = {}) {
  await openTestShop({ products: [teh], ...shop });
  clearCart();
  await renderScreen('Cashier');
}

async function enterCode(code: string) {
  await fireEventAsync(screen.getByLabelText('Name, SKU or barcode'), 'submitEditing', {
    nativeEvent: { text: code },
  });
}

const total = () => screen.getByTestId('cart-total');

test('a cashier sells in three taps, and going below zero only warns', async () => {
  await openTill({ role: 'cashier', products: [{ ...teh, stockQty: 0 }] });
  await press(/^Teh, Rp10,000, Out of stock/);
  expect(screen.getByText('1 item · short of stock')).toBeOnTheScreen();
  await press('Pay');
  await press('Confirm');

  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Void' })).toBeNull();
  expect(records.sales.list()).toMatchObject([{ total: 10_000, tendered: 10_000, change: 0 }]);
  expect(records.products.get(teh.id)).toMatchObject({ stockQty: -1 });
});

test('an owner who sells without a shift is not asked again at the next sale', async () => {
  await openTill({ business: { useShifts: true } });
  for (const name of [/^Teh/, 'Pay', 'Sell without a shift', 'Back', 'Pay']) await press(name);
  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
});

test('a failed write says so and keeps the cart, which can then be paid once', async () => {
  await openTill();
  await press(/^Teh/);
  await press('Pay');
  const write = jest.mocked(AsyncStorage.setItem);
  const working = write.getMockImplementation();
  write.mockRejectedValue(new Error('database or disk is full'));
  await press('Confirm');

  expect(await screen.findByText(/could not be saved on the device/)).toBeOnTheScreen();
  expect(screen.queryByTestId('receipt')).toBeNull();
  expect(records.sales.list()).toEqual([]);
  expect(currentBill().total).toBe(10_000);

  write.mockImplementation(working);
  await press('Confirm');
  expect(await screen.findByTestId('receipt')).toBeOnTheScreen();
  expect(records.sales.list()).toHaveLength(1);
  expect(currentBill().lines).toEqual([]);
});

test('going back from a payment that is partly entered asks first', async () => {
  await openTill();
  await press(/^Teh/);
  await press('Pay');
  await press('Split the payment');
  await type('This part', '4000');
  await press('Add this part');
  await press('Back');
  expect(await screen.findByText(/^Rp4,000 is entered as paid/)).toBeOnTheScreen();
  await press('Carry on paying');
  expect(screen.getByTestId('paid-part')).toBeOnTheScreen();

  await press('Back');
  await press('Drop and go back');
  await waitFor(() => expect(screen.queryByTestId('paid-part')).toBeNull());
  expect(total()).toHaveTextContent('Rp10,000');
});

test('a new price that arrives during payment does not change what is paid', async () => {
  await openTill();
  await press(/^Teh/);
  await press('Pay');
  await act(() => submit('product.save', { id: teh.id, price: 12_000 }));
  await press('Confirm');
  await screen.findByTestId('receipt');
  expect(records.sales.list()).toMatchObject([{ total: 10_000 }]);
});

test('a tax that has changed since the cart was rung up is told before it is paid', async () => {
  await openTill();
  await press(/^Teh/);
  await act(() => submit('business.update', { taxRatePct: 10 }));
  await press(/^Teh/);
  await press('Pay');
  expect(screen.getByText(/10% tax, not 0% tax. The new total is Rp22,000/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Keep the earlier prices' })).toBeNull();

  await press('Use the new prices');
  await press('Confirm');
  await screen.findByTestId('receipt');
  expect(records.sales.list()).toMatchObject([{ total: 22_000 }]);
});

test('a cart that was paid just before the app closed is not offered again', async () => {
  await openTestShop({ products: [teh] });
  addToCart({ itemId: teh.id }, 1);
  const bill = currentBill();
  await recordSale(saleOfBill(bill, { rest: { method: 'card' } }, newId));
  await renderScreen('Cashier');
  await waitFor(() => expect(total()).toHaveTextContent('Rp0'));
});

test('the first sale of a bundle does not build the shelf again, and a new price does', async () => {
  await openTestShop({ products: [teh] });
  clearCart();
  const id = newId();
  const items = [{ productId: teh.id, qty: 2 }];
  await submit('bundle.save', { id, name: 'Dua teh', price: 18_000, items });
  addToCart({ itemId: id }, 1);
  const shelf = currentShelf();
  await recordSale(saleOfBill(currentBill(), { rest: { method: 'card' } }, newId));
  expect(records.bundles.get(id).wasSold).toBe(true);
  expect(currentShelf()).toBe(shelf);

  await submit('bundle.save', { id, price: 17_000 });
  expect(currentShelf().byId.get(id).price).toBe(17_000);
});

test('a code that two products share asks which', async () => {
  const kopi = aProduct({ name: 'Kopi', price: 15_000, barcode: '0041234567891' });
  await openTill({ products: [teh, kopi] });
  await enterCode('0041234567891');
  expect(screen.getByText(/Which is it/)).toBeOnTheScreen();
  expect(currentBill().lines).toEqual([]);
  await fireEventAsync.press(screen.getAllByText('Kopi').at(-1));
  expect(total()).toHaveTextContent('Rp15,000');
});

test('a code scanned after the words of a search is added', async () => {
  await openTill();
  await enterCode('kopi041234567891');
  expect(total()).toHaveTextContent('Rp10,000');
});

test.each([
  ['owner', 1],
  ['cashier', 0],
])('an unknown code says so, and the %s has %d offer to add it', async (role, offers) => {
  await openTill({ role });
  await enterCode('8990000000001');
  expect(screen.getByText('No product has the code 8990000000001')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: 'Add a product' })).toHaveLength(offers);
});

test('the cart refuses a discount above the subtotal and a total past the limit', async () => {
  await openTill({ products: [{ ...teh, price: 100_000 }] });
  await press(/^Teh/);
  await press(/^Cart:/);
  await press('Discount');
  await type('Amount off', '100,001');
  await press('Apply');
  expect(await screen.findByText('The discount is more than the subtotal.')).toBeOnTheScreen();
  await press('Cancel');

  await press(/^Quantity of Teh/);
  await type('Quantity', '999999999');
  await press('Save');
  await waitFor(() => expect(screen.getByLabelText('Quantity')).toHaveProp('aria-invalid', true));
  expect(currentBill().total).toBe(100_000);
});

test('taking up a held cart holds the one in hand', async () => {
  await openTill();
  await press(/^Teh/);
  await press(/^Cart:/);
  await press('Hold');
  await type('Name', ' Table 2 ');
  await press('Hold cart');
  await press(/^Teh/);
  await press(/^Teh/);
  await press('1 held cart');
  await press(/^Table 2/);
  expect(total()).toHaveTextContent('Rp10,000');

  await press('1 held cart');
  await press(/^No name/);
  expect(total()).toHaveTextContent('Rp20,000');
});

test('codes that a phone runs together in the search field are each added once', async () => {
  const kopi = aProduct({ name: 'Kopi', price: 15_000, sku: 'K1' });
  await openTill({ products: [teh, kopi] });
  for (const text of ['K1', 'K1041234567891', 'K1041234567891K1', 'K1']) await enterCode(text);
  expect(total()).toHaveTextContent('Rp55,000');
});

test('a scan into a phone’s field is one more item, and not a quantity or cash', async () => {
  async function scanInto(label: string) {
    const nativeEvent = { text: '1041234567891' };
    await fireEventAsync(await screen.findByLabelText(label), 'submitEditing', { nativeEvent });
  }
  await openTill();
  await press(/^Teh/);
  await press('Pay');
  await scanInto('Cash received');
  expect(screen.queryByLabelText('Cash received')).toBeNull();
  await press(/^Cart:/);
  await press(/^Quantity of Teh/);
  await scanInto('Quantity');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
  expect(currentBill().total).toBe(30_000);
});

test('a held cart whose price has changed says so, and can keep the earlier one', async () => {
  await openTill();
  await press(/^Teh/);
  await act(() => holdCart('Table 9'));
  await act(() => submit('product.save', { id: teh.id, price: 12_000 }));
  await press(/held cart/);
  await press(/^Table 9/);
  expect(screen.getByText('was Rp10,000')).toBeOnTheScreen();
  await press('Close');
  await press('Pay');
  await press('Keep the earlier prices');
  expect(await screen.findByTestId('total-due')).toHaveTextContent(/Rp10,000/);
});

test('a discount goes with the line that it was given on, and the till says so', async () => {
  await openTill({ products: [teh, aProduct({ name: 'Kue', price: 2000 })] });
  await press(/^Teh/);
  await press(/^Kue/);
  await act(() => setDiscount({ kind: 'amount', amount: 10_000 }));
  await press(/^Cart:/);
  await press('Remove Teh');
  expect(screen.getByText(/The discount was taken off/)).toBeOnTheScreen();
  expect(currentBill().total).toBe(2000);
});
