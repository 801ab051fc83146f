import { sql, type Kysely } from 'kysely';

const COLUMNS = {
  businesses: {
    taxIncluded: 'bigint not null default 0',
    servicePct: 'double precision not null default 0',
    cashStep: 'bigint not null default 0',
    photoKey: 'text',
    scaleLabel: "text not null default ''",
  },
  sales: {
    servicePct: 'double precision not null default 0',
    service: 'bigint not null default 0',
    taxIncluded: 'bigint not null default 0',
    rounding: 'bigint not null default 0',
  },
  saleLines: {
    unit: 'text',
    unitSize: 'bigint',
    stockQty: 'bigint',
    parentId: 'text',
    note: 'text',
  },
};

const PRODUCT_FIELDS = '{"openPrice":false,"favourite":false,"packs":[],"choices":[],';

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const [column, type] of Object.entries(columns)) {
      await sql`alter table ${sql.id(table)} add column ${sql.id(column)} ${sql.raw(type)}`.execute(
        db,
      );
    }
  }
  await sql`update "items" set "fields" = ${sql.lit(PRODUCT_FIELDS)} || substr("fields", 2)
    where "kind" = 'product'`.execute(db);
}
