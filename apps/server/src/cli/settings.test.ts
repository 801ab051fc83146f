import { expect, test } from 'vitest';
import { addPhoto, PNG, upload } from '../testing/photos';
import { testServer } from '../testing/server';
import { addStaff, openShop, signUp } from '../testing/shop';
import { readSettings } from './settings';

test('a closed server takes one business, also of two at once, and still its staff', async () => {
  const server = await testServer(readSettings({ NEW_BUSINESSES: 'closed' }));
  const tries = await Promise.allSettled([openShop(server), openShop(server)]);
  expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

  const profile = { name: 'Toko', type: 'retail', taxRatePct: 0, timeZone: 'UTC' };
  expect((await (await signUp(server)).request('POST', '/business', profile)).status).toBe(403);
  const owner = tries.find(({ value }) => value).value;
  expect((await addStaff(owner, 'cashier')).member.role).toBe('cashier');
});

test('a mistyped NEW_BUSINESSES stops the start, and does not leave the server open', () => {
  expect(() => readSettings({ NEW_BUSINESSES: 'close' })).toThrow('NEW_BUSINESSES');
});

test.each([
  ['large', Buffer.concat([PNG, Buffer.alloc(400_000)]), 2],
  ['tiny', PNG, 32],
])("%s photos stop at the business's quota, and another's go on", async (_, photo, fit) => {
  const server = await testServer(readSettings({ PHOTO_QUOTA_MB: '1' }));
  const owner = await openShop(server);
  for (let count = 0; count < fit; count++) await addPhoto(owner, 'product', photo);

  expect(await upload(owner, 'selfie', photo)).toMatchObject({
    status: 413,
    body: { error: { code: 'photo_quota' } },
  });
  await addPhoto(await openShop(server), 'product', photo);
});
