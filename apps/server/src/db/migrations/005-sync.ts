import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('businesses').addColumn('lastOrder', 'bigint').execute();
  await sql`
    update "businesses" set "lastOrder" = 1000 * (
      select max("createdAt") from "sales" where "sales"."businessId" = "businesses"."id")`.execute(
    db,
  );
}
