import { compareText } from '../collections/compare-text';
import { groupBy } from '../collections/group-by';
import { negateMoney, type Money } from '../numbers/money';
import type { PeriodTotals } from '../reports/figures';
import type { LocalDate } from '../time/periods';
import { journalName } from './accounts';
import { TOPICS, type Posting, type Topic } from './postings';
import { sumsBy } from './totals';

export interface JournalEntry {
  date: LocalDate;
  description: string;
  /** A debit is positive and a credit negative. */
  postings: { account: string; amount: Money }[];
}

/** One line for each name, debits first; no entry where nothing is left. */
function* entryOf(
  date: LocalDate,
  description: string,
  lines: readonly Omit<Posting, 'topic'>[],
): Generator<JournalEntry> {
  const postings = [...sumsBy(lines, ({ account }) => journalName(account))]
    .map(([account, amount]) => ({ account, amount }))
    .filter(({ amount }) => amount !== 0)
    .sort((a, b) => Math.sign(b.amount) - Math.sign(a.amount) || compareText(a.account, b.account));
  if (postings.length > 0) yield { date, description, postings };
}

/** The period in double entry: the opening stock, then balanced entries for each day. */
export function* journalEntries(period: PeriodTotals): Generator<JournalEntry> {
  yield* entryOf(period.from, 'Opening stock', [
    { account: 'stock', amount: period.openingStock },
    { account: 'opening', amount: negateMoney(period.openingStock) },
  ]);
  for (const [date, totals] of groupBy(period.totals, 'day')) {
    const byTopic = groupBy(totals, 'topic');
    for (const [topic, description] of Object.entries(TOPICS)) {
      yield* entryOf(date, description, byTopic.get(topic as Topic) ?? []);
    }
  }
}
