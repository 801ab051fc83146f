import { shownCosts, type Average } from '@cashier/core';
import type { CatalogTimeline } from '../catalog/timeline';
import { writeLevels } from '../stock/move-store';
import { receivedAverage, stateOf } from '../stock/stock-state';
import type { StateColumns } from '../stock/tables';
import { isUnchanged } from './ledgers';
import { LAST_MOMENT } from './moments';
import type { LedgerPass } from './pass';

/** Each loaded product's `avgCost`, as the catalogue and the ledgers now end. */
export function shownCostsBy(
  catalog: CatalogTimeline,
  levelOf: (productId: string) => StateColumns,
): (productId: string) => Average {
  return shownCosts({
    productAt: (id) => catalog.productAt(id),
    receivedAverage: (id) => receivedAverage(stateOf(levelOf(id))),
  });
}

/** Stores the levels that moved, and those of every product whose cost follows from one of them. */
export async function storeLevels(pass: LedgerPass): Promise<void> {
  const { catalog, ledgers, touched, recosted } = pass;
  for (const [id, { stored, level }] of ledgers) {
    if (receivedAverage(stateOf(level)) !== receivedAverage(stateOf(stored))) recosted.add(id);
  }
  const affected = await pass.dependents.of([...recosted]);
  await catalog.load([...affected, ...touched]);
  const shownCostOf = shownCostsBy(catalog, (id) => pass.ledgerOf(id).level);
  for (const id of affected.filter((each) => catalog.has(each, 'product'))) {
    const ledger = pass.ledgerOf(id);
    ledger.level = { ...ledger.level, shownCost: shownCostOf(id) };
  }
  for (const id of touched) pass.ledgerOf(id);

  const { changeSeq } = pass.change;
  const changed = [...ledgers.values()]
    .filter(({ stored, level }) => touched.has(level.id) || !isUnchanged(stored, level))
    .map(({ level }) => ({ ...level, changeSeq }));
  await writeLevels(pass.db, changed);
}

/** Has every level, and the cost that devices show, follow again from the stored moves. */
export async function resetLevels(pass: LedgerPass): Promise<void> {
  const ids = await pass.catalog.loadProducts();
  for (const id of ids) {
    const ledger = pass.ledgerOf(id);
    ledger.endAt(await ledger.read(LAST_MOMENT));
    pass.recosted.add(id);
  }
}
