import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { newId, submit } from '@/stores/outbox';
import { renderScreen } from '@/testing/render';
import { aProduct, openTestShop } from '@/testing/test-shop';

test('stock, purchases and debts show once the shop has a use for them', async () => {
  await openTestShop({ products: [aProduct({ name: 'Potong rambut', trackStock: false })] });
  await renderScreen('More');
  expect(await screen.findByText('Expenses')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Stock|Purchases|Debts)$/)).toBeNull();

  await act(() => submit('product.save', { id: newId(), name: 'Pomade', price: 50_000 }));
  await act(() => submit('contact.save', { id: newId(), name: 'Budi', kind: 'customer' }));
  expect(screen.getAllByText(/^(Stock|Purchases|Debts)$/)).toHaveLength(3);
});

test('an owner who works alone meets no PINs, and one row for the rare account settings', async () => {
  await openTestShop();
  await renderScreen('Settings');
  const fold = await screen.findByRole('button', { name: /Password and devices/ });
  const rare = /^(Change password|New recovery code|Devices)$/;
  expect(screen.queryByText(/^(My PIN|Approvals)$/)).toBeNull();
  expect(screen.queryByText(rare)).toBeNull();
  await fireEventAsync.press(fold);
  expect(screen.getAllByText(rare)).toHaveLength(3);
});
