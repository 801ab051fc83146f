import { fromMicros, type LocalDate } from '@cashier/core';
import { dayAt } from '../business/time-zone';
import type { Db } from '../db/database';
import type { SaleLineRow, SaleRow } from '../sales/tables';
import type { StockMoveRow } from '../stock/tables';
import { addVolume } from './counters';
import { addAmounts, addToItemTotals, NOTHING_SOLD } from './item-totals';
import type { BooksRow, ItemAmounts, StockFlowRow, TakingsRow } from './tables';
import { insertOrAdd } from '../db/upsert';

export const TAKINGS_AMOUNTS = [
  'count',
  'sales',
  'discounts',
  'tax',
  'cogs',
  'extraCosts',
  'voidedCount',
  'voidedAmount',
] as const;
export const FLOW_AMOUNTS = [
  'purchases',
  'production',
  'sold',
  'counts',
  'differences',
  'extraCosts',
] as const;

export const addTakings = insertOrAdd('takings', ['day', 'memberId', 'method'], TAKINGS_AMOUNTS);
export const addStockFlows = insertOrAdd('stockFlows', ['day'], FLOW_AMOUNTS);

type Tally<Row, Amount extends keyof Row> = Omit<Row, Amount> & Record<Amount, number>;
type TakingsTally = Tally<TakingsRow, (typeof TAKINGS_AMOUNTS)[number]>;
type FlowTally = Tally<StockFlowRow, (typeof FLOW_AMOUNTS)[number]>;

export function zeros<Name extends string>(names: readonly Name[]): Record<Name, number> {
  return Object.fromEntries(names.map((name) => [name, 0])) as Record<Name, number>;
}

function entryOf<Value>(map: Map<string, Value>, key: string, create: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = create()));
  return value;
}

/** Gathers what a pass changes in the daily totals. A sign of -1 takes a record back out. */
export class Rollups {
  private readonly takings = new Map<string, TakingsTally>();
  private readonly flows = new Map<LocalDate, FlowTally>();
  private readonly itemsByDay = new Map<LocalDate, Map<string, ItemAmounts>>();
  private latest = { at: NaN, day: '' };

  constructor(
    private readonly counters: BooksRow,
    private readonly timeZone: string,
  ) {}

  addSale(sale: SaleRow, lines: readonly SaleLineRow[], sign: 1 | -1 = 1): void {
    addVolume(
      this.counters,
      'volume',
      sign * (sale.subtotal + sale.service + sale.tax + sale.cogs),
    );
    const takings = this.takingsOf(sale);
    takings.count += sign;
    takings.sales += sign * (sale.total - sale.tax);
    takings.discounts += sign * sale.discount;
    takings.tax += sign * sale.tax;
    takings.cogs += sign * sale.cogs;
    takings.extraCosts += sign * sale.extraCost;

    const items = entryOf(this.itemsByDay, takings.day, () => new Map());
    for (const line of lines) {
      const { itemId, sales, lineCost: cogs } = line;
      const qty = line.stockQty ?? line.qty;
      const sold = addAmounts(items.get(itemId) ?? NOTHING_SOLD, { qty, sales, cogs }, sign);
      fromMicros(sold.qty); // refuses a quantity that a report could not show
      items.set(itemId, sold);
    }
  }

  voidSale(sale: SaleRow, lines: readonly SaleLineRow[]): void {
    this.addSale(sale, lines, -1);
    addVolume(this.counters, 'voidedVolume', sale.total);
    const takings = this.takingsOf(sale);
    takings.voidedCount += 1;
    takings.voidedAmount += sale.total;
  }

  addMove(move: StockMoveRow, sign: 1 | -1 = 1): void {
    const { bookedValue, difference, term } = move;
    addVolume(this.counters, 'volume', sign * (Math.abs(bookedValue) + Math.abs(difference)));
    const day = this.dayOf(move.createdAt);
    const flow = entryOf(this.flows, day, () => {
      return { businessId: move.businessId, day, ...zeros(FLOW_AMOUNTS) };
    });
    if (term === null) return;
    flow[term] += sign * bookedValue;
    flow.differences += sign * difference;
    flow.extraCosts += sign * move.extraCost;
  }

  async write(db: Db): Promise<void> {
    await addTakings(db, [...this.takings.values()] as TakingsRow[]);
    await addStockFlows(db, [...this.flows.values()] as StockFlowRow[]);
    for (const [day, sold] of this.itemsByDay) {
      await addToItemTotals(db, this.counters.businessId, day, sold);
    }
  }

  /** Asking the time zone is slow, and a sale and all its moves share one time. */
  private dayOf(at: number): LocalDate {
    if (at !== this.latest.at) this.latest = { at, day: dayAt(at, this.timeZone) };
    return this.latest.day;
  }

  private takingsOf({ businessId, createdAt, memberId, paymentMethod }: SaleRow): TakingsTally {
    const day = this.dayOf(createdAt);
    return entryOf(this.takings, day + memberId + paymentMethod, () => {
      return { businessId, day, memberId, method: paymentMethod, ...zeros(TAKINGS_AMOUNTS) };
    });
  }
}
