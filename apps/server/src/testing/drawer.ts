import { randomUUID } from 'node:crypto';
import type { Check, ItemKind } from '@cashier/core';
import { expect } from 'vitest';
import { checkBooks } from '../books/check';
import { dayAt } from '../business/time-zone';
import { bookkeeper } from './bookkeeper';
import type { Client } from './client';
import { testServer } from './server';
import { addStaff, openShop } from './shop';

const HOUR = 3_600_000;

/** A shop in which Ani opened a shift an hour ago. Budi is another cashier. */
export async function openDrawer(float = 200_000) {
  const server = await testServer();
  const owner = await openShop(server);
  await owner.apply('business.update', { useShifts: true });
  const [manager, ani, budi] = [
    await addStaff(owner, 'manager'),
    await addStaff(owner, 'cashier'),
    await addStaff(owner, 'cashier'),
  ];
  const [books, till] = [bookkeeper(owner), bookkeeper(ani)];
  const tea = await books.product({ price: 10_000, trackStock: false }, server.now - 50 * HOUR);
  const shiftId = await till.record('shift.open', { float }, server.now - HOUR);
  const today = dayAt(server.now, owner.business.timeZone);
  const ice = { date: today, category: 'Es', amount: 15_000, paidFrom: 'cash', shiftId };
  const statusOf = async (client: Client, kind: ItemKind, payload: object, at?: number) =>
    (await client.push([client.item(kind, { id: randomUUID(), ...payload }, at)]))[0]!.status;
  return {
    ...{ server, owner, manager, ani, budi, books, till, tea, shiftId, today, ice, statusOf },
    report: (id = shiftId) => owner.get(`/shifts/${id}`),
    checks: async (kind: string) =>
      (await owner.get(`/checks?kind=${kind}`)).items.map(({ facts }: Check) => facts),
    expectSoundBooks: async () =>
      expect(await checkBooks(server.database, owner.business.id)).toEqual([]),
  };
}
