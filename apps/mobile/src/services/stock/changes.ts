import {
  entryOfRecord,
  groupBy,
  movesOfEntry,
  replayLedger,
  subtractQuantity,
  type Average,
  type Outcome,
  type Product,
  type Replay,
  type StockEntry,
  type StockRecord,
} from '@cashier/core';
import { costingOver, type Catalog } from '../catalog/lookups';
import { stockOf } from './history';
import type { Trails } from './past-moves';

/** Records that are added at one time, and the one that they correct or that is cancelled. */
export interface StockChange {
  adds: readonly StockEntry[];
  at: number;
  undoes?: StockRecord;
}

export type Results = ReadonlyMap<string, Replay>;

export const NO_TRAILS: Trails = new Map();

export function productsChangedBy(
  catalog: Catalog,
  { adds, undoes }: Omit<StockChange, 'at'>,
): string[] {
  const costing = costingOver(catalog.product);
  const entries = undoes ? [...adds, entryOfRecord(undoes)] : adds;
  const moves = entries.flatMap((entry) => movesOfEntry(entry, costing));
  return [...new Set(moves.map(({ productId }) => productId))];
}

/** What the product's stock would be valued at, had it received none. */
export function startingCostOf(product: Product, productOf: Catalog['product']): Average {
  const unstocked = { ...product, hasReceived: false };
  return costingOver((id) => (id === product.id ? unstocked : productOf(id))).average(product.id);
}

/** The earliest time that a change can reach: a first cost goes back to the opening stock. */
export function reachOf(catalog: Catalog, productIds: readonly string[], times: number[]): number {
  const openings = productIds.flatMap((id) => {
    const { lastCount, purchaseCost } = catalog.product(id) ?? {};
    return lastCount?.isOpening && !purchaseCost ? Date.parse(lastCount.at) : [];
  });
  return Math.min(...times, ...openings);
}

/** What a change does to each product that it touches. */
export function resultsOf(catalog: Catalog, trails: Trails, change: StockChange): Results {
  const costing = costingOver(catalog.product);
  const planned = change.adds.flatMap((entry) => movesOfEntry(entry, costing));
  const byProduct = groupBy(planned, 'productId');
  const results = new Map<string, Replay>();
  for (const id of productsChangedBy(catalog, change)) {
    const product = catalog.product(id);
    if (!product?.trackStock) continue;
    const adds = (byProduct.get(id) ?? []).map(({ entry }) => ({ at: change.at, entry }));
    const startingCost = startingCostOf(product, catalog.product);
    const edit = { adds, undoes: change.undoes?.id };
    const stock = { ...stockOf(product), ...(!product.hasReceived && { average: startingCost }) };
    results.set(id, replayLedger(stock, trails.get(id) ?? [], edit, startingCost));
  }
  return results;
}

/** The results as an item carries them, from the stock as shown or as `earlier` results left it. */
export function outcomeOf(catalog: Catalog, results: Results, earlier?: Results): Outcome {
  return [...results].flatMap(([productId, { now, lastCount }]) => {
    const before = earlier?.get(productId)?.now.qty ?? catalog.product(productId)?.stockQty;
    if (before === undefined) return [];
    const { average, hasReceived } = now;
    const qtyChange = subtractQuantity(now.qty, before);
    return { productId, qtyChange, average, hasReceived, lastCount };
  });
}
