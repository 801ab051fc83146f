import { can, isOwnShiftAt, RuleError, type InShift } from '@cashier/core';
import type { Push } from '../changes/push-context';
import { toIso } from '../db/values';
import { Refusal } from '../http/refusal';
import { findShifts, toShift } from './shift-store';

/** A returned item passed these checks when it first arrived. */
export const isHeldToOwnDrawer = ({ member, isReturned }: Push): boolean =>
  !isReturned && !can(member.role, 'manageShifts');

export async function requireOwnShift(push: Push, { shiftId }: InShift, at: number): Promise<void> {
  const [row] = await findShifts(push.db, push.business.id, shiftId ? [shiftId] : []);
  if (!row) throw new RuleError('unknown_shift', 'shiftId');
  if (!isOwnShiftAt(toShift(row), push.member.id, toIso(at))) throw new Refusal('forbidden');
}
