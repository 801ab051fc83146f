import { act, screen } from '@testing-library/react-native';
import { device } from '@/stores/device';
import { queryClient } from '@/stores/queries';
import { api } from '@/stores/session';
import { renderScreen } from '@/testing/render';
import { aProduct, openTestShop } from '@/testing/test-shop';
import { press } from '@/testing/user';

const send = () => act(() => device.outbox.remove(device.outbox.items().map(({ id }) => id)));
const readAgain = () => act(() => queryClient.refetchQueries({ type: 'active' }));

afterEach(() => jest.restoreAllMocks());

test('an undone mark holds over an older answer, and gives way to a later mark from elsewhere', async () => {
  const water = aProduct({ name: 'Air', purchaseCost: 0, avgCost: 0, trackStock: false });
  await openTestShop({ products: [water] });
  const marked = { groups: [], freeItemIds: [water.id] };
  const summary = jest.spyOn(api, 'checkSummary').mockResolvedValue(marked);
  jest.spyOn(api, 'checks').mockResolvedValue({ items: [], next: null });
  await renderScreen('FillCosts');
  await press('Undo: Air');
  await readAgain();
  await send();

  summary.mockRejectedValue(new Error('No answer'));
  await screen.unmountAsync();
  await renderScreen('FillCosts');
  expect(await screen.findByRole('button', { name: 'It is truly free: Air' })).toBeOnTheScreen();

  summary.mockResolvedValue(marked);
  await readAgain();
  expect(await screen.findByRole('button', { name: 'Undo: Air' })).toBeOnTheScreen();
});
