import { marginOf, previewOf, type Bundle, type Costing } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { ProductLookup } from '@/hooks/catalog/use-product-lookup';
import { useBusiness } from '@/stores/session';
import { ItemThumbnail } from './item-thumbnail';

interface BundleRowProps {
  bundle: Bundle;
  productOf: ProductLookup;
  /** Undefined for a role that sees no costs. */
  costing: Costing | undefined;
  onPress?: () => void;
}

export function BundleRow({ bundle, productOf, costing, onPress }: BundleRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const business = useBusiness();
  const cost = previewOf(() => costing?.bundleCost(bundle.items));
  const margin = cost === undefined ? undefined : marginOf(bundle.price, cost, business);
  const contents = bundle.items.map(
    ({ productId, qty }) =>
      `${format.quantity(qty)}\u00a0×\u00a0${productOf(productId)?.name ?? ''}`,
  );
  return (
    <Card flush>
      <ListRow
        leading={<ItemThumbnail item={bundle} size={52} />}
        title={bundle.name}
        subtitle={contents.join(', ')}
        chevron={false}
        onPress={onPress}
      >
        <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text tabular weight="semibold" tone="primary">
            {format.money(bundle.price)}
          </Text>
          {margin && margin.percent !== null && (
            <Badge
              tone={margin.profit > 0 ? 'good' : 'bad'}
              label={t('catalog.bundles.margin', { percent: format.percent(margin.percent) })}
            />
          )}
        </View>
        {cost !== undefined && (
          <Text tabular variant="caption" tone="second">
            {t('catalog.bundles.costOf', { cost: format.money(cost) })}
          </Text>
        )}
      </ListRow>
    </Card>
  );
}
