import {
  changeDue,
  lineAmount,
  negateMoney,
  type Bill,
  type Business,
  type Money,
  type Sale,
  type SaleLine,
} from '@cashier/core';
import type { TFunction } from 'i18next';
import type { Format } from '@/language/format';

export interface ReceiptRow {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** A receipt in words, which the screen and the paper each lay out in their own way. */
export interface Receipt {
  title: string;
  language: string;
  shop: string;
  /** Voided, reprint or sample. */
  marks: string[];
  facts: ReceiptRow[];
  lines: (ReceiptRow & { name: string })[];
  totals: ReceiptRow[];
  footer: string;
}

export type ReceiptSale = Omit<
  Sale,
  'id' | 'businessId' | 'memberId' | 'receivedAt' | 'voidedAt' | 'voidedBy' | 'lines'
> & {
  lines: Pick<SaleLine, 'name' | 'qty' | 'unitPrice' | 'tierApplied'>[];
};

export type MemberSale = ReceiptSale & Pick<Sale, 'memberId'>;

export interface ReceiptContext {
  business: Pick<Business, 'name' | 'receiptFooter'>;
  cashier: string;
  mark?: 'reprint' | 'sample';
  format: Format;
  t: TFunction;
}

/** `5 × Rp9,000 (wholesale)` */
export function describeLine(
  line: Pick<SaleLine, 'qty' | 'unitPrice' | 'tierApplied'>,
  format: Format,
  t: TFunction,
): string {
  const priced = `${format.quantity(line.qty)} × ${format.money(line.unitPrice)}`;
  return line.tierApplied ? t('sales.receipt.atWholesale', { priced }) : priced;
}

/** The bill as if paid exactly in cash, and with no number yet. */
export function likelySaleOf(bill: Bill, memberId: string, now: number): MemberSale {
  return {
    ...bill,
    memberId,
    number: '-',
    createdAt: new Date(now).toISOString(),
    lines: bill.lines.map((line) => ({ ...line, name: line.item.name })),
    paymentMethod: 'cash',
    tendered: bill.total,
    change: changeDue(bill.total, bill.total),
    status: 'pending_sync',
    voidReason: null,
  };
}

export function receiptOf(sale: ReceiptSale, context: ReceiptContext): Receipt {
  const { business, cashier, mark, format, t } = context;
  const row = (label: string, amount: Money): ReceiptRow => ({
    label,
    value: format.money(amount),
  });
  const isVoided = sale.status === 'voided';
  const isTaxed = sale.taxRatePct > 0;
  const present = <Part>(parts: (Part | false | undefined)[]): Part[] =>
    parts.filter((part): part is Part => Boolean(part));

  return {
    title: t('sales.receipt.named', { number: sale.number }),
    language: format.language,
    shop: business.name,
    marks: present<string>([
      isVoided && t('sales.receipt.voided'),
      mark && t(`sales.receipt.${mark}`),
    ]),
    facts: present<ReceiptRow>([
      { label: t('sales.receipt.number'), value: sale.number },
      { label: t('sales.receipt.time'), value: format.dateTime(sale.createdAt) },
      cashier !== '' && { label: t('sales.receipt.cashier'), value: cashier },
      isVoided && { label: t('common.reason'), value: sale.voidReason ?? '' },
    ]),
    lines: sale.lines.map((line) => ({
      name: line.name,
      ...row(describeLine(line, format, t), lineAmount(line)),
    })),
    totals: present<ReceiptRow>([
      (sale.discount > 0 || isTaxed) && row(t('sales.subtotal'), sale.subtotal),
      sale.discount > 0 && row(t('sales.discount.title'), negateMoney(sale.discount)),
      isTaxed && row(t('sales.tax', { rate: format.percent(sale.taxRatePct) }), sale.tax),
      { ...row(t('sales.total'), sale.total), isTotal: true },
      row(t(`common.paymentMethods.${sale.paymentMethod}`), sale.tendered),
      sale.paymentMethod === 'cash' && row(t('sales.change'), sale.change),
    ]),
    footer: business.receiptFooter,
  };
}
