import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { todayOf } from '@/services/device-data';
import { heldShiftReport } from '@/services/shifts/held-report';
import { openShiftOf } from '@/services/shifts/open-shift';
import { phoneOf, type Phone } from './support/phone';
import { addStaff, DAY, MINUTE, shopWithPhone } from './support/shop';

async function submit({ app }: Phone, kind, fields: object): Promise<string> {
  const payload = { id: randomUUID(), ...fields };
  await app.submit(kind, payload);
  return payload.id;
}

const open = (phone: Phone, float = 100_000) =>
  submit(phone, 'shift.open', { float, deviceId: phone.app.installation.id() });

const ice = ({ app }: Phone) => ({
  date: todayOf(app),
  category: 'Es',
  amount: 5_000,
  paidFrom: 'cash',
});

test("a manager's offline report and balance are what the server then has", async () => {
  const { server, owner, phone, tea } = await shopWithPhone('manager');
  phone.network.offline = true;
  const add = (kind, fields) => (server.advance(MINUTE), submit(phone, kind, fields));
  await phone.sell(tea);
  const id = await open(phone, 10_000);
  const [sale, mistake] = [await phone.sell(tea, 5), await phone.sell(tea, 2)];
  await add('sale.void', { id: mistake.id, reason: 'Salah' });
  const lines = [{ lineId: sale.lines[0]!.id, qty: 1, restock: false }];
  await add('sale.refund', {
    saleId: sale.id,
    lines,
    amount: 10_000,
    method: 'cash',
    reason: 'Basi',
  });
  await add('expense.save', ice(phone));
  await add('expense.save', { ...ice(phone), date: '2026-01-01' });
  const delivery = { productId: tea.id, qty: 1, paidFrom: 'cash' };
  const replaces = await add('stock.in', { ...delivery, totalCost: 70_000 });
  const taken = { from: 'cash', to: 'owner', amount: 20_000 };
  await add('money.move', taken);
  const misdated = await add('money.move', taken);
  await add('shift.close', { id, counted: 107_000 });
  await add('shift.float', { id, float: 100_000 });
  await add('stock.in', { ...delivery, totalCost: 7_000, replaces });
  await add('money.move', {
    ...taken,
    replaces: misdated,
    at: new Date(server.now - 3 * DAY).toISOString(),
  });
  await phone.sell(tea);

  const shift = phone.records.shifts.get(id)!;
  const onDevice = {
    records: phone.records,
    overlay: phone.app.view.overlay(),
    utcOffsetMinutes: 420,
  };
  const [held, cash] = [heldShiftReport(shift, onDevice), phone.records.balances.get('cash')];
  expect(shift).toMatchObject({ expected: 108_000, difference: -1_000 });
  phone.network.offline = false;
  await phone.sync();
  expect(await owner.get(`/shifts/${id}`)).toMatchObject(held);
  expect(phone.records.balances.get('cash')).toEqual(cash);
});

test('whoever is at a device sells into its shift, from the moment that the till opens', async () => {
  const { owner, phone, tea } = await shopWithPhone('cashier');
  const shiftId = await open(phone);
  expect(phone.records.shifts.get(shiftId)).not.toHaveProperty('expected');
  await phone.sync();
  const next = await addStaff(owner, 'cashier');
  await phone.app.signOut();
  await phone.signIn(next);
  await phone.restart();
  expect(await phone.sell(tea)).toMatchObject({ shiftId, memberId: next.member.id });
  expect(await (await phoneOf(owner)).sell(tea)).toMatchObject({ shiftId: null });

  for (const [kind, fields] of [
    ['expense.save', { ...ice(phone), shiftId }],
    ['shift.close', { id: shiftId, counted: 0 }],
  ] as const) {
    await expect(submit(phone, kind, fields)).rejects.toMatchObject({
      failure: { code: 'forbidden' },
    });
  }
  const own = await open(phone);
  await submit(phone, 'shift.close', { id: own, counted: 0 });
  expect(openShiftOf(phone.app)).toBeUndefined();
});

test('an open shift stays on its device past a week', async () => {
  const { server, phone } = await shopWithPhone('cashier');
  const closed = await open(phone);
  await submit(phone, 'shift.close', { id: closed, counted: 0 });
  server.advance(MINUTE);
  const id = await open(phone);
  await phone.sync();
  server.advance(9 * DAY);
  for (let round = 0; round < 3; round++) await phone.sync();
  expect(phone.records.shifts.list()).toMatchObject([{ id }]);
});

test("a manager's count of another's drawer waits for their password after they sign out", async () => {
  const { owner, phone } = await shopWithPhone('manager');
  const cashier = await addStaff(owner, 'cashier');
  const id = randomUUID();
  await cashier.apply('shift.open', { id, float: 0 });
  await phone.sync();
  phone.network.offline = true;
  await submit(phone, 'shift.close', { id, counted: 1_000 });
  await phone.app.signOut();
  phone.network.offline = false;
  await phone.signIn(cashier);
  await phone.sync();
  expect(phone.unsent).toMatchObject([{ kind: 'shift.close', attempts: 0 }]);
});

test("a cashier's expense that was entered on a wrong clock is dated again with its item", async () => {
  const { owner, phone } = await shopWithPhone('cashier');
  const shiftId = await open(phone);
  await phone.sync();
  const today = todayOf(phone.app);
  phone.network.offline = true;
  phone.clockErrorMs = 30 * DAY;
  await submit(phone, 'expense.save', { ...ice(phone), shiftId });
  phone.network.offline = false;
  for (let round = 0; round < 3; round++) await phone.sync();
  expect((await owner.get('/expenses')).items).toMatchObject([{ date: today, shiftId }]);
});

test("a cashier's expense whose time only the server can replace is of the server's day", async () => {
  const { server, owner, user, phone } = await shopWithPhone('cashier');
  const shiftId = await open(phone);
  await phone.sync();
  const expense = { ...ice(phone), id: randomUUID(), date: '2026-01-17', shiftId };
  await user.apply('expense.save', expense, server.now + 2 * DAY);
  expect((await owner.get('/expenses')).items).toMatchObject([{ date: '2026-01-15', shiftId }]);
});
