import { changesSchema, ROLES } from '@cashier/core';
import { z } from 'zod';
import type { Ports } from '../ports';
import { decode, encode } from '../storage/format';
import { refuseAsFull, type Write } from '../storage/storage';
import { takeTurns } from '../turns';
import { CHUNK_PREFIX, chunkPrefix, createChunks } from './chunks';
import {
  emptyRows,
  HISTORY_TABLES,
  keyOf,
  putRow,
  refsOf,
  TABLE_NAMES,
  type Row,
  type RowRef,
  type Rows,
  type TableName,
} from './tables';

const HEAD_KEY = 'cache/head';

const headSchema = z.object({
  /** Whose view of the business the rows are. */
  holder: z.object({ id: z.string(), businessId: z.string(), role: z.enum(ROLES) }).nullable(),
  /** Null when the next pull must start from nothing. */
  cursor: z.string().nullable(),
  utcOffsetMinutes: z.number(),
});

export type Head = z.infer<typeof headSchema>;

export interface Cache {
  loadCatalog(): Promise<void>;
  loadHistory(): Promise<void>;
  rows(): Rows;
  head(): Head;
  setHead(fields: Partial<Head>): void;
  put(table: TableName, row: Row): void;
  remove(table: TableName, key: string): void;
  replace(rows: Rows): void;
  /** The rows that changed since the last call. */
  takeTouched(): RowRef[];
  save(): Promise<void>;
}

/** The server's records as last pulled: all in memory, and stored in chunks behind one head. */
export function createCache({ storage, newId }: Ports): Cache {
  const inTurn = takeTurns();
  let rows = emptyRows();
  let chunks = createChunks();
  let head: Head = { holder: null, cursor: null, utcOffsetMinutes: 0 };
  let touched: RowRef[] = [];
  let unsaved = false;
  /** The stored head, for as long as the stored chunks are known to be this tab's. */
  let ownHead: string | null = null;

  function readChunk(table: TableName, key: string, text: string | null): void {
    const stored = decode<Row[]>(text, changesSchema.shape[table]);
    if (!text || !stored) {
      head = { ...head, cursor: null };
      return;
    }
    chunks.adopt(table, key, stored, text.length);
    for (const row of stored) {
      putRow(rows, table, row);
      touched.push([table, keyOf(row)]);
    }
  }

  function put(table: TableName, row: Row): void {
    putRow(rows, table, row);
    chunks.put(table, row);
    touched.push([table, keyOf(row)]);
    unsaved = true;
  }

  // The head goes last: after a crash the chunks are at worst newer than its cursor.
  async function write(): Promise<void> {
    const headWrite = (): Write => [HEAD_KEY, encode({ ...head, writeId: newId() })];
    const expected = ownHead;
    ownHead = null;
    unsaved = false;
    let last = headWrite();
    const patched =
      expected !== null &&
      (await storage.write([...chunks.takeWrites(rows, 'changed'), last], [HEAD_KEY, expected]));
    const saving = chunks;
    if (!patched) {
      const stale = await storage.keys(CHUNK_PREFIX);
      const whole = new Map<string, string | null>(stale.map((key) => [key, null]));
      for (const [key, text] of chunks.takeWrites(rows, 'all')) whole.set(key, text);
      last = headWrite();
      const unfinished: Write = [HEAD_KEY, encode({ ...head, cursor: null })];
      await storage.write([unfinished, ...whole, last]);
    }
    if (saving === chunks) ownHead = last[1];
  }

  return {
    async loadCatalog() {
      ownHead = await storage.get(HEAD_KEY);
      head = decode(ownHead, headSchema) ?? head;
      for (const table of TABLE_NAMES.filter((name) => !HISTORY_TABLES.includes(name))) {
        const entries = await storage.entries(chunkPrefix(table));
        for (const [key, text] of entries) readChunk(table, key, text);
      }
    },

    // A chunk at a time, so that taps are answered in between.
    async loadHistory() {
      for (const table of HISTORY_TABLES) {
        for (const key of await storage.keys(chunkPrefix(table))) {
          readChunk(table, key, await storage.get(key));
        }
      }
      const anotherTabWrote = (await storage.get(HEAD_KEY)) !== ownHead;
      if (anotherTabWrote) head = { ...head, cursor: null };
    },

    rows: () => rows,
    head: () => head,
    setHead(fields) {
      const next = { ...head, ...fields };
      unsaved ||= JSON.stringify(next) !== JSON.stringify(head);
      head = next;
    },
    put,

    remove(table, key) {
      rows[table].delete(key);
      chunks.remove(table, key);
      touched.push([table, key]);
      unsaved = true;
    },

    replace(next) {
      touched = touched.concat(refsOf(rows));
      rows = emptyRows();
      chunks = createChunks();
      ownHead = null;
      unsaved = true;
      for (const table of TABLE_NAMES) for (const row of next[table].values()) put(table, row);
    },

    takeTouched: () => touched.splice(0),

    save: () =>
      inTurn(async () => {
        if (!unsaved) return;
        await write().catch((error: unknown) => {
          unsaved = true;
          refuseAsFull(error);
        });
      }),
  };
}
