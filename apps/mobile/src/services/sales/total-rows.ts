import { negateMoney, type Charges, type Money, type SaleTotals } from '@cashier/core';
import type { TFunction } from 'i18next';
import type { Format } from '@/language/format';

export interface AmountRow {
  label: string;
  value: string;
  isTotal?: boolean;
}

export type ShownTotals = SaleTotals & Required<Charges> & { rounding?: Money };

export const present = <Part>(parts: (Part | false | null | undefined)[]): Part[] =>
  parts.filter((part): part is Part => Boolean(part));

/** The steps from the lines to the total, for the cart and the receipt. One of 0 is left out. */
export function totalRowsOf(totals: ShownTotals, format: Format, t: TFunction): AmountRow[] {
  const { subtotal, discount, servicePct, service, taxRatePct, taxIncluded, tax } = totals;
  const row = (label: string, amount: Money): AmountRow => ({ label, value: format.money(amount) });
  const taxRow = (label: 'sales.tax' | 'sales.taxIncluded'): AmountRow | false =>
    taxRatePct > 0 && row(t(label, { rate: format.percent(taxRatePct) }), tax);
  const steps = present<AmountRow>([
    discount > 0 && row(t('sales.discount.title'), negateMoney(discount)),
    servicePct > 0 && row(t('sales.service', { rate: format.percent(servicePct) }), service),
    !taxIncluded && taxRow('sales.tax'),
    totals.rounding ? row(t('sales.rounding'), totals.rounding) : null,
  ]);
  return present<AmountRow>([
    steps.length > 0 && row(t('sales.subtotal'), subtotal),
    ...steps,
    { ...row(t('sales.total'), totals.total), isTotal: true },
    taxIncluded && taxRow('sales.taxIncluded'),
  ]);
}
