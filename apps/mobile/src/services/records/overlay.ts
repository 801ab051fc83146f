import type { Row, TableName } from '@cashier/core';
import { createDraft } from './draft';
import { unlessRefused, type Layers, type SendState } from './layers';
import { SERVER_LISTS, type ListedRow, type ListName } from './lists';
import type { ShownTable } from './shown-table';
import { keyOf } from './tables';

/** Lays the outbox over what the server answered. It is a new object after each change. */
export interface Overlay {
  /** The device's rows of a pulled table, joined with those read from the server. */
  over<Name extends TableName>(table: Name, fromServer: readonly Row<Name>[]): Row<Name>[];
  /** A list that only the server keeps, behind the unsent rows, which are newest first. */
  listed<Name extends ListName>(
    name: Name,
    fromServer: readonly ListedRow<Name>[],
  ): ListedRow<Name>[];
  /** How the device's changes to a record stand. Undefined if the server has them all. */
  stateOf(key: string): SendState | undefined;
  /** The outbox item of a record's unsent photo. */
  photoOf(key: string): string | undefined;
}

export const isDeleted = (row: Row): boolean => 'deleted' in row && row.deleted;

export function overlayOf(layers: Layers, tables: Record<TableName, ShownTable<Row>>): Overlay {
  function withChanges<Name extends TableName>(table: Name, row: Row<Name>): Row<Name> {
    const items = layers.itemsOn(keyOf(row));
    if (items.length === 0) return row;
    const scratch = createDraft(layers.draft);
    scratch.put(table, row);
    for (const item of items) unlessRefused(() => layers.tryOn(scratch, item));
    return scratch.get(table, keyOf(row)) ?? row;
  }

  return {
    over<Name extends TableName>(table: Name, fromServer: readonly Row<Name>[]) {
      const shown = tables[table] as ShownTable<Row<Name>>;
      const read = new Set(fromServer.map(keyOf));
      const current = fromServer.flatMap((row) => {
        const isHeld = layers.draft.get(table, keyOf(row)) !== undefined;
        return (isHeld ? shown.get(keyOf(row)) : withChanges(table, row)) ?? [];
      }) as Row<Name>[];
      const onlyHere = shown.list().filter((row) => !read.has(keyOf(row)));
      return [...onlyHere.reverse(), ...current.filter((row) => !isDeleted(row))];
    },

    listed<Name extends ListName>(name: Name, fromServer: readonly ListedRow<Name>[]) {
      const { recordOf, undone } = SERVER_LISTS[name];
      // After a lost reply the server lists a record while the outbox still has it.
      const arrived = new Set(fromServer.map(recordOf));
      const unsent = layers.listed
        .filter((entry) => entry.name === name)
        .map(({ row }) => row as ListedRow<Name>)
        .filter((row) => !arrived.has(recordOf(row)));
      const sent = fromServer.map((row) => (layers.undone.has(recordOf(row)) ? undone(row) : row));
      return [...unsent.reverse(), ...sent];
    },

    stateOf: (key) => layers.states.get(key),
    photoOf: (key) => layers.photos.get(key),
  };
}
