import { expectAccessible, openTab, shown, tap } from './support/app';
import { expect, test } from './support/fixtures';

test('a profit that is too high says so, and costs typed offline put the past right', async ({
  shop,
  openDevice,
}) => {
  const oil = await shop.addProduct({ name: 'Minyak', price: 40_000 });
  const ice = await shop.addProduct({ name: 'Es batu', price: 0, unit: 'g', sellable: false });
  const tea = await shop.addProduct({
    name: 'Es teh',
    price: 5000,
    recipe: [{ ingredientId: ice.id, qty: 200 }],
  });
  const advice = await shop.addProduct({ name: 'Jasa antar', price: 10_000, trackStock: false });
  await shop.sell([
    [oil, 5],
    [tea, 10],
    [advice, 2],
  ]);
  const page = await openDevice(shop.owner);
  const front = (testId: string) => page.getByTestId(testId).filter({ visible: true });
  await expect(front('profit-doubt')).toContainText('Rp270,000 was sold without a cost');

  await front('things-to-check').click();
  await tap(page, 'It is truly free: Minyak');
  await tap(page, 'Undo');
  await tap(page, 'Fill in its cost: Minyak');
  await expect(front('cost-row')).toHaveCount(3);
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Cost of Minyak' }).click();
  await page.keyboard.type('320rb\n1.500');
  await tap(page, 'It is truly free: Jasa antar');
  await expectAccessible(page);
  await tap(page, 'Save 2 costs');
  await expect(shown(page, '1 cost is above its price')).toBeVisible();
  await tap(page, 'Check again');
  await page.getByRole('textbox', { name: 'Cost of Minyak' }).fill('32,000');
  await expect(shown(page, 'Margin 20%')).toBeVisible();
  await tap(page, 'Save 2 costs');
  await expect(front('cost-row')).toHaveCount(1);

  await page.context().setOffline(false);
  await tap(page, 'Back');
  await tap(page, 'Back');
  await openTab(page, 'Reports');
  await expect(front('headline-grossProfit')).toContainText('Rp107,000');
  await expect(front('profit-doubt')).toBeHidden();
  await tap(page, /^Of which corrected later/);
  await expect(front('figure-sum')).toContainText(/Matches the report.*Rp163,000/);
});
