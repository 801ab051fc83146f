import {
  costingUnit,
  NO_QUANTITY,
  previewOf,
  sharePercent,
  type BundleItem,
  type Costing,
  type Money,
  type Quantity,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuantityField } from '@/components/form';
import { Badge, Beside, Divider, IconButton, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useProduct } from '@/stores/records';

interface DraftLine {
  productId: string;
  qty: number | null;
}

/** A recipe's or a bundle's lines as typed so far; one with no quantity yet adds nothing. */
export function typedItems(lines: readonly DraftLine[]): BundleItem[] {
  return lines.map(({ productId, qty }) => ({ productId, qty: (qty ?? NO_QUANTITY) as Quantity }));
}

interface ComponentLinesProps {
  /** The field array's rows, which change a render before the values in `items` do. */
  rows: readonly { id: string; productId: string }[];
  items: readonly BundleItem[];
  costing: Costing | undefined;
  /** What each line's share is a share of. */
  total: Money | undefined;
  onRemove: (index: number) => void;
}

/** Edits the `items` of the form around it. */
export function ComponentLines({ rows, items, ...shared }: ComponentLinesProps): ReactElement {
  return (
    <>
      {rows.map(({ id, productId }, index) => {
        const qty = items.find((item) => item.productId === productId)?.qty ?? NO_QUANTITY;
        return <ComponentLine key={id} item={{ productId, qty }} index={index} {...shared} />;
      })}
    </>
  );
}

function ComponentLine({
  item,
  index,
  costing,
  total,
  onRemove,
}: Omit<ComponentLinesProps, 'rows' | 'items'> & {
  item: BundleItem;
  index: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = useFormContext<{ items: DraftLine[] }>();
  const { name = '', unit = '', archived } = useProduct(item.productId) ?? {};
  const { name: per, unitSize } = costingUnit(unit);
  const unitCost = previewOf(() => costing?.bundleCost([{ ...item, qty: unitSize }]));
  const cost = previewOf(() => costing?.bundleCost([item]));
  const share = cost === undefined || total === undefined ? null : sharePercent(cost, total);
  const costAndShare = (
    <View className="min-w-24 items-end py-1">
      {cost !== undefined && (
        <Text tabular weight="semibold">
          {format.money(cost)}
        </Text>
      )}
      {share !== null && (
        <Text tabular variant="caption" tone="faint">
          {t('catalog.lines.share', { percent: format.percent(share) })}
        </Text>
      )}
    </View>
  );

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text weight="medium">{name}</Text>
          {unitCost !== undefined && (
            <Text tabular variant="small" tone={unitCost === 0 ? 'warn' : 'faint'}>
              {unitCost === 0
                ? t('catalog.lines.noCost')
                : t('catalog.perUnit', { amount: format.money(unitCost), unit: per })}
            </Text>
          )}
        </View>
        {archived && <Badge label={t('catalog.filters.archived')} />}
        <IconButton
          icon="trash-outline"
          label={t('catalog.lines.remove', { name })}
          onPress={() => onRemove(index)}
          className="-mr-2"
        />
      </View>
      <Beside room={128} end={costAndShare}>
        <QuantityField
          hideLabel
          control={control}
          name={`items.${index}.qty`}
          label={t('catalog.lines.qty', { name })}
          unit={unit}
        />
      </Beside>
      <View className="pt-1">
        <Divider />
      </View>
    </View>
  );
}
