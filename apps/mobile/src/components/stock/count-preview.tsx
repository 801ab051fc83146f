import { addMoney, type Product, type Replay } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, FigureRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { signedQuantity } from './move-label';
import { ResultRows } from './result-rows';

interface CountPreviewProps {
  product: Product;
  result: Replay;
}

export function CountPreview({ product, result }: CountPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!result.added) return null;
  const { change, bookedValue, unentered, isOpeningStock, after } = result.added.step;
  const outcome = isOpeningStock ? 'opening' : change < 0 ? 'loss' : change > 0 ? 'gain' : 'same';
  const tone = change < 0 ? 'bad' : outcome === 'gain' ? 'warn' : 'good';
  return (
    <Card edge={tone}>
      <FigureRow
        label={t('stock.count.difference')}
        value={signedQuantity(change, product.unit, format)}
      />
      <FigureRow
        strong
        tone={tone}
        label={t('stock.facts.value')}
        value={format.money(addMoney(bookedValue, unentered))}
      />
      <Text variant="small" tone="faint">
        {t(`stock.count.outcomes.${outcome}`)}
      </Text>
      {after.qty !== result.now.qty && (
        <>
          <Divider />
          <ResultRows product={product} result={result} />
        </>
      )}
    </Card>
  );
}
