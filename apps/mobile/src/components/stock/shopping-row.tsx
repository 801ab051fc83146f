import type { Quantity, ShoppingLine } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';

interface ShoppingRowProps {
  line: ShoppingLine;
  onChange: (count: number) => void;
}

export function ShoppingRow({ line, onChange }: ShoppingRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { product, usedInWeek, unit, count } = line;
  const { name } = product;
  const facts = [
    t('stock.shopping.left', { qty: format.quantity(product.stockQty, product.unit) }),
    usedInWeek > 0 && t('stock.shopping.used', { qty: format.quantity(usedInWeek) }),
  ];
  return (
    <Card flush testID="shopping-row" className="flex-row items-center gap-1 py-3 pl-4 pr-2">
      <View className="flex-1">
        <Text weight="medium" tone={count > 0 ? 'main' : 'faint'}>
          {name}
        </Text>
        <Text variant="caption" weight="regular" tone="faint">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <IconButton
        round
        variant="tinted"
        icon="remove"
        label={t('stock.shopping.less', { name })}
        disabled={count === 0}
        onPress={() => onChange(count - 1)}
      />
      <View className="min-w-12 max-w-20 items-center">
        <Text tabular weight="semibold" tone={count > 0 ? 'main' : 'faint'}>
          {format.quantity(count as Quantity)}
        </Text>
        <Text variant="caption" weight="regular" tone="faint" numberOfLines={1}>
          {unit.name}
        </Text>
      </View>
      <IconButton
        round
        variant="tinted"
        icon="add"
        label={t('stock.shopping.more', { name })}
        onPress={() => onChange(count + 1)}
      />
    </Card>
  );
}
