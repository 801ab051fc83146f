import {
  addMoney,
  lineAmount,
  saleOfBill,
  saleRecordOf,
  type Bill,
  type Business,
  type Money,
  type Sale,
  type SaleLine,
} from '@cashier/core';
import type { TFunction } from 'i18next';
import type { Format } from '@/language/format';
import { present, totalRowsOf, type AmountRow } from '../total-rows';

/** A receipt in words, which the screen and the paper each lay out in their own way. */
export interface Receipt {
  title: string;
  language: string;
  shop: string;
  /** Voided, reprint or sample. */
  marks: string[];
  facts: AmountRow[];
  lines: (AmountRow & { name: string })[];
  totals: AmountRow[];
  footer: string;
}

export interface ReceiptContext {
  business: Pick<Business, 'name' | 'receiptFooter'>;
  cashier: string;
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

/** A sale that is shown but never stored: the bill paid exactly in cash, with no number. */
export function unpaidSaleOf(bill: Bill, memberId: string, now: number): Sale {
  let serial = 0;
  const payload = saleOfBill(bill, { rest: { method: 'cash' } }, () => String(serial++));
  const stamp = { businessId: '', memberId, createdAt: new Date(now).toISOString() };
  return saleRecordOf({ ...payload, number: '-' }, stamp);
}

export function receiptOf(sale: Sale, context: ReceiptContext): Receipt {
  const { business, cashier, mark, format, t } = context;
  const row = (label: string, amount: Money): AmountRow => ({
    label,
    value: format.money(amount),
  });
  const isVoided = sale.status === 'voided';
  const hasCash = sale.payments.some(({ method }) => method === 'cash');

  return {
    title: t('sales.receipt.named', { number: sale.number }),
    language: format.language,
    shop: business.name,
    marks: present<string>([
      isVoided && t('sales.receipt.voided'),
      mark && t(`sales.receipt.${mark}`),
    ]),
    facts: present<AmountRow>([
      { label: t('sales.receipt.number'), value: sale.number },
      { label: t('sales.receipt.time'), value: format.dateTime(sale.createdAt) },
      cashier !== '' && { label: t('sales.receipt.cashier'), value: cashier },
      isVoided && { label: t('common.reason'), value: sale.voidReason ?? '' },
    ]),
    lines: sale.lines.map((line) => ({
      name: line.name,
      ...row(describeLine(line, format, t), lineAmount(line)),
    })),
    totals: present<AmountRow>([
      ...totalRowsOf(sale, format, t),
      ...sale.payments.map(({ method, amount }, index) => {
        const isHandedOver = index === sale.payments.findIndex((each) => each.method === 'cash');
        const label = t(`common.paymentMethods.${method}`);
        return row(label, isHandedOver ? addMoney(amount, sale.change) : amount);
      }),
      hasCash && row(t('sales.change'), sale.change),
    ]),
    footer: business.receiptFooter,
  };
}
