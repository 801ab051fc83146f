import { RECENT_DAYS, sealedCopySchema, type SealedCopy } from '@cashier/core';
import { milliseconds } from 'date-fns/milliseconds';
import { z } from 'zod';
import type { Ports } from '../ports';
import { decode, encode } from '../storage/format';
import { refuseAsFull, type Write } from '../storage/storage';
import { takeTurns } from '../turns';

const PREFIX = 'copies/';
/** A chunk is written again for each copy that joins it, so it is small and soon closed. */
const CHUNK_LENGTH = 16_000;
const OPEN_MS = milliseconds({ hours: 1 });
const KEPT_MS = milliseconds({ days: RECENT_DAYS }) + OPEN_MS;
/** About 32 MB, or a week of 5,000 sales a day. Past it the oldest go early. */
const MOST_CHUNKS = 2000;

const chunkSchema = z.array(sealedCopySchema);

interface Chunk {
  key: string;
  businessId: string;
  openedAt: number;
  copies: SealedCopy[];
  length: number;
}

/** The server's sealed copies of what this device has sent, for a server that is restored. */
export interface Copies {
  /** In memory, until `save`. */
  add(businessId: string, copies: readonly SealedCopy[]): void;
  save(): Promise<void>;
  /** Oldest first. */
  of(businessId: string): Promise<SealedCopy[]>;
  dropBusiness(businessId: string): Promise<void>;
  /** `time` is one that has surely come, which the device's own may not be. */
  dropOld(time: number): Promise<void>;
}

/** A key says when its chunk was opened, and how many chunks' room its one large copy takes. */
function readKey(key: string): { key: string; openedAt: number; room: number } {
  const [, , openedAt, room] = key.split('/');
  return { key, openedAt: Number(openedAt), room: Number(room) };
}

/** Each run of the app fills chunks of its own, so two tabs never write one. */
export function createCopies({ storage, newId }: Ports, now: () => number): Copies {
  const inTurn = takeTurns();
  const unsaved = new Set<Chunk>();
  const runId = newId();
  let open: Chunk | undefined;
  let opened = 0;
  let sweptAt = -Infinity;

  function chunkFor(businessId: string, length: number): Chunk {
    const isFresh = open?.businessId === businessId && Math.abs(now() - open.openedAt) < OPEN_MS;
    if (open && isFresh && open.length + length <= CHUNK_LENGTH) return open;
    const openedAt = Math.round(now());
    const name = `${runId}-${String(opened++).padStart(6, '0')}`;
    const key = `${PREFIX}${businessId}/${openedAt}/${Math.ceil(length / CHUNK_LENGTH)}/${name}`;
    sweptAt = -Infinity;
    return (open = { key, businessId, openedAt, copies: [], length: 0 });
  }

  const remove = (keys: readonly string[]): Promise<unknown> =>
    storage.write(keys.map((key) => [key, null])).catch(refuseAsFull);

  async function dropOld(time: number): Promise<void> {
    if (Math.abs(time - sweptAt) < OPEN_MS) return;
    sweptAt = time;
    const chunks = (await storage.keys(PREFIX)).map(readKey);
    let used = 0;
    const old = chunks
      .sort((a, b) => b.openedAt - a.openedAt)
      .filter(({ openedAt, room }) => (used += room) > MOST_CHUNKS || time - openedAt > KEPT_MS);
    if (old.length > 0) await remove(old.map(({ key }) => key));
  }

  return {
    add(businessId, copies) {
      for (const copy of copies) {
        const chunk = chunkFor(businessId, copy.seal.length);
        chunk.copies.push(copy);
        chunk.length += copy.seal.length;
        unsaved.add(chunk);
      }
    },

    save: () =>
      inTurn(async () => {
        const saving = [...unsaved].map((chunk) => ({ chunk, count: chunk.copies.length }));
        if (saving.length === 0) return;
        const writes = saving.map(({ chunk }): Write => [chunk.key, encode(chunk.copies)]);
        await storage.write(writes).catch(refuseAsFull);
        for (const { chunk, count } of saving)
          if (chunk.copies.length === count) unsaved.delete(chunk);
      }),

    async of(businessId) {
      const inMemory = [...unsaved].filter((chunk) => chunk.businessId === businessId);
      const stored = (await storage.entries(`${PREFIX}${businessId}/`))
        .sort(([a], [b]) => readKey(a).openedAt - readKey(b).openedAt || (a < b ? -1 : 1))
        .flatMap(([, text]) => decode(text, chunkSchema) ?? []);
      const all = [...stored, ...inMemory.flatMap(({ copies }) => copies)];
      return [...new Map(all.map((copy) => [copy.id, copy])).values()];
    },

    dropBusiness: (businessId) =>
      inTurn(async () => {
        open = undefined;
        for (const chunk of unsaved) if (chunk.businessId === businessId) unsaved.delete(chunk);
        await remove(await storage.keys(`${PREFIX}${businessId}/`));
      }),

    dropOld: (time) => inTurn(() => dropOld(time)),
  };
}
