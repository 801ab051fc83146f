import { randomUUID } from 'node:crypto';
import { milliseconds } from 'date-fns';
import { expect, test, vi } from 'vitest';
import { bookkeeper, pushAll } from '../testing/bookkeeper';
import { addPhoto, PNG, upload } from '../testing/photos';
import { testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';
import { sweepPhotos } from './unused-photos';

test('a photo comes back as it went up, typed by its own bytes', async () => {
  const owner = await openShop(await testServer());
  const jpeg = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');
  const reply = await owner.request('GET', `/media/${await addPhoto(owner, 'product', jpeg)}`);
  expect(reply).toMatchObject({ bytes: jpeg, headers: { 'content-type': 'image/jpeg' } });
});

test('what is no image, or no whole form, is refused and not stored', async () => {
  const server = await testServer();
  const owner = await openShop(server);
  for (const bytes of [
    '',
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
    'GIF89a......',
    PNG.subarray(0, 10),
  ]) {
    expect((await upload(owner, 'product', Buffer.from(bytes))).body.error.code).toBe(
      'not_an_image',
    );
  }
  expect((await upload(owner, 'banner')).body.error.field).toBe('purpose');
  expect((await owner.request('POST', '/media', { purpose: 'product' })).status).toBe(415);
  const cutShort = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  for (const type of ['multipart/form-data', 'multipart/form-data; boundary=b']) {
    expect((await owner.request('POST', '/media', cutShort, { 'content-type': type })).status).toBe(
      422,
    );
  }
  expect(await server.database.db.selectFrom('photos').select('key').execute()).toEqual([]);
});

test("a selfie is its subject's, and only the owner adds a product's photo", async () => {
  const owner = await openShop(await testServer());
  const staff = [
    await addStaff(owner, 'cashier'),
    await addStaff(owner, 'cashier'),
    await addStaff(owner, 'manager'),
  ];
  const [subject, colleague, manager] = staff;
  const photoKey = await addPhoto(subject, 'selfie');
  const replies = await Promise.all(
    staff.map((viewer) => viewer.request('GET', `/media/${photoKey}`)),
  );
  expect(replies.map(({ status }) => status)).toEqual([200, 404, 200]);
  expect(
    (await colleague.send('attendance.clock_in', { offline: false, photoKey })).error.code,
  ).toBe('unknown_photo');
  expect((await upload(manager, 'product')).status).toBe(403);

  await subject.apply('attendance.clock_in', { offline: false });
  await subject.apply('attendance.photo', { date: '2026-01-15', photoKey });
  expect((await manager.pull()).attendance).toMatchObject([{ photoKey }]);
});

test('a photo that nothing has shown for 30 days is deleted, and frees its space', async () => {
  // Room for eight.
  const server = await testServer({ photoQuotaMb: 0.25 });
  const owner = await openShop(server);
  const books = bookkeeper(owner);
  const keys = {};
  for (const name of ['replaced', 'removed', 'product', 'bundle', 'logo', 'late'])
    keys[name] = await addPhoto(owner, 'product');
  for (const name of ['selfie', 'neverSent']) keys[name] = await addPhoto(owner, 'selfie');
  const kept = async () => {
    const rows = await server.database.db.selectFrom('photos').select('key').execute();
    return Object.keys(keys).filter((name) => rows.some(({ key }) => key === keys[name]));
  };

  const plain = () => owner.item('product.save', { id: randomUUID(), name: 'Teh', price: 1 });
  await pushAll(owner, Array.from({ length: 250 }, plain));
  const last = { id: 'ffffffff-ffff-4fff-8fff-ffffffffffff' };
  const coffee = await books.product({ ...last, photoKey: keys.replaced });
  await books.edit(coffee, { photoKey: keys.product });
  const tea = await books.product({ photoKey: keys.removed });
  await books.edit(tea, { photoKey: null });
  const { id } = await books.bundle(1, [[tea, 1]]);
  await owner.apply('bundle.save', { id, photoKey: keys.bundle });
  await owner.apply('business.update', { photoKey: keys.logo });
  await owner.apply('attendance.clock_in', { offline: false, photoKey: keys.selfie });

  await sweepPhotos(server.database, server.now);
  server.advance(milliseconds({ days: 30 }) - 1);
  await sweepPhotos(server.database, server.now);
  expect(await kept()).toEqual(Object.keys(keys));
  expect((await upload(owner, 'product')).body.error.code).toBe('photo_quota');

  await books.edit(tea, { photoKey: keys.late });
  server.advance(1);
  await server.restart();
  const shown = ['product', 'bundle', 'logo', 'late', 'selfie'];
  await vi.waitFor(async () => expect(await kept()).toEqual(shown), 60_000);
  expect((await upload(owner, 'product')).status).toBe(201);
});
