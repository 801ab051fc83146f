import type { PostedRecordType } from '../changes/kind';
import { expensePostings } from './expense-postings';
import { moneyCountPostings, moneyMovePostings, shiftPostings } from './money-postings';
import type { PostedRecords } from './posted-records';
import { movePostings, refundPostings, salePostings } from './trade-postings';
import type { RecordPosting } from './transfer';

const RULES: { [Type in PostedRecordType]: (record: PostedRecords[Type]) => RecordPosting[] } = {
  sale: salePostings,
  refund: refundPostings,
  stockMove: movePostings,
  expense: expensePostings,
  moneyMove: moneyMovePostings,
  moneyCount: moneyCountPostings,
  shift: shiftPostings,
};

/**
 * What a record does to the accounts. The daily totals, their recount, the journal and the
 * drill-down all read this, and nothing else decides it.
 */
export function postingsOf<Type extends PostedRecordType>(
  type: Type,
  record: PostedRecords[Type],
): RecordPosting[] {
  return RULES[type](record);
}
