import { isDrawerMove, NO_MONEY, RuleError, shiftIdAfter } from '@cashier/core';
import { nextArrival, repost } from '../books/change-books';
import { postMoneyCount, postMoneyMove } from '../books/post-rows';
import type { Handlers, Item, Push } from '../changes/push-context';
import { dropCheck } from '../checks/raise';
import type { RowFinder } from '../db/find-by-id';
import { toFlag } from '../db/values';
import { cancelRefund } from '../refunds/cancel-refunds';
import { checkTakenCash } from '../shifts/findings';
import { isHeldToOwnDrawer, requireOwnShift } from '../shifts/own-drawer';
import { checkPlace } from './places';
import { findMoneyCounts, findMoneyMoves, writeMoneyCounts, writeMoneyMoves } from './record-store';
import { saveAccount, saveContact } from './save-lists';
import { settleCountsFrom } from './settle-counts';
import type { MoneyCountRow, MoneyMoveRow, MoneyRecordRow } from './tables';

/** How one sort of money record is found, and stored with its effect on the books. */
interface Store<Row> {
  find: RowFinder<Row>;
  save(push: Push, before: Row | undefined, after: Row): Promise<void>;
}

const moves: Store<MoneyMoveRow> = {
  find: findMoneyMoves,
  async save(push, before, after) {
    await writeMoneyMoves(push.db, [after]);
    await repost(push, postMoneyMove, before, after);
    if (before) await dropCheck(push.db, push.business.id, { kind: 'ownerTook', key: before.id });
  },
};

const counts: Store<MoneyCountRow> = {
  find: findMoneyCounts,
  async save(push, before, after) {
    await writeMoneyCounts(push.db, [after]);
    await repost(push, postMoneyCount, before, after);
    await settleCountsFrom(push.db, push.business, after);
  },
};

function cancel<Row extends MoneyRecordRow>(
  push: Push,
  store: Store<Row>,
  row: Row,
  cancelledAt: number,
  cancelReason: string | null,
): Promise<void> {
  const { member, changeSeq } = push;
  return store.save(push, row, {
    ...row,
    cancelledAt,
    cancelledBy: member.id,
    cancelReason,
    changeSeq,
  });
}

/** A correction cancels the other record, and takes its place in the order unless it gives a time. */
async function record<Row extends MoneyRecordRow>(
  push: Push,
  [store, otherStore]: [Store<Row>, Pick<Store<MoneyRecordRow>, 'find'>],
  { payload, createdAt }: Item<'money.move'> | Item<'money.count'>,
  fields: Omit<Row, keyof MoneyRecordRow>,
): Promise<void> {
  const { db, business, member, now, changeSeq } = push;
  const { id, at, replaces = null } = payload;
  if ((await store.find(db, business.id, [id])).length > 0) return;
  if ((await otherStore.find(db, business.id, [id])).length > 0)
    throw new RuleError('id_taken', 'id');

  const [replaced] = replaces ? await store.find(db, business.id, [replaces]) : [];
  if (replaces && !replaced) throw new RuleError('unknown_money_record', 'replaces');
  if (replaced && replaced.cancelledAt !== null)
    throw new RuleError('already_cancelled', 'replaces');
  if (replaced) await cancel(push, store, replaced, createdAt, null);

  const standsAt = at ? Math.min(Date.parse(at), now) : (replaced?.createdAt ?? createdAt);
  const common: MoneyRecordRow = {
    businessId: business.id,
    id,
    createdAt: standsAt,
    arrival: replaced?.createdAt === standsAt ? replaced.arrival : await nextArrival(push),
    enteredAt: createdAt,
    memberId: member.id,
    replaces,
    cancelledAt: null,
    cancelledBy: null,
    cancelReason: null,
    changeSeq,
  };
  await store.save(push, undefined, { ...common, ...fields } as Row);
}

async function moveMoney(push: Push, item: Item<'money.move'>): Promise<void> {
  const { payload, createdAt } = item;
  const { id, from, to, amount, fee, note, dueDate, replaces } = payload;
  const found = await findMoneyMoves(push.db, push.business.id, replaces ? [id, replaces] : [id]);
  if (found.some((move) => move.id === id)) return;
  if (isDrawerMove(payload) && isHeldToOwnDrawer(push))
    await requireOwnShift(push, payload, createdAt);
  await checkPlace(push, from, 'from');
  await checkPlace(push, to, 'to');
  const rest = { fee: fee ?? NO_MONEY, note: note ?? '', dueDate: dueDate ?? null };
  const shiftId = shiftIdAfter(payload, found[0]);
  await record(push, [moves, counts], item, { from, to, amount, shiftId, ...rest });
  await checkTakenCash(push, item);
}

async function countMoney(push: Push, item: Item<'money.count'>): Promise<void> {
  const { accountId, counted, asLoss } = item.payload;
  await checkPlace(push, accountId, 'accountId');
  const unsettled = { difference: NO_MONEY, isFirst: toFlag(false) };
  await record(push, [counts, moves], item, {
    accountId,
    counted,
    asLoss: toFlag(Boolean(asLoss)),
    ...unsettled,
  });
}

async function cancelMoney(push: Push, item: Item<'money.cancel'>): Promise<void> {
  const { payload, createdAt } = item;
  async function cancelIn<Row extends MoneyRecordRow>(store: Store<Row>): Promise<boolean> {
    const [row] = await store.find(push.db, push.business.id, [payload.id]);
    if (row?.cancelledAt === null) await cancel(push, store, row, createdAt, payload.reason);
    return row !== undefined;
  }
  const isKnown =
    (await cancelIn(moves)) || (await cancelIn(counts)) || (await cancelRefund(push, item));
  if (!isKnown) throw new RuleError('unknown_money_record', 'id');
}

export const moneyHandlers = {
  'contact.save': { applyOne: saveContact },
  'account.save': { applyOne: saveAccount },
  'money.move': { applyOne: moveMoney },
  'money.count': { applyOne: countMoney },
  'money.cancel': { applyOne: cancelMoney },
} satisfies Handlers;
