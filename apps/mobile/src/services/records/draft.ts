import { type Row, type TableName } from '@cashier/core';
import { emptyRows, keyOf, putRow, type RowRef, type Rows } from './tables';

export interface RowSource {
  get<Name extends TableName>(table: Name, key: string): Row<Name> | undefined;
  all<Name extends TableName>(table: Name): Row<Name>[];
}

/** Changed rows laid over a source, which stays as it is. */
export interface Draft extends RowSource {
  put<Name extends TableName>(table: Name, row: Row<Name>): void;
  readonly changed: Rows;
  putCount(table: TableName): number;
  /** The rows put since the last call. */
  takeTouched(): RowRef[];
}

export function sourceOf(rows: Rows): RowSource {
  return { get: (table, key) => rows[table].get(key), all: (table) => [...rows[table].values()] };
}

export function createDraft(source: RowSource): Draft {
  const changed = emptyRows();
  const touched: RowRef[] = [];
  const puts: Partial<Record<TableName, number>> = {};
  return {
    changed,
    get: (table, key) => changed[table].get(key) ?? source.get(table, key),
    all: (table) => [
      ...source.all(table).filter((row) => !changed[table].has(keyOf(row))),
      ...changed[table].values(),
    ],
    put(table, row) {
      putRow(changed, table, row);
      touched.push([table, keyOf(row)]);
      puts[table] = (puts[table] ?? 0) + 1;
    },
    putCount: (table) => puts[table] ?? 0,
    takeTouched: () => touched.splice(0),
  };
}
