import { familyOf, type Account } from '../books/accounts';
import type { PostedSale } from '../books/posted-records';
import { postingsOf } from '../books/postings';
import { saleTakings } from '../books/takings';
import { groupBy } from '../collections/group-by';
import { NO_MONEY, sumFigures, type Money } from '../numbers/money';
import { PAYMENT_METHODS } from '../sales/methods';
import { DRAWER_ACCOUNT } from './drawer';
import type { CashierDifference, ShiftEntry, ShiftReport } from './queries';
import type { Shift } from './records';

/** How a sale was paid. With a `count` above 1 it is the sum of that many like sales. */
export type PaidInShift = Pick<PostedSale, 'isVoided' | 'payments' | 'customerId'> & {
  count: number;
};

// These touch no money.
const NO_PARTS = {
  discount: NO_MONEY,
  tax: NO_MONEY,
  service: NO_MONEY,
  rounding: NO_MONEY,
  cogs: NO_MONEY,
  costCorrection: NO_MONEY,
  extraCost: NO_MONEY,
};

function sumOf<Key extends string>(rows: readonly Record<Key, number>[], key: Key): Money {
  return sumFigures(rows.reduce((sum, row) => sum + row[key], 0));
}

export function shiftSales(sales: readonly PaidInShift[]): Omit<ShiftReport, 'shift' | 'entries'> {
  const posted = sales.map(({ count, ...paid }) => {
    const sale = { ...paid, ...NO_PARTS };
    const postings = postingsOf('sale', sale);
    return { postings, takings: saleTakings(sale, postings, count) };
  });
  const takings = posted.flatMap((sale) => sale.takings);
  const methods = PAYMENT_METHODS.map((method) => {
    const paid = takings.filter((row) => row.method === method);
    return { method, count: sumOf(paid, 'paidCount'), amount: sumOf(paid, 'collected') };
  });
  const inDrawer = posted
    .flatMap((sale) => sale.postings)
    .filter(({ account }) => account === DRAWER_ACCOUNT);
  return {
    sales: { count: sumOf(takings, 'count'), amount: sumOf(takings, 'collected') },
    methods: methods.filter(({ count }) => count > 0),
    voided: { count: sumOf(takings, 'voidedCount'), amount: sumOf(takings, 'voidedAmount') },
    cashSales: sumOf(inDrawer, 'amount'),
  };
}

/** Whether a record's posting to this account is one of its shift's entries. */
export function isShiftEntry(account: Account, isRefund: boolean): boolean {
  if (!isRefund) return account === DRAWER_ACCOUNT;
  return ['money', 'customer'].includes(familyOf(account));
}

const isRefund = ({ kind }: ShiftEntry): boolean => kind === 'sale.refund';

const ENTRY_TERMS = {
  refunds: isRefund,
  cashRefunds: (entry) => isRefund(entry) && entry.inDrawer,
  cashIn: (entry) => !isRefund(entry) && entry.amount > 0,
  cashOut: (entry) => !isRefund(entry) && entry.amount < 0,
} satisfies Record<string, (entry: ShiftEntry) => boolean>;

export type EntryTerm = keyof typeof ENTRY_TERMS;

/** A figure of the report, with the entries that add up to it. */
export function entriesUnder(
  term: EntryTerm,
  { entries }: Pick<ShiftReport, 'entries'>,
): { entries: ShiftEntry[]; amount: Money } {
  const under = entries.filter(ENTRY_TERMS[term]);
  return { entries: under, amount: sumOf(under, 'amount') };
}

/** What the report's records brought into the drawer, less what they took out. */
export function drawerChangeOf(report: Pick<ShiftReport, 'cashSales' | 'entries'>): Money {
  const inDrawer = report.entries.filter((entry) => entry.inDrawer);
  return sumFigures(report.cashSales, sumOf(inDrawer, 'amount'));
}

/** Shortages and surpluses stand apart, since one would hide the other. The shortest comes first. */
export function differencesByCashier(closed: readonly Shift[]): CashierDifference[] {
  return [...groupBy(closed, 'memberId')]
    .map(([memberId, shifts]) => {
      const found = shifts.map(({ difference }) => {
        return { short: Math.min(difference ?? 0, 0), over: Math.max(difference ?? 0, 0) };
      });
      const [short, over] = [sumOf(found, 'short'), sumOf(found, 'over')];
      return { memberId, count: shifts.length, short, over, difference: sumFigures(short, over) };
    })
    .sort((a, b) => a.short - b.short || b.over - a.over);
}
