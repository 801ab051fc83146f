import { expect, test } from 'vitest';
import { toIso } from '../db/values';
import { bookkeeper } from '../testing/bookkeeper';
import { testServer } from '../testing/server';
import { openShop } from '../testing/shop';

test('each pull says when an account was last counted, whatever else has changed', async () => {
  const server = await testServer();
  const owner = await openShop(server);
  const books = bookkeeper(owner);
  const cashOf = ({ changes }) => changes.balances.find(({ id }) => id === 'cash');
  expect(cashOf(await owner.pullFrom())).toMatchObject({ balance: 0, countedAt: null });

  const countedAt = toIso(server.now);
  await books.countMoney('cash', 9000);
  const { cursor } = await owner.pullFrom();
  await books.moveMoney('owner', 'cash', 1000);
  expect(cashOf(await owner.pullFrom(cursor))).toMatchObject({ balance: 10_000, countedAt });
});
