import {
  checkDeliveries,
  compareMoments,
  contactPlace,
  isAtQuantityLimit,
  LIMITS,
  movesOfEntry,
  ownTimeOf,
  productsOf,
  RuleError,
  shiftIdAfter,
  type InShift,
  type Moment,
  type StockEntry,
  type StockRecordKind,
} from '@cashier/core';
import { noteSold } from '../catalog/item-store';
import type { Item, Push } from '../changes/push-context';
import { FIRST_MOMENT, momentOf } from '../ledger/moments';
import type { LedgerPass } from '../ledger/pass';
import { reverseMoves, reverseReplacedMoves, type Undoing } from '../ledger/undo';
import { workLedgers } from '../ledger/work-ledgers';
import { checkPlace } from '../money/places';
import { findFirstPricedDelivery, findMovesAt } from './move-store';
import { entryOf, findRecords, insertRecords, NOT_CANCELLED } from './record-store';
import type { StockMoveRow, StockRecordRow } from './tables';
import { costingOfEntry, workStockRecord } from './work-stock-record';

async function findRecord(pass: LedgerPass, id: string): Promise<StockRecordRow | undefined> {
  return (await findRecords(pass.db, [id], { businessId: pass.businessId }))[0];
}

async function movesOf(pass: LedgerPass, record: StockRecordRow): Promise<StockMoveRow[]> {
  const moves = await findMovesAt(await pass.flushed(), record);
  await pass.catalog.load(moves.map(({ productId }) => productId));
  return moves;
}

/** The first priced delivery gives its cost to goods that had none, however long before. */
async function followFirstCosts(pass: LedgerPass, moves: readonly StockMoveRow[]): Promise<void> {
  for (const move of moves) {
    const { businessId, productId } = move;
    if (move.type !== 'stock_in' || !pass.catalog.mayEverBeFree(productId)) continue;
    const [first] = await findFirstPricedDelivery(await pass.flushed(), { businessId, productId });
    if (first && compareMoments(first, move) < 0) continue;
    await pass.followStarts(await pass.dependents.of([productId]), FIRST_MOMENT);
  }
}

async function markCancelled(
  { db, change: { changeSeq } }: LedgerPass,
  { businessId, id }: StockRecordRow,
  { at, memberId, reason }: Undoing,
  replacement: Partial<StockRecordRow> = {},
): Promise<void> {
  await db
    .updateTable('stockRecords')
    .set({
      cancelledAt: at,
      cancelledBy: memberId,
      cancelReason: reason,
      changeSeq,
      ...replacement,
    })
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .execute();
}

/** It may have been entered offline, before or after an edit that has overtaken it. */
async function checkEntry(pass: LedgerPass, entry: StockEntry, at: Moment, enteredAt: number) {
  const { catalog } = pass;
  const productIds = productsOf(entry);
  const earliest = { ...at, createdAt: Math.min(at.createdAt, enteredAt) };
  productIds.forEach((id, index) => {
    const field = entry.kind === 'stock.purchase' ? `lines.${index}.productId` : 'productId';
    if (!catalog.has(id, 'product')) throw new RuleError('unknown_product', field);
    if (!catalog.isTrackedFrom(id, earliest)) throw new RuleError('not_tracked', field);
    if (entry.kind === 'stock.produce' && !catalog.madeAheadFrom(id, at)) {
      throw new RuleError('not_made_ahead', field);
    }
  });
  const costing = await costingOfEntry(pass, at, entry);
  checkDeliveries(movesOfEntry(entry, costing));
  await noteSold(pass, entry.kind === 'stock.produce' ? costing.reached : []);
}

async function checkPlaces(push: Push, { payload }: StockEntry): Promise<void> {
  if ('paidFrom' in payload) await checkPlace(push, payload.paidFrom, 'paidFrom');
  if (!('supplierId' in payload) || !payload.supplierId) return;
  await checkPlace(push, contactPlace('supplier', payload.supplierId), 'supplierId');
}

function checkResults(moves: readonly StockMoveRow[]): void {
  for (const { qty, qtyAfter, bookedValue, unentered, countedQty } of moves) {
    const value = bookedValue + (countedQty === null ? 0 : unentered);
    if (Math.abs(value) > LIMITS.amount) throw new RuleError('amount_too_large', 'qty');
    if (countedQty === null && qty > 0 && qtyAfter > 0 && isAtQuantityLimit(qtyAfter)) {
      throw new RuleError('quantity_too_large', 'qty');
    }
  }
}

