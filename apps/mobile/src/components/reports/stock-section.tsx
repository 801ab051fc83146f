import type { Report } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useStockOnHand } from '@/hooks/reports/use-report';
import { Awaited } from './awaited';
import { Columns } from './columns';
import { RankedBars } from './ranked-bars';
import { StockCard } from './statement-cards';
import { useOpenFigure } from './use-open-figure';

const MOST_SHOWN = 8;

function LargestStockCard({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const openFigure = useOpenFigure(report);
  const read = useStockOnHand(report.to);
  if (!read.data) return <Awaited read={read} />;
  const rows = read.data
    .filter(({ value }) => value > 0)
    .slice(0, MOST_SHOWN)
    .map(({ id, name, value }) => ({
      id,
      label: name,
      score: value,
      value: format.money(value),
      onPress: () => openFigure({ of: 'moves', term: 'closing', productId: id }),
    }));
  if (rows.length === 0) return null;
  return (
    <Card testID="largest-stock" title={t('reports.stock.largest')} icon="layers-outline">
      <RankedBars rows={rows} color="accent" />
      <Button
        variant="tinted"
        size="small"
        icon="list-outline"
        label={t('reports.stock.every')}
        onPress={() => openFigure({ of: 'stock', term: 'closing' })}
      />
    </Card>
  );
}

export function StockSection({ report }: { report: Report }): ReactElement {
  return (
    <Columns left={<StockCard report={report} />} right={<LargestStockCard report={report} />} />
  );
}
