import { apartStatement, CASHIER_COLUMNS, profitStatement, stockStatement } from '@cashier/core';
import { html, type Html } from '@/services/printing/html';
import { periodName, previousName } from '../period-name';
import { writeCell } from '../write-cell';
import { sectionHtml, tableHtml, type PageFacts, type Row } from './blocks';

export function profitSection({ report, t, format }: PageFacts): Html {
  const { name, lines } = profitStatement(report, report.previous);
  const rows = lines.flatMap(({ term, amount, before, margin, isTotal, parts }): Row[] => [
    {
      look: isTotal ? 'total' : undefined,
      cells: [
        t(`reports.names.${term}`),
        format.money(amount),
        margin !== null && format.percent(margin),
        before !== null && format.money(before),
      ],
    },
    ...parts.map((part): Row => ({
      look: 'detail',
      cells: [
        part.names[format.language],
        format.money(part.amount),
        '',
        part.before !== null && format.money(part.before),
      ],
    })),
  ]);
  const apart = apartStatement(report).lines.map(
    ({ term, amount }) => `${t(`reports.names.${term}`)} ${format.money(amount)}`,
  );
  return sectionHtml(t(`reports.names.${name}`), [
    tableHtml(
      [
        t('reports.names.line'),
        periodName(report, format),
        t('reports.names.margin'),
        previousName(report, { t, format }),
      ],
      rows,
    ),
    html`<p class="note">${t('reports.names.apart')}: ${apart.join(' · ')}</p>`,
  ]);
}

export function stockSection({ report, t, format }: PageFacts): Html {
  const { name, lines } = stockStatement(report);
  const rows = lines.map(({ term, amount, isTotal }): Row => ({
    look: isTotal ? 'total' : undefined,
    cells: [t(`reports.names.${term}`), format.money(amount)],
  }));
  return sectionHtml(
    t(`reports.names.${name}`),
    tableHtml([t('reports.names.line'), t('reports.names.stockValue')], rows),
  );
}

export function cashiersSection({ report, t, format, nameOf }: PageFacts): Html {
  const rows = report.cashiers.map((seller) => ({
    cells: [
      nameOf(seller.memberId),
      format.count(seller.count),
      ...CASHIER_COLUMNS.map(({ cellOf }) => writeCell(cellOf(seller), format)),
    ],
  }));
  const names = ['cashier', 'transactions', ...CASHIER_COLUMNS.map(({ name }) => name)] as const;
  const headings = names.map((name) => t(`reports.names.${name}`));
  return sectionHtml(t('reports.cashiers.title'), tableHtml(headings, rows));
}
