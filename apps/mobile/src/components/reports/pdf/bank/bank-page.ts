import {
  BALANCE_SIDES,
  balanceAmount,
  balanceSide,
  profitStatement,
  type ReportName,
} from '@cashier/core';
import { html, type Html } from '@/services/printing/html';
import { doubtHtml, tableHtml, type Row } from '../blocks';
import { PAGE_STYLE } from '../page-style';
import {
  amountRow,
  formalName,
  lineRow,
  statementPage,
  uncountedText,
  type BankFacts,
} from './formal';
import { FORMAL_STYLE } from './formal-style';
import { notesOf, type Note } from './notes';

/** Puts the number of the note that explains a line beside its name. */
function withNote(
  { look, cells: [name, ...amounts] }: Row,
  term: ReportName,
  notes: readonly Note[],
): Row {
  const number = notes.findIndex(({ explains }) => explains.includes(term)) + 1;
  return { look, cells: [name, number || '', ...amounts] };
}

function signature({ t, ownerName, readAt, format }: BankFacts): Html {
  return html`<div class="signature">
    <p>……………………, ${format.date(format.dayOf(readAt), 'long')}</p>
    <p>${t('reports.formal.signedBy')}</p>
    <p class="signed">${ownerName}</p>
  </div>`;
}

function positionPage(facts: BankFacts, notes: readonly Note[]): Html {
  const { balance, opening, t, format } = facts;
  const rows = BALANCE_SIDES.flatMap((side): Row[] => [
    { look: 'heading', cells: [t(`reports.formal.sides.${side}`), '', '', ''] },
    ...balanceSide(side, balance, opening).map((line) =>
      withNote(lineRow(line, facts), line.term, notes),
    ),
  ]);
  const term = 'liabilitiesAndEquity';
  const both = [balance, opening].map((sheet) => balanceAmount(sheet, term));
  rows.push(withNote(amountRow(formalName(term, facts), both, facts, 'total'), term, notes));
  const headings = ['', t('reports.formal.note'), format.date(balance.on), format.date(opening.on)];
  const when = t('reports.formal.asAt', { date: format.date(balance.on, 'long') });
  const uncounted = uncountedText(facts);
  return statementPage(facts, 'position', when, [
    doubtHtml(facts),
    uncounted && html`<p class="doubt">${uncounted}</p>`,
    html`<div class="noted">${tableHtml(headings, rows)}</div>`,
    signature(facts),
  ]);
}

function profitPage(facts: BankFacts, when: string): Html {
  const { report, before, format } = facts;
  const { lines } = profitStatement(report, before);
  // The last line is the standard's "net profit", whichever of ours that is.
  const rows = lines.flatMap((line, index): Row[] => {
    const isLast = index === lines.length - 1;
    const row = lineRow(isLast ? { ...line, term: 'profit' } : line, facts);
    if (line.term === 'profitAfterStock') return [];
    if (line.term !== 'expenses') return [row];
    const parts = line.parts.map((part) =>
      amountRow(part.names[format.language], [part.amount, part.before], facts, 'detail'),
    );
    return [row, ...parts];
  });
  const headings = ['', format.period(report), format.period(before)];
  return statementPage(facts, 'profit', when, [doubtHtml(facts), tableHtml(headings, rows)]);
}

/** The three statements of SAK EMKM, Indonesia's standard for small businesses, as A4 pages. */
export function bankPage(facts: BankFacts): Html {
  const { report, business, t, format } = facts;
  const notes = notesOf(facts);
  const when = t('reports.formal.forPeriod', {
    from: format.date(report.from, 'long'),
    to: format.date(report.to, 'long'),
  });
  const numbered = notes.map(
    ({ title, content }, index) =>
      html`<section>
        <h3>${index + 1}. ${title}</h3>
        ${content}
      </section>`,
  );
  return html`<!doctype html>
    <html lang="${format.language}">
      <head>
        <meta charset="utf-8" />
        <title>${t('reports.formal.title')} ${business.name} ${format.period(report)}</title>
        ${PAGE_STYLE} ${FORMAL_STYLE}
      </head>
      <body>
        ${positionPage(facts, notes)} ${profitPage(facts, when)}
        ${statementPage(facts, 'notes', when, numbered)}
      </body>
    </html>`;
}
