import {
  compareMoments,
  createCosting,
  deliveryCostOf,
  deliveryUnitCost,
  fromMicros,
  type Average,
  type Costing,
  type CostMakeup,
  type Moment,
} from '@cashier/core';
import { mayBeFree, partsOf } from '../catalog/timeline';
import { findFirstPricedDelivery } from '../stock/move-store';
import type { Ledgers } from './ledgers';

interface Wanted {
  /** What is sold or used. */
  items?: readonly string[];
  /** Products whose own average is needed, whether or not they are tracked just then. */
  stocked?: readonly string[];
  /** Averages that are known already, and need no search. */
  averages?: ReadonlyMap<string, Average>;
  /** Where the catalogue is read, if not at the moment itself. */
  catalogAt?: Moment;
}

export interface CostingAt extends Costing {
  /** Every item that the costs were worked from. */
  reached: ReadonlySet<string>;
}

async function laterCostsOf(
  ledgers: Ledgers,
  productId: string,
  at: Moment,
): Promise<(CostMakeup | Average)[]> {
  const { db, businessId, catalog } = ledgers;
  const later: (Moment & { makeup: CostMakeup | Average })[] = catalog.versionsAfter(productId, at);
  const [delivery] = ledgers.mayMoveFrom(productId, at)
    ? await findFirstPricedDelivery(db, { businessId, productId })
    : [];
  if (delivery && compareMoments(delivery, at) > 0) {
    const { qty, unitCost, totalCost } = delivery;
    const paid = deliveryCostOf({
      unitCost: unitCost ?? undefined,
      totalCost: totalCost ?? undefined,
    });
    later.push({ ...delivery, makeup: deliveryUnitCost(fromMicros(qty), paid) });
  }
  return later.sort(compareMoments).map(({ makeup }) => makeup);
}

/** Gathers what these loaded items cost by, as things stood just before a moment. */
export async function costingAt(
  ledgers: Ledgers,
  at: Moment,
  { items = [], stocked = [], averages, catalogAt = at }: Wanted,
): Promise<CostingAt> {
  const { catalog } = ledgers;
  const received = new Map<string, Average>();
  const later = new Map<string, (CostMakeup | Average)[]>();
  const reached = new Set([...items, ...stocked]);

  for (const id of reached) {
    const makeup = catalog.makeupAt(id, catalogAt);
    const sources: (typeof makeup | Average)[] = [makeup];
    if ('trackStock' in makeup && (makeup.trackStock || stocked.includes(id))) {
      const known = averages?.get(id);
      const state = known === undefined ? (await ledgers.before(id, at)).state : undefined;
      const average = state?.hasReceived ? state.average : known;
      if (average !== undefined) {
        received.set(id, average);
        continue;
      }
      if (mayBeFree(makeup)) later.set(id, await laterCostsOf(ledgers, id, at));
      sources.push(...(later.get(id) ?? []));
    }
    for (const source of sources) {
      if (typeof source !== 'number') for (const part of partsOf(source)) reached.add(part);
    }
  }

  const costing = createCosting({
    productAt: (id) => catalog.productAt(id, catalogAt),
    receivedAverage: (id) => received.get(id) ?? null,
    laterCosts: (id) => later.get(id) ?? [],
  });
  return Object.assign(costing, { reached });
}
