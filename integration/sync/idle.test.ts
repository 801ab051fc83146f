import { expect, test, vi } from 'vitest';
import { createDevice } from '@/services/device';
import { cartOf } from './support/phone';
import { salesInBooks, shopWithPhone } from './support/shop';

test("an idle poll does not list the store's keys", async () => {
  const { phone } = await shopWithPhone('cashier');
  await phone.sync();
  const listing = vi.spyOn(phone.disk, 'keys');
  await phone.tick();

  expect(listing).not.toHaveBeenCalled();
});

test('a sale whose tab closed before it told the others is still found and sent', async () => {
  const { owner, phone, tea } = await shopWithPhone('cashier');
  const tab = await phone.openTab();
  let stored: readonly [string, string | null] | undefined;
  phone.disk.beforeWrite = (write) => {
    if (write[0].startsWith('outbox/')) [stored] = [write, tab.kill()];
  };
  await tab.sell(tea).catch(() => undefined);
  phone.disk.beforeWrite = undefined;
  await phone.tick();
  phone.disk.values.set(stored![0], stored![1]!);
  await phone.tick();

  expect(await salesInBooks(owner)).toHaveLength(1);
});

test('the first sale does not wait for the history, unless its cart may have been paid', async () => {
  const { phone, tea } = await shopWithPhone('cashier');
  const paid = cartOf(tea);
  const sale = await phone.app.recordSale(paid);
  await phone.sync();
  phone.kill();
  const storage = phone.disk.open(() => true);
  let letHistoryLoad = () => {};
  const history = new Promise<void>((resolve) => (letHistoryLoad = resolve));
  const get = async (key: string) => {
    if (key.startsWith('cache/rows/sales')) await history;
    return storage.get(key);
  };

  const app = createDevice({ ...phone.app.ports, storage: { ...storage, get } });
  await app.open();
  void app.historyLoaded();

  expect((await app.recordSale(cartOf(tea))).number).toMatch(/-0002$/);
  const again = app.recordSale(paid);
  letHistoryLoad();
  expect(await again).toMatchObject({ number: sale.number, status: 'completed' });
});
