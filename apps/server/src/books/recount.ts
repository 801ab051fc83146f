import { BRIDGE_TERMS, type Business, type LocalDate } from '@cashier/core';
import { sql } from 'kysely';
import { dayAt } from '../business/time-zone';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { DAWN_OF_TIME, END_OF_TIME } from './counters';
import { addAmounts, NOTHING_SOLD } from './item-totals';
import { dayEnd, type Span } from './paging';
import { sumOf } from '../db/sums';
import type { BooksRow, ItemAmounts, ItemTotalRow, StockFlowRow, TakingsRow } from './tables';

// The rollups as they follow from the records alone, summed by the database.

type Scope = Span & { businessId: string };

export interface DayRollups {
  day: LocalDate;
  takings: TakingsRow[];
  stockFlows: StockFlowRow[];
  itemTotals: ItemTotalRow[];
}

const within = <Table extends 'sales' | 'stockMoves'>(db: Db, table: Table, scope: Scope) =>
  db.selectFrom(table as 'sales').where(
    sql<boolean>`${sql.id(table, 'businessId')} = ${scope.businessId}
      and ${sql.id(table, 'createdAt')} >= ${scope.start}
      and ${sql.id(table, 'createdAt')} < ${scope.end}`,
  );

const sumWhen = (condition: string, amount: string) =>
  sumOf(`case when ${condition} then ${amount} else 0 end`);
const sumCompleted = (amount: string) => sumWhen('"voidedAt" is null', amount);
const sumVoided = (amount: string) => sumWhen('"voidedAt" is not null', amount);

const countTakings = prepared((db, scope: Scope) =>
  within(db, 'sales', scope)
    .select([
      'memberId',
      'paymentMethod as method',
      sumCompleted('1').as('count'),
      sumCompleted('"total" - "tax"').as('sales'),
      sumCompleted('"discount"').as('discounts'),
      sumCompleted('"tax"').as('tax'),
      sumCompleted('"cogs"').as('cogs'),
      sumCompleted('"extraCost"').as('extraCosts'),
      sumVoided('1').as('voidedCount'),
      sumVoided('"total"').as('voidedAmount'),
    ])
    .groupBy(['memberId', 'paymentMethod']),
);

const countFlows = prepared((db, scope: Scope) =>
  within(db, 'stockMoves', scope)
    .select(BRIDGE_TERMS.map((term) => sumWhen(`"term" = '${term}'`, '"bookedValue"').as(term)))
    .select(sumOf('"difference"').as('differences'))
    .select(sumWhen('"term" is not null', '"extraCost"').as('extraCosts'))
    .groupBy('businessId'),
);

const countItems = prepared((db, scope: Scope) =>
  within(db, 'sales', scope)
    .crossJoin('saleLines as line')
    .whereRef('line.businessId', '=', 'sales.businessId')
    .whereRef('line.arrival', '=', 'sales.arrival')
    .select([
      'itemId',
      sumCompleted('coalesce("stockQty", "qty")').as('qty'),
      sumCompleted('"line"."sales"').as('sales'),
      sumCompleted('"lineCost"').as('cogs'),
    ])
    .groupBy('itemId'),
);

const findFirstRecord = prepared((db, scope: Scope) => {
  const first = (table: 'sales' | 'stockMoves') =>
    within(db, table, scope)
      .select(sql<number | null>`min("createdAt")`.as('at'))
      .as(table);
  return db.selectNoFrom([first('sales'), first('stockMoves')]);
});

/** Each day that has a sale or a move, oldest first. */
export async function* recountDays(db: Db, business: Business): AsyncGenerator<DayRollups> {
  const { id: businessId, timeZone } = business;
  const soldSoFar = new Map<string, ItemAmounts>();
  let start = DAWN_OF_TIME;
  for (;;) {
    const [first] = await findFirstRecord(db, { businessId, start, end: END_OF_TIME });
    const at = Math.min(first?.sales ?? Infinity, first?.stockMoves ?? Infinity);
    if (at === Infinity) return;

    const day = dayAt(at, timeZone);
    const scope = { businessId, start, end: Math.max(dayEnd(day, timeZone), at + 1) };
    const itemTotals = (await countItems(db, scope)).map(({ itemId, ...sold }) => {
      const total = addAmounts(soldSoFar.get(itemId) ?? NOTHING_SOLD, sold);
      soldSoFar.set(itemId, total);
      return { businessId, itemId, day, ...total };
    });
    const takings = (await countTakings(db, scope)).map((row) => ({ businessId, day, ...row }));
    const stockFlows = (await countFlows(db, scope)).map((row) => ({ businessId, day, ...row }));
    yield { day, takings, stockFlows, itemTotals };
    start = scope.end;
  }
}

export async function recountVolumes(
  db: Db,
  businessId: string,
): Promise<Pick<BooksRow, 'volume' | 'voidedVolume'>> {
  const total = async (
    table: 'sales' | 'stockMoves' | 'expenses',
    sum: ReturnType<typeof sumOf>,
  ) => {
    const rows = db.selectFrom(table).where('businessId', '=', businessId);
    return (await rows.select(sum.as('total')).executeTakeFirstOrThrow()).total;
  };
  return {
    volume:
      (await total('sales', sumCompleted('"subtotal" + "service" + "tax" + "cogs"'))) +
      (await total('stockMoves', sumOf('abs("bookedValue") + abs("difference")'))) +
      (await total('expenses', sumWhen('"deleted" = 0', '"amount"'))),
    voidedVolume: await total('sales', sumVoided('"total"')),
  };
}

export const ROLLUP_TABLES = ['takings', 'stockFlows', 'itemTotals'] as const;
