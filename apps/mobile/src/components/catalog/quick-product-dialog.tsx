import { DEFAULT_UNIT, NO_MONEY, productFields } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyField, TextField, useSubmit, useZodForm } from '@/components/form';
import { Banner, Dialog } from '@/components/ui';
import { newId, submit as send } from '@/stores/outbox';
import { TwinWarning } from './twin-warning';

const quickForm = productFields.pick({ name: true, unit: true, price: true });

interface QuickProductDialogProps {
  name?: string;
  barcode?: string;
  onSaved: (productId: string) => void;
  onClose: () => void;
}

/** The least that a tracked product needs, for adding one in the middle of something else. */
export function QuickProductDialog({
  name = '',
  barcode,
  onSaved,
  onClose,
}: QuickProductDialogProps): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const form = useZodForm(quickForm, { name, unit: DEFAULT_UNIT, price: NO_MONEY });
  const { control } = form;
  const typedName = useWatch({ control, name: 'name' });
  const { submit, busy, error } = useSubmit(form, async (values) => {
    const sellable = values.price > 0;
    await send('product.save', { id, ...values, barcode, sellable, isIngredient: !sellable });
    onClose();
    onSaved(id);
  });
  return (
    <Dialog
      visible
      icon="cube-outline"
      title={t('catalog.new')}
      message={barcode}
      action={{ label: t('catalog.add'), busy, onPress: submit }}
      onClose={onClose}
    >
      <TextField autoFocus={!name} control={control} name="name" label={t('catalog.form.name')} />
      <TwinWarning id={id} field="name" typed={typedName} />
      <View className="flex-row gap-3">
        <MoneyField
          emptyIsZero
          autoFocus={Boolean(name)}
          control={control}
          name="price"
          label={t('catalog.form.price')}
          hint={t('catalog.quickPriceHint')}
          onSubmitEditing={submit}
          className="flex-[2]"
        />
        <TextField
          selectTextOnFocus
          control={control}
          name="unit"
          autoCapitalize="none"
          label={t('catalog.form.unit')}
          className="flex-1"
        />
      </View>
      {error && <Banner tone="bad" message={error} />}
    </Dialog>
  );
}
