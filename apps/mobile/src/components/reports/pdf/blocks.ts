import { profitDoubt, silentDevices, type Business } from '@cashier/core';
import { LABEL_SIZE, type Drawing, type Shape } from '@/components/charts/geometry';
import type { Wording } from '@/components/charts/report-charts';
import { PALETTES, type ColorName } from '@/constants/theme';
import { html, type Html, type HtmlValue } from '@/services/printing/html';
import type { FetchedReport } from '@/stores/reports';

export interface PageFacts extends FetchedReport, Wording {
  business: Business;
  unsentCount: number;
  nameOf: (memberId: string) => string;
}

const ITEMS_NAMED = 10;

export const PAPER = PALETTES.light;

function shapeHtml(shape: Shape): Html {
  const color = PAPER[shape.color];
  if (shape.kind === 'arc') {
    return html`<path
      d="${shape.path}"
      stroke="${color}"
      stroke-width="${shape.thickness}"
      fill="none"
    />`;
  }
  const { x, y } = shape;
  return shape.kind === 'rect'
    ? html`<rect
        x="${x}"
        y="${y}"
        width="${shape.width}"
        height="${shape.height}"
        rx="${shape.radius}"
        fill="${color}"
      />`
    : html`<text
        x="${x}"
        y="${y}"
        fill="${color}"
        text-anchor="${shape.anchor}"
        font-size="${LABEL_SIZE}"
        >${shape.text}</text
      >`;
}

export function chartHtml({ width, height, shapes }: Drawing): Html {
  return html`<svg viewBox="0 0 ${width} ${height}" width="${width}">
    ${shapes.map(shapeHtml)}
  </svg>`;
}

export function keyHtml(color: ColorName, label: string): Html {
  return html`<span class="key" style="background: ${PAPER[color]}"></span>${label}`;
}

/** The warning that a profit is too high, which no reader of the page should miss. */
export function doubtHtml({ report, t, format }: Omit<PageFacts, 'nameOf'>): Html | undefined {
  const doubt = profitDoubt(report);
  if (!doubt) return undefined;
  const figures = { amount: format.money(doubt.amount), percent: format.percent(doubt.percent) };
  return html`<p class="doubt">
    <b>${t('checks.doubt.title')}.</b> ${t('checks.doubt.message', figures)}
    ${t('checks.doubt.onPaper')}
  </p>`;
}

/** Whatever a reader must know before relying on the figures. */
export function cautionsOf({
  report,
  readAt,
  unsentCount,
  t,
  format,
}: Omit<PageFacts, 'nameOf'>): string[] {
  const flagged = (['withoutCost', 'belowZero'] as const)
    .filter((kind) => report[kind].length > 0)
    .map((kind) => {
      const names = report[kind].slice(0, ITEMS_NAMED).map(({ name }) => name);
      const more = report[kind].length > ITEMS_NAMED ? ', …' : '.';
      const count = report[kind].length;
      const key = kind === 'withoutCost' ? 'noCost' : kind;
      return `${t(`checks.kinds.${key}.title`, { count })}: ${names.join(', ')}${more}`;
    });
  return [
    ...(unsentCount > 0 ? [t('reports.unsynced.unsent', { count: unsentCount })] : []),
    ...silentDevices(report, readAt).map(({ prefix, lastSyncAt }) =>
      t('reports.unsynced.silent', { prefix, time: format.dateTime(lastSyncAt) }),
    ),
    ...flagged,
  ];
}

export interface Row {
  cells: readonly HtmlValue[];
  look?: 'total' | 'detail' | 'heading';
}

/** The first column names each row, and the others hold its figures. */
export function tableHtml(headings: readonly string[], rows: readonly Row[]): Html {
  const cellsOf = ({ cells }: Row): Html[] => cells.map((cell) => html`<td>${cell}</td>`);
  return html`<table>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr class="${row.look}">
            ${cellsOf(row)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

export function sectionHtml(title: string, content: HtmlValue): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}
