import { LIMITS, NO_MONEY } from '@cashier/core';
import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProductPicker } from '@/components/catalog/product-picker';
import { focusField, MoneyField, TextField } from '@/components/form';
import { Button, Divider, IconButton, SegmentedControl, SideBySide, Text } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import { CHOICE_RULES, optionOf, ruleOf } from '@/services/catalog/choice-edits';
import { newId } from '@/stores/outbox';
import { records, useProduct } from '@/stores/records';
import { useDraftForm } from './draft';

interface OptionFieldsProps {
  productId: string;
  path: `choices.${number}.options.${number}`;
  number: number;
  onRemove: (() => void) | undefined;
  onNext: () => void;
}

function OptionFields({ productId, path, number, ...on }: OptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control } = useDraftForm();
  const saved = useProduct(productId);
  // What is also sold by itself keeps the name and price that it has at the till.
  const disabled = saved?.sellable;
  return (
    <View>
      <View className="flex-row items-start gap-2">
        <SideBySide room={108} className="flex-1">
          <TextField
            hideLabel
            control={control}
            name={`${path}.name`}
            disabled={disabled}
            label={t('catalog.choices.option', { number })}
            placeholder={t('catalog.choices.option', { number })}
          />
          <MoneyField
            hideLabel
            emptyIsZero
            control={control}
            name={`${path}.price`}
            disabled={disabled}
            label={t('catalog.choices.optionPrice', { number })}
            enterKeyHint="next"
            onSubmitEditing={on.onNext}
          />
        </SideBySide>
        <IconButton
          icon="close"
          label={t('catalog.choices.removeOption', { number })}
          disabled={!on.onRemove}
          onPress={() => on.onRemove?.()}
          className="-ml-2 -mr-3"
        />
      </View>
      {saved && (
        <Button
          variant="plain"
          size="small"
          label={t('catalog.choices.costOf', { name: saved.name })}
          onPress={() => navigation.dispatch(StackActions.push('ProductForm', { productId }))}
          className="-mb-2 -ml-3 -mt-1 self-start"
        />
      )}
    </View>
  );
}

interface ChoiceFieldsProps {
  id: string;
  index: number;
  onRemove: () => void;
}

export function ChoiceFields({ id, index, onRemove }: ChoiceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useDraftForm();
  const path = `choices.${index}` as const;
  const { fields, append, remove } = useFieldArray({ control, name: `${path}.options` });
  const [min, max] = useWatch({ control, name: [`${path}.min`, `${path}.max`] });
  const [isPicking, setPicking] = useState(false);
  const isFull = fields.length >= LIMITS.componentLines;

  const addOption = (): void => append({ productId: newId(), name: '', price: NO_MONEY });
  function goOnFrom(position: number): void {
    if (position + 1 < fields.length) focusField(control, `${path}.options.${position + 1}.name`);
    else if (!isFull) addOption();
  }

  function setRule(rule: keyof typeof CHOICE_RULES | undefined): void {
    if (!rule) return;
    setValue(`${path}.min`, CHOICE_RULES[rule].min, { shouldDirty: true });
    setValue(`${path}.max`, CHOICE_RULES[rule].max, { shouldDirty: true });
  }

  return (
    <View className="gap-3">
      <Divider />
      <View className="flex-row items-start">
        <TextField
          control={control}
          name={`${path}.name`}
          label={t('catalog.choices.name')}
          placeholder={t('catalog.choices.namePlaceholder')}
          className="flex-1"
        />
        <IconButton
          icon="trash-outline"
          label={t('catalog.choices.remove', { number: index + 1 })}
          onPress={onRemove}
          className="-mr-3 mt-7"
        />
      </View>
      <SegmentedControl
        label={t('catalog.choices.rule')}
        value={ruleOf({ min, max })}
        onChange={setRule}
        options={(['one', 'optional', 'any'] as const).map((value) => ({
          value,
          label: t(`catalog.choices.rules.${value}`),
        }))}
      />
      <Text variant="small" weight="medium" tone="second">
        {t('catalog.choices.options')}
      </Text>
      {fields.map((field, position) => (
        <OptionFields
          key={field.id}
          productId={field.productId}
          path={`${path}.options.${position}`}
          number={position + 1}
          onRemove={fields.length > 1 ? () => remove(position) : undefined}
          onNext={() => goOnFrom(position)}
        />
      ))}
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          size="small"
          label={t('catalog.choices.addOption')}
          disabled={isFull}
          onPress={addOption}
          className="flex-1"
        />
        <Button
          variant="outline"
          size="small"
          label={t('catalog.choices.pick')}
          disabled={isFull}
          onPress={() => setPicking(true)}
          className="flex-1"
        />
      </View>
      {isPicking && (
        <ProductPicker
          title={t('catalog.choices.pick')}
          emptyMessage={t('catalog.bundles.noProducts')}
          offers={(other) => other.id !== id && !fields.some((each) => each.productId === other.id)}
          onPick={(picked) =>
            append(optionOf(picked, records.products.get), { shouldFocus: false })
          }
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
