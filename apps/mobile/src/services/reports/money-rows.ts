import {
  BALANCE_PARTS,
  balanceAmount,
  cashLinesOf,
  placeKindOf,
  shiftDate,
  signedBalance,
  yearOf,
  type BalanceFigure,
  type BalanceTerm,
  type CashFigure,
  type ChangeFigure,
  type Debt,
  type LocalDate,
  type PostingsQuery,
} from '@cashier/core';
import { readAllPages } from '../api/pages';
import { stockRows } from './profit-rows';
import {
  figureRow,
  onePage,
  postingRows,
  withoutZeros,
  type Asked,
  type Reads,
  type Rows,
  type TracedRow,
} from './traced-row';

const MOST_YEARS = 30;

/** The lines that one account's postings add up to. */
const ACCOUNT_OF: Partial<Record<BalanceTerm, PostingsQuery['account']>> = {
  prepaidExpenses: 'prepaid',
  equipment: 'equipment',
  capitalPutIn: 'capital',
  capitalAtStart: 'opening',
  unrecorded: 'unrecorded',
  drawings: 'drawings',
  taxOwed: 'tax',
};

const DEBIT_LINES: readonly BalanceTerm[] = [
  ...BALANCE_PARTS.assets,
  'prepaidExpenses',
  'drawings',
];

export const debtsOn = (reads: Reads, on: LocalDate): Promise<Debt[]> =>
  readAllPages((cursor) => reads.debts({ on, cursor }));

/** A balance on the unusual side stands on the other side of the balance sheet. */
function lineOfDebt({ place, balance }: Debt): BalanceTerm {
  const kind = placeKindOf(place);
  if (kind === 'customer') return balance > 0 ? 'receivables' : 'deposits';
  if (balance < 0) return 'prepaid';
  return kind === 'lender' ? 'loans' : 'payables';
}

async function debtRows(term: BalanceTerm, { reads, period }: Asked): Promise<TracedRow[]> {
  return (await debtsOn(reads, period.to))
    .filter((debt) => lineOfDebt(debt) === term)
    .map(({ place, balance }) =>
      figureRow({ of: 'balance', term, place }, period, Math.abs(balance)),
    )
    .sort((a, b) => b.part - a.part);
}

async function prepaidRows(asked: Asked): Promise<TracedRow[]> {
  const { reads, period } = asked;
  const { prepaidParts } = await reads.balanceSheet(period.to);
  const [tax] = (await reads.postings({ account: 'tax', to: period.to })).items;
  return withoutZeros([
    figureRow({ of: 'balance', term: 'prepaidExpenses' }, period, prepaidParts.expenses),
    ...(await debtRows('prepaid', asked)),
    figureRow(
      { of: 'balance', term: 'prepaid', place: 'tax' },
      period,
      Math.max(0, tax?.balanceAfter ?? 0),
    ),
  ]);
}

/** Each year's profit, going back until all of the profit so far is found. */
async function yearRows({ reads, period }: Asked): Promise<TracedRow[]> {
  const rows: TracedRow[] = [];
  const last = Number(period.to.slice(0, 4));
  for (let year = last; year > last - MOST_YEARS; year--) {
    const dates = { ...yearOf(year), ...(year === last && { to: period.to }) };
    const { profit } = await reads.report(dates);
    rows.push(figureRow({ of: 'figures', term: 'profit' }, dates, profit, { namedBy: 'period' }));
    if ((await reads.balanceSheet(shiftDate(dates.from, -1))).earnings === 0) break;
  }
  return withoutZeros(rows);
}

export async function balanceRows({ term, place }: BalanceFigure, asked: Asked): Rows {
  const { reads, period } = asked;
  const { to } = period;
  const sign = DEBIT_LINES.includes(term) ? 1 : -1;
  const account = ACCOUNT_OF[term];
  if (place) return postingRows(asked, { place, to }, sign);
  if (term === 'taxOwed' && (await reads.balanceSheet(to)).tax === 0) return onePage([]);
  if (account) return postingRows(asked, { account, to }, sign);
  if (term === 'stock') return stockRows({ of: 'stock', term: 'closing' }, asked);
  if (term === 'prepaid') return onePage(await prepaidRows(asked));
  if (term === 'earnings') return onePage(await yearRows(asked));

  const balance = await reads.balanceSheet(to);
  if (term === 'money') {
    const accounts = balance.accounts.map(({ id, balance: part }) =>
      figureRow({ of: 'balance', term, place: id }, period, part),
    );
    return onePage(withoutZeros(accounts));
  }
  if (!(term in BALANCE_PARTS)) return onePage(await debtRows(term, asked));
  const parts = BALANCE_PARTS[term as keyof typeof BALANCE_PARTS].map((part) =>
    figureRow({ of: 'balance', term: part }, period, signedBalance(balance, part)),
  );
  return onePage(withoutZeros(parts));
}

export async function changeRows({ term }: ChangeFigure, asked: Asked): Rows {
  const { reads, period } = asked;
  if (term === 'drawings') return postingRows(asked, { ...period, account: 'drawings' }, 1);
  const rowOn = async (on: LocalDate, sign: number): Promise<TracedRow> => {
    const part = sign * balanceAmount(await reads.balanceSheet(on), term);
    return figureRow({ of: 'balance', term }, { from: on, to: on }, part, { namedBy: 'date' });
  };
  return onePage([await rowOn(period.to, 1), await rowOn(shiftDate(period.from, -1), -1)]);
}

export async function cashRows(figure: CashFigure, asked: Asked): Rows {
  const { reads, period } = asked;
  if (figure.source) return postingRows(asked, { ...period, source: figure.source }, 1);
  const lines = cashLinesOf(await reads.cashFlow(period), figure);
  return onePage(
    lines.map(({ activity, source, amount }) =>
      figureRow({ of: 'cash', term: activity, source }, period, amount),
    ),
  );
}
