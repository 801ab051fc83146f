import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { milliseconds } from 'date-fns';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { checkBooks } from '../books/check';
import { openDatabase, sqliteFile } from '../db/open';
import { bookkeeper } from '../testing/bookkeeper';
import { bodyOf } from '../testing/client';
import { addPhoto } from '../testing/photos';
import { testServer } from '../testing/server';
import { addStaff, newIdentity, openShop, PASSWORD, signUp } from '../testing/shop';
import { POSTGRES_URL } from '../testing/storage';
import { answersOf, factsOf, frozenCostsOf } from '../testing/stored-books';
import {
  loadStoredDatabase,
  STORED_ANSWERS,
  STORED_SHOP,
  storedBackupFile,
  storedClient,
  storedServer,
} from '../testing/stored-shop';
import { backUp, replaceData, restore } from './backups';
import { latestRestore } from './restores';

const days = (count) => milliseconds({ days: count });
const post = (server, url, body) => server.send({ method: 'POST', url, body });
const pullStatus = async (client) => (await client.requestOnce('GET', '/sync/pull')).status;
const signIn = (client, password = PASSWORD) =>
  post(client.server, '/auth/sign-in', { identity: client.session.user.identity, password });

async function shopWithStaff() {
  const server = await testServer();
  const owner = await openShop(server);
  const manager = await addStaff(owner, 'manager');
  const cashier = await addStaff(owner, 'cashier');
  const file = join(server.storage.dataDir, 'monday.backup');
  async function restoreAfter(mishap = async () => {}, put = restore, from = file) {
    await server.stop();
    await mishap(server.storage);
    const restored = await put(server.storage, from, server.now);
    await server.start();
    return restored;
  }
  return { server, owner, manager, cashier, file, restoreAfter };
}

async function damage(storage) {
  if (!POSTGRES_URL) return writeFileSync(sqliteFile(storage.dataDir), 'damaged'.repeat(1000));
  const database = await openDatabase(storage);
  await sql`drop table users`.execute(database.db);
  await database.close();
}

async function startAfresh(storage) {
  if (!POSTGRES_URL) rmSync(sqliteFile(storage.dataDir));
  const database = await openDatabase(storage);
  await database.db.updateTable('settings').set({ value: 'another secret' }).execute();
  await database.close();
}

test.each([
  ['a restore', restore],
  ['a restore that is killed halfway', replaceData],
])('%s keeps passwords, roles and sign-ins as they were before it', async (_, put) => {
  const { server, owner, manager, cashier, file, restoreAfter } = await shopWithStaff();
  const [signedOut, leaver] = [await addStaff(owner, 'cashier'), await addStaff(owner, 'cashier')];
  const selfie = await addPhoto(leaver, 'selfie');
  await backUp(server.storage, file);

  const { recoveryCode, user } = owner.session;
  const oldSession = owner.session;
  const recovery = { identity: user.identity, recoveryCode, password: 'a new password' };
  owner.session = bodyOf(await post(server, '/auth/recover', recovery));
  await owner.apply('member.update', { id: cashier.member.id, active: false });
  await owner.apply('member.update', { id: manager.member.id, role: 'cashier' });
  await post(server, '/auth/sign-out', signedOut.session);
  bodyOf(await leaver.request('DELETE', '/account', { password: PASSWORD }));
  const newcomer = await addStaff(owner, 'cashier');
  const neighbour = await openShop(server);
  await restoreAfter(undefined, put);

  expect((await signIn(owner)).status).toBe(401);
  expect((await post(server, '/auth/recover', recovery)).status).toBe(401);
  expect((await post(server, '/auth/refresh', oldSession)).status).toBe(401);
  expect((await signIn(owner, 'a new password')).status).toBe(200);
  const staff = [owner, newcomer, neighbour, cashier, signedOut, leaver];
  expect(await Promise.all(staff.map(pullStatus))).toEqual([200, 200, 200, 403, 401, 401]);
  expect((await manager.requestOnce('GET', '/stock-moves')).status).toBe(403);
  expect((await signIn(leaver)).status).toBe(401);
  expect((await owner.request('GET', `/media/${selfie}`)).status).toBe(404);
  expect(await latestRestore(server.database.db, owner.business.id)).toMatchObject({
    restoredAt: server.now,
    accountsKept: 1,
  });
  const books = bookkeeper(neighbour);
  await books.sell([[await books.product(), 1]]);
  expect((await books.report()).sales).toBe(10_000);
});

