import { DRAWER, sumFigures, type Finding } from '@cashier/core';
import { milliseconds } from 'date-fns';
import { findMember } from '../business/records';
import type { Item, Push } from '../changes/push-context';
import { raiseChecks } from '../checks/raise';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { MoneyMoveRow } from '../money/tables';
import type { ShiftRow } from './tables';

const FLOATS_CHECKED_MS = milliseconds({ days: 90 });

type Since = { businessId: string; since: number };

const findShiftsSince = prepared((db, p: Since) =>
  db
    .selectFrom('shifts')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('createdAt', '>=', p.since)
    .orderBy('createdAt')
    .orderBy('arrival'),
);

const findMovesOutsideShifts = prepared((db, p: Since) =>
  db
    .selectFrom('moneyMoves')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('createdAt', '>=', p.since)
    .where('shiftId', 'is', null)
    .where('cancelledAt', 'is', null),
);

function cashMovedBy({ from, to, amount, fee }: MoneyMoveRow): number {
  if (to === DRAWER) return amount - fee;
  return from === DRAWER ? -amount : 0;
}

function floatFinding(shift: ShiftRow, last: ShiftRow, moves: MoneyMoveRow[]): Finding[] {
  const { counted, closedAt } = last;
  const { id: shiftId, createdAt: at, memberId, float } = shift;
  if (counted === null || closedAt === null || float === counted) return [];
  const between = moves.filter(
    ({ createdAt }) => createdAt >= Math.min(closedAt, at) && createdAt <= at,
  );
  const moved = sumFigures(...between.map(cashMovedBy));
  const unexplained = sumFigures(float, -counted, -moved);
  const facts = { shiftId, lastShiftId: last.id, memberId, float, counted, moved, unexplained };
  return unexplained === 0 ? [] : [{ kind: 'oddFloat', key: shiftId, at, facts }];
}

/** Floats unlike the count before them on their device, unless cash moved in between explains it. */
export async function floatFindings(db: Db, businessId: string, now: number): Promise<Finding[]> {
  const scope = { businessId, since: now - FLOATS_CHECKED_MS };
  const shifts = await findShiftsSince(db, scope);
  const moves = shifts.length > 1 ? await findMovesOutsideShifts(db, scope) : [];
  const lastOn = new Map<string | null, ShiftRow>();
  return shifts.flatMap((shift) => {
    const last = lastOn.get(shift.deviceId);
    lastOn.set(shift.deviceId, shift);
    return last ? floatFinding(shift, last, moves) : [];
  });
}

/** Only the owner can tell whether they took it. Their own till token has a cashier's role. */
export async function checkTakenCash(push: Push, item: Item<'money.move'>): Promise<void> {
  const { db, business, member } = push;
  const { id, to, amount, shiftId, note } = item.payload;
  if (member.role !== 'cashier' || to !== 'owner' || !shiftId) return;
  if ((await findMember(db, business.id, member.id))?.role === 'owner') return;
  const facts = { shiftId, memberId: member.id, amount, note: note ?? '' };
  await raiseChecks(db, business.id, [{ kind: 'ownerTook', key: id, at: item.createdAt, facts }]);
}
