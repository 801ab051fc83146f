import { expect, test } from 'vitest';
import { readAttendance, shownDays } from '@/services/attendance/days';
import { HOUR, shopWithPhone } from './support/shop';

const JANUARY = { from: '2026-01-01', to: '2026-01-31' };

test('an unsent night shift shows as the server will file it', async () => {
  const { server, owner, user, phone } = await shopWithPhone('cashier');
  await owner.apply('member.update', { id: user.member.id, shiftStart: '23:00' });
  await phone.sync();
  phone.network.offline = true;
  server.setTime('2026-01-16T00:30:00+07:00');
  await phone.app.submit('attendance.clock_in', { offline: true });
  server.advance(18 * HOUR);
  await phone.app.submit('attendance.clock_out', { offline: true });
  const unsent = phone.records.attendance.list();
  expect(unsent).toMatchObject([{ date: '2026-01-15', status: 'late', clockOut: null }]);

  phone.network.heal();
  await phone.sync();
  expect([phone.unsent, (await owner.pull()).attendance]).toEqual([[], unsent]);
});

test('a mark that is taken back offline is gone at once, and the absence under it returns', async () => {
  const { server, owner, user, phone } = await shopWithPhone('manager');
  const day = { memberId: user.member.id, date: '2026-01-15' };
  await owner.apply('attendance.mark', { ...day, status: 'leave' });
  server.advance(24 * HOUR);
  await phone.sync();
  const shown = async () => {
    const fromServer = await readAttendance(phone.app.signIns.api, JANUARY);
    return shownDays(phone.app.view.overlay(), fromServer, JANUARY).map(({ status }) => status);
  };

  await phone.app.submit('attendance.unmark', day);
  expect(await shown()).toEqual([]);
  await phone.sync();
  expect(await shown()).toEqual(['absent']);
});
