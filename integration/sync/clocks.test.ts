import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { Client } from '../../apps/server/src/testing/client';
import type { MemoryServer } from './support/memory-server';
import type { Phone } from './support/phone';
import { checksOf, DAY, HOUR, MINUTE, salesInBooks, shopWithPhone } from './support/shop';

const YEAR = 365 * DAY;
const iso = (time: number) => new Date(time).toISOString();
const timesInBooks = async (owner: Client) =>
  (await salesInBooks(owner)).map(({ createdAt }) => createdAt).reverse();

/** Moves the server's clock, and leaves the phone's where it is. */
function jumpServer(server: MemoryServer, phone: Phone, ms: number): void {
  server.advance(ms);
  phone.clockErrorMs -= ms;
}

test.each([-20 * YEAR, -3 * DAY, 9 * YEAR])(
  'sales made offline after the clock jumped by %d ms are dated again',
  async (jump) => {
    const { server, owner, phone, tea } = await shopWithPhone('cashier');
    phone.network.offline = true;
    const soldAt: string[] = [];
    for (const error of [0, jump, jump]) {
      server.advance(DAY);
      phone.clockErrorMs = error;
      await (await phone.restart()).sell(tea);
      soldAt.push(iso(server.now));
    }
    server.advance(DAY);
    phone.network.heal();
    await phone.sync();

    expect(await timesInBooks(owner)).toEqual(soldAt);
    expect(await checksOf(owner, 'dateUnknown')).toEqual([]);
  },
);

test('a clock that was put back counts on from the last stamp', async () => {
  const { server, phone, tea } = await shopWithPhone('cashier');
  const first = await phone.sell(tea);
  phone.clockErrorMs = -20 * YEAR;
  await phone.sell(tea);
  server.advance(HOUR);

  const later = await (await phone.restart()).sell(tea);
  expect(Date.parse(later.createdAt) - Date.parse(first.createdAt)).toBe(HOUR);
});

test('a sale between two resets of the clock has no known date, and is listed', async () => {
  const { server, owner, phone, tea } = await shopWithPhone('cashier');
  const sold = [];
  for (const error of [-10 * YEAR, -20 * YEAR]) {
    server.advance(DAY);
    phone.clockErrorMs = error;
    sold.push(await phone.sell(tea));
  }
  await phone.sync();

  expect((await timesInBooks(owner))[1]).toBe(iso(server.now));
  expect(await checksOf(owner, 'dateUnknown')).toMatchObject([
    { inDoubt: 10_000, facts: { saleId: sold[0]!.id } },
  ]);
});

test('a server whose clock falls behind its records replaces no time, and says so', async () => {
  const { server, owner, phone, tea } = await shopWithPhone('cashier');
  const now = iso(server.now);
  jumpServer(server, phone, -5 * YEAR);
  await phone.sync();
  await phone.sell(tea);
  await phone.app.submit('attendance.clock_in', { offline: false });
  await phone.sync();

  expect(await timesInBooks(owner)).toEqual([now]);
  expect(phone.records.attendance.list()).toMatchObject([{ clockIn: now }]);
  expect(phone.status.clocksDiffer).toBe(true);
  expect(await checksOf(owner, 'serverClock')).toHaveLength(1);
  expect(await checksOf(owner, 'dateUnknown')).toEqual([]);
});

test('a device does not follow a server that jumps ahead, and loses nothing by it', async () => {
  const { server, owner, phone, tea } = await shopWithPhone('cashier');
  const now = iso(server.now);
  const before = await phone.sell(tea);
  await phone.sync();
  jumpServer(server, phone, 40 * DAY);
  await phone.sync();
  const during = await phone.sell(tea);
  await phone.app.submit('attendance.clock_in', { offline: false });
  await phone.sync();
  expect([await timesInBooks(owner), phone.statusOf(before)]).toEqual([[now, now], 'completed']);

  jumpServer(server, phone, -40 * DAY);
  await phone.sync();
  expect([phone.statusOf(during), phone.status.clocksDiffer]).toEqual(['completed', false]);
  expect(phone.records.attendance.list()).toMatchObject([{ clockIn: now }]);
  expect(await checksOf(owner, 'dateUnknown')).toMatchObject([{ facts: { saleId: during.id } }]);
});

test('a time that the server replaces by one of another day is listed', async () => {
  const { server, owner, phone, tea } = await shopWithPhone();
  await phone.sell(tea);
  const [{ kind, payload }] = phone.unsent as any;
  await owner.apply(kind, payload, server.now + 3 * DAY);
  await owner.apply('product.save', { id: tea.id, name: 'Teh' }, server.now + MINUTE);

  expect(await checksOf(owner, 'dateUnknown')).toMatchObject([{ facts: { saleId: payload.id } }]);
});

test('a cost that is corrected while the server is a month ahead still reaches a device', async () => {
  const { server, owner, phone, tea } = await shopWithPhone('manager');
  const { id } = await phone.sell(tea);
  await phone.sync();
  const delivery = { productId: tea.id, qty: 100, unitCost: 1, deliveredAt: iso(server.now - 1) };

  server.advance(30 * DAY);
  await owner.apply('stock.in', { id: randomUUID(), ...delivery });
  const { costCorrection } = await owner.get(`/sales/${id}`);
  server.advance(-30 * DAY);
  await phone.sync();

  expect(costCorrection).toBeLessThan(0);
  expect(phone.records.sales.get(id)).toMatchObject({ costCorrection });
});
