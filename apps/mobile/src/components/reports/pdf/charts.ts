import {
  ITEM_COLUMNS,
  ITEM_MARGIN,
  ITEM_TERMS,
  sharePercent,
  subtractMoney,
  sumFigures,
  totalOf,
  type ItemSales,
} from '@cashier/core';
import { rankBar } from '@/components/charts/geometry';
import {
  METHOD_COLORS,
  paymentRing,
  RANKINGS,
  SERIES_COLORS,
  timelineChart,
  timelineOf,
} from '@/components/charts/report-charts';
import { html, type Html } from '@/services/printing/html';
import { writeCell } from '../write-cell';
import { chartHtml, keyHtml, sectionHtml, tableHtml, type PageFacts, type Row } from './blocks';

const SIZES = { timeline: { width: 680, height: 170 }, bar: 90, ring: 120 };

export function timelineSection(facts: PageFacts): Html | null {
  const { report, readAt, t, format } = facts;
  const timeline = timelineOf(report, format.dayOf(readAt));
  if (timeline.buckets.length < 2) return null;
  const keys = (['sales', 'grossProfit'] as const).map(
    (term) => html`<span>${keyHtml(SERIES_COLORS[term], t(`reports.names.${term}`))}</span>`,
  );
  return sectionHtml(t('reports.timeline.title'), [
    html`<p class="legend note">${keys}<span>${t(`reports.timeline.${timeline.grain}`)}</span></p>`,
    chartHtml(timelineChart(timeline, SIZES.timeline, facts)),
  ]);
}

export function itemsSection({ report, t, format }: PageFacts): Html {
  const best = report.bestBySales;
  const scores = best.map(({ sales }) => sales);
  const columns = [...ITEM_TERMS.map((term) => ITEM_COLUMNS[term]), ITEM_MARGIN];
  const figures = (item: Pick<ItemSales, 'sales' | 'cogs'>): string[] =>
    columns.map(({ cellOf }) => writeCell(cellOf(item), format));
  const all = {
    sales: sumFigures(report.sales, -report.service, -report.rounding),
    cogs: report.cogs,
  };
  const rest = {
    sales: subtractMoney(all.sales, totalOf(best, 'sales')),
    cogs: subtractMoney(report.cogs, totalOf(best, 'cogs')),
  };
  const rows: Row[] = [
    ...best.map((item) => ({
      cells: [
        item.name,
        chartHtml(rankBar(item.sales, scores, SIZES.bar, RANKINGS.sales.color)),
        format.quantity(item.qty),
        ...figures(item),
      ],
    })),
    ...(rest.sales || rest.cogs
      ? [{ cells: [t('reports.names.otherItems'), '', '', ...figures(rest)] }]
      : []),
    { look: 'total', cells: [t('reports.names.total'), '', '', ...figures(all)] },
  ];
  const amounts = columns.map(({ name }) => t(`reports.names.${name}`));
  return sectionHtml(
    t('reports.items.best'),
    tableHtml([t('reports.names.item'), '', t('reports.names.qty'), ...amounts], rows),
  );
}

export function paymentsSection({ report, t, format }: PageFacts): Html {
  const rows: Row[] = [
    ...report.paymentBreakdown.map(({ method, count, amount }) => ({
      cells: [
        keyHtml(METHOD_COLORS[method], t(`common.paymentMethods.${method}`)),
        format.count(count),
        format.percent(sharePercent(amount, report.collected) ?? 0),
        format.money(amount),
      ],
    })),
    {
      look: 'total',
      cells: [
        t('reports.names.collected'),
        format.count(report.count),
        '',
        format.money(report.collected),
      ],
    },
  ];
  const headings = [
    t('reports.names.method'),
    t('reports.names.transactions'),
    t('reports.names.share'),
    t('reports.names.withTax'),
  ];
  return sectionHtml(
    t('reports.payments.title'),
    html`<div class="beside">
      ${chartHtml(paymentRing(report, SIZES.ring))}${tableHtml(headings, rows)}
    </div>`,
  );
}