async function recordToReplace(pass: LedgerPass, { kind, payload }: StockEntry) {
  if (!payload.replaces) return undefined;
  const record = await findRecord(pass, payload.replaces);
  if (record?.kind !== kind) throw new RuleError('unknown_move', 'replaces');
  if (record.cancelledAt !== null) throw new RuleError('already_cancelled', 'replaces');
  return record;
}

/** Works a new record where it stands, and answers the row that is to be stored. */
async function addRecord(pass: LedgerPass, push: Push, entry: StockEntry, enteredAt: number) {
  const { businessId } = pass;
  const payload = Object.assign({}, entry.payload, { outcome: undefined });
  const replaced = await recordToReplace(pass, entry);
  const shiftId = shiftIdAfter(
    payload as InShift,
    replaced && (entryOf(replaced).payload as InShift),
  );
  if (shiftId) Object.assign(payload, { shiftId });
  const ownTime = ownTimeOf(entry);
  const time = ownTime
    ? Math.min(Date.parse(ownTime), push.now)
    : (replaced?.createdAt ?? enteredAt);
  const takesPlace = replaced?.createdAt === time;
  const at = takesPlace ? momentOf(replaced) : pass.newMoment(time);
  await checkEntry(pass, entry, at, enteredAt);
  await checkPlaces(push, entry);

  const memberId = push.member.id;
  const reason = payload.correctionReason || ('reason' in payload ? payload.reason : '');
  const undoing = { at: enteredAt, memberId, reason };
  const oldMoves = replaced ? await movesOf(pass, replaced) : [];
  // A negative arrival puts the replaced record before all others of its time.
  const aside = takesPlace && { createdAt: time, arrival: -pass.newMoment(time).arrival };
  if (replaced) await markCancelled(pass, replaced, undoing, { ...aside, replacedBy: payload.id });

  const record: StockRecordRow = {
    businessId,
    createdAt: at.createdAt,
    arrival: at.arrival,
    id: payload.id,
    kind: entry.kind,
    memberId,
    enteredAt,
    changeSeq: pass.change.changeSeq,
    payload: JSON.stringify(payload),
    ...NOT_CANCELLED,
  };
  if (replaced && !aside) {
    await reverseMoves(pass, oldMoves, undoing);
    await pass.flushed();
  }
  const moves = await workStockRecord(pass, record, aside ? oldMoves : []);
  if (aside) await reverseReplacedMoves(pass, oldMoves, undoing, aside);

  checkResults(moves);
  await followFirstCosts(pass, [...oldMoves, ...moves]);
  return record;
}

/** Stores each record and works it where it stands, unless its id is in the books already. */
export async function recordStockIn<Kind extends StockRecordKind>(
  pass: LedgerPass,
  push: Push,
  kind: Kind,
  items: readonly Item<Kind>[],
): Promise<void> {
  const { db, businessId } = pass;
  const entries = items.map(({ payload, createdAt }) => {
    return { entry: { kind, payload } as StockEntry, createdAt };
  });
  const ids = entries.map(({ entry }) => entry.payload.id);
  const known = new Set((await findRecords(db, ids, { businessId })).map(({ id }) => id));
  const productIds = entries.flatMap(({ entry }) => productsOf(entry));
  await pass.catalog.load(productIds);
  // One query now spares one for each product whose average changes.
  await pass.dependents.of(productIds);

  const unwritten: StockRecordRow[] = [];
  for (const { entry, createdAt } of entries) {
    if (known.has(entry.payload.id)) continue;
    known.add(entry.payload.id);
    if (entry.payload.replaces) await insertRecords(db, unwritten.splice(0));
    unwritten.push(await addRecord(pass, push, entry, createdAt));
  }
  await insertRecords(db, unwritten);
}

export function recordStock<Kind extends StockRecordKind>(kind: Kind) {
  return (push: Push, items: Item<Kind>[]): Promise<void> =>
    workLedgers(push, (pass) => recordStockIn(pass, push, kind, items));
}

export function cancelStock(push: Push, items: Item<'stock.cancel'>[]): Promise<void> {
  return workLedgers(push, async (pass) => {
    for (const { payload, createdAt } of items) {
      const record = await findRecord(pass, payload.id);
      if (!record || record.kind === 'close') throw new RuleError('unknown_move', 'id');
      if (record.cancelledAt !== null) continue;
      const undoing = { at: createdAt, memberId: push.member.id, reason: payload.reason };
      const moves = await movesOf(pass, record);
      await markCancelled(pass, record, undoing);
      await reverseMoves(pass, moves, undoing);
      await followFirstCosts(pass, moves);
    }
  });
}
