import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { beginChange } from '../changes/change-counter';
import type { Database, Db } from '../db/database';
import { TURN_MS } from '../db/giving-way';
import { prepared } from '../db/prepared';
import { Refusal } from '../http/refusal';
import { nextDayToSum, sumSomeDays } from '../item-totals/sum-days';
import { catchUp } from '../ledger/catch-up';
import { findFirstMark } from '../ledger/marks';
import { LedgerPass } from '../ledger/pass';
import { ReadAhead } from '../ledger/read-ahead';
import { closePass } from '../ledger/work-ledgers';
import { DAWN_OF_TIME, loadCounters } from './counters';
import { Recounter } from './recounter';
import { refileSome } from './refile';

/** While no request comes, a slice takes many turns, since a commit costs as much as one. */
const SLICE_MS = 12;
/** On PostgreSQL that is only a few records, so a slice lasts longer after this much quiet. */
const QUIET_MS = 250;

const findBehind = prepared((db, p: { businessId: string }) =>
  db
    .selectFrom('reworkMarks')
    .select('businessId')
    .where('businessId', '=', p.businessId)
    .unionAll(
      db.selectFrom('staleBooks').select('businessId').where('businessId', '=', p.businessId),
    )
    .limit(sql.lit(1)),
);

/** Whether some derived figure of the business has yet to follow from its records. */
export async function isBehind(db: Db, businessId: string): Promise<boolean> {
  const isMarked = (await findBehind(db, { businessId })).length > 0;
  return isMarked || (await nextDayToSum(db, businessId)) !== undefined;
}

interface Worker {
  running: Map<string, Promise<void>>;
  lastRequestAt: number;
  isStopping: boolean;
}

const workers = new WeakMap<Database, Worker>();

function workerOf(database: Database): Worker {
  const worker = workers.get(database) ?? {
    running: new Map(),
    lastRequestAt: 0,
    isStopping: false,
  };
  workers.set(database, worker);
  return worker;
}

/** Ends the slice that is under way after its turn, for a request that needs the database. */
export function makeWay(database: Database): void {
  workerOf(database).lastRequestAt = performance.now();
}

/** Allows one step, and further ones until the slice is over or a request has come. */
export function sliceOf(
  database: Database,
  lastRequestAt = workerOf(database).lastRequestAt,
): () => Promise<boolean> {
  const worker = workerOf(database);
  const isLong = database.engine === 'postgres' && performance.now() - lastRequestAt > QUIET_MS;
  const end = performance.now() + (isLong ? QUIET_MS : SLICE_MS);
  let turnEnd: number | undefined;
  return async () => {
    if (turnEnd !== undefined) {
      if (performance.now() < turnEnd) return true;
      await setImmediate();
      if (worker.lastRequestAt !== lastRequestAt || performance.now() >= end) return false;
    }
    turnEnd = performance.now() + TURN_MS;
    return true;
  };
}

/** They read on another thread what the next slices will need. */
const helpersFor = (database: Database, businessId: string) => ({
  recounter: new Recounter(database, businessId),
  readAhead: new ReadAhead(database, businessId),
});

/**
 * One short transaction: marked records first, then the totals that are to be counted again.
 * What it does and what is left are stored together, so a crash loses at most this slice.
 */
export async function workSlice(
  database: Database,
  businessId: string,
  { recounter, readAhead } = helpersFor(database, businessId),
): Promise<void> {
  const [mark] = await findFirstMark(database.db, { businessId });
  if (mark?.itemId) readAhead.follow(mark.itemId, mark.createdAt);
  const recount = mark ? undefined : await recounter.next();
  const { lastRequestAt } = workerOf(database);
  await database.writeWithOthers(async (db) => {
    const change = await beginChange(db, businessId);
    const hasTime = sliceOf(database, lastRequestAt);
    if (recount) return refileSome(db, change.business, recount, hasTime);
    const counters = await loadCounters(db, businessId);
    const pass = new LedgerPass({ db, ...change, now: counters.reworkTo }, counters, DAWN_OF_TIME);
    pass.marks.mayHaveAny = true;
    await catchUp(pass, hasTime);
    await closePass(pass);
    if (!pass.marks.mayHaveAny) await sumSomeDays(db, businessId, hasTime);
  }, true);
}

async function workToEnd(database: Database, businessId: string): Promise<void> {
  const helpers = helpersFor(database, businessId);
  while (await isBehind(database.db, businessId)) {
    if (workerOf(database).isStopping) throw new Refusal('storage_unavailable');
    await workSlice(database, businessId, helpers);
    await database.pause();
  }
}

/** Works until the books are up to date. All who ask meanwhile share the one run. */
export function finishRework(database: Database, businessId: string): Promise<void> {
  const { running } = workerOf(database);
  const run =
    running.get(businessId) ??
    workToEnd(database, businessId).finally(() => running.delete(businessId));
  running.set(businessId, run);
  return run;
}

/** Ends each run after its current slice. The marks stay for the next start. */
export async function stopRework(database: Database): Promise<void> {
  const worker = workerOf(database);
  worker.isStopping = true;
  await Promise.allSettled(worker.running.values());
  worker.isStopping = false;
}
