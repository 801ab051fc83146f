import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { App } from '@/app';
import { addToCart, currentBill, payBill } from '@/stores/cart';
import { device } from '@/stores/device';
import { aProduct, openTestShop } from '@/testing/test-shop';

jest.mock('@/screens/tabs/more-screen', () => ({
  MoreScreen: () => {
    throw new Error('A broken screen');
  },
}));
jest.mock('@/hooks/ui/use-app-fonts', () => ({ useAppFonts: () => true }));

test('a crash shows a screen that recovers, with the cart and the outbox as they were', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const product = aProduct({ price: 7000 });
  await openTestShop({ products: [product] });
  addToCart({ itemId: product.id }, 1);
  const sale = await payBill(currentBill(), { rest: { method: 'cash' }, cash: 7000 as any });
  await renderAsync(<App />);
  await act(async () => [1, 2, 3].forEach(() => addToCart({ itemId: product.id }, 1)));

  await userEvent.press(await screen.findByRole('tab', { name: 'More' }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Back to the shop' }));
  await userEvent.press(await screen.findByRole('tab', { name: 'Cashier' }));
  expect(screen.getAllByText(/Rp21,000/)[0]).toBeOnTheScreen();
  expect(device.outbox.unsent()).toMatchObject([{ kind: 'sale.create', id: sale.id }]);
});
