import { expect, test } from 'vitest';
import { addPhoto, PNG, upload } from '../testing/photos';
import { testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';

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