test('a purged business stays purged, and a deletion stays asked for or cancelled', async () => {
  const { server, owner, cashier, file, restoreAfter } = await shopWithStaff();
  const [relenting, leaving] = [await openShop(server), await openShop(server)];
  await relenting.post('/business/deletion');
  await backUp(server.storage, file);
  await relenting.request('DELETE', '/business/deletion');
  await owner.post('/business/deletion');
  server.advance(days(31));
  await leaving.post('/business/deletion');
  await server.restart();
  await restoreAfter();

  expect((await signIn(owner)).status).toBe(401);
  expect(bodyOf(await signIn(cashier)).member).toBeNull();
  const requestedAt = async (client) => (await client.pull()).businesses[0].deletionRequestedAt;
  expect(await requestedAt(relenting)).toBeNull();
  expect(await requestedAt(leaving)).toBe(new Date(server.now).toISOString());
});

test.each([
  ['a damaged database', damage],
  ['a database that was started afresh', startAfresh],
])('over %s, every sign-in ends and the owner confirms the staff', async (_, mishap) => {
  const { server, owner, manager, cashier, file, restoreAfter } = await shopWithStaff();
  const invitation = { identity: newIdentity(), displayName: 'Calon', role: 'manager' };
  const { code } = await owner.post('/business/invitations', invitation);
  await backUp(server.storage, file);
  await owner.apply('member.update', { id: manager.member.id, active: false });

  expect(await restoreAfter(mishap)).toMatchObject({ accountsKept: false });
  expect(await Promise.all([owner, manager, cashier].map(pullStatus))).toEqual([401, 401, 401]);
  for (const staff of [manager, cashier]) {
    expect((await staff.request('GET', '/sync/pull')).status).toBe(403);
  }
  const invited = await signUp(server, invitation.identity);
  expect((await invited.request('POST', '/business/join', { code })).status).toBe(422);
  const unconfirmed = async () => (await owner.pull()).members.filter((each) => each.unconfirmed);
  expect(await unconfirmed()).toHaveLength(2);

  await owner.apply('member.update', { id: cashier.member.id, active: true });
  await owner.apply('member.update', { id: manager.member.id, active: false });
  expect(await Promise.all([manager, cashier].map(pullStatus))).toEqual([403, 200]);
  expect(await unconfirmed()).toEqual([]);
});

test('a deletion that may have been cancelled leaves a week to cancel it again', async () => {
  const { server, owner, file, restoreAfter } = await shopWithStaff();
  await owner.post('/business/deletion');
  await backUp(server.storage, file);
  server.advance(days(40));
  await restoreAfter(damage);
  expect((await owner.request('DELETE', '/business/deletion')).status).toBe(200);
});

test('a newer backup, restored after an older one, loses no business or account', async () => {
  const { server, owner, file, restoreAfter } = await shopWithStaff();
  await backUp(server.storage, file);
  const neighbour = await openShop(server);
  const newcomer = await addStaff(owner, 'cashier');
  await backUp(server.storage, `${file}.newer`);
  await restoreAfter(damage);
  await openShop(server);
  await signUp(server, neighbour.session.user.identity);
  server.advance(1000);
  await restoreAfter(undefined, restore, `${file}.newer`);

  expect(bodyOf(await signIn(neighbour)).member.id).toBe(neighbour.member.id);
  expect(bodyOf(await signIn(newcomer)).member).toMatchObject({ active: false, unconfirmed: true });
});

test('a backup of a later version is refused, and changes nothing', async () => {
  const { server, owner, file } = await shopWithStaff();
  const { db } = server.database;
  await sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(db);
  await backUp(server.storage, file);
  await expect(restore(server.storage, file, 1)).rejects.toThrow('newer version');
  expect(await pullStatus(owner)).toBe(200);
});

test.each([
  ["0.1.0's database", async () => {}],
  ['its upgraded database', async (storage) => (await openDatabase(storage)).close()],
])("0.1.0's backup is restored over %s", async (_, upgrade) => {
  const server = await storedServer(async (storage) => {
    loadStoredDatabase(storage);
    await upgrade(storage);
    await restore(storage, storedBackupFile(storage), STORED_SHOP.now);
  });
  const answers = await answersOf(storedClient(server, 'owner'));
  const { members } = STORED_ANSWERS.stored;
  expect(factsOf(answers)).toEqual(factsOf({ ...STORED_ANSWERS.atBackup, members }));
  expect(frozenCostsOf(answers)).toEqual(frozenCostsOf(STORED_ANSWERS.atBackup));
  expect(await checkBooks(server.database, STORED_SHOP.accounts.owner.businessId)).toEqual([]);

  const [manager, dismissed, departed] = ['manager', 'dismissed', 'departed'].map((name) =>
    storedClient(server, name),
  );
  expect(await Promise.all([manager, dismissed].map(pullStatus))).toEqual([200, 403]);
  expect([(await signIn(manager)).status, (await signIn(departed)).status]).toEqual([401, 401]);
});
