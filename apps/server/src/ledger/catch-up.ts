import { compareMoments, type Moment } from '@cashier/core';
import { markRefunds } from '../refunds/mark-refunds';
import { carryThroughSale } from '../sales/carry-through-sale';
import { resetLevels } from './levels';
import { FIRST_MOMENT, LAST_MOMENT } from './moments';
import type { LedgerPass } from './pass';
import type { MarkRow } from './tables';
import { workRecordAt } from './work-record';

async function goesOn(pass: LedgerPass, { scope, itemId, createdAt, arrival }: MarkRow) {
  if (scope !== 'start') return scope !== 'record' && scope !== 'ledger';
  await pass.catalog.load([itemId]);
  return !(await pass.before(itemId, { createdAt, arrival: arrival + 1 })).state.hasReceived;
}

async function workMarked(pass: LedgerPass, at: Moment): Promise<void> {
  const marks = await pass.marks.take(at);
  if (compareMoments(at, FIRST_MOMENT) === 0) await resetLevels(pass);
  const isOnlyLedgers = marks.every(({ scope }) => scope === 'ledger');
  const changed = new Set(marks.map(({ itemId }) => itemId));
  if (isOnlyLedgers && (await carryThroughSale(pass, at, changed))) return;
  await pass.flushed();
  const sale = await workRecordAt(pass, at);
  if (sale) await markRefunds(pass, sale, at);
  await pass.flushed();
  for (const mark of marks) {
    if (await goesOn(pass, mark)) await pass.marks.follow(mark.scope, mark.itemId, at);
  }
}

/**
 * Works the marked records that stand before a moment, earliest first, for as long as `mayGoOn`
 * allows. A record only ever marks later ones, so this ends, and each is worked once.
 */
export async function catchUp(
  pass: LedgerPass,
  mayGoOn: () => boolean | Promise<boolean>,
  until = LAST_MOMENT,
): Promise<void> {
  pass.followed = new Set();
  await pass.marks.holding(async () => {
    for (let at; (at = await pass.marks.first()) && compareMoments(at, until) < 0;) {
      if (!(await mayGoOn())) break;
      pass.catalog.reachBack();
      await workMarked(pass, at);
    }
  });
  pass.followed = undefined;
}
