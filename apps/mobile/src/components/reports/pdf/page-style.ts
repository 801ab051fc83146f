import { html } from '@/services/printing/html';
import { A4_MARGIN_MM } from '@/services/printing/printing';
import { PAPER } from './blocks';

export const PAGE_STYLE = html`<style>
  @page {
    size: A4;
    margin: ${A4_MARGIN_MM}mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font:
        8pt Helvetica,
        Arial,
        sans-serif;
      color: ${PAPER['ink-faint']};
    }
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    color: ${PAPER.ink};
    font:
      9.5pt/1.35 Inter,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
  }
  h1,
  h2,
  p {
    margin: 0;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
    gap: 8mm;
    padding-bottom: 3mm;
    border-bottom: 2pt solid ${PAPER['primary-ink']};
  }
  header div + div {
    flex: none;
    text-align: right;
  }
  h1 {
    font-size: 18pt;
    line-height: 1.2;
  }
  header strong {
    font-size: 12pt;
    color: ${PAPER['primary-ink']};
  }
  section {
    margin-top: 6mm;
    break-inside: avoid;
  }
  h2 {
    margin-bottom: 1.5mm;
    font-size: 11pt;
    color: ${PAPER['primary-ink']};
  }
  .headlines {
    display: flex;
    flex-wrap: wrap;
    gap: 3mm;
    margin-top: 5mm;
  }
  .headlines div {
    flex: 1;
    padding: 3mm;
    border-radius: 2mm;
    background: ${PAPER.sunken};
  }
  .headlines strong {
    display: block;
    font-size: 13pt;
    white-space: nowrap;
  }
  .headlines.five {
    gap: 2mm;
  }
  .headlines.five div {
    padding-inline: 2mm;
  }
  .headlines.five strong {
    font-size: 10pt;
  }
  .headlines em {
    font-style: normal;
    font-weight: 600;
    color: ${PAPER['warn-ink']};
  }
  .doubt {
    margin-top: 4mm;
    padding: 2.5mm 3mm;
    border-left: 3pt solid ${PAPER.warn};
    background: ${PAPER['warn-tint']};
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 0.9mm 2mm;
    text-align: right;
    white-space: nowrap;
    border-bottom: 0.5pt solid ${PAPER.line};
  }
  th {
    font-size: 8pt;
    font-weight: 600;
    color: ${PAPER['ink-second']};
    border-color: ${PAPER['line-strong']};
  }
  th:first-child,
  td:first-child {
    text-align: left;
    white-space: normal;
    overflow-wrap: anywhere;
  }
  .total td {
    font-weight: 700;
    background: ${PAPER.sunken};
  }
  .detail td {
    padding-block: 0.4mm;
    border: 0;
    font-size: 8.5pt;
    color: ${PAPER['ink-second']};
  }
  .detail td:first-child {
    padding-left: 7mm;
  }
  svg {
    max-width: 100%;
    vertical-align: middle;
  }
  .note {
    margin-top: 1.5mm;
    font-size: 8.5pt;
    color: ${PAPER['ink-second']};
  }
  .legend {
    display: flex;
    gap: 5mm;
    margin-bottom: 2mm;
  }
  .key {
    display: inline-block;
    width: 2.4mm;
    height: 2.4mm;
    margin-right: 1.5mm;
    border-radius: 50%;
  }
  .halves {
    display: flex;
    gap: 8mm;
    break-inside: avoid;
  }
  .halves section {
    flex: 1;
  }
  .halves .note {
    font-size: 8pt;
  }
  .beside {
    display: flex;
    align-items: center;
    gap: 8mm;
  }
  .beside svg {
    flex: none;
  }
</style>`;
