import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { todayOf } from '@/services/device-data';
import { openShiftOf } from '@/services/shifts/open-shift';
import type { Step } from './trade';
import type { World } from './world';

export const SHIFT_WORK: Record<string, [weight: number, Step]> = {
  'shift opened or closed': [
    6,
    async (till, world) => {
      const { app, network } = till.phone;
      const [open, cash] = [openShiftOf(app), 1000 * world.chance.below(100)];
      if (!open) {
        const opening = { id: randomUUID(), float: cash, deviceId: app.installation.id() };
        return world.submit(till, 'shift.open', opening);
      }
      // After a restore a till may show a shift as open until its close has come back.
      if (world.idsOf('shift.close').includes(open.id)) return;
      await world.submit(till, 'shift.close', { id: open.id, counted: cash });
      if (network.offline) world.note('shift closed offline');
    },
  ],
  'cash from the drawer': [
    3,
    async (till, world) => {
      const { app } = till.phone;
      const shiftId = openShiftOf(app)?.id;
      if (!shiftId || world.idsOf('shift.close').includes(shiftId)) return;
      const out = { id: randomUUID(), amount: 1 + world.chance.below(9000), shiftId };
      const ice = { ...out, date: todayOf(app), category: 'Es', paidFrom: 'cash' };
      if (world.chance.below(2) === 0) await world.submit(till, 'expense.save', ice);
      else await world.submit(till, 'money.move', { ...out, from: 'cash', to: 'owner' });
    },
  ],
};

/** What was confirmed at a till while the shift showed as open there. */
function cashOf(world: World, id: string): number {
  const isGone = (recordId: string) =>
    (['sale.void', 'sale.payments', 'expense.delete'] as const).some((kind) =>
      world.idsOf(kind).includes(recordId),
    );
  let cash = 0;
  for (const [saleId, { cart, shiftId }] of world.confirmed) {
    if (shiftId === id && !isGone(saleId)) cash += cart.payments?.[1]!.amount ?? cart.total;
  }
  for (const { kind, payload, shiftId } of world.changes) {
    if (shiftId !== id || isGone(payload.id)) continue;
    if (payload.to === 'cash') cash += payload.amount;
    if (kind === 'sale.refund' || [payload.from, payload.paidFrom].includes('cash')) {
      cash -= payload.amount;
    }
  }
  return cash;
}

export function confirmedShifts(world: World) {
  return world.payloadsOf('shift.open').map(({ id, float }) => {
    const counted =
      world.payloadsOf('shift.close').find((close) => close.id === id)?.counted ?? null;
    const expected = float + cashOf(world, id);
    return {
      id,
      float,
      counted,
      expected,
      difference: counted === null ? null : counted - expected,
    };
  });
}

export async function expectEachShift(world: World): Promise<void> {
  const byId = (a: { id: string }, b: { id: string }) => a.id.localeCompare(b.id);
  const { items } = await world.owner.get('/shifts');
  expect(items.sort(byId)).toMatchObject(confirmedShifts(world).sort(byId));
}
