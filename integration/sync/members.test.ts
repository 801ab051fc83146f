import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { expect, test } from 'vitest';
import { reviewEntries } from '@/services/sync/status';
import { Phone } from './support/phone';
import {
  addStaff,
  DAY,
  HOUR,
  loseReply,
  openShop,
  salesInBooks,
  shopWithPhone,
} from './support/shop';

const COST_FIELDS = /purchaseCost|avgCost|extraCostPerUnit|cogs|lineCost|unitCost/;
const lastReport = {
  name: 'report',
  schema: z.object({ cogs: z.number() }),
  scope: 'member',
  costs: 'dropped',
} as const;

test('a new owner signs up and creates a business, even if the first reply is lost', async () => {
  const { server } = await shopWithPhone();
  const phone = await new Phone(server).restart();
  await phone.app.signUp({
    identity: 'baru@example.com',
    password: 'gula-aren',
    displayName: 'Pemilik',
  });
  expect(phone.session).toMatchObject({ phase: 'no_business', recoveryCode: expect.any(String) });

  const profile = {
    name: 'Toko',
    type: 'retail',
    taxRatePct: 0,
    timeZone: 'Asia/Makassar',
  } as const;
  phone.network.on('/business', loseReply);
  await expect(phone.app.createBusiness(profile)).rejects.toThrow('offline');
  phone.network.heal();
  await phone.app.createBusiness(profile);
  await phone.restart();
  expect(phone.session).toMatchObject({
    phase: 'ready',
    business: { name: 'Toko' },
    utcOffsetMinutes: 480,
  });
});

test('an old access token is refreshed once, for all the requests that met it', async () => {
  const { server, phone } = await shopWithPhone();
  server.advance(HOUR);
  await Promise.all([phone.app.signIns.api.sales({}), phone.app.signIns.api.expenses({})]);

  expect(phone.network.log.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
});

test('an expired sign-in returns to Sign-in, and its sales go after the next one', async () => {
  const { server, owner, user, phone, tea } = await shopWithPhone('cashier');
  const sale = await phone.sell(tea);
  server.advance(91 * DAY);
  await phone.sync();
  expect(phone.session).toMatchObject({ phase: 'signed_out', expired: true });
  expect([phone.tokens.size, phone.unsent[0]?.attempts]).toEqual([0, 0]);

  await (await phone.restart()).signIn(user);
  expect(await salesInBooks(owner)).toMatchObject([{ id: sale.id, createdAt: sale.createdAt }]);
  expect(phone.unsent).toEqual([]);
});

test('a wrong password for deleting the account signs no one out', async () => {
  const { phone } = await shopWithPhone('cashier');
  await expect(phone.app.deleteAccount({ password: 'salah' })).rejects.toThrow('wrong_credentials');
  expect(phone.session.phase).toBe('ready');
});

test("after a sign-out the member's token empties their outbox, and is then ended", async () => {
  const { owner, user, phone, tea } = await shopWithPhone('cashier');
  phone.network.offline = true;
  await phone.sell(tea);
  await phone.app.signOut();
  const { refreshToken } = JSON.parse([...phone.tokens.values()][0]!).data;
  await phone.restart();
  expect([phone.session.phase, phone.records.sales.list()]).toEqual(['signed_out', []]);

  phone.network.heal();
  await phone.sync();
  expect(await salesInBooks(owner)).toMatchObject([{ memberId: user.member.id }]);
  expect([phone.tokens.size, phone.disk.keys('outbox/')]).toEqual([0, []]);
  expect((await owner.requestOnce('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
});

test('an outbox is never sent as someone else; a manager sees it, and only they discard', async () => {
  const { server, owner, user: morning, phone, tea } = await shopWithPhone('cashier');
  const evening = await addStaff(owner, 'cashier');
  const [kept, discarded] = [await phone.sell(tea), await phone.sell(tea)];
  server.advance(91 * DAY);
  await phone.sync();

  await phone.signIn(evening);
  expect([await salesInBooks(owner), reviewEntries(phone.app), phone.stockOf(tea)]).toEqual([
    [],
    [],
    8,
  ]);
  await expect(phone.app.sync.discard(discarded.id)).rejects.toThrow('forbidden');

  await phone.signIn(await openShop(server));
  await phone.app.sync.discard(kept.id);
  expect([reviewEntries(phone.app), phone.records.sales.list()]).toEqual([[], []]);

  await phone.signIn(owner);
  expect(reviewEntries(phone.app)).toMatchObject([{ needsSignIn: true }, { needsSignIn: true }]);
  await phone.app.sync.discard(discarded.id);
  await phone.signIn(morning);
  expect(await salesInBooks(owner)).toMatchObject([{ id: kept.id, memberId: morning.member.id }]);
});

test.each(['demotion', 'change of user'])(
  "a %s leaves no cost in a cashier's store",
  async (change) => {
    const { owner, user, phone, tea } = await shopWithPhone('manager');
    await phone.sell(tea);
    await phone.app.submit('expense.save', {
      id: randomUUID(),
      date: '2026-01-15',
      category: 'Sewa',
      amount: 9,
    });
    await phone.sync();
    await phone.app.values.write(lastReport, user.member.id, { cogs: 6000 });
    expect(phone.disk.text()).toMatch(COST_FIELDS);
    const unsent = await phone.sell(tea);

    if (change === 'demotion') {
      await owner.apply('member.update', { id: user.member.id, role: 'cashier' });
      await phone.sync();
    } else {
      await phone.app.signOut();
      expect(phone.disk.text()).not.toMatch(COST_FIELDS);
      await phone.signIn(await addStaff(owner, 'cashier'));
      await phone.sync();
    }

    expect(phone.disk.text()).not.toMatch(COST_FIELDS);
    expect(phone.disk.text()).not.toContain('Sewa');
    await phone.restart();
    expect(phone.session).toMatchObject({ phase: 'ready', member: { role: 'cashier' } });
    expect([phone.statusOf(unsent), phone.stockOf(tea), phone.unsent]).toEqual([
      'completed',
      8,
      [],
    ]);
    const count = { id: randomUUID(), productId: tea.id, countedQty: 1, reason: 'Hitung' };
    await expect(phone.app.submit('stock.adjust', count)).rejects.toThrow('forbidden');
  },
);

test("a cashier sees no cost in the owner's unsent changes", async () => {
  const { server, owner, phone, tea } = await shopWithPhone();
  const cashier = await addStaff(owner, 'cashier');
  await phone.app.submit('stock.in', {
    id: randomUUID(),
    productId: tea.id,
    qty: 5,
    unitCost: 9000,
  });
  await phone.app.submit('expense.save', {
    id: randomUUID(),
    date: '2026-01-15',
    category: 'Sewa',
    amount: 9,
  });
  server.advance(91 * DAY);
  await phone.sync();
  await phone.signIn(cashier);

  expect([phone.stockOf(tea), phone.records.expenses.list()]).toEqual([15, []]);
  expect(JSON.stringify(phone.records.products.list())).not.toMatch(COST_FIELDS);
});

test('when a business that awaits deletion ends the sign-in, its records leave the device', async () => {
  const { server, owner, phone, tea } = await shopWithPhone();
  await phone.sell(tea);
  await phone.app.requestDeletion({ password: owner.password });
  server.advance(91 * DAY);
  await phone.sync();

  expect(phone.disk.text()).not.toMatch(/Warung Kopi|Teh/);
});
