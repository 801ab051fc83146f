import type { ReactElement } from 'react';
import { FigureRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { totalRowsOf, type ShownTotals } from '@/services/sales/total-rows';

export function TotalRows({
  totals,
  testID,
}: {
  totals: ShownTotals;
  testID?: string;
}): ReactElement[] {
  const t = useQuickTranslation();
  return totalRowsOf(totals, useFormat(), t).map(({ label, value, isTotal }) => (
    <FigureRow
      key={label}
      label={label}
      value={value}
      strong={isTotal}
      testID={isTotal ? testID : undefined}
    />
  ));
}
