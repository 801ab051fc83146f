import { sql, type Kysely } from 'kysely';
import type { Engine } from '../database';
import { businessTable, type Columns } from './business-table';
import { recordsFromMoves } from './004-stock-records';
import { rebuildMoves } from './004-stock-moves';

type Db = Kysely<unknown>;

const bigints = (...names: string[]): Columns =>
  Object.fromEntries(names.map((name) => [name, 'bigint']));

const IN_TIME = ['createdAt', 'arrival'];
const DAWN_OF_TIME = Date.UTC(1000, 0);
const RECIPE_DEPTH = 10;

const ZERO = 'bigint not null default 0';
const NEW_COLUMNS = {
  categories: { archived: 'bigint not null default 0' },
  books: { reworkFrom: 'bigint', reworkTo: ZERO },
  staleBooks: { refiledTo: 'text', duesTo: 'text', markedIn: ZERO, isZoneOnly: ZERO },
  openItemDays: { corrections: 'text' },
  items: { wasSold: ZERO },
  stockLevels: { shortfall: ZERO, countLoss: ZERO },
  sales: { costCorrection: ZERO, refundCount: ZERO },
  saleLines: { costCorrection: ZERO },
};

const RENAMED = [
  ['itemVersions', 'inForceFrom', 'createdAt'],
  ['stockLevels', 'qty', 'qtyAfter'],
  ['stockLevels', 'avgCost', 'avgCostAfter'],
] as const;

async function changeColumns(db: Db, engine: Engine): Promise<void> {
  for (const [table, columns] of Object.entries(NEW_COLUMNS)) {
    for (const [column, type] of Object.entries(columns)) {
      await sql`alter table ${sql.id(table)} add ${sql.id(column)} ${sql.raw(type)}`.execute(db);
    }
  }
  for (const [table, from, to] of RENAMED) {
    await db.schema.alterTable(table).renameColumn(from, to).execute();
  }
  // A column of SQLite's takes an average with decimals as it is.
  if (engine === 'sqlite') return;
  await sql`alter table "stockLevels"
    alter "avgCostAfter" type double precision, alter "shownCost" type double precision`.execute(
    db,
  );
}

async function createRefunds(db: Db, engine: Engine): Promise<void> {
  await businessTable(db, engine, 'refunds', IN_TIME, {
    ...bigints(...IN_TIME),
    id: 'text',
    saleId: 'text',
    memberId: 'text',
    method: 'text',
    accountId: 'text?',
    customerId: 'text?',
    shiftId: 'text?',
    reason: 'text',
    ...bigints('amount', 'tax', 'service', 'rounding', 'cost', 'extraCost', 'cancelled'),
    cancelledAt: 'bigint?',
    cancelledBy: 'text?',
    cancelReason: 'text?',
  });
  await businessTable(db, engine, 'refundLines', ['arrival', 'position'], {
    ...bigints('arrival', 'position'),
    lineId: 'text',
    itemId: 'text',
    ...bigints('qty', 'restock', 'stockQty', 'sales', 'cost', 'uncosted'),
  });
  await sql`create unique index "refundsById" on "refunds" ("businessId", "id")`.execute(db);
  await sql`create index "refundsBySale"
    on "refunds" ("businessId", "saleId", "createdAt", "arrival")`.execute(db);
}

/** Uses are now kept for every version of a recipe, and for bundles. */
async function listEveryUse(db: Db): Promise<void> {
  type Makeup = { items?: { productId: string }[]; recipe?: { ingredientId: string }[] };
  const { rows } = await sql<{ businessId: string; itemId: string; makeup: string }>`
    select "businessId", "itemId", "makeup" from "itemVersions"
    where "makeup" like '%"qty"%'`.execute(db);
  for (const { businessId, itemId, makeup } of rows) {
    const { items = [], recipe = [] } = JSON.parse(makeup) as Makeup;
    const parts = [
      ...items.map((item) => item.productId),
      ...recipe.map((line) => line.ingredientId),
    ];
    for (const part of parts) {
      await sql`insert into "recipeUses" ("businessId", "ingredientId", "productId")
        values (${businessId}, ${part}, ${itemId}) on conflict do nothing`.execute(db);
    }
  }
}

async function updateCatalog(db: Db): Promise<void> {
  await sql`update "items" set "fields" = '{"perQty":1,' || substr("fields", 2)
    where "kind" = 'product'`.execute(db);
  await sql`update "itemVersions" set "makeup" = '{"perQty":1,' || substr("makeup", 2)
    where "makeup" not like '{"items"%'`.execute(db);
  await listEveryUse(db);
  await sql`update "items" set "wasSold" = 1 where exists (select 1 from "saleLines"
    where "businessId" = "items"."businessId" and "itemId" = "items"."id")`.execute(db);
  for (let depth = 0; depth <= RECIPE_DEPTH; depth++) {
    await sql`update "items" set "wasSold" = 1 where "wasSold" = 0 and exists (
      select 1 from "recipeUses" as "use" join "items" as "made"
        on "made"."businessId" = "use"."businessId" and "made"."id" = "use"."productId"
      where "use"."businessId" = "items"."businessId" and "use"."ingredientId" = "items"."id"
        and "made"."wasSold" = 1)`.execute(db);
  }
}

/** The server works every record again once it has started, and sells meanwhile. */
async function markAllRecords(db: Db, engine: Engine): Promise<void> {
  await businessTable(db, engine, 'reworkMarks', [...IN_TIME, 'scope', 'itemId'], {
    ...bigints(...IN_TIME),
    scope: 'text',
    itemId: 'text',
  });
  await sql`insert into "reworkMarks" ("businessId", "createdAt", "arrival", "scope", "itemId")
    select "businessId", ${sql.lit(DAWN_OF_TIME)}, 0, 'all', '' from "books"`.execute(db);
  const ofSales = (end: 'min' | 'max') => sql`coalesce((select ${sql.raw(end)}("createdAt")
    from "sales" where "businessId" = "books"."businessId"), 0)`;
  await sql`update "books" set "reworkFrom" = ${ofSales('min')}, "reworkTo" = ${ofSales('max')}`.execute(
    db,
  );
}

/** Stock records become facts of their own, and moves and corrections follow from them. */
export async function up(db: Db, engine: Engine): Promise<void> {
  await changeColumns(db, engine);
  await sql`create index "salesCorrected" on "sales" ("businessId", "createdAt", "arrival")
    where "costCorrection" <> 0`.execute(db);
  await createRefunds(db, engine);
  await updateCatalog(db);
  await recordsFromMoves(db, engine);
  await rebuildMoves(db, engine);
  await markAllRecords(db, engine);
}
