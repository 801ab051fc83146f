import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { openTestShop } from '@/testing/test-shop';
import { createPersistedStore } from './persisted';

const counter = (name: string, scope: 'device' | 'member', costs?: 'dropped') =>
  createPersistedStore({
    name,
    scope,
    costs,
    schema: z.object({ count: z.number() }),
    initial: { count: 0 },
  });

test("a change of user keeps the device's values, and neither the member's nor any cost", async () => {
  const stores = [
    counter('a', 'device'),
    counter('b', 'member'),
    counter('c', 'device', 'dropped'),
  ];
  await openTestShop();
  for (const store of stores) store.setState({ count: 7 });
  await Promise.all(stores.map((store) => store.saved()));
  await openTestShop({ role: 'cashier' });

  expect(stores.map((store) => store.getState().count)).toEqual([7, 0, 0]);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('costs'))).toEqual([]);
});

test('a save that fails is reported, and the value stays on screen', async () => {
  const store = counter('d', 'device');
  await openTestShop();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  store.setState({ count: 1 });

  await expect(store.saved()).rejects.toMatchObject({ code: 'storage_full' });
  expect(store.getState().count).toBe(1);
});

test('going back to the value that was loaded is saved too', async () => {
  const store = counter('e', 'device');
  const initial = store.getState();
  await openTestShop();
  store.setState({ count: 1 });
  store.setState(initial, true);
  await store.saved();

  expect(counter('e', 'device').getState()).toEqual({ count: 0 });
});
