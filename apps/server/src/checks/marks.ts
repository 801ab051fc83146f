import { checkIdOf } from '@cashier/core';
import type { Db } from '../db/database';
import { prepared, preparedIn } from '../db/prepared';

export const findMarks = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('checkMarks')
    .select('checkId')
    .where('businessId', '=', p.businessId)
    .where('checkId', 'in', ids),
);

const NO_COST = checkIdOf('noCost', '');

const findFree = prepared((db, p: { businessId: string }) =>
  db
    .selectFrom('checkMarks')
    .select('checkId')
    .where('businessId', '=', p.businessId)
    .where('checkId', '>', NO_COST)
    .where('checkId', '<', `${NO_COST}~`),
);

/** The products and bundles that the owner says cost the shop nothing. */
export async function loadFreeItemIds(db: Db, businessId: string): Promise<string[]> {
  return (await findFree(db, { businessId })).map(({ checkId }) => checkId.slice(NO_COST.length));
}
