import { milliseconds } from 'date-fns';
import { expect, it } from 'vitest';
import { bookkeeper } from '../testing/bookkeeper';
import { testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';

const WEEK = milliseconds({ days: 7 });

it("lists a cashier's late sales, the largest first, until the owner has seen them", async () => {
  const server = await testServer();
  const owner = bookkeeper(await openShop(server));
  const cashier = bookkeeper(await addStaff(owner.client, 'cashier'));
  const tea = await owner.product({ trackStock: false, purchaseCost: 4000 });
  await owner.sell([[tea, 9]], { at: server.now - WEEK - 1 });
  await cashier.sell([[tea, 5]], { at: server.now - WEEK });
  const small = await cashier.sell([[tea, 1]], { at: server.now - WEEK - 1 });
  const large = await cashier.sell([[tea, 2]], { at: server.now - WEEK - 1 });

  const listed = await owner.list('/checks');
  expect(listed).toMatchObject([
    { kind: 'saleLate', inDoubt: 20_000, facts: { saleId: large } },
    { kind: 'saleLate', inDoubt: 10_000, facts: { saleId: small } },
  ]);

  await owner.client.apply('check.mark', { ids: [listed[0].id], mark: 'seen' });
  expect(await owner.client.get('/checks/summary')).toEqual({
    groups: [{ kind: 'saleLate', count: 1, inDoubt: 10_000, first: [listed[1]] }],
  });
});
