import { expect, test } from 'vitest';
import { createFormat } from '../../apps/mobile/src/language/format';
import { dropConnection } from './support/fake-network';
import { DAY, HOUR, MINUTE, PNG, salesInBooks, SECOND, shopWithPhone } from './support/shop';

const iso = (time: number) => new Date(time).toISOString();

test.each([-400 * DAY, 3 * HOUR])('a clock that is wrong by %d ms is corrected', async (error) => {
  const { server, owner, phone, tea } = await shopWithPhone('cashier');
  phone.clockErrorMs = error;
  await phone.sync();
  server.advance(MINUTE);
  await (await phone.restart()).sell(tea);
  const soldAt = iso(server.now);
  server.advance(DAY);
  await phone.sync();

  expect(await salesInBooks(owner)).toMatchObject([{ createdAt: soldAt }]);
});

test('a clock that is put back offline stamps no earlier than before', async () => {
  const { phone, tea } = await shopWithPhone('cashier');
  const first = await phone.sell(tea);
  phone.clockErrorMs = -50 * 365 * DAY;
  const second = await (await phone.restart()).sell(tea);

  expect(second.createdAt).toBe(first.createdAt);
});

test('a stamp that the server shows to be minutes ahead no longer binds', async () => {
  const { server, phone, tea } = await shopWithPhone('cashier');
  phone.clockErrorMs = DAY;
  await phone.sell(tea);
  await phone.sync();

  expect((await (await phone.restart()).sell(tea)).createdAt).toBe(iso(server.now));
});

test("a clock-in that is confirmed at once takes the server's time", async () => {
  const { server, phone } = await shopWithPhone('cashier');
  await phone.app.submit('attendance.clock_in', { offline: false });
  server.advance(SECOND);
  await phone.sync();

  expect(phone.records.attendance.list()).toMatchObject([
    { offline: false, clockIn: iso(server.now) },
  ]);
});

test.each(['offline', 'a failed first attempt', 'a restart'])(
  'after %s, a clock-in is sent as offline, with its own time',
  async (mishap) => {
    const { server, phone } = await shopWithPhone('cashier');
    server.setTime('2026-01-16T01:15:58Z');
    phone.network.offline = mishap === 'offline';
    await phone.app.submit('attendance.clock_in', { offline: false });
    const day = { date: '2026-01-16', status: 'present', offline: true, clockIn: iso(server.now) };
    expect(phone.records.attendance.list()).toMatchObject([day]);

    phone.network.meddle = async () => dropConnection();
    await (mishap === 'a restart' ? phone.restart() : phone.sync());
    phone.network.heal();
    server.advance(5 * SECOND);
    await phone.sync();
    expect([phone.unsent, phone.records.attendance.list()]).toMatchObject([[], [day]]);
  },
);

test('a clock-out needs a clock-in, and closes it past midnight too', async () => {
  const { server, phone } = await shopWithPhone('cashier');
  const clockOut = () => phone.app.submit('attendance.clock_out', { offline: false });
  await expect(clockOut()).rejects.toMatchObject({ code: 'no_clock_in' });

  phone.network.offline = true;
  await phone.app.submit('attendance.clock_in', { offline: false });
  await phone.app.attachPhoto({ type: 'selfie' }, PNG);
  server.advance(15 * HOUR);
  await clockOut();
  const day = { date: '2026-01-15', status: 'late', clockOut: iso(server.now) };
  expect(phone.records.attendance.list()).toMatchObject([day]);
  phone.network.heal();
  await phone.sync();
  expect(phone.records.attendance.list()).toMatchObject([{ ...day, photoKey: expect.any(String) }]);
});

test('a clock far ahead drops no records, even when the disk has no room to correct it', async () => {
  const { phone, tea } = await shopWithPhone('cashier');
  const sale = await phone.sell(tea);
  await phone.sync();
  phone.clockErrorMs = 30 * DAY;
  phone.disk.fill();
  await phone.sync();

  expect(phone.statusOf(sale)).toBe('completed');
});

test('a phone that is offline while the clocks change reads times on both sides of it', async () => {
  const { owner, phone } = await shopWithPhone('cashier');
  await owner.apply('business.update', { timeZone: 'Europe/London' });
  await phone.sync();
  const { utcOffsetMinutes } = (await phone.restart()).app.session.getState();
  const { dateTime } = createFormat({ language: 'en', currency: 'GBP', utcOffsetMinutes });

  expect(dateTime('2026-03-28T23:30:00Z')).toBe('28 Mar 2026, 23:30');
  expect(dateTime('2026-03-29T23:30:00Z')).toBe('30 Mar 2026, 00:30');
  expect(dateTime('2025-07-01T09:00:00Z')).toBe('1 Jul 2025, 10:00');
});
