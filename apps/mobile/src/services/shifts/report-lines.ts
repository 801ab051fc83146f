import {
  drawerChangeOf,
  entriesUnder,
  sumFigures,
  type EntryTerm,
  type Money,
  type SalesQuery,
  type ShiftReport,
} from '@cashier/core';
import type { TFunction } from 'i18next';
import type { Format } from '@/language/format';
import { frameOf, type Receipt, type ReceiptContext } from '../sales/receipt/receipt';
import { present, type AmountRow } from '../sales/total-rows';

/** A line of the report, with the sales or the entries that add up to it. */
export interface ShiftLine extends AmountRow {
  sales?: SalesQuery;
  term?: EntryTerm;
}

type Words = { t: TFunction; format: Format };

export function takingsLines(
  report: ShiftReport,
  { t, format }: Words,
): [ShiftLine, ...ShiftLine[]] {
  const { sales, methods, voided } = report;
  const refunds = entriesUnder('refunds', report);
  const counted = (name: string, { count, amount }: { count: number; amount: Money }) => ({
    label: `${name} (${format.count(count)})`,
    value: format.money(amount),
  });
  return [
    { ...counted(t('shifts.report.sales'), sales), sales: { status: 'completed' }, isTotal: true },
    ...methods.map(({ method, ...paid }): ShiftLine => ({
      ...counted(t(`common.paymentMethods.${method}`), paid),
      sales: { status: 'completed', paymentMethod: method },
    })),
    {
      ...counted(t('shifts.report.refunds'), { ...refunds, count: refunds.entries.length }),
      term: 'refunds',
    },
    { ...counted(t('shifts.report.voided'), voided), sales: { status: 'voided' } },
  ];
}

/** With the float, they add up to what was expected. */
export function drawerLines(report: ShiftReport, { t, format }: Words): ShiftLine[] {
  const { float, expected = float } = report.shift;
  const unlisted = sumFigures(expected, -float, -drawerChangeOf(report));
  return [
    {
      label: t('shifts.report.cashSales'),
      value: format.money(report.cashSales),
      sales: { status: 'completed', paymentMethod: 'cash' },
    },
    ...(['cashRefunds', 'cashIn', 'cashOut'] as const).map((term) => ({
      label: t(`shifts.report.${term}`),
      value: format.money(entriesUnder(term, report).amount),
      term,
    })),
    ...(unlisted ? [{ label: t('shifts.report.unlisted'), value: format.money(unlisted) }] : []),
  ];
}

export function differenceText(difference: Money, { t, format }: Words): string {
  if (difference === 0) return t('shifts.even');
  const amount = format.money(sumFigures(Math.abs(difference)));
  return t(difference < 0 ? 'shifts.short' : 'shifts.over', { amount });
}

export function outcomeLines({ shift }: ShiftReport, words: Words): ShiftLine[] {
  const { t, format } = words;
  const { float, expected = float, counted, difference = null } = shift;
  const should = { label: t('shifts.expected'), value: format.money(expected) };
  if (counted === null || difference === null) return [{ ...should, isTotal: true }];
  return [
    should,
    { label: t('shifts.counted'), value: format.money(counted) },
    { label: t('shifts.difference'), value: differenceText(difference, words), isTotal: true },
  ];
}

/** For the receipt printer. `context.cashier` is whose shift it is. */
export function shiftReceipt(
  report: ShiftReport,
  context: ReceiptContext,
  nameOf: (memberId: string) => string,
): Receipt {
  const { t, format, cashier } = context;
  const { openedAt, closedAt, float, counts } = report.shift;
  const section = (name: string, [first, ...rest]: [ShiftLine, ...ShiftLine[]]) => {
    return { name, details: '', label: first.label, value: first.value, addOns: rest };
  };
  const remarks = counts
    .filter(({ note }) => note || counts.length > 1)
    .map(({ memberId, counted, note }) =>
      present([nameOf(memberId), format.money(counted), note]).join(' · '),
    );
  return {
    ...frameOf(context),
    title: `${t('shifts.report.title')} ${format.dayOf(openedAt)} ${cashier}`,
    marks: [t('shifts.report.title')],
    facts: [
      { label: t('common.roles.cashier'), value: cashier },
      { label: t('shifts.opened'), value: format.dateTime(openedAt) },
      {
        label: t('shifts.closed'),
        value: closedAt ? format.dateTime(closedAt) : t('shifts.stillOpen'),
      },
    ],
    lines: [
      section(t('shifts.report.takings'), takingsLines(report, context)),
      section(t('shifts.report.drawer'), [
        { label: t('shifts.float'), value: format.money(float) },
        ...drawerLines(report, context),
      ]),
    ],
    totals: outcomeLines(report, context),
    footer: remarks.join('\n'),
  };
}
