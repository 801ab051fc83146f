import { sql } from 'kysely';
import type { Span } from '../books/paging';
import { isWithin, type Scope } from '../books/recount';
import type { Db } from '../db/database';
import { bulkInsert, prepared } from '../db/prepared';
import { ItemSums } from './item-sums';
import type { ItemBlockRow } from './tables';

const findNumbers = prepared((db, p: { businessId: string }) =>
  db.selectFrom('itemNumbers').select('ids').where('businessId', '=', p.businessId),
);

/** Empty sums, to which the business's blocks can be added. */
export async function numberedSums(db: Db, businessId: string): Promise<ItemSums> {
  const [numbers] = await findNumbers(db, { businessId });
  return new ItemSums(numbers?.ids.split(' ') ?? []);
}

const COST = sql<number>`"lineCost" + "line"."costCorrection"`;

const findLines = prepared((db, scope: Scope) =>
  db
    .selectFrom('sales')
    .crossJoin('saleLines as line')
    .select(['itemId as id', sql<number>`coalesce("stockQty", "qty")`.as('qty')])
    .select([sql<number>`"line"."sales"`.as('sales'), COST.as('cogs')])
    .select(sql<number>`case when ${COST} = 0 then "line"."sales" else 0 end`.as('uncosted'))
    .where(isWithin('sales', scope))
    .where('voidedAt', 'is', null)
    .whereRef('line.businessId', '=', 'sales.businessId')
    .whereRef('line.arrival', '=', 'sales.arrival')
    .unionAll(
      db
        .selectFrom('refunds')
        .crossJoin('refundLines as line')
        .select(['itemId as id', sql<number>`-"stockQty"`.as('qty')])
        .select([sql<number>`-"line"."sales"`.as('sales'), sql<number>`-"line"."cost"`.as('cogs')])
        .select(sql<number>`-"uncosted"`.as('uncosted'))
        .where(isWithin('refunds', scope))
        .where('cancelled', '=', sql.lit(0))
        .whereRef('line.businessId', '=', 'refunds.businessId')
        .whereRef('line.arrival', '=', 'refunds.arrival'),
    ),
);

/** Adds the lines of the sales and refunds that stand in a span. */
export async function addLines(
  db: Db,
  businessId: string,
  span: Span,
  sums: ItemSums,
): Promise<void> {
  for (const line of await findLines(db, { businessId, ...span })) sums.add(line);
}

export const findBlocks = prepared((db, p: Scope & Pick<ItemBlockRow, 'span'>) =>
  db
    .selectFrom('itemBlocks')
    .select(['start', 'sums'])
    .where('businessId', '=', p.businessId)
    .where('span', '=', p.span)
    .where('start', '>=', p.start)
    .where('start', '<', p.end)
    .orderBy('start'),
);

const findOpenDays = prepared((db, p: Scope) =>
  db
    .selectFrom('openItemDays')
    .select('start')
    .where('businessId', '=', p.businessId)
    .where('start', '>=', p.start)
    .where('start', '<', p.end)
    .orderBy('start'),
);

/** The starts of the open days that begin in a span, oldest first. */
export async function openDaysIn(db: Db, businessId: string, span: Span): Promise<number[]> {
  return (await findOpenDays(db, { businessId, ...span })).map(({ start }) => start);
}

const insertOpenDays = bulkInsert('openItemDays', (insert) =>
  insert.onConflict((conflict) =>
    conflict
      .columns(['businessId', 'start'])
      .doUpdateSet({ corrections: null })
      .where('openItemDays.corrections', 'is not', null),
  ),
);

/** All that a sale, a void or a refund does to the items' totals. */
export function openDays(db: Db, businessId: string, starts: Iterable<number>): Promise<void> {
  return insertOpenDays(
    db,
    [...starts].map((start) => ({ businessId, start, corrections: null })),
  );
}
