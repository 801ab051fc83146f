import { LIMITS, marginOf, previewOf, type Money } from '@cashier/core';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyField, QuantityField } from '@/components/form';
import { Button, Card, IconButton, SideBySide, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useBusiness } from '@/stores/session';
import { useDraftCosts, useDraftForm } from './draft';

export function TiersCard({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const business = useBusiness();
  const { control } = useDraftForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'tiers' });
  const [tiers, unit] = useWatch({ control, name: ['tiers', 'unit'] });
  const { costing } = useDraftCosts(id);
  const cost = previewOf(() => costing?.unitCost(id));
  const belowCost = (price: number | null | undefined): string | undefined =>
    cost !== undefined &&
    typeof price === 'number' &&
    marginOf(price as Money, cost, business).profit < 0
      ? t('catalog.tiers.belowCost', { cost: money(cost) })
      : undefined;

  return (
    <Card
      icon="albums-outline"
      title={t('catalog.tiers.title')}
      subtitle={t('catalog.tiers.subtitle')}
    >
      {fields.map((field, index) => (
        <View key={field.id} className="gap-1">
          <View className="flex-row items-center justify-between">
            <Text variant="small" weight="semibold">
              {t('catalog.tiers.numbered', { number: index + 1 })}
            </Text>
            <IconButton
              icon="trash-outline"
              label={t('catalog.tiers.remove', { number: index + 1 })}
              onPress={() => remove(index)}
              className="-my-2 -mr-2"
            />
          </View>
          <SideBySide>
            <QuantityField
              control={control}
              name={`tiers.${index}.minQty`}
              unit={unit}
              label={t('catalog.tiers.minQty')}
            />
            <MoneyField
              control={control}
              name={`tiers.${index}.unitPrice`}
              label={t('catalog.tiers.unitPrice')}
              hint={belowCost(tiers[index]?.unitPrice)}
            />
          </SideBySide>
        </View>
      ))}
      <Button
        variant="tinted"
        icon="add"
        label={t('catalog.tiers.add')}
        disabled={fields.length >= LIMITS.tiers}
        onPress={() => append({ minQty: null, unitPrice: null })}
      />
    </Card>
  );
}
