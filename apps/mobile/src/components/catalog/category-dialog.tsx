import { nameField, searchKey, type Category } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField, useSubmit, useZodForm, WORDED } from '@/components/form';
import { Banner, Dialog } from '@/components/ui';
import { inCategoryOrder } from '@/services/catalog/categories';
import { newId, submit as send } from '@/stores/outbox';
import { useCategories } from '@/stores/records';

const categoryForm = z.object({ name: nameField });

interface CategoryDialogProps {
  /** The one to rename; without it, a new one is added. */
  category?: Category;
  onSaved?: (categoryId: string) => void;
  onClose: () => void;
}

export function CategoryDialog({ category, onSaved, onClose }: CategoryDialogProps): ReactElement {
  const { t } = useTranslation();
  const others = inCategoryOrder(useCategories()).filter(({ id }) => id !== category?.id);
  const form = useZodForm(categoryForm, { name: category?.name ?? '' });
  const { submit, busy, error } = useSubmit(form, async ({ name }) => {
    if (others.some((other) => searchKey(other.name) === searchKey(name))) {
      return form.setError('name', { type: WORDED, message: t('catalog.categories.taken') });
    }
    const id = category?.id ?? newId();
    const last = Math.max(0, ...others.map(({ sortOrder }) => sortOrder));
    await send('category.save', category ? { id, name } : { id, name, sortOrder: last + 1 });
    onSaved?.(id);
    onClose();
  });
  return (
    <Dialog
      visible
      icon="pricetags-outline"
      title={t(category ? 'catalog.categories.rename' : 'catalog.categories.add')}
      action={{ label: t('common.save'), busy, onPress: submit }}
      onClose={onClose}
    >
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={t('catalog.categories.name')}
        onSubmitEditing={submit}
      />
      {error && <Banner tone="bad" message={error} />}
    </Dialog>
  );
}
