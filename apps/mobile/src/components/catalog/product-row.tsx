import { productKind } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useProduct } from '@/stores/records';
import { ItemThumbnail } from './item-thumbnail';
import { StockBadge } from './stock-badge';

interface ProductRowProps {
  productId: string;
  onPress: (productId: string) => void;
}

export function ProductRow({ productId, onPress }: ProductRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useFormat();
  const product = useProduct(productId);
  if (!product) return null;
  return (
    <ListRow
      leading={<ItemThumbnail item={product} size={52} />}
      title={product.name}
      chevron={false}
      onPress={() => onPress(productId)}
    >
      <View className="mt-0.5 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        {product.sellable ? (
          <Text tabular weight="semibold" tone="primary">
            {product.openPrice && !product.price
              ? t('catalog.till.openPrice')
              : money(product.price)}
          </Text>
        ) : (
          <Text variant="small" tone="faint">
            {t(product.isIngredient ? 'catalog.ingredient' : 'catalog.notForSale')}
          </Text>
        )}
        {product.trackStock ? (
          <StockBadge product={product} />
        ) : (
          <Badge label={t(`catalog.kinds.${productKind(product)}.name`)} />
        )}
      </View>
    </ListRow>
  );
}
