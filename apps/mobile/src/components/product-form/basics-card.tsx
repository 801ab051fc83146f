import type { Product } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategoryDialog } from '@/components/catalog/category-dialog';
import { PhotoField } from '@/components/catalog/photo-field';
import { ChoiceField, TextField } from '@/components/form';
import { Button, Card, Chip, ChipRow } from '@/components/ui';
import { inCategoryOrder } from '@/services/catalog/categories';
import { useCategories } from '@/stores/records';
import { useDraftForm } from './draft';

const COMMON_UNITS = ['piece', 'kg', 'litre', 'portion'] as const;

export function BasicsCard({ saved }: { saved: Product | undefined }): ReactElement {
  const { t } = useTranslation();
  const { control } = useDraftForm();
  return (
    <Card icon="cube-outline" title={t('catalog.form.basics')}>
      <PhotoField saved={saved} />
      <TextField control={control} name="name" label={t('catalog.form.name')} />
      <UnitField isFixed={saved?.hasMoves ?? false} />
      <CategoryField />
    </Card>
  );
}

function UnitField({ isFixed }: { isFixed: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useDraftForm();
  const unit = useWatch({ control, name: 'unit' });
  return (
    <View className="gap-1">
      <TextField
        control={control}
        name="unit"
        autoCapitalize="none"
        disabled={isFixed}
        label={t('catalog.form.unit')}
        hint={t(isFixed ? 'problems.unit_fixed' : 'catalog.form.unitHint')}
      />
      {!isFixed && (
        <ChipRow wrap>
          {COMMON_UNITS.map((key) => t(`catalog.units.${key}`)).map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === unit}
              onPress={() => setValue('unit', name, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

function CategoryField(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useDraftForm();
  const [isAdding, setAdding] = useState(false);
  const categories = inCategoryOrder(useCategories());
  return (
    <View>
      <ChoiceField
        control={control}
        name="categoryId"
        label={t('catalog.form.category')}
        options={[
          { value: null, label: t('catalog.form.noCategory') },
          ...categories.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <Button
        variant="plain"
        size="small"
        icon="add"
        label={t('catalog.categories.add')}
        onPress={() => setAdding(true)}
        className="-mb-2 -ml-3 self-start"
      />
      {isAdding && (
        <CategoryDialog
          onSaved={(id) => setValue('categoryId', id, { shouldDirty: true })}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}
