import type { Product } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategoryDialog } from '@/components/catalog/category-dialog';
import { PhotoField } from '@/components/catalog/photo-field';
import { TwinWarning } from '@/components/catalog/twin-warning';
import { ChoiceField, TextField } from '@/components/form';
import { Button, Card } from '@/components/ui';
import { inCategoryOrder } from '@/services/catalog/categories';
import { useCategories } from '@/stores/records';
import { useDraftForm } from './draft';
import { UnitField } from './unit-field';

interface BasicsCardProps {
  id: string;
  saved: Product | undefined;
}

export function BasicsCard({ id, saved }: BasicsCardProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useDraftForm();
  const name = useWatch({ control, name: 'name' });
  return (
    <Card icon="cube-outline" title={t('catalog.form.basics')}>
      <PhotoField saved={saved} />
      <TextField control={control} name="name" label={t('catalog.form.name')} />
      <TwinWarning id={id} field="name" typed={name} />
      <UnitField saved={saved} />
      <CategoryField />
    </Card>
  );
}

function CategoryField(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useDraftForm();
  const [isAdding, setAdding] = useState(false);
  const categories = inCategoryOrder(useCategories());
  const chosen = useWatch({ control, name: 'categoryId' });
  // One that has been deleted counts as none.
  const none = categories.some(({ id }) => id === chosen) ? null : chosen;
  return (
    <View>
      <ChoiceField
        control={control}
        name="categoryId"
        label={t('catalog.form.category')}
        options={[
          { value: none, label: t('catalog.form.noCategory') },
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
