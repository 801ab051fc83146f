import type { Covers, ExpenseFields, LocalDate } from '@cashier/core';
import type { Flag } from '../db/values';

export interface ExpenseRow extends Omit<ExpenseFields, 'equipment'> {
  businessId: string;
  id: string;
  arrival: number;
  /** Its first `createdAt`, or an earlier time that it gave. Release 0.1.0 did not keep that. */
  enteredAt: number | null;
  /** The category whatever its letter case and spacing. */
  categoryKey: string;
  equipment: Flag;
  /** Null unless it is spread. */
  lastPartOn: LocalDate | null;
  shiftId: string | null;
  memberId: string;
  deleted: Flag;
  changeSeq: number;
}

export interface ExpenseTables {
  expenses: ExpenseRow;
  coversAnswers: { businessId: string; id: string; covers: Covers | null; changeSeq: number };
}
