import { expect, test } from 'vitest';
import { bookkeeper } from '../testing/bookkeeper';
import { testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';

/** A time of January 2026 in Jakarta, as `15T08:00`. */
const at = (time) => new Date(`2026-01-${time}+07:00`).toISOString();

async function shopWithShift() {
  const server = await testServer();
  server.setTime(at('15T07:00'));
  const owner = await openShop(server);
  const cashier = await addStaff(owner, 'cashier', { shiftStart: '08:00' });
  const days = (viewer = owner) =>
    bookkeeper(viewer).list('/attendance?from=2025-01-01&to=2027-01-01');
  const summary = async () =>
    (await days()).map(({ date, status }) => `${date.slice(8)} ${status}`);
  const clockIn = (time) => cashier.apply('attendance.clock_in', { offline: true }, at(time));
  return { server, owner, cashier, days, summary, clockIn };
}

test.each([
  ['15T08:15:59', 'present'],
  ['15T08:16:00', 'late'],
])("a clock-in at the server's %s is %s", async (time, status) => {
  const { server, cashier, days } = await shopWithShift();
  server.setTime(at(time));
  await cashier.apply('attendance.clock_in', { offline: false }, at('15T07:00'));
  expect(await days()).toMatchObject([{ status, clockIn: at(time), offline: false }]);
});

test('the earliest clock-in stands, and replaces an absence when it syncs late', async () => {
  const { server, days, summary, clockIn } = await shopWithShift();
  expect(await summary()).toEqual([]);
  server.setTime(at('16T00:00'));
  expect(await summary()).toEqual(['15 absent']);
  for (const time of ['15T09:00', '15T07:55', '15T10:00']) await clockIn(time);
  expect(await days()).toMatchObject([
    { status: 'present', clockIn: at('15T07:55'), offline: true },
  ]);
});

test('a clock-out needs an open record, and closes it past midnight', async () => {
  const { server, cashier, days, clockIn } = await shopWithShift();
  const clockOut = async () =>
    (await cashier.send('attendance.clock_out', { offline: false })).error?.code;
  expect(await clockOut()).toBe('no_clock_in');
  server.setTime(at('16T01:00'));
  await clockIn('15T20:00');
  expect([await clockOut(), await clockOut()]).toEqual([undefined, 'no_clock_in']);
  expect(await days()).toMatchObject([{ date: '2026-01-15', clockOut: at('16T01:00') }]);
});

test('absence covers only active days, and gives way to leave', async () => {
  const { server, owner, cashier, summary, clockIn } = await shopWithShift();
  const memberId = cashier.member.id;
  const mark = (date) => owner.send('attendance.mark', { memberId, date, status: 'leave' });
  await clockIn('15T07:00');
  expect((await mark('2026-01-15')).error.code).toBe('already_clocked_in');
  await mark('2026-01-16');
  await mark('2026-01-30');
  for (const [time, active] of [
    ['17T12:00', false],
    ['20T12:00', true],
  ]) {
    server.setTime(at(time));
    await owner.apply('member.update', { id: memberId, active });
  }
  server.setTime(at('22T12:00'));
  expect(await summary()).toEqual([
    '30 leave',
    '21 absent',
    '20 absent',
    '17 absent',
    '16 leave',
    '15 present',
  ]);
});

test('the owner counts once they have a shift, and a cashier sees only their own days', async () => {
  const { server, owner, cashier, days } = await shopWithShift();
  server.setTime('2026-03-01T05:00:00Z');
  await owner.apply('member.update', { id: owner.member.id, shiftStart: '09:00' });
  await owner.apply('attendance.clock_in', { offline: false });
  server.setTime('2026-03-04T05:00:00Z');
  expect(await days(cashier)).toHaveLength(17 + 28 + 3);
  expect(await days(owner)).toHaveLength(17 + 28 + 3 + 3);
  expect((await cashier.pull()).attendance).toEqual([]);
  expect((await owner.pull()).attendance).toHaveLength(1);
});

test('a change of time zone moves clock-ins to their new days, and back', async () => {
  const { server, owner, summary, clockIn } = await shopWithShift();
  server.setTime(at('17T06:00'));
  for (const time of ['15T06:00', '16T06:00', '17T06:00']) await clockIn(time);
  await owner.apply('business.update', { timeZone: 'UTC' });
  expect(await summary()).toEqual(['16 late', '15 late', '14 late']);
  await owner.apply('business.update', { timeZone: 'Asia/Jakarta' });
  expect(await summary()).toEqual(['17 present', '16 present', '15 present']);
});
