import type { Charges } from '@cashier/core';
import type { TFunction } from 'i18next';
import type { Format } from '@/language/format';

/** `10% tax and 5% service` */
export function chargesText(
  { taxRatePct, taxIncluded, servicePct }: Charges,
  { t, format }: { t: TFunction; format: Format },
): string {
  const rate = format.percent(taxRatePct);
  const tax = t(`checks.kinds.saleTax.${taxIncluded ? 'included' : 'added'}`, { rate });
  if (!servicePct) return tax;
  return t('checks.kinds.saleTax.withService', { tax, rate: format.percent(servicePct) });
}
