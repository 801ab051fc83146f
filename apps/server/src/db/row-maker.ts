import { compileFunction } from 'node:vm';
import { LRUCache } from 'lru-cache';

export type RowMaker = (values: unknown) => object;

const makers = new LRUCache<string, RowMaker>({
  max: 500,
  memoMethod: (fields) => compileFunction(`return { ${fields} }`, ['values']) as RowMaker,
});

/**
 * better-sqlite3 takes longer to make an object of a row than SQLite takes to find it. A compiled
 * literal, as zod and Fastify make theirs, is twenty times faster than setting key after key.
 */
export function rowMaker(names: readonly string[]): RowMaker {
  return makers.memo(names.map((name, at) => `${JSON.stringify(name)}: values[${at}]`).join());
}
