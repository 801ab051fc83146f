import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { checkBooks } from '../books/check';
import { bookkeeper } from '../testing/bookkeeper';
import { bodyOf } from '../testing/client';
import { runUntilKilled } from '../testing/command';
import { PNG } from '../testing/photos';
import { testStorage } from '../testing/process';
import { PASSWORD, signUp } from '../testing/shop';
import { answersOf, factsOf, frozenCostsOf } from '../testing/stored-books';
import {
  loadStoredDatabase,
  STORED_ANSWERS,
  STORED_SHOP,
  storedClient,
  storedServer,
} from '../testing/stored-shop';
import { openDatabase } from './open';

const { accounts, invitation, ownersRecoveryCode, photoKey } = STORED_SHOP;

async function expectWhole(server) {
  const answers = await answersOf(storedClient(server, 'owner'));
  expect(factsOf(answers)).toEqual(factsOf(STORED_ANSWERS.stored));
  expect(frozenCostsOf(answers)).toEqual(frozenCostsOf(STORED_ANSWERS.stored));
  for (const { businessId } of [accounts.owner, accounts.neighbour]) {
    expect(await checkBooks(server.database, businessId)).toEqual([]);
  }
  return answers;
}

test("0.1.0's shop keeps its records, frozen costs and photos, and sells on", async () => {
  const server = await storedServer();
  const { products } = await expectWhole(server);

  const cashier = storedClient(server, 'cashier');
  expect((await cashier.request('GET', `/media/${photoKey}`)).bytes).toEqual(PNG);
  await bookkeeper(cashier).sell(products.map((product) => [product, 1]));
  expect(await checkBooks(server.database, accounts.owner.businessId)).toEqual([]);
});

test('the upgrade signs nobody out, and lets nobody in', async () => {
  const server = await storedServer();
  const post = (url, body) => server.send({ method: 'POST', url, body });
  const pullAs = async (name) =>
    (await storedClient(server, name).requestOnce('GET', '/sync/pull')).status;

  for (const name of ['owner', 'manager', 'cashier', 'neighbour']) {
    const { identity, password, refreshToken, memberId } = accounts[name];
    expect(await pullAs(name), name).toBe(200);
    expect(bodyOf(await post('/auth/refresh', { refreshToken })).member.id).toBe(memberId);
    expect(bodyOf(await post('/auth/sign-in', { identity, password })).member.id).toBe(memberId);
  }
  expect([await pullAs('dismissed'), await pullAs('departed')]).toEqual([403, 401]);

  const invited = await signUp(server, invitation.identity);
  expect((await invited.post('/business/join', invitation)).member.role).toBe('cashier');
  const recovery = { ...accounts.owner, recoveryCode: ownersRecoveryCode, password: PASSWORD };
  expect((await post('/auth/recover', recovery)).status).toBe(200);
});

test('an upgrade that is killed halfway is made whole at the next start', async () => {
  const server = await storedServer(async (storage) => {
    loadStoredDatabase(storage);
    await runUntilKilled('killed-upgrade.ts', storage);
  });
  await expectWhole(server);
});

test('a database of a later version is refused, with what to do', async () => {
  const storage = await testStorage();
  const database = await openDatabase(storage);
  await sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(database.db);
  await database.close();

  await expect(openDatabase(storage)).rejects.toThrow(/newer version .* Install that version/);
});
