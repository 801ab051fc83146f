import type { Moment } from '@cashier/core';
import { DAWN_OF_TIME, loadCounters, saveCounters } from '../books/counters';
import type { Db } from '../db/database';
import { catchUp } from './catch-up';
import { storeLevels } from './levels';
import { findFarMove } from './marks';
import { LedgerPass, type Change } from './pass';

/** A push works this many later records itself, and leaves the rest to the worker. */
const RECORDS_IN_A_PUSH = 50;

// By the push's handle on the database, since each kind of item in it has a pass of its own.
const recordsWorked = new WeakMap<Db, number>();

/** Works what the push has marked before a moment, unless the worker has a rework in hand. */
export async function catchUpInPush(pass: LedgerPass, until?: Moment): Promise<void> {
  if (pass.counters.reworkFrom !== null || !pass.marks.mayHaveAny) return;
  // A start on what the worker must finish anyway would only hold up the tills.
  if (!until && (await findFarMove(pass.db, pass)).length > 0) return;
  function mayGoOn(): boolean {
    const worked = recordsWorked.get(pass.db) ?? 0;
    recordsWorked.set(pass.db, worked + 1);
    return worked < RECORDS_IN_A_PUSH;
  }
  await catchUp(pass, mayGoOn, until);
}

/** Writes the moves, the stock levels and the totals of a pass, and notes what is left to do. */
export async function closePass(pass: LedgerPass): Promise<void> {
  const { counters, marks } = pass;
  const db = await pass.flushed();
  await storeLevels(pass);
  await pass.rollups.write(db);
  const isLeft = marks.mayHaveAny;
  const from = Math.min(counters.reworkFrom ?? pass.change.now, marks.earliestAdded);
  counters.reworkFrom = isLeft ? from : null;
  if (isLeft) counters.reworkTo = Math.max(counters.reworkTo, pass.change.now);
  await saveCounters(db, counters);
}

/** Runs `work` on a pass whose records are from `earliest` on, and writes what it changed. */
export async function workLedgers(
  change: Change,
  work: (pass: LedgerPass) => Promise<void>,
  earliest = DAWN_OF_TIME,
): Promise<void> {
  const pass = new LedgerPass(change, await loadCounters(change.db, change.business.id), earliest);
  await work(pass);
  await catchUpInPush(pass);
  await closePass(pass);
}
