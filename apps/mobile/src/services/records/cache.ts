import {
  changesSchema,
  ROLES,
  TABLE_NAMES,
  utcOffsetSchema,
  type Row,
  type TableName,
} from '@cashier/core';
import { z } from 'zod';
import type { Ports } from '../ports';
import { decode, encode } from '../storage/format';
import { CACHE_HEAD_STEPS, rowStepsOf } from '../storage/steps';
import { refuseAsFull, type Write } from '../storage/storage';
import { takeTurns } from '../turns';
import { CHUNK_PREFIX, chunkPrefix, createChunks } from './chunks';
import { emptyRows, HISTORY_TABLES, keyOf, putRow, refsOf, type RowRef, type Rows } from './tables';

const HEAD_KEY = 'cache/head';

const headSchema = z.object({
  /** Whose view of the business the rows are. */
  holder: z.object({ id: z.string(), businessId: z.string(), role: z.enum(ROLES) }).nullable(),
  /** Null when the next pull must start from nothing. */
  cursor: z.string().nullable(),
  utcOffsetMinutes: utcOffsetSchema,
  /** The outbox items that these rows include, in case a crash has left them stored. */
  settled: z.array(z.string()).optional(),
});

type Head = z.infer<typeof headSchema>;
export type Holder = NonNullable<Head['holder']>;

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
  const rows = emptyRows();
  const chunks = createChunks();
  let head: Head = { holder: null, cursor: null, utcOffsetMinutes: 0 };
  const touched: RowRef[] = [];
  let unsaved = false;
  /** Damaged chunks may be stored, which no patch would remove. */
  let mustRewrite = false;
  /** The stored head, for as long as the stored chunks are known to be this tab's. */
  let ownHead: string | null = null;

  function readChunk(table: TableName, key: string, text: string | null): void {
    const stored = decode<Row[]>(text, changesSchema.shape[table], rowStepsOf(table));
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

  function remove(table: TableName, key: string): void {
    rows[table].delete(key);
    chunks.remove(table, key);
    touched.push([table, key]);
    unsaved = true;
  }

  /** The stored head has no cursor until the last write, so a crash leads to a full pull. */
  function between(writes: Iterable<Write>): Write[] {
    const headWith = (fields: object): Write => [
      HEAD_KEY,
      encode({ ...head, ...fields }, CACHE_HEAD_STEPS),
    ];
    return [headWith({ cursor: null, settled: [] }), ...writes, headWith({ writeId: newId() })];
  }

  async function write(): Promise<void> {
    const expected: Write = [HEAD_KEY, ownHead];
    const canPatch = ownHead !== null && !mustRewrite;
    ownHead = null;
    unsaved = mustRewrite = false;
    let writes = between(chunks.takeWrites(rows, 'changed'));
    if (!canPatch || !(await storage.write(writes, expected))) {
      const stale = (await storage.keys(CHUNK_PREFIX)).map((key): Write => [key, null]);
      writes = between(new Map([...stale, ...chunks.takeWrites(rows, 'all')]));
      await storage.write(writes);
    }
    ownHead = writes.at(-1)?.[1] ?? null;
  }

  return {
    async loadCatalog() {
      ownHead = await storage.get(HEAD_KEY);
      head = decode(ownHead, headSchema, CACHE_HEAD_STEPS) ?? head;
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
      if (JSON.stringify(next) === JSON.stringify(head)) return;
      unsaved = true;
      head = next;
    },
    put,
    remove,

    // Rows stay in their chunks, so a rewrite that stops half-way loses none.
    replace(next) {
      for (const [table, key] of refsOf(rows)) if (!next[table].has(key)) remove(table, key);
      for (const table of TABLE_NAMES) next[table].forEach((row) => put(table, row));
      unsaved = mustRewrite = true;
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
