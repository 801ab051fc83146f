import { expect, test } from 'vitest';
import { bookkeeper } from '../testing/bookkeeper';
import { addPhoto } from '../testing/photos';
import { testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';
import { storedClient, storedServer } from '../testing/stored-shop';

/** A time of January 2026 in Jakarta, as `15T08:00`. */
const at = (time) => new Date(`2026-01-${time}+07:00`).toISOString();

async function shopWithShift(shiftStart = '08:00') {
  const server = await testServer();
  server.setTime(at('15T07:00'));
  const owner = await openShop(server);
  const cashier = await addStaff(owner, 'cashier', { shiftStart });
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

test.each([
  ['23:00', '16T00:30', '15 late'],
  ['23:55', '16T00:10', '15 present'],
  ['23:00', '16T03:00', '15 late'],
  ['23:00', '16T03:01', '16 present'],
  ['00:00', '15T23:50', '16 present'],
  ['02:00', '15T22:00', '16 present'],
  ['02:00', '15T21:59', '15 late'],
])('with a shift at %s, a clock-in on the %s is the %s', async (shift, time, expected) => {
  const { server, cashier, days, clockIn } = await shopWithShift(shift);
  server.setTime(at('16T04:00'));
  await clockIn(time);
  // Release 0.1.0 names a selfie's day by the calendar.
  const selfie = {
    date: `2026-01-${time.slice(0, 2)}`,
    photoKey: await addPhoto(cashier, 'selfie'),
  };
  await cashier.apply('attendance.photo', selfie);
  const closedAt = Date.parse(at(time)) + 60_000;
  await cashier.apply('attendance.clock_out', { offline: true }, closedAt);

  const day = (await days()).find((each) => each.clockIn);
  expect(`${day.date.slice(8)} ${day.status}`).toBe(expected);
  expect([day.photoKey, Date.parse(day.clockOut)]).toEqual([selfie.photoKey, closedAt]);
});

test('a clock-out 18 hours after closes nothing, and the real one still can when it syncs', async () => {
  const { server, cashier, days, clockIn } = await shopWithShift();
  const clockOut = (time) => cashier.apply('attendance.clock_out', { offline: true }, at(time));
  server.setTime(at('16T09:00'));
  await clockIn('15T08:00');
  await clockOut('16T02:00');
  expect(await days()).toMatchObject([{ clockOut: null }]);
  await clockIn('16T08:00');
  await clockOut('15T17:00');
  expect(await days()).toMatchObject([{ clockOut: null }, { clockOut: at('15T17:00') }]);
});

test('a clock-in that syncs late is judged by the shift start of its own time', async () => {
  const { server, owner, cashier, summary, clockIn } = await shopWithShift();
  server.setTime(at('15T20:00'));
  await owner.apply('member.update', { id: cashier.member.id, shiftStart: '13:00' });
  server.setTime(at('16T20:00'));
  await owner.apply('member.update', { id: cashier.member.id, shiftStart: '07:00' });
  for (const time of ['15T08:30', '16T12:55']) await clockIn(time);
  expect(await summary()).toEqual(['16 present', '15 late']);
});

test('a wrong mark is taken back, which leaves the day as if it had none', async () => {
  const { server, owner, cashier, summary, clockIn } = await shopWithShift();
  const on = (day) => ({ memberId: cashier.member.id, date: `2026-01-${day}` });
  server.setTime(at('17T12:00'));
  await clockIn('15T08:00');
  for (const day of [16, 17, 20])
    await owner.apply('attendance.mark', { ...on(day), status: 'leave', note: 'Salah' });
  for (const day of [15, 16, 17, 20, 21]) await owner.apply('attendance.unmark', on(day));
  expect(await summary()).toEqual(['16 absent', '15 present']);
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

test("release 0.1.0's shift starts still judge, and its marks can be removed", async () => {
  const server = await storedServer();
  const [owner, cashier] = [storedClient(server, 'owner'), storedClient(server, 'cashier')];
  const dayOn = async (date) => (await cashier.get(`/attendance?from=${date}&to=${date}`)).items[0];
  await cashier.apply('attendance.clock_in', { offline: true }, at('10T08:20'));
  expect((await dayOn('2026-01-10')).status).toBe('late');

  const leave = await dayOn('2026-01-03');
  expect(leave).toMatchObject({ status: 'leave', marked: true });
  await owner.apply('attendance.unmark', leave);
  expect(await dayOn(leave.date)).toMatchObject({ status: 'absent', marked: false, note: null });
});
