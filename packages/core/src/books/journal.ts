import { compareText } from '../collections/compare-text';
import { groupBy } from '../collections/group-by';
import { negateMoney, type Money } from '../numbers/money';
import type { LocalDate } from '../time/periods';
import { isProfitAccount, journalName } from './accounts';
import { TOPIC_NAMES, TOPICS } from './topics';
import { sumsBy, sumWhere, type Balance, type DayTotal } from './totals';

export interface JournalEntry {
  date: LocalDate;
  description: string;
  /** A debit is positive and a credit negative. */
  postings: { account: string; amount: Money }[];
  /** The postings state balances, and the last one is whatever balances them. */
  isOpening: boolean;
}

export interface JournalSource {
  from: LocalDate;
  /** The balances at the end of the day before. */
  opening: readonly Balance[];
  /** In order of day. */
  totals: readonly DayTotal[];
  /** Of the contacts and added accounts, by id. */
  names: ReadonlyMap<string, string>;
}

/** One line for each name, debits first. */
function linesOf(rows: readonly Balance[], { names }: JournalSource): JournalEntry['postings'] {
  return [...sumsBy(rows, ({ account }) => journalName(account, names))]
    .map(([account, amount]) => ({ account, amount }))
    .filter(({ amount }) => amount !== 0)
    .sort((a, b) => Math.sign(b.amount) - Math.sign(a.amount) || compareText(a.account, b.account));
}

/** The period in double entry: the opening balances, then balanced entries for each day. */
export function* journalEntries(source: JournalSource): Generator<JournalEntry> {
  const standing = linesOf(
    source.opening.filter(({ account }) => !isProfitAccount(account)),
    source,
  );
  if (standing.length > 0) {
    const earnings = {
      account: 'equity:earnings',
      amount: negateMoney(sumWhere(standing, () => true)),
    };
    const postings = [...standing, earnings];
    yield { date: source.from, description: 'Opening balances', postings, isOpening: true };
  }
  for (const [date, totals] of groupBy(source.totals, 'day')) {
    const byTopic = groupBy(totals, 'topic');
    for (const topic of TOPIC_NAMES) {
      const postings = linesOf(byTopic.get(topic) ?? [], source);
      if (postings.length > 0)
        yield { date, description: TOPICS[topic][0], postings, isOpening: false };
    }
  }
}
