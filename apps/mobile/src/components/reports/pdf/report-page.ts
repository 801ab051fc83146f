import { HEADLINE_TERMS, isProfit, profitDoubt, type Term } from '@cashier/core';
import { html, type Html } from '@/services/printing/html';
import { periodName } from '../period-name';
import { itemsSection, paymentsSection, timelineSection } from './charts';
import { PAGE_STYLE } from './page-style';
import { cautionsOf, doubtHtml, sectionHtml, type PageFacts } from './blocks';
import { cashiersSection, profitSection, stockSection } from './statements';

const EXPLAINED: readonly Term[] = ['sales', 'cogs', 'counts', 'differences'];

function notesSection(facts: PageFacts): Html {
  const { t, business } = facts;
  return sectionHtml(t('reports.pdf.notes'), [
    [
      t('reports.pdf.basis', { currency: business.currency, timeZone: business.timeZone }),
      ...cautionsOf(facts),
    ].map((note) => html`<p class="note">${note}</p>`),
    EXPLAINED.map(
      (term) =>
        html`<p class="note">
          <b>${t(`reports.names.${term}`)}.</b> ${t(`reports.meanings.${term}`)}
        </p>`,
    ),
  ]);
}

/** A period's report as an A4 page, to print or to share as a PDF. */
export function reportPage(facts: PageFacts): Html {
  const { report, readAt, business, t, format } = facts;
  const doubt = profitDoubt(report);
  const terms = [
    ...HEADLINE_TERMS,
    ...(report.profit === report.netProfit ? [] : ['profit' as const]),
  ];
  const headlines = terms.map(
    (term) =>
      html`<div>
        ${t(`reports.names.${term}`)}<strong>${format.money(report[term])}</strong>
        ${doubt && isProfit(term) && html`<em>${t('checks.doubt.mark')}</em>`}
      </div>`,
  );
  const sold =
    report.count + report.refunds.count > 0
      ? [
          timelineSection(facts),
          itemsSection(facts),
          paymentsSection(facts),
          cashiersSection(facts),
        ]
      : html`<p class="note">${t('reports.noSales.title')}.</p>`;
  return html`<!doctype html>
    <html lang="${format.language}">
      <head>
        <meta charset="utf-8" />
        <title>${t('reports.pdf.title')} ${business.name} ${periodName(report, format)}</title>
        ${PAGE_STYLE}
      </head>
      <body>
        <header>
          <div>
            <h1>${business.name}</h1>
            <p class="note">${t('reports.readAt', { time: format.dateTime(readAt) })}</p>
          </div>
          <div>
            <strong>${t('reports.pdf.title')}</strong>
            <p>${format.period(report)}</p>
          </div>
        </header>
        <div class="headlines ${terms.length > HEADLINE_TERMS.length && 'five'}">${headlines}</div>
        ${doubtHtml(facts)} ${profitSection(facts)} ${sold}
        <div class="halves">${stockSection(facts)} ${notesSection(facts)}</div>
      </body>
    </html>`;
}
