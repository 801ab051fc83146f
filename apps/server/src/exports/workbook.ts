import {
  apartStatement,
  balanceStatement,
  cashStatement,
  profitStatement,
  profitToMoneyStatement,
  reportNamesIn,
  shiftDate,
  stockStatement,
  type Cell,
  type Language,
  type LocalDate,
  type Money,
  type ReportName,
  type Statement,
} from '@cashier/core';
import { loadReport } from '../reports/report';
import { loadBalanceSheet, loadCashFlow } from '../reports/statements';
import { moneyCaution } from './caution';
import type { ExportScope } from './scope';
import {
  debtTable,
  expenseTable,
  itemTable,
  moneyMoveTable,
  purchaseTable,
  soldTable,
  stockTable,
  type Table,
} from './tables';
import type { Sheet, SheetRow } from './xlsx';

const TABLES: [ReportName, Table][] = [
  ['sales', soldTable],
  ['itemsSheet', itemTable],
  ['expenses', expenseTable],
  ['purchases', purchaseTable],
  ['stockSheet', stockTable],
  ['movesSheet', moneyMoveTable],
  ['debtsSheet', debtTable],
];

const WIDE_COLUMNS: readonly ReportName[] = ['item', 'note', 'reason', 'contact', 'category'];

const text = (value: string): Cell => ({ kind: 'text', value });
const date = (value: LocalDate): Cell => ({ kind: 'date', value });
const money = (value: Money | null): Cell | null =>
  value === null ? null : { kind: 'money', value };

function rowsOf({ lines }: Statement, language: Language): SheetRow[] {
  const names = reportNamesIn(language);
  return lines.flatMap(({ term, amount, before, isTotal, parts }) => [
    { cells: [text(names[term]), money(amount), money(before)], isBold: isTotal },
    ...parts.map((part) => ({
      cells: [text(`    ${part.names[language]}`), money(part.amount), money(part.before)],
    })),
  ]);
}

/** The first statement names the sheet. Each of `columns` is headed by its first and last day. */
function statementSheet(
  { business }: ExportScope,
  language: Language,
  [main, ...others]: [Statement, ...Statement[]],
  columns: { from?: LocalDate; to: LocalDate }[],
  caution?: ReportName,
): Sheet {
  const names = reportNamesIn(language);
  const title = (name: ReportName): SheetRow => ({ cells: [text(names[name])], isBold: true });
  const starts = columns.flatMap(({ from }) => (from ? date(from) : []));
  const head = [
    { cells: [text(`${business.name} (${business.currency})`)], isBold: true },
    title(main.name),
    ...(starts.length > 0 ? [{ cells: [text(names.firstDay), ...starts] }] : []),
    {
      cells: [
        text(names[starts.length > 0 ? 'lastDay' : 'date']),
        ...columns.map(({ to }) => date(to)),
      ],
    },
  ];
  const below = others.flatMap((other) => [
    { cells: [] },
    title(other.name),
    ...rowsOf(other, language),
  ]);
  const foot = caution ? [{ cells: [] }, title(caution)] : [];
  return {
    name: names[main.name],
    head,
    widths: [48, 18, 18],
    pages: [[...rowsOf(main, language), ...below, ...foot]],
  };
}

function tableSheet(
  scope: ExportScope,
  language: Language,
  name: ReportName,
  { columns, pages }: Table,
): Sheet {
  const names = reportNamesIn(language);
  async function* rows(): AsyncGenerator<SheetRow[]> {
    for await (const page of pages(scope)) yield page.map((cells) => ({ cells }));
  }
  return {
    name: names[name],
    head: [{ cells: columns.map((column) => text(names[column.name])), isBold: true }],
    widths: columns.map((column) =>
      WIDE_COLUMNS.includes(column.name) ? 32 : Math.max(14, names[column.name].length + 2),
    ),
    pages: rows(),
  };
}

/** The statements, and then the records behind them. */
export async function* bookSheets(
  scope: ExportScope,
  language: Language,
  now: number,
): AsyncGenerator<Sheet> {
  const { database, business, period } = scope;
  const { report, cash, closing, opening } = await database.read(async (db) => ({
    report: await loadReport(db, business, period, now),
    cash: await loadCashFlow(db, business, period),
    closing: await loadBalanceSheet(db, business, period.to),
    opening: await loadBalanceSheet(db, business, shiftDate(period.from, -1)),
  }));
  const { previous } = report;
  const caution = moneyCaution(closing);
  yield statementSheet(
    scope,
    language,
    [profitStatement(report, previous), apartStatement(report)],
    [period, previous],
  );
  yield statementSheet(
    scope,
    language,
    [balanceStatement(closing, opening)],
    [{ to: closing.on }, { to: opening.on }],
    caution,
  );
  yield statementSheet(
    scope,
    language,
    [cashStatement(cash), profitToMoneyStatement(cash)],
    [period],
    caution,
  );
  yield statementSheet(scope, language, [stockStatement(report)], [period]);
  for (const [name, table] of TABLES)
    yield tableSheet({ ...scope, language }, language, name, table);
}
