import { html } from '@/services/printing/html';
import { PAPER } from '../blocks';

/** Over the report's style: black on white and ruled, to survive a bank's photocopier. */
export const FORMAL_STYLE = html`<style>
  body {
    font-size: 10pt;
  }
  article + article {
    break-before: page;
  }
  .letterhead {
    margin-bottom: 5mm;
    padding-bottom: 3mm;
    border-bottom: 1.5pt solid ${PAPER.ink};
    text-align: center;
  }
  .letterhead h1 {
    font-size: 15pt;
  }
  .letterhead h2 {
    margin: 4mm 0 0.5mm;
    font-size: 12pt;
    color: inherit;
    text-transform: uppercase;
    letter-spacing: 0.4pt;
  }
  .unaudited {
    margin-top: 1mm;
    font-size: 9pt;
    font-weight: 700;
  }
  .doubt {
    margin: 0 0 4mm;
  }
  th,
  td {
    padding-block: 1.2mm;
    border: 0;
  }
  th {
    font-size: 9pt;
    color: inherit;
    border-bottom: 0.75pt solid ${PAPER.ink};
  }
  th:not(:first-child) {
    width: 42mm;
  }
  .noted td {
    padding-block: 0.7mm;
  }
  .noted th:nth-child(2),
  .noted td:nth-child(2) {
    width: 16mm;
    text-align: center;
  }
  .noted .heading td {
    padding-top: 3mm;
    font-weight: 700;
    text-transform: uppercase;
  }
  .total td {
    background: none;
    border-top: 0.5pt solid ${PAPER.ink};
  }
  .total:last-child td {
    border-bottom: 3px double ${PAPER.ink};
  }
  section {
    margin-top: 5mm;
    font-size: 9.5pt;
  }
  section p {
    margin-top: 1.2mm;
  }
  section td {
    padding-block: 0.7mm;
  }
  h3 {
    margin: 0;
    font-size: 10pt;
  }
  .signature {
    width: 75mm;
    margin: 8mm 0 0 auto;
    text-align: center;
    break-inside: avoid;
  }
  .signed {
    margin-top: 20mm;
    padding-top: 1mm;
    border-top: 0.5pt solid ${PAPER.ink};
    font-weight: 700;
  }
</style>`;
