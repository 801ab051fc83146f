import {
  DEFAULT_UNIT,
  groupBy,
  lineAmount,
  sellsWork,
  type Business,
  type Money,
  type Payment,
  type SaleLine,
} from '@cashier/core';
import type { TFunction } from 'i18next';
import type { Format } from '@/language/format';
import { present, type AmountRow } from '../total-rows';

export interface ReceiptLine extends AmountRow {
  name: string;
  /** The options that cost nothing, and the note. */
  details: string;
  addOns: AmountRow[];
}

/** A receipt in words, which the screen, the paper and a message each lay out in their own way. */
export interface Receipt {
  title: string;
  language: string;
  shop: string;
  /** The shop's address and phone. */
  contact: string[];
  /** Voided, refund, reprint or sample. */
  marks: string[];
  facts: AmountRow[];
  lines: ReceiptLine[];
  totals: AmountRow[];
  footer: string;
}

export interface ReceiptContext {
  business: Pick<Business, 'name' | 'type' | 'address' | 'phone' | 'receiptFooter'>;
  cashier: string;
  customer?: { name: string; owes: Money };
  /** Undefined for a payment that went to its method's usual account. */
  accountNameOf?: (payment: Pick<Payment, 'method' | 'accountId'>) => string | undefined;
  mark?: 'reprint' | 'sample';
  format: Format;
  t: TFunction;
}

/** `5 pcs × Rp9,000 (wholesale)` */
export function describeLine(
  line: Pick<SaleLine, 'qty' | 'unit' | 'unitPrice' | 'tierApplied'>,
  format: Format,
  t: TFunction,
): string {
  const priced = `${format.quantity(line.qty, line.unit ?? '')} × ${format.money(line.unitPrice)}`;
  return line.tierApplied ? t('sales.receipt.atWholesale', { priced }) : priced;
}

/** Add-ons stand under their line, where that is among these. */
export function receiptLinesOf(
  lines: readonly SaleLine[],
  { business, format, t }: ReceiptContext,
): ReceiptLine[] {
  // Nobody buys a haircut by the piece.
  const unsaidUnit = sellsWork(business.type) ? DEFAULT_UNIT : undefined;
  const ids = new Set(lines.map(({ id }) => id));
  const isUnder = ({ parentId }: SaleLine): boolean => parentId !== null && ids.has(parentId);
  const addOnsBy = groupBy(lines.filter(isUnder), 'parentId');
  return lines
    .filter((line) => !isUnder(line))
    .map((line) => {
      const addOns = addOnsBy.get(line.id) ?? [];
      const free = addOns.filter(({ unitPrice }) => unitPrice === 0).map(({ name }) => name);
      const notes = [line, ...addOns].map(({ note }) => note);
      return {
        name: line.name,
        details: present([...free, ...notes]).join(' · '),
        label: describeLine(line.unit === unsaidUnit ? { ...line, unit: '' } : line, format, t),
        value: format.money(lineAmount(line)),
        addOns: addOns
          .filter(({ unitPrice }) => unitPrice > 0)
          .map((addOn) => ({
            label: `+ ${addOn.qty === 1 ? '' : `${format.quantity(addOn.qty)} × `}${addOn.name}`,
            value: format.money(lineAmount(addOn)),
          })),
      };
    });
}

/** What every receipt of the shop starts and ends with. */
export function frameOf(
  context: ReceiptContext,
): Pick<Receipt, 'language' | 'shop' | 'contact' | 'footer'> {
  const { name, address, phone, receiptFooter } = context.business;
  return {
    language: context.format.language,
    shop: name,
    contact: present([address, phone]),
    footer: receiptFooter,
  };
}

export function methodLabelOf(
  payment: Pick<Payment, 'method' | 'accountId'>,
  context: ReceiptContext,
): string {
  const { customer, accountNameOf, t } = context;
  // With nothing owed, it may have come from their deposit.
  if (payment.method === 'credit' && customer && customer.owes <= 0)
    return t('sales.receipt.onAccount');
  return accountNameOf?.(payment) ?? t(`common.paymentMethods.${payment.method}`);
}

/** For a chat, where no column keeps its width. */
export function receiptText({
  shop,
  contact,
  marks,
  facts,
  lines,
  totals,
  footer,
}: Receipt): string {
  const row = ({ label, value }: AmountRow): string => `${label}: ${value}`;
  const sold = lines.flatMap(({ name, details, label, value, addOns }) => [
    details ? `${name} (${details})` : name,
    `  ${label} = ${value}`,
    ...addOns.map((addOn) => `  ${row(addOn)}`),
  ]);
  return [[shop, ...contact], marks, facts.map(row), sold, totals.map(row), [footer]]
    .map((section) => section.join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
