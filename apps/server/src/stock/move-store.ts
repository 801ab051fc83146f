import { sql } from 'kysely';
import { insertOrReplace } from '../db/upsert';
import { bulkInsert, prepared, preparedIn } from '../db/prepared';
import { MOVE_RESULTS } from './work-move';

/** A ledger is read this many moves at a time, so that a long one never fills the memory. */
export const LEDGER_PAGE = 500;

/** Written out, since an index that leaves sales out is used only for a query that says so. */
export const NOT_A_SALE = sql<boolean>`"type" <> 'sale'`;

interface LedgerPlace {
  businessId: string;
  productId: string;
  createdAt: number;
}

export const findMoveUpTo = prepared((db, p: LedgerPlace) =>
  db
    .selectFrom('stockMoves')
    .select(['createdAt', 'arrival', 'qtyAfter', 'avgCostAfter', 'hasReceived'])
    .where('businessId', '=', p.businessId)
    .where('productId', '=', p.productId)
    .where('createdAt', '<=', p.createdAt)
    .orderBy('createdAt', 'desc')
    .orderBy('arrival', 'desc')
    .limit(sql.lit(1)),
);

export const findMovesAfter = prepared((db, p: LedgerPlace & { arrival: number }) =>
  db
    .selectFrom('stockMoves')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('productId', '=', p.productId)
    .where(sql<boolean>`("createdAt", "arrival") > (${p.createdAt}, ${p.arrival})`)
    .orderBy('createdAt')
    .orderBy('arrival')
    .limit(sql.lit(LEDGER_PAGE)),
);

/** The moves of a stock-in, count or batch, and their reversals. */
export const findMovesOfRecord = prepared((db, p: { businessId: string; refId: string }) =>
  db
    .selectFrom('stockMoves')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('refId', '=', p.refId)
    .where(NOT_A_SALE),
);

export const findMovesOfSale = prepared(
  (db, p: { businessId: string; id: string; createdAt: number }) =>
    db
      .selectFrom('stockMoves')
      .selectAll()
      .where('businessId', '=', p.businessId)
      .where('createdAt', '=', p.createdAt)
      .where('refId', '=', p.id)
      .where('type', '=', 'sale'),
);

export const findLevels = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('stockLevels')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('id', 'in', ids),
);

export const insertMoves = bulkInsert('stockMoves');

export const rewriteMoves = insertOrReplace(
  'stockMoves',
  ['createdAt', 'arrival'],
  [...MOVE_RESULTS, 'cancelled'],
);

export const writeLevels = insertOrReplace(
  'stockLevels',
  ['id'],
  ['qty', 'avgCost', 'hasReceived', 'lastMoveAt', 'shownCost', 'changeSeq'],
);
