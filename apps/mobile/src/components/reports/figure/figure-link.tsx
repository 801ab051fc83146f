import type { Money } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bucketName } from '@/components/reports/period-name';
import { useOpenFigure } from '@/components/reports/use-open-figure';
import { Badge, ListRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { FigureRow } from '@/services/reports/traced-row';
import { records } from '@/stores/records';
import { useFigureWords } from './use-figure-words';

/** A row that is a figure itself, and opens its own rows. */
export function FigureLink({
  figure,
  period,
  namedBy,
  held,
  part,
}: FigureRow & { part: Money }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openFigure = useOpenFigure(period);
  const { name, scope } = useFigureWords(figure);
  const titles = {
    figure: held?.name ?? scope ?? name,
    period: bucketName(period, format),
    date: t('reports.figure.on', { date: format.date(period.to) }),
  };
  const unit = held && records.products.get(held.id)?.unit;
  return (
    <ListRow
      chevron
      title={titles[namedBy]}
      subtitle={held && `${format.quantity(held.qty, unit)} × ${format.money(held.avgCost)}`}
      value={format.money(part)}
      trailing={held && held.qty < 0 && <Badge tone="bad" label={t('reports.stock.belowZero')} />}
      onPress={() => openFigure(figure)}
    />
  );
}
