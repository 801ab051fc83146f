import type { Page } from '@playwright/test';
import { expectAccessible, front, shown, signIn, tap } from './support/app';
import { chromiumOptions } from './support/chromium';
import { startClockedServer } from './support/clocked-server';
import { expect, test } from './support/fixtures';
import { openFromMore, row } from './support/more';
import { openShop, today, type Account } from './support/shop';

test.use({ launchOptions: chromiumOptions(['--use-fake-device-for-media-stream']) });

const clockCard = (page: Page) => front(page, 'clock-card');
const tile = (page: Page, name: string) => page.getByRole('button').filter({ hasText: name });
const todayOf = async (account: Account) =>
  (await account.get(`/attendance?from=${today()}&to=${today()}`)).items;

test('acceptance 10: 08:20 is late for an 08:00 shift, and no clock-in is absent the next day', async ({
  page: till,
  browser,
}) => {
  const server = await startClockedServer('2026-01-15T07:00:00+07:00');
  const office = await browser.newPage();
  // Devices do not follow a server whose clock jumps alone.
  async function setTime(time: string) {
    for (const page of [till, office]) await page.clock.setSystemTime(time);
    server.setTime(time);
  }
  try {
    const shop = await openShop(server.url, { timeZone: 'Asia/Jakarta' });
    const cashier = await shop.hire('cashier', { displayName: 'Kasir Pagi', shiftStart: '08:00' });
    await shop.hire('cashier', { displayName: 'Kasir Sore' });

    await setTime('2026-01-15T08:20:00+07:00');
    await till.goto(server.url);
    await signIn(till, cashier);
    await tap(till, 'Clock in');
    await expect(clockCard(till)).toContainText(/Late.*In 08:20/);

    await office.goto(server.url);
    await signIn(office, shop.owner);
    await openFromMore(office, 'Attendance');
    await expect(tile(office, 'Kasir Pagi')).toContainText(/Late.*In 08:20$/);
    await expect(tile(office, 'Kasir Sore')).toContainText('No record');

    await setTime('2026-01-16T00:01:00+07:00');
    await expect(tile(office, 'Kasir Sore')).toContainText('Absent');
    await expect(office.getByTestId('count-absent')).toHaveText('1Absent');
    await expectAccessible(office);

    await tile(office, 'Kasir Sore').click();
    await office.getByRole('radio', { name: 'Leave' }).click();
    await office.getByRole('textbox', { name: /Note/ }).fill('Sakit');
    await expectAccessible(office);
    await tap(office, 'Save');
    await expect(tile(office, 'Kasir Sore')).toContainText(/Leave.*Sakit/);
    await tile(office, 'Kasir Sore').click();
    await tap(office, 'Remove the mark');
    await expect(tile(office, 'Kasir Sore')).toContainText(/Absent.*Kasir Sore$/);

    await expect(clockCard(till)).toContainText('Still clocked in since Thu, 15 Jan, 08:20');
    await tap(till, 'Clock out');
    await till.getByRole('dialog').getByRole('button', { name: 'Clock out' }).click();
    await expect(tile(office, 'Kasir Pagi')).toContainText('out 00:01');
  } finally {
    await office.close();
    await server.close();
  }
});

test('a selfie taken offline reaches the owner, with its clock-in marked', async ({
  shop,
  openDevice,
}) => {
  const till = await openDevice(await shop.hire('cashier'), { permissions: ['camera'] });
  await till.context().setOffline(true);
  await tap(till, 'With selfie');
  await till.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await expectAccessible(till);
  await tap(till, 'Take the photo and clock in');
  await expect(clockCard(till)).toContainText(/Present.*Offline/);
  await openFromMore(till, 'Attendance');
  await expect(shown(till, /^The server did not answer/)).toBeVisible();
  await expect(till.getByTestId('count-present')).toHaveText('1Present');
  await expectAccessible(till);
  expect(await todayOf(shop.owner)).toEqual([]);

  await till.context().setOffline(false);
  await expect
    .poll(() => todayOf(shop.owner))
    .toMatchObject([{ offline: true, photoKey: expect.any(String) }]);
  const office = await openDevice(shop.owner);
  await openFromMore(office, 'Attendance');
  await tile(office, 'Kasir').click();
  const selfie = office.getByRole('img', { name: 'Selfie of Kasir' });
  await expect
    .poll(() => selfie.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(100);
  await expectAccessible(office);
});

test('a refused camera still clocks in', async ({ shop, openDevice }) => {
  const till = await openDevice(await shop.hire('cashier'), { permissions: [] });
  await tap(till, 'With selfie');
  await expect(shown(till, /^Clocked in without a photo/)).toBeVisible();
  await expect(row(till, 'Clock out')).toBeVisible();
  await expect
    .poll(() => todayOf(shop.owner))
    .toMatchObject([{ status: 'present', offline: false, photoKey: null }]);
});
