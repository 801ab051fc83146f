import { ACTIVITIES } from '../books/topics';
import { sumFigures, type Money } from '../numbers/money';
import { shiftDate } from '../time/periods';
import type { BalanceFigures, BalanceSheet } from './balance-sheet';
import type { CashFlow } from './cash-flow';
import { REPORT_NAMES } from './names';
import { lineOf, type Statement, type StatementLine } from './statements';
import { balanceAmount, figureFor, type BalanceTerm } from './tracing';

/** The totals of the balance sheet, and the lines that each is the sum of. */
export const BALANCE_PARTS = {
  assets: ['money', 'receivables', 'stock', 'prepaid', 'equipment'],
  liabilities: ['payables', 'loans', 'deposits', 'taxOwed'],
  equity: ['capital', 'drawings', 'earnings'],
  liabilitiesAndEquity: ['liabilities', 'equity'],
  capital: ['capitalPutIn', 'capitalAtStart', 'unrecorded'],
} as const satisfies Partial<Record<BalanceTerm, readonly BalanceTerm[]>>;

export const BALANCE_SIDES = ['assets', 'liabilities', 'equity'] as const;

const ALWAYS_SHOWN: readonly BalanceTerm[] = ['money', 'capital', 'earnings', ...BALANCE_SIDES];

/** A line as it adds to its total: what the owner took is taken off. */
export function signedBalance(balance: BalanceFigures, term: BalanceTerm): Money {
  const amount = balanceAmount(balance, term);
  return term === 'drawings' ? sumFigures(-amount) : amount;
}

/** What the shop has, owes or is worth to its owner, with the total last. */
export function balanceSide(
  side: (typeof BALANCE_SIDES)[number],
  balance: BalanceFigures,
  before?: BalanceFigures,
): (StatementLine & { term: BalanceTerm })[] {
  return [...BALANCE_PARTS[side], side]
    .map((term) => ({
      ...lineOf(term, { of: 'balance', term }, signedBalance(balance, term), {
        before: before ? signedBalance(before, term) : null,
        isTotal: term === side,
      }),
      term,
    }))
    .filter((line) => line.amount || line.before || ALWAYS_SHOWN.includes(line.term));
}

export function balanceStatement(balance: BalanceFigures, before?: BalanceFigures): Statement {
  const lines = BALANCE_SIDES.flatMap((side) => balanceSide(side, balance, before));
  return { name: 'balanceSheet', lines };
}

/** The accounts whose balance is only what was recorded, and was never checked against the money. */
export function uncountedAccounts({ accounts }: BalanceSheet): string[] {
  return accounts
    .filter(({ balance, countedAt }) => balance !== 0 && !countedAt)
    .map(({ id }) => id);
}

export function cashStatement(cash: CashFlow): Statement {
  const dayBefore = shiftDate(cash.from, -1);
  const money = { of: 'balance', term: 'money' } as const;
  const activities = ACTIVITIES.flatMap((term) => {
    const own = cash.lines.filter(({ activity }) => activity === term);
    if (own.length === 0) return [];
    const parts = own.map(({ source, amount }) => {
      const figure = { of: 'cash', term, source } as const;
      return { names: REPORT_NAMES[`${source}Flow`], amount, before: null, figure };
    });
    return [lineOf(term, { of: 'cash', term }, cash[term], { parts })];
  });
  return {
    name: 'cashFlow',
    lines: [
      lineOf('moneyAtStart', money, cash.opening, {
        isTotal: true,
        period: { from: dayBefore, to: dayBefore },
      }),
      ...activities,
      lineOf('moneyAtEnd', money, cash.closing, { isTotal: true }),
    ],
  };
}

const CHANGES = [
  'receivables',
  'stock',
  'prepaid',
  'equipment',
  'payables',
  'loans',
  'deposits',
  'tax',
  'capital',
  'drawings',
] as const;

/** "Where did the profit go?" Each change is named by whether it brought money in or took it out. */
export function profitToMoneyStatement({ profitToMoney }: CashFlow): Statement {
  const changes = CHANGES.filter((line) => profitToMoney[line] !== 0)
    .sort((a, b) => profitToMoney[a] - profitToMoney[b])
    .map((line) => {
      const amount = profitToMoney[line];
      const figure = { of: 'change', term: line === 'tax' ? 'taxOwed' : line } as const;
      return lineOf(`${line}${amount > 0 ? 'In' : 'Out'}`, figure, amount);
    });
  return {
    name: 'profitToMoney',
    lines: [
      lineOf('profit', figureFor('profit'), profitToMoney.profit, { isTotal: true }),
      ...changes,
      lineOf('moneyChange', { of: 'cash', term: 'moneyChange' }, profitToMoney.change, {
        isTotal: true,
      }),
    ],
  };
}
