import {
  fromMicros,
  pageOf,
  stockMoveSchema,
  stockMovesQuery,
  type Business,
  type Page,
  type StockMove,
  type StockMovesQuery,
} from '@cashier/core';
import { sql } from 'kysely';
import { cursorAfter, lastBeforeMore, leftInSpan, PAGE_SIZE, spanOf } from '../books/paging';
import type { Db } from '../db/database';
import { toIso } from '../db/values';
import { membershipOf } from '../http/access';
import type { App, Services } from '../http/services';
import { NOT_A_SALE } from './move-store';
import type { StockMoveRow } from './tables';

function toStockMove(move: StockMoveRow): StockMove {
  return {
    id: move.id,
    productId: move.productId,
    type: move.type,
    qty: fromMicros(move.qty),
    countedQty: move.countedQty === null ? null : fromMicros(move.countedQty),
    unitCost: move.unitCost,
    refId: move.refId,
    memberId: move.memberId,
    reason: move.reason,
    createdAt: toIso(move.createdAt),
    qtyAfter: fromMicros(move.qtyAfter),
    avgCostAfter: move.avgCostAfter,
    cancelled: move.cancelled === 1,
    term: move.term,
    bookedValue: move.bookedValue,
    difference: move.difference,
  };
}

async function listMoves(
  db: Db,
  business: Business,
  query: StockMovesQuery,
): Promise<Page<StockMove>> {
  const { productId, type, term, cursor } = query;
  let moves = db
    .selectFrom('stockMoves')
    .selectAll()
    .where('businessId', '=', business.id)
    .where(leftInSpan('stockMoves', spanOf(query, business.timeZone), cursor));
  if (productId) moves = moves.where('productId', '=', productId);
  if (type) moves = moves.where('type', '=', type);
  if (term === 'differences') moves = moves.where(sql<boolean>`"difference" <> 0`);
  else if (term) moves = moves.where('term', '=', term);
  const leavesSalesOut =
    (type && type !== 'sale') || (term && !['sold', 'differences'].includes(term));
  if (leavesSalesOut) moves = moves.where(NOT_A_SALE);

  const rows = await moves
    .orderBy('createdAt', 'desc')
    .orderBy('arrival', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return {
    items: rows.slice(0, PAGE_SIZE).map(toStockMove),
    next: cursorAfter(lastBeforeMore(rows)),
  };
}

export function stockRoutes(app: App, { database }: Services): void {
  app.get(
    '/stock-moves',
    {
      config: { access: 'seeBooks' },
      schema: {
        summary: 'List stock moves, newest first',
        querystring: stockMovesQuery,
        response: { 200: pageOf(stockMoveSchema) },
      },
    },
    (request) =>
      database.read((db) => listMoves(db, membershipOf(request).business, request.query)),
  );
}
