import { sql, type Kysely, type SqlBool } from 'kysely';
import type { Engine } from '../database';
import { businessTable, type Columns } from './business-table';

type Db = Kysely<unknown>;

const IN_TIME = ['createdAt', 'arrival'];
const NOT_A_SALE = `"type" <> 'sale'`;
const ROWS_AT_A_TIME = 20_000;

const INDEXES: [name: string, columns: string[], where?: string][] = [
  ['ByProduct', ['productId', ...IN_TIME]],
  ['ByProductType', ['productId', 'type', ...IN_TIME], NOT_A_SALE],
  ['ByProductButSales', ['productId', ...IN_TIME], NOT_A_SALE],
  ['ByType', ['type', ...IN_TIME, 'productId'], NOT_A_SALE],
  ['ByTerm', ['term', ...IN_TIME, 'productId'], NOT_A_SALE],
  ['WithDifference', [...IN_TIME, 'productId'], '"difference" <> 0'],
];

const KEPT: Columns = {
  productId: 'text',
  id: 'text?',
  type: 'text',
  refId: 'text',
  reason: 'text?',
  cancelled: 'bigint',
  qty: 'bigint',
  countedQty: 'bigint?',
  unitCost: 'bigint?',
  totalCost: 'bigint?',
  extraCost: 'bigint',
  term: 'text?',
  bookedValue: 'bigint',
  difference: 'bigint',
  qtyAfter: 'bigint',
  avgCostAfter: 'double precision',
  hasReceived: 'bigint',
};

/** A sale's moves arrived straight after it; any other record's, straight after one another. */
const ARRIVAL_OF_RECORD = sql`case when "type" = 'sale' then (
    select max("arrival") from "sales" where "businessId" = "move"."businessId"
      and "createdAt" = "move"."createdAt" and "arrival" < "move"."arrival"
  ) else (
    select max("arrival" + 0) from "stockMoves" where "businessId" = "move"."businessId"
      and "refId" = "move"."refId" and "type" <> 'sale'
      and ("type" = 'void') = ("move"."type" = 'void')
  ) end`;

/** In parts, so that the new table takes the pages that the old one frees. */
async function moveRows(db: Db, businessId: string): Promise<void> {
  const kept = sql.join(Object.keys(KEPT).map((column) => sql.id(column)));
  for (let isLast = false; !isLast;) {
    const { rows } = await sql<{ createdAt: number }>`select "createdAt" from "stockMoves"
      where "businessId" = ${businessId} order by "createdAt"
      limit 1 offset ${sql.lit(ROWS_AT_A_TIME)}`.execute(db);
    isLast = rows.length === 0;
    const upTo = rows[0]?.createdAt ?? Number.MAX_SAFE_INTEGER;
    const part = sql`"businessId" = ${businessId} and "createdAt" <= ${upTo}`;
    await sql`insert into "workedMoves"
      ("businessId", "createdAt", "arrival", ${kept}, "memberId", "unentered", "shortfall", "countLoss")
      select "businessId", "createdAt", ${ARRIVAL_OF_RECORD}, ${kept},
        case when "type" <> 'sale' then "memberId" end, 0, 0, 0
      from "stockMoves" as "move" where ${part}`.execute(db);
    await sql`delete from "stockMoves" where ${part}`.execute(db);
  }
}

/** A move now stands at the moment of its record, so that a corrected record can gain or lose one. */
export async function rebuildMoves(db: Db, engine: Engine): Promise<void> {
  await businessTable(db, engine, 'workedMoves', [...IN_TIME, 'productId'], {
    createdAt: 'bigint',
    arrival: 'bigint',
    ...KEPT,
    memberId: 'text?',
    unentered: 'bigint',
    shortfall: 'bigint',
    countLoss: 'bigint',
    paidFrom: 'text?',
    dueDate: 'text?',
    shiftId: 'text?',
  });
  for (const [name] of INDEXES) await db.schema.dropIndex(`stockMoves${name}`).ifExists().execute();
  const { rows } = await sql<{ businessId: string }>`select "businessId" from "books"`.execute(db);
  for (const { businessId } of rows) await moveRows(db, businessId);
  await db.schema.dropTable('stockMoves').execute();
  await db.schema.alterTable('workedMoves').renameTo('stockMoves').execute();

  for (const [name, columns, where] of INDEXES) {
    const index = db.schema.createIndex(`stockMoves${name}`).on('stockMoves');
    const whole = index.columns(['businessId', ...columns]);
    await (where ? whole.where(sql.raw<SqlBool>(where)) : whole).execute();
  }
}
