import type { Covers } from '../expenses/records';
import { expenseParts } from '../expenses/spread';
import { accountOf, type Account } from './accounts';
import type { PostedExpense } from './posted-records';
import { transfer, type RecordPosting } from './transfer';

/** For each thing that an expense can cover: the account of its parts, and that of the costs. */
export const COVERING: Record<Covers, { parts: Account; costs: Account }> = {
  extra: { parts: 'coveringExtra', costs: 'unrecordedExtra' },
  goods: { parts: 'coveringGoods', costs: 'unrecordedGoods' },
};

export function expensePostings(expense: PostedExpense): RecordPosting[] {
  if (expense.deleted) return [];
  const { category, covers, equipment, paidFrom, enteredOn } = expense;
  const paid = accountOf(paidFrom, 'from');
  const held = equipment ? 'equipment' : 'prepaid';
  const spent: Account = equipment ? 'depreciation' : `expense:${category}`;
  const isSpread = expense.months !== null;
  const [topic, source] = isSpread ? (['spread', held] as const) : (['expenses', paid] as const);

  const parts = expenseParts(expense).flatMap(({ day, amount }) => {
    const isBeforeTheBooks = paidFrom === 'opening' && day < enteredOn;
    const postings = transfer(topic, isBeforeTheBooks ? 'opening' : spent, source, amount);
    if (covers && !isBeforeTheBooks) {
      postings.push(...transfer('covering', COVERING[covers].parts, 'covered', amount));
    }
    return day === expense.date ? postings : postings.map((posting) => ({ ...posting, day }));
  });
  if (!isSpread) return parts;
  return [...transfer(equipment ? 'equipment' : 'expenses', held, paid, expense.amount), ...parts];
}
