import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { cachedPhotoUri } from '@/services/media/photo-cache';
import { refuse } from './support/fake-network';
import { phoneOf } from './support/phone';
import { addStaff, PNG, shopWithPhone } from './support/shop';

test('the record saves at once, and the upload is retried from the outbox', async () => {
  const { owner, phone } = await shopWithPhone();
  const id = randomUUID();
  await phone.app.submit('product.save', { id, name: 'Kue', price: 5000 });
  await phone.app.attachPhoto({ type: 'product', id }, PNG);
  phone.network.on('/media', async () => refuse('internal'));
  await phone.sync();
  expect(phone.unsent).toMatchObject([{ kind: 'photo.upload', attempts: 1 }]);
  expect((await owner.pull()).products).toContainEqual(
    expect.objectContaining({ id, photoKey: null }),
  );

  phone.network.heal();
  await (await phone.restart()).sync();
  const { photoKey } = (await owner.pull()).products.find((product) => product.id === id)!;
  phone.network.offline = true;
  expect(await cachedPhotoUri(phone.app, photoKey!)).toBeDefined();
  expect([phone.unsent, phone.photos.size]).toEqual([[], 1]);
});

test('a slow upload holds up no sale, and does not land on a photo removed meanwhile', async () => {
  const { phone, tea } = await shopWithPhone();
  await phone.app.attachPhoto({ type: 'product', id: tea.id }, PNG);
  let statusDuringUpload;
  phone.network.on('/media', async (_, deliver) => {
    const sale = await phone.sell(tea);
    await phone.app.submit('product.save', { id: tea.id, photoKey: null });
    await phone.app.sync.exchange();
    statusDuringUpload = phone.statusOf(sale);
    return deliver();
  });
  await phone.sync();

  expect(statusDuringUpload).toBe('completed');
  expect([phone.unsent, phone.records.products.get(tea.id)?.photoKey]).toEqual([[], null]);
});

test('a file that is no image is refused, and can be discarded', async () => {
  const { phone, tea } = await shopWithPhone();
  await phone.app.attachPhoto(
    { type: 'product', id: tea.id },
    `data:;base64,${btoa('plain text')}`,
  );
  await phone.sync();
  expect(phone.unsent).toMatchObject([{ refused: true, lastError: { code: 'not_an_image' } }]);

  await phone.app.sync.discard(phone.unsent[0]!.id);
  expect([phone.unsent, phone.photos.size]).toEqual([[], 0]);
});

test('a photo is fetched once for offline use, and goes with a change of user', async () => {
  const { owner, phone } = await shopWithPhone('cashier');
  await phone.app.submit('attendance.clock_in', { offline: false });
  await phone.app.attachPhoto({ type: 'selfie' }, PNG);
  await phone.sync();
  const office = await phoneOf(owner);
  const photoKey = office.records.attendance.list()[0]!.photoKey!;
  await cachedPhotoUri(office.app, photoKey);
  office.network.offline = true;
  await (await office.restart()).sync();
  expect(await cachedPhotoUri(office.app, photoKey)).toBeDefined();

  office.network.heal();
  await office.signIn(await addStaff(owner, 'cashier'));
  expect(office.photos.size).toBe(0);
});
