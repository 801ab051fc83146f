import { averageOf, previewOf, type Product, type Replay } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, FigureRow } from '@/components/ui';
import { useCostText } from '@/hooks/catalog/use-cost-text';
import { useFormat } from '@/hooks/language/use-format';
import { totalOfLine, type DeliveryLine } from '@/services/stock/delivery-lines';
import { ResultRows } from './result-rows';

interface DeliveryPreviewProps {
  product: Product;
  line: DeliveryLine;
  result: Replay;
}

export function DeliveryPreview({
  product,
  line,
  result,
}: DeliveryPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const costText = useCostText();
  const total = previewOf(() => totalOfLine(line));
  if (total === undefined) return null;
  return (
    <Card edge="primary">
      {line.costIs === 'unitCost' && (
        <FigureRow label={t('stock.in.totalCost')} value={format.money(total)} />
      )}
      {(line.costIs === 'totalCost' || line.typedIn) && (
        <FigureRow
          label={t('catalog.unitCost')}
          value={costText.perUnit(averageOf(total, line.qty), product.unit)}
        />
      )}
      <Divider />
      <ResultRows withAverage product={product} result={result} />
    </Card>
  );
}
