import { stockLevel, type Product } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemThumbnail } from '@/components/catalog/item-thumbnail';
import { LEVEL_TONES } from '@/components/catalog/stock-badge';
import { Badge, Card, ListRow } from '@/components/ui';
import { useCostText } from '@/hooks/catalog/use-cost-text';
import { useFormat } from '@/hooks/language/use-format';
import { stockOf } from '@/services/stock/history';
import { useCan } from '@/stores/session';

interface LevelRowProps {
  product: Product;
  onPress?: () => void;
}

export function LevelRow({ product, onPress }: LevelRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const costText = useCostText();
  const average = useCan('seeBooks') ? stockOf(product).average : undefined;
  const level = stockLevel(product);
  const flag = level === 'in_stock' || level === 'untracked' ? undefined : level;
  const notes = [
    average !== undefined && costText.perUnit(average, product.unit),
    product.archived && t('catalog.filters.archived'),
  ];
  return (
    <Card flush edge={flag && LEVEL_TONES[flag]}>
      <ListRow
        leading={<ItemThumbnail item={product} size={44} />}
        title={product.name}
        subtitle={notes.filter(Boolean).join(' · ')}
        value={format.quantity(product.stockQty, product.unit)}
        trailing={flag && <Badge tone={LEVEL_TONES[flag]} label={t(`stock.levels.${flag}`)} />}
        onPress={onPress}
      />
    </Card>
  );
}
