import { fireEventAsync, screen } from '@testing-library/react-native';
import { refusalOf } from '@/services/failure';
import { device } from '@/stores/device';
import { submit } from '@/stores/outbox';
import { renderScreen } from '@/testing/render';
import { aProduct, openTestShop } from '@/testing/test-shop';

test('a refused change says why, what waits behind it, and can be discarded', async () => {
  const product = aProduct();
  await openTestShop({ products: [product] });
  await submit('product.save', { id: product.id, price: 11_000 });
  await submit('product.save', { id: product.id, price: 12_000 });
  const { failure } = refusalOf('forbidden');
  const [first, second] = device.outbox.items();
  await device.outbox.noteAttempts([{ ...first!, attempts: 5, refused: true, lastError: failure }]);
  await renderScreen('SyncReview');

  expect(screen.getByText('Needs review')).toBeOnTheScreen();
  expect(screen.getByText(failure.message)).toBeOnTheScreen();
  expect(screen.getByText('It can only be sent after “Product: Kopi Susu”.')).toBeOnTheScreen();

  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Discard' })[0]!);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Discard for good' }));
  expect(await screen.findByText('Discarded')).toBeOnTheScreen();
  expect(device.outbox.items()).toEqual([second]);
});
