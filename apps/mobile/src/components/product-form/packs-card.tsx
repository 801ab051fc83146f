import {
  LIMITS,
  marginOf,
  previewOf,
  usageOfProduct,
  type Money,
  type Quantity,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyField, QuantityField, TextField } from '@/components/form';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  Divider,
  IconButton,
  SideBySide,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useBusiness } from '@/stores/session';
import { BarcodeField } from './barcode-field';
import { useDraftCosts, useDraftForm, type ProductDraft } from './draft';

const COMMON_PACKS = ['carton', 'box', 'string', 'strip'] as const;

export function newPack(name = ''): ProductDraft['packs'][number] {
  return { name, unitSize: null, price: null, barcode: null };
}

interface PackFieldsProps {
  id: string;
  index: number;
  onRemove: () => void;
}

function PackFields({ id, index, onRemove }: PackFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const business = useBusiness();
  const { control, setValue } = useDraftForm();
  const [packs, unit, sellable] = useWatch({ control, name: ['packs', 'unit', 'sellable'] });
  const { costing } = useDraftCosts(id);
  const { name, unitSize, price } = packs[index] ?? newPack();
  const size = unitSize as Quantity | null;

  function priceHint(): string {
    const cost = size && previewOf(() => costing?.lineCost(usageOfProduct(id, size)).total);
    if (!price || !cost) return t('catalog.packs.priceHint');
    const { profit, percent } = marginOf(price as Money, cost, business);
    return t(profit < 0 ? 'catalog.tiers.belowCost' : 'catalog.margin.detail', {
      cost: format.money(cost),
      percent: format.percent(percent ?? 0),
    });
  }

  return (
    <View className="gap-3">
      <Divider />
      <View className="flex-row items-center justify-between">
        <Text weight="semibold" className="flex-1">
          {name && size
            ? `1 ${name} = ${format.quantity(size, unit)}`
            : t('catalog.packs.numbered', { number: index + 1 })}
        </Text>
        <IconButton
          icon="trash-outline"
          label={t('catalog.packs.remove', { number: index + 1 })}
          onPress={onRemove}
          className="-my-2 -mr-2"
        />
      </View>
      <SideBySide>
        <TextField
          control={control}
          name={`packs.${index}.name`}
          autoCapitalize="none"
          label={t('catalog.packs.name')}
        />
        <QuantityField
          control={control}
          name={`packs.${index}.unitSize`}
          unit={unit}
          label={t('catalog.packs.size')}
        />
      </SideBySide>
      {!name && (
        <ChipRow wrap>
          {COMMON_PACKS.map((key) => t(`catalog.packs.names.${key}`)).map((common) => (
            <Chip
              key={common}
              label={common}
              onPress={() => setValue(`packs.${index}.name`, common, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
      {sellable && (
        <MoneyField
          control={control}
          name={`packs.${index}.price`}
          label={t('catalog.packs.price')}
          hint={priceHint()}
        />
      )}
      <BarcodeField id={id} name={`packs.${index}.barcode`} label={t('catalog.packs.barcode')} />
    </View>
  );
}

export function PacksCard({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { control } = useDraftForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'packs' });
  return (
    <Card icon="cube-outline" title={t('catalog.packs.title')} subtitle={t('catalog.packs.help')}>
      {fields.map((field, index) => (
        <PackFields key={field.id} id={id} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        variant="tinted"
        icon="add"
        label={t('catalog.packs.add')}
        disabled={fields.length >= LIMITS.packs}
        onPress={() => append(newPack())}
      />
    </Card>
  );
}
