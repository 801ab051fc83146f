import { expectAccessible, openTab, shown, tap } from './support/app';
import { save } from './support/catalog';
import { expect, test } from './support/fixtures';
import { addPerson, choose, entries, leadFigure, type } from './support/money';
import { openFromMore, row } from './support/more';
import { today } from './support/shop';

test('an owner keeps money and debts offline, puts a slip right, and a cashier collects', async ({
  shop,
  openDevice,
}) => {
  const page = await openDevice(shop.owner);
  await openFromMore(page, 'Money');
  await type(page, 'Cash', '500rb');
  await tap(page, 'Add customer');
  await addPerson(page, 'Budi');
  await type(page, 'Budi', '90,000');
  await expectAccessible(page);
  await save(page);
  await expect(leadFigure(page)).toHaveText('Rp500,000');
  await expect.poll(async () => (await shop.owner.get('/reports/balance')).money).toBe(500_000);

  await page.context().setOffline(true);
  await tap(page, 'Move');
  await type(page, 'Amount', '2,000,000');
  await type(page, 'Fee', '2500');
  await expect(page.getByTestId('outcome')).toContainText('Cash-Rp1,500,000BankRp1,997,500');
  await expectAccessible(page);
  await save(page);

  await tap(page, 'Expense');
  await type(page, 'Amount', '1200rb');
  await choose(page, 'Category', 'Rent');
  await choose(page, 'Paid with', 'Not paid yet');
  await addPerson(page, 'Pak Haji');
  await tap(page, /^Counts against profit/);
  await choose(page, 'Counts against profit', 'Over months');
  await expect(page.getByTestId('parts')).toContainText('Rp100,000 a month');
  await save(page);
  await expect(row(page, 'You owe suppliers')).toContainText('Rp1,200,000');

  await row(page, 'Cash .* Counted').click();
  await entries(page).filter({ hasText: 'Moved' }).click();
  await tap(page, 'Correct');
  await type(page, 'Amount', '200,000');
  await save(page);
  await expect(leadFigure(page)).toHaveText('Rp300,000');
  await expect(entries(page)).toHaveText([/Moved.*-Rp200,000/, /Money counted/]);

  await tap(page, 'Count');
  await type(page, 'What is there now', '295,000');
  await choose(page, 'Where did it go?', 'It is missing');
  await save(page);
  await page.context().setOffline(false);
  await expect
    .poll(() => shop.owner.get('/reports/balance'))
    .toMatchObject({
      money: 492_500,
      receivables: 90_000,
      payables: 1_200_000,
      prepaid: 1_100_000,
    });
  expect((await shop.report()).expenses).toBe(100_000 + 2_500 + 5_000);

  const till = await openDevice(await shop.hire('cashier'), {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openTab(till, 'More');
  await expect(row(till, 'Money')).toBeHidden();
  await row(till, 'Debts').click();
  await expect(shown(till, 'Suppliers')).toBeHidden();
  await tap(till, 'Receive: Budi');
  await type(till, 'Amount', '40rb');
  await expectAccessible(till);
  await save(till);
  await expect(leadFigure(till)).toHaveText('Rp50,000');
  await expectAccessible(till);
  await tap(till, 'Remind: Budi');
  await expect
    .poll(() => till.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^Hello Budi, this is Kedai Kopi.*Rp50,000/);

  await expect(leadFigure(page)).toHaveText('Rp335,000');
  await expect(entries(page).first()).toContainText(/\+Rp40,000Budi.*Rp335,000/);
  await entries(page).first().click();
  await tap(page, 'Cancel record');
  await type(page, 'Reason', 'Another Budi');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel record' }).click();
  await expect(leadFigure(page)).toHaveText('Rp295,000');
  await expect(leadFigure(till)).toHaveText('Rp90,000');
  const { items } = await shop.owner.get(`/money-moves?from=${today()}&to=${today()}`);
  expect(items.filter(({ cancelled }) => cancelled)).toHaveLength(2);

  const tea = await shop.addProduct({ name: 'Teh', price: 5_000, trackStock: false });
  for (let sold = 0; sold < 3; sold++) await shop.sell([[tea, 1]]);
  await expect(entries(page).first()).toContainText(/3 sales.*\+Rp15,000.*Rp310,000/);
  await entries(page).first().click();
  await expect(entries(page).filter({ hasText: 'Sale' })).toHaveCount(3);
});
