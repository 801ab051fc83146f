import type { Category } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryDialog } from '@/components/catalog/category-dialog';
import { Screen } from '@/components/layout';
import { Button, Card, EmptyState, Icon, List, ListRow } from '@/components/ui';
import { inCategoryOrder } from '@/services/catalog/categories';
import { useCategories, useProductListings } from '@/stores/records';
import { useReadOnly } from '@/stores/session';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useReadOnly();
  const products = useProductListings().filter(({ archived }) => !archived);
  const [editing, setEditing] = useState<{ category?: Category }>();
  return (
    <Screen
      title={t('catalog.categories.title')}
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
        items={inCategoryOrder(useCategories())}
        keyOf={({ id }) => id}
        renderItem={(category) => (
          <Card flush>
            <ListRow
              icon="pricetag-outline"
              tone="warn"
              title={category.name}
              subtitle={t('catalog.count', {
                count: products.filter(({ categoryId }) => categoryId === category.id).length,
              })}
              trailing={!isReadOnly && <Icon name="create-outline" color="ink-faint" />}
              onPress={isReadOnly ? undefined : () => setEditing({ category })}
            />
          </Card>
        )}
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
