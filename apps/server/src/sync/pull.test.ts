import { expect, test } from 'vitest';
import { testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';

test('smoke', async () => {
  const owner = await openShop(await testServer());
  const cashier = await addStaff(owner, 'cashier');
  await owner.apply('business.update', { name: 'B', timeZone: 'UTC' });
  await owner.apply('member.update', { id: cashier.member.id, shiftStart: '8.00' });
  expect((await owner.send('member.update', { id: owner.member.id, active: false })).status).toBe(
    422,
  );
  expect((await cashier.pull()).businesses[0].name).toBe('B');
  expect((await owner.post('/devices', { id: owner.member.id })).prefix).toHaveLength(3);
});
