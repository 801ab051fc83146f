import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { backUp, restore } from '../apps/server/src/backup/backups';
import { sqliteFile } from '../apps/server/src/db/open';
import { expectAccessible, reload, shown, signIn, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { PASSWORD } from './support/shop';

test('after a restore over a damaged database, the owner says who still works here', async ({
  server,
  shop,
  openDevice,
}) => {
  const [cashier, manager] = [await shop.hire('cashier'), await shop.hire('manager')];
  const file = path.join(server.dataDir, 'monday.backup');
  await backUp(server, file);
  const owner = await openDevice(shop.owner);
  await server.restart(async () => {
    writeFileSync(sqliteFile(server.dataDir), 'damaged'.repeat(1000));
    await restore(server, file, Date.now());
  });

  const till = await openDevice();
  await till.getByRole('textbox', { name: /email/i }).fill(cashier.identity);
  await till.getByLabel(/^password$/i).fill(PASSWORD);
  await tap(till, 'Sign in');
  await expect(shown(till, 'Waiting for the owner')).toBeVisible();

  await reload(owner);
  await signIn(owner, shop.owner);
  await expect(shown(owner, 'See what came back')).toBeVisible();
  await tap(owner, 'Confirm your staff');
  const answer = (name: string, choice: string) =>
    owner.getByRole('radiogroup', { name }).getByRole('radio', { name: choice }).click();
  await answer('Kasir', 'Cashier');
  await answer('Manajer', 'Has left');
  await expectAccessible(owner);
  await owner.getByRole('button', { name: 'Confirm', exact: true }).click();
  await expect(shown(owner, 'Confirm your staff')).toHaveCount(0);

  await expect(till.getByRole('tab').first()).toBeVisible({ timeout: 60_000 });
  const credentials = { identity: manager.identity, password: PASSWORD };
  await expect
    .poll(() => manager.call('POST', '/auth/sign-in', credentials))
    .toMatchObject({ member: { active: false, unconfirmed: false } });
});
