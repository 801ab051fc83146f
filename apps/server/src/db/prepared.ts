import type {
  Compilable,
  CompiledQuery,
  InsertQueryBuilder,
  InsertResult,
  Insertable,
} from 'kysely';
import type { Db } from './database';
import { shortcutOf } from './shortcuts';
import type { Tables } from './tables';

// Building a query costs Kysely more than running it costs SQLite, so hot ones are built once.

const ROWS_PER_STATEMENT = 48;
/** Each size of a statement stays compiled in memory, so the larger ones go up in steps. */
const SIZE_STEP = 16;

/** Stands where a value will go: under `key`, in the query's argument number `source`. */
class Slot {
  constructor(
    readonly source: number,
    readonly key: string | number,
  ) {}
}

function slotsOf<Values>(source: number): Values {
  return new Proxy({}, { get: (_, key: string) => new Slot(source, key) }) as Values;
}

type Runner<Row> = (db: Db, size: number, sources: readonly object[]) => Promise<Row[]>;

/** Compiles `build` once for each engine and size, and runs it with its slots filled. */
function compiledOnce<Row>(build: (db: Db, size: number) => Compilable<Row>): Runner<Row> {
  const bySizeByEngine = new Map<unknown, CompiledQuery<Row>[]>();
  return async (db, size, sources) => {
    const engine = db.getExecutor().adapter.constructor;
    const bySize = bySizeByEngine.get(engine) ?? [];
    bySizeByEngine.set(engine, bySize);
    const query = (bySize[size] ??= build(db, size).compile());
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? (sources[value.source] as Record<string, unknown>)[value.key] : value,
    );
    const shortcut = shortcutOf(db);
    if (shortcut) return shortcut(query.sql, parameters) as Row[];
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

function* chunksOf<T>(values: readonly T[]): Generator<T[]> {
  for (let start = 0; start < values.length;) {
    const left = Math.min(values.length - start, ROWS_PER_STATEMENT);
    const size = left > SIZE_STEP ? left - (left % SIZE_STEP) : left;
    yield values.slice(start, (start += size));
  }
}

/** `build` receives stand-ins for its parameters: it may only pass them on as values. */
export function prepared<Params extends object, Row>(
  build: (db: Db, params: Params) => Compilable<Row>,
): (db: Db, params: Params) => Promise<Row[]> {
  const run = compiledOnce((db) => build(db, slotsOf(0)));
  return (db, params) => run(db, 0, [params]);
}

/** As `prepared`, for a query with an `in` list. A long list is asked for in parts. */
export function preparedIn<Value, Params extends object, Row>(
  build: (db: Db, list: Value[], params: Params) => Compilable<Row>,
): (db: Db, list: readonly Value[], params: Params) => Promise<Row[]> {
  const run = compiledOnce((db, size) => {
    const list = Array.from({ length: size }, (_, index) => new Slot(1, index) as Value);
    return build(db, list, slotsOf(0));
  });
  return async (db, list, params) => {
    const parts: Row[][] = [];
    for (const chunk of chunksOf(list)) parts.push(await run(db, chunk.length, [params, chunk]));
    return parts.flat();
  };
}

type Insert<Table extends keyof Tables> = InsertQueryBuilder<Tables, Table, InsertResult>;

/** Writes many rows a statement. Every row that it is ever given must have the same columns. */
export function bulkInsert<Table extends keyof Tables>(
  table: Table,
  finish: (insert: Insert<Table>) => Compilable = (insert) => insert,
): (db: Db, rows: readonly Insertable<Tables[Table]>[]) => Promise<void> {
  let columns: string[] | undefined;
  const run = compiledOnce((db, size) => {
    const rows = Array.from({ length: size }, (_, index) =>
      Object.fromEntries((columns ?? []).map((column) => [column, new Slot(index, column)])),
    );
    return finish(db.insertInto(table).values(rows as never));
  });
  return async (db, rows) => {
    columns ??= rows[0] && Object.keys(rows[0]);
    for (const chunk of chunksOf(rows)) await run(db, chunk.length, chunk);
  };
}
