import { sql } from 'kysely';
import type { Db } from '../db/database';
import { prepared, preparedIn } from '../db/prepared';
import { insertOrReplace } from '../db/upsert';
import { standing, type At } from '../ledger/moments';
import { STATE_COLUMNS } from './stock-state';

/** Written out, since an index that leaves sales out is used only for a query that says so. */
export const NOT_A_SALE = sql<boolean>`"type" <> 'sale'`;

type Product = { businessId: string; productId: string };

const movesOf = (db: Db, { productId }: Product, direction: 'asc' | 'desc') =>
  db
    .selectFrom('stockMoves')
    .select(['createdAt', 'arrival'])
    .where('productId', '=', productId)
    .orderBy('createdAt', direction)
    .orderBy('arrival', direction);

const standingMovesOf = (db: Db, p: Product, type: string, direction: 'asc' | 'desc') =>
  movesOf(db, p, direction)
    .where('businessId', '=', p.businessId)
    .where(sql<boolean>`"type" = ${sql.lit(type)} and ${NOT_A_SALE} and "cancelled" = 0`);

const ONE = sql.lit(1);

export const findMoveBefore = prepared((db, at: At & Product) =>
  movesOf(db, at, 'desc').select(STATE_COLUMNS).where(standing('<', at)).limit(ONE),
);

export const findNextMove = prepared((db, at: At & Product) =>
  movesOf(db, at, 'asc').where(standing('>', at)).limit(ONE),
);

export const MOVES_AT_A_TIME = 32;

export const findNextMoves = prepared((db, at: At & Product) =>
  movesOf(db, at, 'asc')
    .clearSelect()
    .selectAll()
    .where(standing('>', at))
    .limit(sql.lit(MOVES_AT_A_TIME)),
);

export const findFirstPricedDelivery = prepared((db, p: Product) =>
  standingMovesOf(db, p, 'stock_in', 'asc')
    .select(['qty', 'unitCost', 'totalCost'])
    .where(sql<boolean>`coalesce("totalCost", "unitCost") > 0`)
    .limit(ONE),
);

/** Of those that someone entered. */
export const findLastCount = prepared((db, p: Product) =>
  standingMovesOf(db, p, 'adjust', 'desc').where('reason', 'is not', null).limit(ONE),
);

export const findBatches = prepared((db, p: Product) =>
  standingMovesOf(db, p, 'production', 'asc').where(sql<boolean>`"qty" > 0`),
);

/** The moves of the one record at a moment. */
export const findMovesAt = prepared((db, at: At) =>
  db.selectFrom('stockMoves').selectAll().where(standing('=', at)).orderBy('productId'),
);

export const deleteMove = prepared((db, move: At & Product) =>
  db.deleteFrom('stockMoves').where(standing('=', move)).where('productId', '=', move.productId),
);

export const writeMoves = insertOrReplace(
  'stockMoves',
  ['createdAt', 'arrival', 'productId'],
  [
    ...(['id', 'type', 'refId', 'memberId', 'reason', 'paidFrom', 'dueDate', 'shiftId'] as const),
    ...(['cancelled', 'qty', 'countedQty', 'unitCost', 'totalCost', 'extraCost'] as const),
    ...(['term', 'bookedValue', 'unentered', 'difference', ...STATE_COLUMNS] as const),
  ],
);

export const findLevels = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('stockLevels')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('id', 'in', ids),
);

export const writeLevels = insertOrReplace(
  'stockLevels',
  ['id'],
  [...STATE_COLUMNS, 'lastMoveAt', 'shownCost', 'changeSeq'],
);
