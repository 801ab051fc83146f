import type { Db } from './database';
import { preparedIn } from './prepared';
import type { Tables } from './tables';

type Identified = {
  [Name in keyof Tables]: Tables[Name] extends { businessId: string; id: string } ? Name : never;
}[keyof Tables];

export type RowFinder<Row> = (db: Db, businessId: string, ids: readonly string[]) => Promise<Row[]>;

/** Finds a business's rows by their ids. */
export function findsById<Table extends Identified>(table: Table): RowFinder<Tables[Table]> {
  const find = preparedIn((db, ids: string[], p: { businessId: string }) =>
    db
      .selectFrom(table as 'sales')
      .selectAll()
      .where('businessId', '=', p.businessId)
      .where('id', 'in', ids)
      .$castTo<unknown>(),
  );
  return (db, businessId, ids) => find(db, ids, { businessId }) as Promise<Tables[Table][]>;
}
