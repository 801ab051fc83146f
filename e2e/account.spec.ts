import type { Page } from '@playwright/test';
import { expectAccessible, reload, shown, signIn, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { newIdentity, PASSWORD, signUp } from './support/shop';
import { ZONE } from './support/zone';

const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

const IDENTITY = 'Email or phone number';
const WRONG_CREDENTIALS = 'The email, phone number, password or code is wrong.';

test('a new owner signs up, keeps their recovery code across a reload, and creates a business', async ({
  openDevice,
  server,
  shop,
}) => {
  const page = await openDevice();
  await tap(page, 'Create an account');
  await field(page, 'Your name').fill('Pemilik');
  await field(page, IDENTITY).fill(shop.owner.identity);
  await field(page, 'Password').fill(PASSWORD);
  await tap(page, 'Create account');
  await expect(shown(page, 'This email or phone number has an account already.')).toBeVisible();
  await expectAccessible(page);

  const identity = newIdentity('owner');
  await field(page, IDENTITY).fill(` ${identity.toUpperCase()} `);
  await tap(page, 'Create account');
  const recoveryCode = await page.getByTestId('recovery-code').innerText();
  await reload(page);
  await expect(page.getByTestId('recovery-code')).toHaveText(recoveryCode);
  await expectAccessible(page);
  await tap(page, 'I have saved it');

  await field(page, 'Currency').fill('rupiah');
  await field(page, 'Tax rate').fill('110');
  await tap(page, 'Create business');
  await expect(shown(page, 'Fill this in.')).toBeVisible();
  await expect(shown(page, 'Enter a currency code such as IDR.')).toBeVisible();
  await expect(shown(page, 'Enter 0 to 100, with at most 2 decimals.')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Business name').fill('Salon Melati');
  await page.getByRole('radio', { name: 'Salon' }).click();
  await field(page, 'Currency').fill('idr');
  await field(page, 'Tax rate').fill('2,5');
  await tap(page, 'Create business');
  await expect(page.getByRole('tab')).toHaveCount(4);

  await reload(page);
  await expect(page.getByRole('tab')).toHaveCount(4);
  const session = await page.request.post(`${server.url}/auth/sign-in`, {
    data: { identity, password: PASSWORD },
  });
  const headers = { authorization: `Bearer ${(await session.json()).accessToken}` };
  const { changes } = await (await page.request.get(`${server.url}/sync/pull`, { headers })).json();
  expect(changes.businesses).toMatchObject([
    {
      name: 'Salon Melati',
      type: 'salon',
      currency: 'IDR',
      taxRatePct: 2.5,
      timeZone: ZONE.name,
    },
  ]);
});

test('a wrong password is refused, and the recovery code sets a new one', async ({
  openDevice,
  shop,
}) => {
  const { identity, recoveryCode } = shop.owner;
  const page = await openDevice();
  await field(page, IDENTITY).fill(identity);
  await field(page, 'Password').fill('not the password');
  await tap(page, 'Sign in');
  await expect(shown(page, WRONG_CREDENTIALS)).toBeVisible();
  await expect(field(page, IDENTITY)).toHaveValue(identity);
  await expectAccessible(page);

  await tap(page, 'Forgot your password?');
  await field(page, IDENTITY).fill(identity);
  await field(page, 'Recovery code').fill('AAAA-BBBB');
  await field(page, 'New password').fill('teh tarik 456');
  await tap(page, 'Set password');
  await expect(shown(page, WRONG_CREDENTIALS)).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Recovery code').fill(recoveryCode.toLowerCase());
  await tap(page, 'Set password');
  await expect(page.getByTestId('recovery-code')).not.toHaveText(recoveryCode);
  await tap(page, 'I have saved it');
  await expect(page.getByRole('tab')).toHaveCount(4);
  await signIn(await openDevice(), shop.owner, 'teh tarik 456');
});

test('an invited cashier joins with their own code, and with no other', async ({
  openDevice,
  server,
  shop,
}) => {
  const invite = async ({ identity }) => {
    const invitation = { identity, displayName: 'Kasir Pagi', role: 'cashier' };
    return (await shop.owner.call('POST', '/business/invitations', invitation)).code;
  };
  const [colleague, cashier] = [
    await signUp(server.url, 'Kasir Sore'),
    await signUp(server.url, 'Kasir Pagi'),
  ];
  const usedCode = await invite(colleague);
  await colleague.call('POST', '/business/join', { code: usedCode });
  const code = await invite(cashier);

  const page = await openDevice();
  await field(page, IDENTITY).fill(cashier.identity);
  await field(page, 'Password').fill(PASSWORD);
  await tap(page, 'Sign in');
  await tap(page, 'I have an invitation code');
  const refusal = shown(page, /^This code is wrong, used, expired/);
  for (const refused of ['AAAA-BBBB', usedCode]) {
    await field(page, 'Invitation code').fill(refused);
    await expect(refusal).toBeHidden();
    await tap(page, 'Join');
    await expect(refusal).toBeVisible();
  }
  await expectAccessible(page);

  await field(page, 'Invitation code').fill(` ${code.toLowerCase()} `);
  await tap(page, 'Join');
  await expect(page.getByRole('tab')).toHaveText([/Cashier/, /Products/, /More/]);
});

test("the language is the device's until the user chooses another", async ({ openDevice }) => {
  const page = await openDevice(undefined, { locale: 'id-ID' });
  await expect(page.getByRole('button', { name: 'Masuk' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'id');

  const chosenColor = await shown(page, 'Indonesia').evaluate(
    (text) => getComputedStyle(text).color,
  );
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(shown(page, 'English')).toHaveCSS('color', chosenColor);
  await expect(shown(page, 'Indonesia')).not.toHaveCSS('color', chosenColor);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await reload(page);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});
