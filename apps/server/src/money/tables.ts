import type { Account, ContactKind, LocalDate, Money, MoneyAccount, Place } from '@cashier/core';
import type { Flag } from '../db/values';

interface Stamped {
  businessId: string;
  id: string;
  changeSeq: number;
}

export interface ContactRow extends Stamped {
  name: string;
  phone: string;
  kind: ContactKind;
  archived: Flag;
  /** So a cashier's device may hold them. */
  wasCustomer: Flag;
}

export interface MoneyAccountRow extends Stamped, Pick<MoneyAccount, 'name' | 'method' | 'feePct'> {
  archived: Flag;
}

export interface MoneyRecordRow extends Stamped {
  /** When it stands in the books. A correction may have both of these from what it replaces. */
  createdAt: number;
  arrival: number;
  enteredAt: number;
  memberId: string;
  replaces: string | null;
  cancelledAt: number | null;
  cancelledBy: string | null;
  cancelReason: string | null;
}

export interface MoneyMoveRow extends MoneyRecordRow {
  from: Place;
  to: Place;
  amount: Money;
  fee: Money;
  note: string;
  dueDate: LocalDate | null;
  shiftId: string | null;
}

export interface MoneyCountRow extends MoneyRecordRow {
  accountId: string;
  counted: Money;
  asLoss: Flag;
  /** These two follow from the records before it. */
  difference: Money;
  isFirst: Flag;
}

/** The unpaid part of a contact's debts that falls due on one date, by all records so far. */
export interface DueRow {
  businessId: string;
  account: Account;
  dueDate: LocalDate;
  amount: Money;
}

export interface MoneyTables {
  contacts: ContactRow;
  moneyAccounts: MoneyAccountRow;
  moneyMoves: MoneyMoveRow;
  moneyCounts: MoneyCountRow;
  dues: DueRow;
}
