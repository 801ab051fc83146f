import { act, screen } from '@testing-library/react-native';
import { newId, submit } from '@/stores/outbox';
import { renderScreen } from '@/testing/render';
import { aProduct, openTestShop } from '@/testing/test-shop';

test('purchases and debts show once the shop has a use for them', async () => {
  await openTestShop({ products: [aProduct({ name: 'Potong rambut', trackStock: false })] });
  await renderScreen('More');
  expect(await screen.findByText('Expenses')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Purchases|Debts)$/)).toBeNull();

  await act(() => submit('product.save', { id: newId(), name: 'Pomade', price: 50_000 }));
  await act(() => submit('contact.save', { id: newId(), name: 'Budi', kind: 'customer' }));
  expect(screen.getAllByText(/^(Purchases|Debts)$/)).toHaveLength(2);
});
