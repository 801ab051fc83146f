import {
  REPORT_NAMES,
  uncountedAccounts,
  type Business,
  type Money,
  type Place,
  type StatementLine,
} from '@cashier/core';
import type { Wording } from '@/components/charts/report-charts';
import { english } from '@/language/en';
import { html, type Html, type HtmlValue } from '@/services/printing/html';
import type { FormalBooks } from '@/services/reports/formal-books';
import type { Row } from '../blocks';

export interface BankFacts extends FormalBooks, Wording {
  readAt: number;
  business: Business;
  ownerName: string;
  unsentCount: number;
  placeName: (place: Place) => string;
}

type FormalName = keyof typeof english.reports.formal.names;

/** A bookkeeper's word for a line, where the screen has a shopkeeper's. */
export function formalName(term: keyof typeof REPORT_NAMES, { t }: Wording): string {
  const isFormal = term in english.reports.formal.names;
  return isFormal ? t(`reports.formal.names.${term as FormalName}`) : t(`reports.names.${term}`);
}

/** As statements write it: without the currency, what is taken off in brackets, and nothing as a dash. */
function formalAmount(amount: Money | null, { format }: Wording): string {
  if (amount === null) return '';
  if (amount === 0) return '–';
  const digits = format.amount(Math.abs(amount) as Money);
  return amount < 0 ? `(${digits})` : digits;
}

export function amountRow(
  name: string,
  amounts: readonly (Money | null)[],
  wording: Wording,
  look?: Row['look'],
): Row {
  return { look, cells: [name, ...amounts.map((amount) => formalAmount(amount, wording))] };
}

export function lineRow({ term, amount, before, isTotal }: StatementLine, wording: Wording): Row {
  return amountRow(
    formalName(term, wording),
    [amount, before],
    wording,
    isTotal ? 'total' : undefined,
  );
}

export function uncountedText({ balance, placeName, t }: BankFacts): string | undefined {
  const names = uncountedAccounts(balance).map(placeName).join(', ');
  return names ? t('reports.formal.uncounted', { names }) : undefined;
}

export const currencyName = ({ currency }: Business): string =>
  currency === 'IDR' ? 'Rupiah' : currency;

/** One of the three statements, which starts a page and names the shop and the period. */
export function statementPage(
  { business, t }: BankFacts,
  name: 'position' | 'profit' | 'notes',
  when: string,
  content: HtmlValue,
): Html {
  const title = t(`reports.formal.${name}`);
  const standardTitle = t(`reports.formal.${name}`, { lng: 'id' });
  return html`<article>
    <div class="letterhead">
      <h1>${business.name}</h1>
      <p class="note">${[business.address, business.phone].filter(Boolean).join(' · ')}</p>
      <h2>${title}</h2>
      ${title !== standardTitle && html`<p><i>${standardTitle}</i></p>`}
      <p>${when}</p>
      <p class="unaudited">
        ${t('reports.formal.unaudited', { currency: currencyName(business) })}
      </p>
    </div>
    ${content}
  </article>`;
}
