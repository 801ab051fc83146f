import { negateMoney, type SaleTotals } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';

type TotalRowsProps = { totals: SaleTotals & { taxRatePct: number }; testID?: string };

export function TotalRows({ totals, testID }: TotalRowsProps): ReactElement {
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const { subtotal, discount, taxRatePct, tax, total } = totals;
  return (
    <>
      {(discount > 0 || taxRatePct > 0) && (
        <FigureRow label={t('sales.subtotal')} value={money(subtotal)} />
      )}
      {discount > 0 && (
        <FigureRow label={t('sales.discount.title')} value={money(negateMoney(discount))} />
      )}
      {taxRatePct > 0 && (
        <FigureRow label={t('sales.tax', { rate: percent(taxRatePct) })} value={money(tax)} />
      )}
      <FigureRow strong testID={testID} label={t('sales.total')} value={money(total)} />
    </>
  );
}
