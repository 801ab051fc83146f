import { EMPTY_STOCK, type Moment } from '@cashier/core';
import { DAWN_OF_TIME } from '../books/counters';
import { Dependents } from '../catalog/dependents';
import { CatalogTimeline } from '../catalog/timeline';
import type { Db } from '../db/database';
import { isSameRefund } from '../refunds/refund-store';
import type { StoredRefund } from '../refunds/tables';
import type { StoredSale } from '../sales/tables';
import { stateColumns, stateOf } from '../stock/stock-state';
import { areUnchanged, isUnchanged, type Ledgers, type MoveChange, type Standing } from './ledgers';
import { shownCostsBy } from './levels';
import { nextRecord } from './marks';
import { FIRST_MOMENT, momentOf } from './moments';
import { workRecordAt } from './work-record';

const NO_MOVES: Standing = { state: EMPTY_STOCK, lastMove: null };

/** Keeps every ledger in memory, from nothing, and counts where the stored results differ. */
class LedgerCheck implements Ledgers {
  readonly catalog: CatalogTimeline;
  readonly dependents: Dependents;
  readonly ends = new Map<string, Standing>();
  readonly wrongMoves = new Map<string, number>();
  wrongSales = 0;
  wrongRefunds = 0;

  constructor(
    readonly db: Db,
    readonly businessId: string,
  ) {
    this.catalog = new CatalogTimeline(db, businessId, DAWN_OF_TIME);
    this.dependents = new Dependents(db, businessId);
  }

  async before(productId: string): Promise<Standing> {
    return this.ends.get(productId) ?? NO_MOVES;
  }

  mayMoveFrom(): boolean {
    return true;
  }

  async putMove(change: MoveChange): Promise<void> {
    const { stored, worked } = change;
    const { productId } = change.worked ?? change.stored;
    if (worked) this.ends.set(productId, { state: stateOf(worked), lastMove: momentOf(worked) });
    if (stored && worked && isUnchanged(stored, worked)) return;
    this.wrongMoves.set(productId, (this.wrongMoves.get(productId) ?? 0) + 1);
  }

  async putSale(stored: StoredSale, { sale, lines }: StoredSale): Promise<void> {
    if (!isUnchanged(stored.sale, sale) || !areUnchanged(stored.lines, lines)) this.wrongSales++;
  }

  async putRefund(stored: StoredRefund, worked: StoredRefund): Promise<void> {
    if (!isSameRefund(stored, worked)) this.wrongRefunds++;
  }
}

/** Works every record in order of time, and says where the stored moves and costs differ. */
export async function checkLedgers(db: Db, businessId: string): Promise<string[]> {
  const check = new LedgerCheck(db, businessId);
  const { catalog } = check;
  const productIds = await catalog.loadProducts();
  let at: Moment | undefined = FIRST_MOMENT;
  while ((at = await nextRecord(db, { businessId, productId: '', ...at }, 'all'))) {
    await workRecordAt(check, at);
  }

  const levelOf = (id: string) => {
    const { state, lastMove } = check.ends.get(id) ?? NO_MOVES;
    return { ...stateColumns(state), lastMoveAt: lastMove?.createdAt ?? null };
  };
  const shownCostOf = shownCostsBy(catalog, levelOf);
  const wrongLevels = productIds.filter(
    (id) =>
      !isUnchanged<object>(catalog.levelOf(id), { ...levelOf(id), shownCost: shownCostOf(id) }),
  );
  const wrongCosts = Object.entries({ sales: check.wrongSales, refunds: check.wrongRefunds });
  return [
    ...[...check.wrongMoves].map(
      ([id, count]) => `The ledger of ${catalog.nameOf(id)} is wrong at ${count} of its moves.`,
    ),
    ...wrongLevels.map(
      (id) => `The stock or cost of ${catalog.nameOf(id)} differs from its ledger.`,
    ),
    ...wrongCosts
      .filter(([, count]) => count > 0)
      .map(([records, count]) => `The figures of ${count} ${records} differ from the ledgers.`),
  ];
}
