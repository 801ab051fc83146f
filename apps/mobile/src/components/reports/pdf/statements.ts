import {
  expenseCategoryName,
  negateMoney,
  type Money,
  type Report,
  type Term,
} from '@cashier/core';
import { html, type Html } from '@/services/printing/html';
import { periodName } from '../period-name';
import { APART_TERMS, BRIDGE_LINES, PROFIT_TERMS, statementLines } from '../statement';
import { sectionHtml, tableHtml, type PageFacts, type Row } from './blocks';

/** The period before, signed as the statement is. It has only the main lines. */
function earlierAmounts({ previous }: Report): Partial<Record<Term, Money>> {
  return {
    ...previous,
    cogs: negateMoney(previous.cogs),
    expenses: negateMoney(previous.expenses),
  };
}

export function profitSection({ report, t, format }: PageFacts): Html {
  const earlier = earlierAmounts(report);
  const categories = report.expenseBreakdown.map(({ category, amount }): Row => ({
    look: 'detail',
    cells: [
      expenseCategoryName(category, format.language),
      format.money(negateMoney(amount)),
      '',
      '',
    ],
  }));
  const rows = statementLines(report, PROFIT_TERMS).flatMap(({ term, amount, margin, isTotal }) => {
    const before = earlier[term];
    const row: Row = {
      look: isTotal ? 'total' : undefined,
      cells: [
        t(`reports.terms.${term}.name`),
        format.money(amount),
        margin !== null && format.percent(margin),
        before !== undefined && format.money(before),
      ],
    };
    return term === 'expenses' ? [row, ...categories] : [row];
  });
  const apart = statementLines(report, APART_TERMS).map(
    ({ term, amount }) => `${t(`reports.terms.${term}.name`)} ${format.money(amount)}`,
  );
  return sectionHtml(t('reports.pdf.profit'), [
    tableHtml(
      [
        t('reports.pdf.line'),
        periodName(report, format),
        t('reports.pdf.margin'),
        periodName(report.previous, format),
      ],
      rows,
    ),
    html`<p class="note">${t('reports.profit.apart')}: ${apart.join(' · ')}</p>`,
  ]);
}

export function stockSection({ report, t, format }: PageFacts): Html {
  const rows = statementLines(report, BRIDGE_LINES).map(({ term, amount, isTotal }): Row => ({
    look: isTotal ? 'total' : undefined,
    cells: [t(`reports.terms.${term}.name`), format.money(amount)],
  }));
  return sectionHtml(
    t('reports.stock.title'),
    tableHtml([t('reports.pdf.line'), t('reports.pdf.value')], rows),
  );
}

export function cashiersSection({ report, t, format, nameOf }: PageFacts): Html {
  const rows = report.cashiers.map(({ memberId, count, sales, cash, discounts, voidedCount }) => ({
    cells: [
      nameOf(memberId),
      format.count(count),
      format.money(sales),
      format.money(cash),
      format.money(discounts),
      format.count(voidedCount),
    ],
  }));
  const headings = [
    t('common.roles.cashier'),
    t('reports.pdf.transactions'),
    t('reports.terms.sales.name'),
    t('reports.cashiers.cash'),
    t('reports.terms.discounts.name'),
    t('reports.pdf.voided'),
  ];
  return sectionHtml(t('reports.cashiers.title'), tableHtml(headings, rows));
}
