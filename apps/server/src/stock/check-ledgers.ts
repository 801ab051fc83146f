import { isDeepStrictEqual } from 'node:util';
import { createCosting, EMPTY_STOCK, toMicros } from '@cashier/core';
import { DAWN_OF_TIME, END_OF_TIME } from '../books/counters';
import { CatalogTimeline } from '../catalog/timeline';
import type { Db } from '../db/database';
import { toFlag } from '../db/values';
import { findMovesAfter, rewriteMoves, writeLevels } from './move-store';
import type { StockLevelRow, StockMoveRow } from './tables';
import { sameResults, stateAfter, workMove } from './work-move';

/** Present to put the differences right; devices pull what is stamped with `changeSeq`. */
type Repair = { changeSeq: number } | undefined;

/** Works a product's whole ledger from nothing. */
async function recountLedger(
  db: Db,
  stored: StockLevelRow,
  repair: Repair,
): Promise<{ level: StockLevelRow; wrongMoves: number }> {
  const product = { businessId: stored.businessId, productId: stored.id };
  let state = EMPTY_STOCK;
  let last: StockMoveRow | undefined;
  let wrongMoves = 0;
  for (;;) {
    const { createdAt, arrival } = last ?? { createdAt: DAWN_OF_TIME, arrival: 0 };
    const page = await findMovesAfter(db, { ...product, createdAt, arrival });
    if (page.length === 0) break;
    const corrected: StockMoveRow[] = [];
    for (last of page) {
      const results = workMove(state, last);
      state = stateAfter(results);
      if (!sameResults(results, last)) corrected.push({ ...last, ...results });
    }
    wrongMoves += corrected.length;
    if (repair) await rewriteMoves(db, corrected);
  }
  const stock = { qty: toMicros(state.qty), avgCost: state.avgCost };
  const history = { hasReceived: toFlag(state.hasReceived), lastMoveAt: last?.createdAt ?? null };
  return { level: { ...stored, ...stock, ...history }, wrongMoves };
}

/** Says where the stored moves and levels differ from what the moves' own facts give. */
export async function checkLedgers(db: Db, businessId: string, repair?: Repair): Promise<string[]> {
  const levels = db.selectFrom('stockLevels').where('businessId', '=', businessId);
  const storedLevels = await levels.selectAll().execute();
  const catalog = new CatalogTimeline(db, businessId, END_OF_TIME);
  await catalog.load(storedLevels.map(({ id }) => id));

  const differences: string[] = [];
  const recounted = new Map<string, StockLevelRow>();
  for (const stored of storedLevels) {
    const { level, wrongMoves } = await recountLedger(db, stored, repair);
    recounted.set(stored.id, level);
    if (wrongMoves > 0) {
      const name = catalog.nameOf(stored.id);
      differences.push(`The ledger of ${name} is wrong at ${wrongMoves} of its moves.`);
    }
  }

  const costing = createCosting((id) => {
    const level = recounted.get(id);
    return { ...catalog.productAt(id), receivedAverage: level?.hasReceived ? level.avgCost : null };
  });
  for (const stored of storedLevels) {
    const shownCost = costing.averageCost(stored.id);
    const level = { ...stored, ...recounted.get(stored.id), shownCost };
    if (isDeepStrictEqual(level, { ...stored })) continue;
    differences.push(`The stock or cost of ${catalog.nameOf(stored.id)} differs from its ledger.`);
    if (repair) await writeLevels(db, [{ ...level, ...repair }]);
  }
  return differences;
}
