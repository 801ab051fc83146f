import { sql, type Kysely, type SqlBool } from 'kysely';

export type Index = [table: string, name: string, columns: string[], where?: string];

/** Each starts with `businessId`, and is named after its table. */
export async function businessIndexes(db: Kysely<unknown>, indexes: Index[]): Promise<void> {
  for (const [table, name, columns, where] of indexes) {
    const index = db.schema
      .createIndex(table + name)
      .on(table)
      .columns(['businessId', ...columns]);
    await (where ? index.where(sql.raw<SqlBool>(where)) : index).execute();
  }
}
