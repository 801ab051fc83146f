import isEqual from 'fast-deep-equal';

export interface ShownTable<Row> {
  get(key: string): Row | undefined;
  list(): readonly Row[];
}

export interface WritableTable<Row> extends ShownTable<Row> {
  set(key: string, row: Row | undefined): void;
}

/** A row, and the list, stay the same object until they differ, so React redraws no more. */
export function createShownTable<Row>(): WritableTable<Row> {
  const rows = new Map<string, Row>();
  let list: readonly Row[] | undefined;
  return {
    get: (key) => rows.get(key),
    list: () => (list ??= [...rows.values()]),
    set(key, row) {
      if (isEqual(rows.get(key), row)) return;
      if (row === undefined) rows.delete(key);
      else rows.set(key, row);
      list = undefined;
    },
  };
}
