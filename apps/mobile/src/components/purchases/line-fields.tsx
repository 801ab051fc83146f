import { averageOf, previewOf, type Average, type TypingUnit } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { focusField, MoneyField, QuantityField } from '@/components/form';
import { Button, Card, IconButton, SideBySide, Text } from '@/components/ui';
import { useCostText } from '@/hooks/catalog/use-cost-text';
import { useFormat } from '@/hooks/language/use-format';
import { deliveryLine, pricedUnit, totalOfLine } from '@/services/stock/delivery-lines';
import { useProduct } from '@/stores/records';
import { CostRise } from './cost-rise';
import { usePurchaseForm } from './form';

interface LineFieldsProps {
  index: number;
  productId: string;
  /** What one costs with its share of the freight and the discount, and what one cost before. */
  landed: Average | undefined;
  usual: Average | undefined;
  isNew: boolean;
  onRemove: (index: number) => void;
  onDone: (index: number) => void;
}

export function LineFields({
  index,
  productId,
  landed,
  usual,
  ...on
}: LineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const costText = useCostText();
  const { control, setValue } = usePurchaseForm();
  const path = `lines.${index}` as const;
  const typed = useWatch({ control, name: path });
  const product = useProduct(productId);
  const { name = t('problems.unknown_product'), unit = '', packs } = product ?? {};
  const typedIn = (typed?.typedIn ?? null) as TypingUnit | null;
  const isEach = typed?.costIs === 'unitCost';
  const line = deliveryLine.safeParse(typed).data;
  const total = line && previewOf(() => totalOfLine(line));
  const each = t('purchases.each', { unit: pricedUnit(typedIn, unit).name });
  const [shown, other] = isEach ? [each, t('purchases.inAll')] : [t('purchases.inAll'), each];

  return (
    <Card testID="purchase-line" className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text weight="semibold" className="flex-1">
          {name}
        </Text>
        <IconButton
          icon="trash-outline"
          label={t('catalog.lines.remove', { name })}
          onPress={() => on.onRemove(index)}
          className="-my-3 -mr-3"
        />
      </View>
      <SideBySide room={128}>
        <QuantityField
          hideLabel
          comesWhole
          autoFocus={on.isNew}
          control={control}
          name={`${path}.qty`}
          label={t('catalog.lines.qty', { name })}
          placeholder={t('purchases.qty')}
          {...{ unit, packs, typedIn }}
          onTypedIn={(chosen) => setValue(`${path}.typedIn`, chosen)}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => focusField(control, `${path}.cost`)}
        />
        <MoneyField
          hideLabel
          control={control}
          name={`${path}.cost`}
          label={t(isEach ? 'purchases.costOf' : 'purchases.totalOf', { name })}
          placeholder={shown}
          enterKeyHint="next"
          onSubmitEditing={() => on.onDone(index)}
        />
      </SideBySide>
      <View className="-my-2 flex-row items-center gap-2">
        <Text variant="small" weight="semibold" tone="second" className="flex-1">
          {line &&
            total !== undefined &&
            (isEach ? format.money(total) : costText.perUnit(averageOf(total, line.qty), unit))}
        </Text>
        <Button
          variant="plain"
          size="small"
          icon="swap-vertical"
          label={shown}
          aria-label={t('purchases.switchCost', { name, shown, other })}
          onPress={() => setValue(`${path}.costIs`, isEach ? 'totalCost' : 'unitCost')}
          className="-mr-3"
        />
      </View>
      {product && <CostRise {...{ product, path, landed, usual }} />}
    </Card>
  );
}
