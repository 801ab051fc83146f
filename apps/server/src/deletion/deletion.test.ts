import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { milliseconds } from 'date-fns';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { salePayloadOf } from '../testing/bookkeeper';
import { addPhoto, PNG, upload } from '../testing/photos';
import { holdChores, testServer } from '../testing/server';
import { openShop, PASSWORD, signUp } from '../testing/shop';
import { rowsOf, stockedShop } from '../testing/stocked-shop';
import { POSTGRES_URL } from '../testing/storage';
import { businessTables } from './erase';
import { purgeDue } from './purge';

const GRACE = milliseconds({ days: 30 });

/** The bytes of the database's files, as text. On PostgreSQL: its tables and indexes. */
async function storedBytes({ database, storage }) {
  if (database.engine === 'sqlite') {
    const files = await readdir(storage.dataDir);
    return (
      await Promise.all(files.map((file) => readFile(join(storage.dataDir, file), 'latin1')))
    ).join();
  }
  await sql`checkpoint`.execute(database.db);
  const { rows } = await sql`select pg_read_binary_file(pg_relation_filepath(oid)) as bytes
    from pg_class where oid >= 16384 and relfilenode > 0`.execute(database.db);
  return rows.map(({ bytes }) => bytes.toString('latin1')).join();
}

const signIn = (client) =>
  client.request('POST', '/auth/sign-in', {
    identity: client.session.user.identity,
    password: PASSWORD,
  });

test('a pending deletion refuses writes but not reads, and cancelling lets them through', async () => {
  const server = await testServer();
  const { owner, cashier, books, flour } = await stockedShop(server);
  const [earlier, waiting] = [1, 2].map((qty) =>
    cashier.item('sale.create', salePayloadOf([[flour, qty]])),
  );
  await cashier.push([earlier]);
  const invitee = await signUp(server);
  const invitation = {
    identity: invitee.session.user.identity,
    displayName: 'Kasir',
    role: 'cashier',
  };
  const code = await owner.post('/business/invitations', invitation);
  const { cursor } = await cashier.pullFrom();

  const { business } = await owner.post('/business/deletion');
  expect((await cashier.pullFrom(cursor)).changes.businesses).toEqual([business]);
  server.advance(1000);
  expect(await owner.post('/business/deletion')).toEqual({ business });
  expect(await cashier.push([earlier, waiting])).toMatchObject([
    { status: 200 },
    { status: 403, error: { code: 'read_only' } },
  ]);
  for (const reply of [
    await upload(owner, 'product'),
    await owner.request('POST', '/business/invitations', invitation),
    await invitee.request('POST', '/business/join', code),
  ]) {
    expect(reply).toMatchObject({ status: 403, body: { error: { code: 'read_only' } } });
  }
  expect((await signIn(owner)).status).toBe(200);
  expect((await books.report()).count).toBe(3);

  await owner.request('DELETE', '/business/deletion');
  expect(await cashier.push([waiting])).toMatchObject([{ status: 200 }]);
  expect((await invitee.request('POST', '/business/join', code)).status).toBe(200);
  expect(await purgeDue(server.database, server.now + 2 * GRACE)).toBe(0);
});

test('the purge leaves no row, photo or trace, and another business as it was', async () => {
  const server = await testServer();
  const { owner, cashier } = await stockedShop(server, 'Kedai Lenyap');
  const other = await stockedShop(server, 'Toko Tetap');
  await addPhoto(owner, 'product', Buffer.concat([PNG, Buffer.from('pixels-of-ours')]));
  await owner.apply('business.update', { name: 'Nama Baru' });
  const ours = () => rowsOf(server.database.db, owner.business.id);
  const traces = [
    'Kedai Lenyap',
    'Nama Baru',
    'pixels-of-ours',
    owner.business.id,
    owner.session.user.identity,
  ];
  const tracesLeft = async () => {
    const bytes = await storedBytes(server);
    return traces.filter((trace) => bytes.includes(trace));
  };
  await owner.post('/business/deletion');

  server.advance(GRACE - 1);
  await server.restart();
  const othersBefore = await rowsOf(server.database.db, other.owner.business.id);
  expect((await ours()).businesses).toHaveLength(1);
  expect(await tracesLeft()).toEqual(traces);

  server.advance(1);
  await server.restart();
  expect(Object.values(await ours()).flat()).toEqual([]);
  expect(await tracesLeft()).toEqual([]);
  expect(await rowsOf(server.database.db, other.owner.business.id)).toEqual(othersBefore);
  expect((await signIn(owner)).status).toBe(401);
  expect((await signIn(cashier)).body.member).toBeNull();
});

