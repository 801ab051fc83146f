import type { Category } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategoryDialog } from '@/components/catalog/category-dialog';
import { Screen } from '@/components/layout';
import { Button, Card, confirm, EmptyState, IconButton, List, ListRow } from '@/components/ui';
import { useAction } from '@/hooks/ui/use-action';
import { inCategoryOrder, swapWithNext } from '@/services/catalog/categories';
import { submit } from '@/stores/outbox';
import { useCategories, useProductListings } from '@/stores/records';
import { useReadOnly } from '@/stores/session';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useReadOnly();
  const { run } = useAction();
  const categories = inCategoryOrder(useCategories());
  const products = useProductListings().filter(({ archived }) => !archived);
  const [editing, setEditing] = useState<{ category?: Category }>();
  const sizeOf = ({ id }: Category): number =>
    products.filter(({ categoryId }) => categoryId === id).length;

  async function swap(index: number): Promise<void> {
    for (const moved of swapWithNext(categories, index)) await submit('category.save', moved);
  }

  async function remove(category: Category): Promise<void> {
    const { id, name } = category;
    const isSure = await confirm({
      tone: 'bad',
      title: t('catalog.archive.ask', { name }),
      message: sizeOf(category) > 0 ? t('catalog.categories.keepsProducts') : undefined,
      confirmLabel: t('common.delete'),
    });
    if (isSure) await submit('category.save', { id, name, archived: true });
  }

  function row(category: Category, index: number): ReactElement {
    const { name } = category;
    return (
      <Card flush className="flex-row items-center pr-1">
        <View className="flex-1">
          <ListRow
            title={name}
            subtitle={t('catalog.count', { count: sizeOf(category) })}
            chevron={false}
            onPress={isReadOnly ? undefined : () => setEditing({ category })}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('catalog.categories.up', { name })}
          disabled={isReadOnly || index === 0}
          onPress={() => run(() => swap(index - 1))}
        />
        <IconButton
          icon="arrow-down"
          label={t('catalog.categories.down', { name })}
          disabled={isReadOnly || index === categories.length - 1}
          onPress={() => run(() => swap(index))}
        />
        <IconButton
          icon="trash-outline"
          label={t('catalog.categories.remove', { name })}
          disabled={isReadOnly}
          onPress={() => run(() => remove(category))}
        />
      </Card>
    );
  }

  return (
    <Screen
      title={t('catalog.categories.title')}
      subtitle={categories.length > 0 ? t('catalog.categories.advice') : undefined}
      footer={
        <Button
          icon="add"
          label={t('catalog.categories.add')}
          disabled={isReadOnly}
          onPress={() => setEditing({})}
        />
      }
    >
      <List
        items={categories}
        keyOf={({ id }) => id}
        renderItem={row}
        empty={
          <EmptyState
            icon="pricetags-outline"
            title={t('catalog.categories.empty.title')}
            message={t('catalog.categories.empty.message')}
          />
        }
      />
      {editing && (
        <CategoryDialog category={editing.category} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
