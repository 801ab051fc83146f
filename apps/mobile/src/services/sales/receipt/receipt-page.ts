import { html, type Html } from '../../printing/html';
import type { AmountRow } from '../total-rows';
import type { Receipt } from './receipt';

// A thermal head prints 48 mm of a 58 mm roll and 72 mm of an 80 mm one.
const ROLLS = {
  58: { marginMm: 5, textMm: 2.9 },
  80: { marginMm: 4, textMm: 3.3 },
} as const;

const LINE_HEIGHT = 1.35;
const LOGO_HEIGHT_MM = 16;

type RollWidth = keyof typeof ROLLS;

function amountRow({ label, value, isTotal }: AmountRow): Html {
  return html`<div class="row ${isTotal && 'total'}">
    <span>${label}</span><span class="amount">${value}</span>
  </div>`;
}

/** Sizes shrink with the page where a system lays it out narrower than the roll. */
export function receiptPage(receipt: Receipt, widthMm: RollWidth, logoUri?: string): Html {
  const { marginMm, textMm } = ROLLS[widthMm];
  const share = (mm: number): string => `min(${mm}mm, ${((mm / widthMm) * 100).toFixed(2)}vw)`;
  return html`<!doctype html>
    <html lang="${receipt.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${receipt.title}</title>
        <style>
          @page {
            margin: 0;
          }
          body {
            margin: 0;
            box-sizing: border-box;
            max-width: ${widthMm}mm;
            padding: ${share(marginMm)};
            color: #000;
            background: #fff;
            font-family: Helvetica, Arial, sans-serif;
            font-size: ${share(textMm)};
            line-height: ${LINE_HEIGHT};
            overflow-wrap: anywhere;
          }
          h1 {
            margin: 0;
            font-size: 1.35em;
            text-align: center;
          }
          .logo {
            display: block;
            max-width: 70%;
            max-height: ${share(LOGO_HEIGHT_MM)};
            margin: 0 auto 0.4em;
          }
          section {
            margin-top: 0.6em;
            padding-top: 0.6em;
            border-top: 1px dashed;
          }
          .mark {
            margin-top: 0.5em;
            border: 2px solid;
            font-weight: bold;
            text-align: center;
          }
          .row {
            display: flex;
            flex-wrap: wrap;
            column-gap: 0.8em;
            break-inside: avoid;
          }
          .row > :last-child {
            margin-left: auto;
            text-align: right;
          }
          .amount {
            white-space: nowrap;
          }
          .line + .line {
            margin-top: 0.4em;
          }
          .name,
          .total {
            font-weight: bold;
          }
          .total {
            font-size: 1.2em;
          }
          .details {
            font-style: italic;
          }
          .contact,
          .footer {
            text-align: center;
            white-space: pre-line;
          }
        </style>
      </head>
      <body>
        ${logoUri && html`<img class="logo" alt="" src="${logoUri}" />`}
        <h1>${receipt.shop}</h1>
        ${receipt.contact.map((line) => html`<div class="contact">${line}</div>`)}
        ${receipt.marks.map((mark) => html`<div class="mark">${mark}</div>`)}
        <section>
          ${receipt.facts.map(({ label, value }) => html`<div class="row"><span>${label}</span><span>${value}</span></div>`)}
        </section>
        <section>
          ${receipt.lines.map(
            (line) =>
              html`<div class="line">
                <div class="name">${line.name}</div>
                ${line.details && html`<div class="details">${line.details}</div>`}
                ${[line, ...line.addOns].map(amountRow)}
              </div>`,
          )}
        </section>
        <section>${receipt.totals.map(amountRow)}</section>
        ${receipt.footer && html`<section class="footer">${receipt.footer}</section>`}
      </body>
    </html>`;
}

/** A phone needs the page's length before it lays the page out. This errs on the long side. */
export function receiptHeightMm(receipt: Receipt, widthMm: RollWidth, hasLogo = false): number {
  const { marginMm, textMm } = ROLLS[widthMm];
  const lettersPerRow = (widthMm - 2 * marginMm) / (textMm * 0.62);
  const rowsOf = (text: string, scale = 1): number =>
    Math.max(1, Math.ceil((text.length * scale) / lettersPerRow)) * scale;
  const rows = [
    rowsOf(receipt.shop, 1.35),
    receipt.marks.length * 2,
    ...[
      ...receipt.facts,
      ...receipt.lines.flatMap((line) => [line, ...line.addOns]),
      ...receipt.totals,
    ].map(({ label, value, isTotal }) => rowsOf(`${label}  ${value}`, isTotal ? 1.2 : 1)),
    ...receipt.lines.map(
      ({ name, details }) => rowsOf(name) + (details ? rowsOf(details) : 0) + 0.3,
    ),
    ...[...receipt.contact, receipt.footer]
      .flatMap((text) => text.split('\n'))
      .map((line) => rowsOf(line)),
  ];
  const rowsBetweenSections = 5;
  const rowCount = rows.reduce((sum, count) => sum + count, rowsBetweenSections);
  return Math.ceil(
    rowCount * textMm * LINE_HEIGHT + 2 * marginMm + (hasLogo ? LOGO_HEIGHT_MM + 2 : 0),
  );
}
