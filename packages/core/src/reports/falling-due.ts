import { compareText } from '../collections/compare-text';
import type { Debt } from '../money/queries';
import { shiftDate, type LocalDate } from '../time/periods';

const SOON_DAYS = 7;

type DatedDebt = Debt & { dueDate: LocalDate };

/** The debts that are overdue or fall due within a week, the earliest first. */
export function fallingDue(debts: readonly Debt[], today: LocalDate): DatedDebt[] {
  const soon = shiftDate(today, SOON_DAYS);
  return debts
    .filter(
      (debt): debt is DatedDebt =>
        debt.balance > 0 && debt.dueDate !== null && debt.dueDate <= soon,
    )
    .sort((a, b) => compareText(a.dueDate, b.dueDate) || b.balance - a.balance);
}
