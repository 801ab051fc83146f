import { previewOf, stockLevel, stockWorth, type Product } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LEVEL_TONES } from '@/components/catalog/stock-badge';
import { Badge, Card, FigureRow, Text } from '@/components/ui';
import { useCostText } from '@/hooks/catalog/use-cost-text';
import { useFormat } from '@/hooks/language/use-format';
import { stockOf } from '@/services/stock/history';
import { useCan } from '@/stores/session';

export function StockFacts({ product }: { product: Product }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const costText = useCostText();
  const seesCosts = useCan('seeBooks');
  const level = stockLevel(product);
  if (level === 'untracked') return null;
  const stock = stockOf(product);
  const worth = previewOf(() => stockWorth(stock));
  return (
    <Card edge={LEVEL_TONES[level]}>
      <View className="flex-row items-start justify-between gap-2">
        <View className="flex-1">
          <Text variant="small" tone="second">
            {t('stock.onHand')}
          </Text>
          <Text tabular testID="stock-on-hand" variant="figure">
            {format.quantity(stock.qty, product.unit)}
          </Text>
        </View>
        <Badge tone={LEVEL_TONES[level]} label={t(`stock.levels.${level}`)} />
      </View>
      {level === 'below_zero' && (
        <Text variant="small" tone="bad">
          {t('stock.belowZeroHelp')}
        </Text>
      )}
      {seesCosts && (
        <FigureRow
          testID="average-cost"
          label={t('stock.average')}
          value={costText.short(stock.average, product.unit)}
        />
      )}
      {seesCosts && worth !== undefined && (
        <FigureRow label={t('stock.worth')} value={format.money(worth)} />
      )}
    </Card>
  );
}
