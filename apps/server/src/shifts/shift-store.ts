import { sumFigures, withExpected, type Money, type Shift, type ShiftCount } from '@cashier/core';
import type { Db } from '../db/database';
import { joined } from '../db/exact-sums';
import { findsById } from '../db/find-by-id';
import { insertOrReplace } from '../db/upsert';
import { toIso, toIsoOrNull } from '../db/values';
import type { ShiftRow } from './tables';

export const findShifts = findsById('shifts');
const findShiftCash = findsById('shiftCash');

export const writeShifts = insertOrReplace(
  'shifts',
  ['id'],
  ['float', 'expected', 'counts', 'closedAt', 'closeArrival', 'counted', 'changeSeq'],
);

export function toShift(row: ShiftRow): Shift {
  const { id, businessId, memberId, deviceId, float, firstFloat, counted } = row;
  const times = { openedAt: toIso(row.createdAt), closedAt: toIsoOrNull(row.closedAt) };
  const counts = JSON.parse(row.counts) as ShiftCount[];
  const shift = {
    id,
    businessId,
    memberId,
    deviceId,
    ...times,
    float,
    firstFloat,
    counted,
    counts,
  };
  return withExpected(shift, row.expected);
}

export async function loadExpected(
  db: Db,
  { businessId, id, float }: Pick<ShiftRow, 'businessId' | 'id' | 'float'>,
): Promise<Money> {
  const [cash] = await findShiftCash(db, businessId, [id]);
  return sumFigures(float, cash ? Number(joined(cash)) : 0);
}
