import { createHash } from 'node:crypto';
import {
  fromMicros,
  roundAverage,
  type Business,
  type Page,
  type StockMove,
  type StockMovesQuery,
  type StockRecord,
} from '@cashier/core';
import { sql } from 'kysely';
import { z } from 'zod';
import { lastBeforeMore, PAGE_SIZE, spanOf } from '../books/paging';
import type { Db } from '../db/database';
import { toIso } from '../db/values';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { findSales } from '../sales/sale-store';
import { NOT_A_SALE } from './move-store';
import { findRecords, toStockRecord } from './record-store';
import type { StockMoveRow } from './tables';

const cursorSchema = z.tuple([z.int(), z.int(), z.string()]);

/** A version 8 UUID, which stays the same however often the move is worked again. */
function derivedId({ refId, productId, type }: StockMoveRow): string {
  const hex = createHash('sha256').update(`${refId} ${productId} ${type}`).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function toStockMove(move: StockMoveRow, memberId: string, entered: StockRecord | null): StockMove {
  return {
    id: move.id ?? derivedId(move),
    productId: move.productId,
    type: move.type,
    qty: fromMicros(move.qty),
    countedQty: move.countedQty === null ? null : fromMicros(move.countedQty),
    unitCost: move.unitCost,
    totalCost: move.totalCost,
    refId: move.refId,
    memberId,
    reason: move.reason,
    createdAt: toIso(move.createdAt),
    qtyAfter: fromMicros(move.qtyAfter),
    avgCostAfter: roundAverage(move.avgCostAfter),
    exactAvgCostAfter: move.avgCostAfter,
    hasReceived: move.hasReceived === 1,
    cancelled: move.cancelled === 1,
    term: move.term,
    bookedValue: move.bookedValue,
    unentered: move.unentered,
    difference: move.difference,
    entered,
  };
}

async function withRecords(
  db: Db,
  businessId: string,
  moves: StockMoveRow[],
): Promise<StockMove[]> {
  const isEntered = ({ type }: StockMoveRow) => !['sale', 'refund', 'void'].includes(type);
  const ids = new Set(moves.filter(isEntered).map(({ refId }) => refId));
  const records = new Map<string, StockRecord | null>();
  for (const row of await findRecords(db, [...ids], { businessId })) {
    const record = toStockRecord(row);
    delete record?.payload.lines;
    records.set(row.id, record);
  }
  const saleIds = new Set(moves.filter(({ type }) => type === 'sale').map(({ refId }) => refId));
  const sales = await findSales(db, businessId, [...saleIds]);
  const sellers = new Map(sales.map(({ id, memberId }) => [id, memberId]));
  return moves.map((move) => {
    const memberId = move.memberId ?? sellers.get(move.refId) ?? '';
    return toStockMove(move, memberId, (isEntered(move) && records.get(move.refId)) || null);
  });
}

export async function listMoves(
  db: Db,
  business: Business,
  query: StockMovesQuery,
): Promise<Page<StockMove>> {
  const { productId, type, term, without, cursor } = query;
  const { start, end } = spanOf(query, business.timeZone);
  const after = cursor ? decodeCursor(cursorSchema, cursor) : undefined;
  let moves = db
    .selectFrom('stockMoves')
    .selectAll()
    .where('businessId', '=', business.id)
    .where('createdAt', '>=', start)
    .where('createdAt', '<', Math.min(end, after ? after[0] + 1 : end));
  if (after)
    moves = moves.where(sql<boolean>`("createdAt", "arrival", "productId") < (${sql.join(after)})`);
  if (productId) moves = moves.where('productId', '=', productId);
  if (type) moves = moves.where('type', '=', type);
  if (term === 'differences') moves = moves.where(sql<boolean>`"difference" <> 0`);
  else if (term === 'unentered') moves = moves.where(sql<boolean>`"unentered" <> 0`);
  else if (term) moves = moves.where('term', '=', term);
  const mayBeSale = !term || ['sold', 'unentered', 'differences'].includes(term);
  if ((type && type !== 'sale') || !mayBeSale || without) moves = moves.where(NOT_A_SALE);

  const rows = await moves
    .orderBy('createdAt', 'desc')
    .orderBy('arrival', 'desc')
    .orderBy('productId', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = lastBeforeMore(rows);
  return {
    items: await withRecords(db, business.id, rows.slice(0, PAGE_SIZE)),
    next: last ? encodeCursor([last.createdAt, last.arrival, last.productId]) : null,
  };
}
