import type { ImportResult } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FigureRow, ListRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';

const COUNTS = ['created', 'updated', 'unchanged', 'skipped'] as const;

export function OutcomeCard({
  title,
  outcome,
}: {
  title: string;
  outcome: ImportResult;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card testID="import-outcome" title={title}>
      {COUNTS.filter((name) => outcome[name] > 0).map((name) => (
        <FigureRow
          key={name}
          label={t(`imports.counts.${name}`)}
          value={format.count(outcome[name])}
        />
      ))}
    </Card>
  );
}

export function SampleCard({ sample }: Pick<ImportResult, 'sample'>): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (sample.length === 0) return null;
  return (
    <Card flush title={t('imports.sample.title')} subtitle={t('imports.sample.hint')}>
      {sample.map(({ row, name, unit, price, cost, stockQty }) => (
        <ListRow
          key={row}
          title={name}
          value={price === null ? t('imports.sample.openPrice') : format.money(price)}
          subtitle={[
            cost !== null && t('imports.sample.cost', { cost: format.money(cost) }),
            stockQty !== null &&
              t('imports.sample.stock', { qty: format.quantity(stockQty, unit) }),
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      ))}
    </Card>
  );
}
