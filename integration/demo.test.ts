import { shiftDate } from '@cashier/core';
import { expect, it, onTestFinished, vi } from 'vitest';
import { checkBooks } from '../apps/server/src/books/check';
import { dayAt } from '../apps/server/src/business/time-zone';
import { bodyOf, Client } from '../apps/server/src/testing/client';
import { testServer } from '../apps/server/src/testing/server';
import { seedDemoCafe } from '../scripts/demo/seed';

it('enters a café whose accounts sign in and whose books are sound', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2026-06-17T15:00:00+07:00') });
  onTestFinished(() => void vi.useRealTimers());
  const server = await testServer();
  server.setTime(Date.now() + 60_000);
  const { accounts, password } = await seedDemoCafe(await server.listen(), { days: 10 });
  const clients = [];
  for (const { identity } of accounts) {
    const body = { identity, password };
    const session = bodyOf(await server.send({ method: 'POST', url: '/auth/sign-in', body }));
    clients.push(new Client(server, session, password));
  }
  const roles = clients.map(({ session }) => session.member?.role);
  expect(roles).toEqual(['owner', 'manager', 'cashier', 'cashier']);

  const owner = clients[0]!;
  const today = dayAt(server.now, 'Asia/Jakarta');
  const report = await owner.get(`/reports?from=${shiftDate(today, -9)}&to=${today}`);
  expect(report).toMatchObject({ belowZero: [], belowCost: [], withoutCost: [] });
  expect(report.count).toBeGreaterThan(250);
  expect(report.stockBridge.production).toBeGreaterThan(0);
  expect(report.stockBridge.counts).toBeLessThan(0);
  const shifts = await owner.get(`/shifts?from=${shiftDate(today, -9)}&to=${today}`);
  const differences = shifts.items.flatMap(({ difference }) => difference ?? []);
  expect(differences.length).toBeGreaterThanOrEqual(18);
  expect(Math.max(...differences.map(Math.abs))).toBeLessThanOrEqual(5_000);
  const { accounts: held, ...balance } = await owner.get('/reports/balance');
  expect(held.filter((account) => account.balance < 0 || !account.countedAt)).toEqual([]);
  for (const line of ['prepaid', 'equipment', 'payables', 'loans', 'deposits', 'tax']) {
    expect(balance[line], line).toBeGreaterThan(0);
  }
  expect((await owner.get('/checks/summary')).groups).toEqual([]);
  expect(await checkBooks(server.database, owner.session.member!.businessId)).toEqual([]);
});