test('every table that the purge does not find by its business id is accounted for', async () => {
  const { db } = (await testServer()).database;
  const found = await businessTables(db);
  const rest = (await db.introspection.getTables()).filter(({ name }) => !found.includes(name));
  expect(rest.map(({ name }) => name).sort()).toEqual([
    'attempts',
    'businesses',
    'purgedBusinesses',
    'removedUsers',
    'sessions',
    'settings',
    'users',
  ]);
});

test('the purge runs hourly, and a scrub that failed is done the next hour', async () => {
  holdChores();
  const server = await testServer({ log: undefined });
  await (await openShop(server, { name: 'Kedai Lenyap' })).post('/business/deletion');
  const scrub = vi.spyOn(server.database, 'scrub').mockRejectedValueOnce(new Error('busy'));
  server.advance(GRACE);
  vi.advanceTimersByTime(milliseconds({ hours: 2 }));
  await vi.waitFor(() => expect(scrub.mock.settledResults[1]?.type).toBe('fulfilled'), 30_000);
  expect(await storedBytes(server)).not.toContain('Kedai Lenyap');
});

test.runIf(POSTGRES_URL)(
  'the scrub waits for a reader that still sees the purged rows',
  async () => {
    const server = await testServer();
    await (await openShop(server, { name: 'Kedai Lenyap' })).post('/business/deletion');
    let purging;
    await server.database.read(async (db) => {
      await db.selectNoFrom(sql`1`.as('one')).execute();
      purging = purgeDue(server.database, server.now + GRACE);
      await sql`select pg_sleep(2)`.execute(db);
    });
    expect(await purging).toBe(1);
    expect(await storedBytes(server)).not.toContain('Kedai Lenyap');
  },
);

test("an employee's deletion takes their name and selfies, and leaves their sales", async () => {
  const { owner, manager, flour } = await stockedShop(await testServer());
  const sale = salePayloadOf([[flour, 1]]);
  await manager.apply('sale.create', sale);
  const { cursor, changes } = await owner.pullFrom();
  await owner.post('/business/deletion');

  expect((await manager.request('DELETE', '/account', { password: 'wrong' })).status).toBe(401);
  expect((await manager.request('DELETE', '/account', { password: PASSWORD })).status).toBe(204);

  expect((await owner.pullFrom(cursor)).changes).toMatchObject({
    members: [{ userId: null, identity: null, displayName: '', payNote: '', active: false }],
    attendance: [{ photoKey: null }],
  });
  expect((await owner.request('GET', `/media/${changes.attendance[0].photoKey}`)).status).toBe(404);
  expect((await owner.get(`/sales/${sale.id}`)).memberId).toBe(manager.member.id);
  expect((await manager.request('GET', '/sync/pull')).status).toBe(401);
  await owner.request('DELETE', '/business/deletion');
  expect(
    (await owner.send('member.update', { id: manager.member.id, displayName: 'Manajer' })).status,
  ).toBe(422);
});

test('one who moved on keeps their name in the old business, until they delete their account', async () => {
  const server = await testServer();
  const { owner, manager } = await stockedShop(server);
  const { id, displayName } = manager.member;
  const asSeen = async () => (await owner.pull()).members.find((member) => member.id === id);
  async function moveOn(from, to) {
    await from.apply('member.update', { id: manager.member.id, active: false });
    const invitation = { identity: manager.session.user.identity, displayName, role: 'cashier' };
    const code = await to.post('/business/invitations', invitation);
    Object.assign(manager, await manager.post('/business/join', code));
  }
  const other = await openShop(server);

  await moveOn(owner, other);
  expect(await asSeen()).toMatchObject({ displayName, userId: null, identity: null });
  await moveOn(other, owner);
  expect(manager.member).toMatchObject({ id, active: true, role: 'cashier' });
  await moveOn(owner, other);

  await manager.request('DELETE', '/account', { password: PASSWORD });
  expect(await asSeen()).toMatchObject({ displayName: '', payNote: '' });
  const { photos } = await rowsOf(server.database.db, owner.business.id);
  expect(photos.filter(({ memberId }) => memberId === id)).toEqual([]);
});

test('leaving an empty business removes its rows, and holds up no other shop for a rewrite', async () => {
  const server = await testServer();
  const owner = await openShop(server);
  const scrub = vi.spyOn(server.database, 'scrub');
  expect((await owner.request('DELETE', '/business', { password: PASSWORD })).status).toBe(204);
  await purgeDue(server.database, server.now);
  expect(Object.values(await rowsOf(server.database.db, owner.business.id)).flat()).toEqual([]);
  expect(scrub).not.toHaveBeenCalled();
});
