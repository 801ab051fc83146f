import { randomInt } from 'node:crypto';
import type { Business } from '@cashier/core';
import { toBusiness } from '../business/records';
import type { Db } from '../db/database';
import { prepared, preparedIn } from '../db/prepared';
import { Refusal } from '../http/refusal';
import type { ChangeTables } from './tables';

const MARK_RANGE = 2 ** 47;

const advanceCounter = prepared((db, { id }: { id: string }) =>
  db
    .updateTable('businesses')
    .set((row) => ({ changeSeq: row('changeSeq', '+', 1) }))
    .where('id', '=', id)
    .returningAll(),
);

const insertMark = prepared((db, { businessId, changeSeq, mark }: ChangeTables['changeMarks']) =>
  db.insertInto('changeMarks').values({ businessId, changeSeq, mark }),
);

const selectMarks = preparedIn((db, changes: number[], p: { businessId: string }) =>
  db
    .selectFrom('changeMarks')
    .select(['changeSeq', 'mark'])
    .where('businessId', '=', p.businessId)
    .where('changeSeq', 'in', changes),
);

export interface Change {
  business: Business;
  /** Stamped on each record that the transaction changes, for devices to pull. */
  changeSeq: number;
}

/**
 * Every write to a business starts here. The update locks the business's row until the commit,
 * so changes become visible in the order of their numbers and a pull can miss none.
 */
export async function beginChange(
  db: Db,
  businessId: string,
): Promise<Change & { lastOrder: number }> {
  const [row] = await advanceCounter(db, { id: businessId });
  if (!row) throw new Refusal('forbidden');
  const { changeSeq } = row;
  await insertMark(db, { businessId, changeSeq, mark: randomInt(MARK_RANGE) });
  return { business: toBusiness(row), changeSeq, lastOrder: row.lastOrder ?? 0 };
}

export async function marksOf(
  db: Db,
  businessId: string,
  changes: readonly number[],
): Promise<Map<number, number>> {
  const rows = await selectMarks(db, changes, { businessId });
  return new Map(rows.map(({ changeSeq, mark }) => [changeSeq, mark]));
}
