import { byTable, type Row, type TableName } from '@cashier/core';
import { encode } from '../storage/format';
import { rowStepsOf } from '../storage/steps';
import type { Write } from '../storage/storage';
import { keyOf, type Rows } from './tables';

// Android reads at most 2 MB from one key. A full chunk stays under that even if each of its
// products then grows to the most tiers and recipe lines.
const MOST_ROWS = 50;
const FULL_LENGTH = 100_000;

export const CHUNK_PREFIX = 'cache/rows/';
export const chunkPrefix = (table: TableName): string => `${CHUNK_PREFIX}${table}/`;

interface Chunk {
  table: TableName;
  number: number;
  keys: Set<string>;
  length: number;
}

interface Chunks {
  /** Notes a chunk that was read from storage. */
  adopt(table: TableName, storageKey: string, rows: readonly Row[], length: number): void;
  put(table: TableName, row: Row): void;
  remove(table: TableName, key: string): void;
  /** The writes for the chunks changed since the last call, or for all of them. */
  takeWrites(rows: Rows, which: 'changed' | 'all'): Write[];
}

/** Packs rows into stored values as they arrive, so that a change rewrites only its own chunk. */
export function createChunks(): Chunks {
  const homes = byTable<Record<TableName, Map<string, Chunk>>>(() => new Map());
  const newest = new Map<TableName, Chunk>();
  const all = new Set<Chunk>();
  const changed = new Set<Chunk>();

  function open(table: TableName, number: number, length: number): Chunk {
    const chunk = { table, number, keys: new Set<string>(), length };
    all.add(chunk);
    if (number >= (newest.get(table)?.number ?? 0)) newest.set(table, chunk);
    return chunk;
  }

  function settle(chunk: Chunk, row: Row): Chunk {
    homes[chunk.table].get(keyOf(row))?.keys.delete(keyOf(row));
    chunk.keys.add(keyOf(row));
    homes[chunk.table].set(keyOf(row), chunk);
    return chunk;
  }

  function place(table: TableName, row: Row): Chunk {
    const last = newest.get(table);
    const hasRoom = last && last.keys.size < MOST_ROWS && last.length < FULL_LENGTH;
    const chunk = hasRoom ? last : open(table, last ? last.number + 1 : 0, 0);
    chunk.length += JSON.stringify(row).length;
    return settle(chunk, row);
  }

  return {
    adopt(table, storageKey, rows, length) {
      const chunk = open(table, Number(storageKey.slice(chunkPrefix(table).length)), length);
      for (const row of rows) settle(chunk, row);
    },

    put: (table, row) => void changed.add(homes[table].get(keyOf(row)) ?? place(table, row)),

    remove(table, key) {
      const chunk = homes[table].get(key);
      if (!chunk) return;
      homes[table].delete(key);
      chunk.keys.delete(key);
      changed.add(chunk);
    },

    takeWrites(rows, which) {
      const writes = [...(which === 'all' ? all : changed)].map(
        ({ table, number, keys }): Write => {
          const held = [...keys].map((key) => rows[table].get(key));
          return [
            chunkPrefix(table) + number,
            held.length > 0 ? encode(held, rowStepsOf(table)) : null,
          ];
        },
      );
      changed.clear();
      return writes;
    },
  };
}
