import { randomUUID } from 'node:crypto';
import { TABLE_NAMES } from '@cashier/core';
import { expect, test } from 'vitest';
import { emptyRows } from '@/services/records/tables';
import { STORED_TILLS } from '@/services/sales/tills';
import { itemsLostByServer } from '@/services/sync/requeue';
import { checkBooks } from '../../apps/server/src/books/check';
import type { Target } from '../../apps/server/src/testing/client';
import { answersOf, factsOf } from '../../apps/server/src/testing/stored-books';
import {
  STORED_ANSWERS,
  STORED_SHOP,
  storedClient,
  storedServer,
} from '../../apps/server/src/testing/stored-shop';
import tablet from './fixtures/shop-device-0.1.0.json';
import { Phone } from './support/phone';
import { HOUR, idsOf } from './support/shop';

// The stored shop's tablet. Its owner is signed in, and a cashier and a manager have left items.
const { owner, manager } = STORED_SHOP.accounts;
const storedUnder = (prefix: string): any[] =>
  Object.entries(tablet.store).flatMap(([key, { data }]) => (key.startsWith(prefix) ? data : []));
const UNSENT = storedUnder('outbox/').length;

async function storedTablet() {
  const server = await storedServer();
  server.advance(HOUR);
  const phone = new Phone(server);
  for (const [key, value] of Object.entries(tablet.store)) {
    phone.disk.values.set(key, JSON.stringify(value));
  }
  for (const [key, value] of Object.entries(tablet.secrets)) {
    phone.tokens.set(key, JSON.stringify(value));
  }
  for (const [name, bytes] of Object.entries(tablet.photos)) {
    phone.photos.set(name, new Uint8Array(Buffer.from(bytes, 'base64')));
  }
  phone.network.offline = true;
  return { server, phone };
}

async function sendEverything(server: Target, phone: Phone) {
  phone.network.heal();
  await phone.sync();
  // Of a member who is away, only the till's items go without their password.
  await phone.signIn(storedClient(server, 'manager'));
  await phone.sync();
}

// A value that fails here needs its new fields in `services/storage/from-version-1.ts`.
test('it opens offline with every row, item and cart, and sells', async () => {
  const { phone } = await storedTablet();
  await phone.restart();

  expect(phone.session).toMatchObject({ phase: 'ready', member: { id: owner.memberId } });
  expect([phone.unsent.length, phone.status.unreadable]).toEqual([UNSENT, 0]);
  for (const table of TABLE_NAMES) {
    const stored = storedUnder(`cache/rows/${table}/`);
    expect(phone.app.cache.rows()[table].size, table).toBe(stored.length);
  }
  expect(phone.app.values.read(STORED_TILLS, owner.memberId)).toMatchObject(
    tablet.store['value/device/carts'].data,
  );
  const cake = phone.records.products.list().find(({ name }) => name === 'Kue Lapis')!;
  expect(cake.stockQty).toBe(19);
  expect((await phone.sell(cake)).number).toMatch(/^\w{3}-0005$/);
});

test('every unsent item arrives as it would have in 0.1.0, under its own member', async () => {
  const { server, phone } = await storedTablet();
  await sendEverything(server, await phone.restart());

  expect(phone.unsent).toEqual([]);
  expect(phone.session.member?.id).toBe(manager.memberId);
  const answers = await answersOf(storedClient(server, 'owner'));
  expect(factsOf(answers)).toEqual(factsOf(STORED_ANSWERS.afterSync));
  const photographed = [...answers.products, ...answers.attendance].filter((row) => row.photoKey);
  expect(photographed).toHaveLength(5);
  expect(await checkBooks(server.database, owner.businessId)).toEqual([]);
});

test('every sale that it had sent can be sent again to a server that has lost it', async () => {
  const { server, phone } = await storedTablet();
  const { app } = await phone.restart();
  const sent = [...app.cache.rows().sales.values()];
  const seller = { ...app.cache.head().holder!, id: sent[0]!.memberId };
  const own = sent.filter(({ memberId }) => memberId === seller.id);
  const lost = itemsLostByServer(app, seller, emptyRows(), '2026-01-15');

  expect(idsOf(lost)).toEqual(expect.arrayContaining(idsOf(own)));
  const afresh = lost
    .filter(({ kind }) => kind === 'sale.create')
    .map((item) => ({ ...item, id: randomUUID(), payload: { ...item.payload, id: randomUUID() } }));
  const results = await storedClient(server, 'owner').push(afresh);
  expect(results.filter(({ status }) => status !== 200)).toEqual([]);
});

test('killed at any of its first writes, with a second tab open, it loses nothing', async () => {
  const { server, phone } = await storedTablet();
  const tab = await phone.openTab();
  phone.network.heal();
  for (let writes = 1; writes <= 30; writes += 3) {
    let left = writes;
    phone.disk.beforeWrite = () => void (--left === 0 && phone.kill());
    await phone.restart().catch(() => undefined);
    await phone.sync().catch(() => undefined);
    phone.disk.beforeWrite = undefined;
    phone.network.offline = true;
    await phone.restart();
    expect([phone.session.phase, phone.status.unreadable]).toEqual(['ready', 0]);
    phone.network.heal();
  }
  await tab.sync();
  await sendEverything(server, phone);

  expect(phone.unsent).toEqual([]);
  const answers = await answersOf(storedClient(server, 'owner'));
  expect(factsOf(answers)).toEqual(factsOf(STORED_ANSWERS.afterSync));
});
