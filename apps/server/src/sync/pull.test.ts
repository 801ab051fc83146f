import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { pushAll } from '../testing/bookkeeper';
import { testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';

const category = (client, name, id = randomUUID()) => client.item('category.save', { id, name });

/** Pulls as a device does, keeping the latest name of each category. */
function follower(client) {
  const names = new Map();
  let cursor;
  async function step() {
    const page = await client.pullPage(cursor);
    for (const { id, name } of page.changes.categories) names.set(id, name);
    cursor = page.cursor;
    return page.hasMore;
  }
  return { names, step };
}

test('a record that changes between two pages arrives before the pull says it is done', async () => {
  const owner = await openShop(await testServer());
  const items = Array.from({ length: 1100 }, () => category(owner, 'old'));
  await pushAll(owner, items);
  const { names, step } = follower(owner);
  expect(await step()).toBe(true);
  const edited = [items[0], items[1099]].map(({ payload }) => payload.id);
  await pushAll(
    owner,
    edited.map((id) => category(owner, 'new', id)),
  );
  while (await step());
  expect(names.size).toBe(1100);
  expect(edited.map((id) => names.get(id))).toEqual(['new', 'new']);
});

test('a pull misses nothing under six writers', async () => {
  const owner = await openShop(await testServer());
  const { names, step } = follower(owner);
  let writers = 6;
  const writing = Array.from({ length: writers }, async () => {
    for (let count = 0; count < 30; count++) await owner.push([category(owner, 'Kopi')]);
    writers--;
  });
  while (writers > 0) await Promise.all([step(), setImmediate()]);
  await Promise.all(writing);
  await step();
  expect(names.size).toBe(180);
});

test("a new role, a new time zone, or another's or a garbled cursor starts the pull again", async () => {
  const owner = await openShop(await testServer());
  const staff = await addStaff(owner, 'cashier');
  const { cursor, reset } = await staff.pullFrom();
  expect(reset).toBe(false);
  expect(await staff.pullPage(cursor)).toMatchObject({ reset: false, changes: { members: [] } });
  const afresh = { reset: true, changes: { businesses: [{ id: owner.business.id }] } };
  expect(await owner.pullPage(cursor)).toMatchObject(afresh);
  expect(await staff.pullPage('garbled')).toMatchObject(afresh);
  await owner.apply('member.update', { id: staff.member.id, role: 'manager' });
  const promoted = await staff.pullPage(cursor);
  expect(promoted).toMatchObject(afresh);
  await owner.apply('business.update', { timeZone: 'Asia/Makassar' });
  expect(await staff.pullPage(promoted.cursor)).toMatchObject({ ...afresh, utcOffsetMinutes: 480 });
});

test('a cursor from before a restore resets, also once the counter has overtaken it', async () => {
  const server = await testServer();
  const owner = await openShop(server);
  const backedUp = await owner.pullFrom();
  await owner.push([category(owner, 'Lost')]);
  const { cursor } = await owner.pullFrom();
  await server.database.write(async (db) => {
    await db.deleteFrom('changeMarks').where('changeSeq', '>', 1).execute();
    await db.updateTable('businesses').set({ changeSeq: 1 }).execute();
  });
  for (let pushes = 0; pushes < 3; pushes++) {
    expect((await owner.pullPage(cursor)).reset).toBe(true);
    await owner.push([category(owner, 'Since')]);
  }
  expect((await owner.pullPage(backedUp.cursor)).reset).toBe(false);
});
