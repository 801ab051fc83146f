import { valuationDay, type StockFigure } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenFigure } from '@/components/reports/use-open-figure';
import { Badge, ListRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useStockOnHand } from '@/hooks/reports/use-report';
import { records } from '@/stores/records';
import { TracedList } from './traced-list';
import type { TracedProps } from './traced-props';

export function TracedStock({
  figure: { term },
  period,
  amount,
}: TracedProps<StockFigure>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openFigure = useOpenFigure(period);
  const { data = [], error, isPending, refetch } = useStockOnHand(valuationDay(term, period));
  return (
    <TracedList
      term={term}
      period={period}
      amount={amount}
      records={{ items: data, error, isPending, refetch }}
      partOf={({ value }) => value}
      renderRow={({ id, name, qty, avgCost }, part) => (
        <ListRow
          chevron
          title={name}
          subtitle={`${format.quantity(qty, records.products.get(id)?.unit)} × ${format.money(avgCost)}`}
          value={part}
          trailing={qty < 0 && <Badge tone="bad" label={t('reports.stock.belowZero')} />}
          onPress={() => openFigure({ of: 'moves', term, productId: id })}
        />
      )}
    />
  );
}
