import {
  placeKindOf,
  stockStatement,
  sumFigures,
  totalOf,
  type ContactKind,
  type Money,
  type ReportName,
} from '@cashier/core';
import { html, type Html, type HtmlValue } from '@/services/printing/html';
import { cautionsOf, tableHtml, type Row } from '../blocks';
import { amountRow, currencyName, formalName, uncountedText, type BankFacts } from './formal';

const MOST_CREDITORS = 8;
const POLICIES = ['basis', 'revenue', 'stock', 'equipment', 'receivables', 'tax'] as const;

export interface Note {
  title: string;
  /** The lines of the statements that carry its number. */
  explains: readonly ReportName[];
  content: HtmlValue;
}

const paragraph = (text: string): Html => html`<p>${text}</p>`;

function lineNote(facts: BankFacts, term: ReportName, rows: Row[], after?: HtmlValue): Note {
  const table = tableHtml(['', facts.format.date(facts.balance.on)], rows);
  return { title: formalName(term, facts), explains: [term], content: [table, after] };
}

const totalRow = (amount: Money, facts: BankFacts): Row =>
  amountRow(facts.t('reports.formal.sum'), [amount], facts, 'total');

function generalNotes({ business, ownerName, t }: BankFacts): Note[] {
  const about = {
    name: business.name,
    type: t(`common.businessTypes.${business.type}`),
    owner: ownerName,
  };
  return [
    {
      title: t('reports.formal.general.title'),
      explains: [],
      content: [
        paragraph(t('reports.formal.general.about', about)),
        business.address &&
          paragraph(t('reports.formal.general.address', { address: business.address })),
      ],
    },
    {
      title: t('reports.formal.policies.title'),
      explains: [],
      content: POLICIES.map(
        (policy) =>
          html`<p>
            <b>${t(`reports.formal.policies.${policy}.name`)}.</b>
            ${t(`reports.formal.policies.${policy}.text`, { currency: currencyName(business) })}
          </p>`,
      ),
    },
  ];
}

function moneyNote(facts: BankFacts): Note {
  const { balance, placeName } = facts;
  const accounts = balance.accounts.filter((account) => account.balance !== 0);
  const uncounted = uncountedText(facts);
  const rows = accounts.map((account) =>
    amountRow(placeName(account.id), [account.balance], facts),
  );
  const caution = uncounted && paragraph(uncounted);
  return lineNote(facts, 'money', [...rows, totalRow(balance.money, facts)], caution);
}

const owedBy = ({ debts }: BankFacts, kind: ContactKind) =>
  debts
    .filter(({ place, balance }) => placeKindOf(place) === kind && balance > 0)
    .sort((a, b) => b.balance - a.balance);

/** Customers are not named: their debts are no business of the reader's. */
function receivablesNote(facts: BankFacts): Note {
  const { balance, t } = facts;
  const overdue = totalOf(owedBy(facts, 'customer'), 'overdue');
  return lineNote(facts, 'receivables', [
    amountRow(t('reports.formal.notOverdue'), [sumFigures(balance.receivables, -overdue)], facts),
    amountRow(t('reports.formal.overdue'), [overdue], facts),
    totalRow(balance.receivables, facts),
  ]);
}

function stockNote(facts: BankFacts): Note {
  const rows = stockStatement(facts.report).lines.map(({ term, amount, isTotal }) =>
    amountRow(formalName(term, facts), [amount], facts, isTotal ? 'total' : undefined),
  );
  return lineNote(facts, 'stock', rows);
}

function creditorsNote(facts: BankFacts, term: 'payables' | 'loans', kind: ContactKind): Note {
  const named = owedBy(facts, kind).slice(0, MOST_CREDITORS);
  const rest = sumFigures(facts.balance[term], -totalOf(named, 'balance'));
  return lineNote(facts, term, [
    ...named.map(({ name, balance }) => amountRow(name, [balance], facts)),
    ...(rest === 0 ? [] : [amountRow(facts.t('reports.formal.others'), [rest], facts)]),
    totalRow(facts.balance[term], facts),
  ]);
}

function equityNote(facts: BankFacts): Note {
  const { balance, opening, t } = facts;
  const rise = (of: (sheet: typeof balance) => Money): Money =>
    sumFigures(of(balance), -of(opening));
  const changes = [
    ['capitalAtStart', rise(({ capitalParts }) => capitalParts.opening)],
    ['capitalPutIn', rise(({ capitalParts }) => capitalParts.capital)],
    ['unrecorded', rise(({ capitalParts }) => capitalParts.unrecorded)],
    ['profit', rise(({ earnings }) => earnings)],
    ['drawings', sumFigures(-rise(({ drawings }) => drawings))],
  ] as const;
  const rows = [
    amountRow(t('reports.formal.equityAtStart'), [opening.equity], facts),
    ...changes
      .filter(([, amount]) => amount !== 0)
      .map(([term, amount]) => amountRow(formalName(term, facts), [amount], facts)),
    amountRow(t('reports.formal.equityAtEnd'), [balance.equity], facts, 'total'),
  ];
  const unrecorded =
    balance.capitalParts.unrecorded !== 0 && paragraph(t('reports.formal.unrecorded'));
  return {
    ...lineNote(facts, 'equity', rows, unrecorded),
    title: t('reports.formal.sides.equity'),
  };
}

/** The notes to the statements, in the order of their numbers. A line that is zero has none. */
export function notesOf(facts: BankFacts): Note[] {
  const { balance, t } = facts;
  const cautions = cautionsOf(facts);
  return [
    ...generalNotes(facts),
    moneyNote(facts),
    balance.receivables !== 0 && receivablesNote(facts),
    (balance.stock !== 0 || facts.opening.stock !== 0) && stockNote(facts),
    balance.payables !== 0 && creditorsNote(facts, 'payables', 'supplier'),
    balance.loans !== 0 && creditorsNote(facts, 'loans', 'lender'),
    equityNote(facts),
    cautions.length > 0 && {
      title: t('reports.formal.cautions'),
      explains: [],
      content: cautions.map(paragraph),
    },
  ].filter((note) => note !== false);
}
