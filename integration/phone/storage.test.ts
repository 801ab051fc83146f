import { beforeEach, expect, test, vi } from 'vitest';
import { openValueFiles } from '@/services/platform/phone-storage/files';
import { rows } from '@/services/platform/phone-storage/rows';
import { rowsWithFiles } from '@/services/platform/phone-storage/rows-with-files';
import { storageOver } from '@/services/platform/phone-storage/storage-over';
import { database } from '@/testing/android-database';
import { disk } from '@/testing/file-system';
import { Phone } from '../sync/support/phone';
import { idsOf, salesInBooks, shopWithPhone } from '../sync/support/shop';

vi.mock('expo-file-system', () => import('@/testing/file-system'));
vi.mock('@react-native-async-storage/async-storage', () => import('@/testing/android-database'));

const open = () => storageOver(rowsWithFiles(rows, openValueFiles));
const LONG = '茶'.repeat(800_000);

beforeEach(() => {
  database.rows.clear();
  database.isOpen = true;
  disk.files.clear();
  disk.failsAt = undefined;
});

async function androidTill() {
  const shop = await shopWithPhone('cashier');
  const phone = await new Phone(shop.server, { open } as never).restart();
  await phone.signIn(shop.user);
  phone.network.offline = true;
  return { ...shop, phone };
}

test('unsent sales outlive the database, need no sign-in, and their numbers go on', async () => {
  const { phone, owner, tea } = await androidTill();
  const sales = [await phone.sell(tea), await phone.sell(tea)];
  database.rows.clear();
  await phone.restart();
  phone.network.heal();
  await phone.sync();
  sales.push(await phone.sell(tea));
  await phone.sync();

  expect(idsOf(await salesInBooks(owner))).toEqual(idsOf(sales));
  expect(sales[2]!.number).toBe(sales[0]!.number.replace(/1$/, '3'));
  database.rows.clear();
  expect((await phone.restart()).unsent).toEqual([]);
});

test('a sale with no copy, from a full disk or an older version, gets one at the next start', async () => {
  const { phone, tea } = await androidTill();
  disk.files.clear();
  disk.failsAt = 'write';
  const sale = await phone.sell(tea);
  disk.failsAt = undefined;
  await phone.restart();
  database.rows.clear();

  expect(idsOf((await phone.restart()).unsent)).toEqual([sale.id]);
});

test('no row that cannot be read stops the start, or hides its neighbours', async () => {
  const { phone, tea } = await androidTill();
  const sale = await phone.sell(tea);
  await open().write([['value/device/carts', '{}']]);
  for (const key of ['value/costs/a/reports', 'cache/rows/products/9', `outbox/${sale.id}`]) {
    database.rows.set(key, LONG);
  }
  await phone.restart();

  expect([phone.session.phase, idsOf(phone.unsent)]).toEqual(['ready', [sale.id]]);
  expect(await open().entries('value/')).toContainEqual(['value/device/carts', '{}']);
});

test('a database that does not open is not taken for an empty one', async () => {
  database.isOpen = false;
  await expect(open().get('value/device/carts')).rejects.toThrow('Database Error');
});

test('a value of any length is read back as it grows, shrinks and goes', async () => {
  const storage = open();
  for (const value of ['{}', LONG, `${LONG}!`, '[]', LONG, null]) {
    await storage.write([['value/a.b/c', value]]);
    expect(await open().entries('value/')).toEqual(value ? [['value/a.b/c', value]] : []);
  }
  expect(disk.files.size).toBe(0);
});

test.each([
  ['write', LONG],
  ['move', `${LONG}!`],
] as const)('a long value is whole after a crash in its %s', async (step, left) => {
  await open().write([['long', LONG]]);
  disk.failsAt = step;
  await expect(open().write([['long', `${LONG}!`]])).rejects.toThrow();
  disk.failsAt = undefined;

  expect(await open().entries('')).toEqual([['long', left]]);
});
