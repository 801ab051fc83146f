import type { MoneyAccount, MoneyCount, MoneyMove } from '@cashier/core';
import { toIso } from '../db/values';
import type { MoneyAccountRow, MoneyCountRow, MoneyMoveRow, MoneyRecordRow } from './tables';

export function toMoneyAccount(row: MoneyAccountRow): MoneyAccount {
  const { id, businessId, name, method, feePct } = row;
  return { id, businessId, name, method, feePct, archived: row.archived === 1 };
}

function toMoneyRecord(row: MoneyRecordRow) {
  const { id, businessId, memberId, replaces, cancelReason } = row;
  const cancelled = row.cancelledAt !== null;
  return { id, businessId, memberId, at: toIso(row.createdAt), replaces, cancelled, cancelReason };
}

export function toMoneyMove(row: MoneyMoveRow): MoneyMove {
  const { from, to, amount, fee, note, dueDate, shiftId } = row;
  return { ...toMoneyRecord(row), from, to, amount, fee, note, dueDate, shiftId };
}

export function toMoneyCount(row: MoneyCountRow): MoneyCount {
  const { accountId, counted, difference } = row;
  const flags = { asLoss: row.asLoss === 1, isFirst: row.isFirst === 1 };
  return { ...toMoneyRecord(row), accountId, counted, ...flags, difference };
}
