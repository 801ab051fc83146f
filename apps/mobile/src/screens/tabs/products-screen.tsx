import { indexByName, searchIndex } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTiles } from '@/components/catalog/action-tiles';
import { passesFilter, ProductFilters } from '@/components/catalog/product-filters';
import { LowStockList, ProductList } from '@/components/catalog/product-list';
import { Screen } from '@/components/layout';
import { EmptyState, IconButton, SearchField } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import type { TabProps } from '@/navigation/types';
import { useProductListings } from '@/stores/records';
import { useCan } from '@/stores/session';

export function ProductsScreen({ navigation, route }: TabProps<'Products'>): ReactElement {
  const { t } = useTranslation();
  const isOwner = useCan('editCatalog');
  const mayEdit = useMayWrite('editCatalog');
  const products = useProductListings();
  const index = indexByName(products);
  const filter = route.params?.filter ?? 'all';
  const [search, setSearch] = useState({ typed: '', filter });
  // Home's count must lead to all of its items, whatever was last searched for.
  if (search.filter !== filter) setSearch({ typed: filter === 'low' ? '' : search.typed, filter });
  const found = searchIndex(index, search.typed).filter((item) => passesFilter(item, filter));
  const add = { label: t('catalog.add'), onPress: () => navigation.navigate('ProductForm') };
  const Rows = filter === 'low' ? LowStockList : ProductList;

  const links = (
    <ActionTiles
      tiles={[
        {
          label: t('stock.title'),
          icon: 'layers-outline',
          tone: 'good',
          onPress: () => navigation.navigate('Stock'),
        },
        {
          label: t('catalog.bundles.title'),
          icon: 'gift-outline',
          tone: 'accent',
          onPress: () => navigation.navigate('Bundles'),
        },
        isOwner && {
          label: t('catalog.categories.title'),
          icon: 'pricetags-outline',
          tone: 'warn',
          onPress: () => navigation.navigate('Categories'),
        },
      ]}
    />
  );
  const empty =
    products.length === 0 ? (
      <EmptyState
        icon="cube-outline"
        title={t('catalog.empty.title')}
        message={t(isOwner ? 'catalog.empty.message' : 'catalog.empty.askOwner')}
        action={mayEdit ? { ...add, label: t('catalog.empty.add'), icon: 'add' } : undefined}
      />
    ) : filter === 'low' && !search.typed ? (
      <EmptyState tone="good" icon="checkmark-circle-outline" title={t('stock.noneLow')} />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('catalog.noMatch.title')}
        message={t('catalog.noMatch.message')}
      />
    );

  return (
    <Screen
      title={t('common.tabs.Products')}
      subtitle={t('catalog.count', { count: products.filter(({ archived }) => !archived).length })}
      actions={
        mayEdit && (
          <>
            <IconButton
              variant="onGradient"
              icon="document-text-outline"
              label={t('imports.title')}
              onPress={() => navigation.navigate('ImportProducts')}
            />
            <IconButton variant="onGradient" icon="add" {...add} />
          </>
        )
      }
      search={
        <SearchField
          placeholder={t('catalog.search')}
          value={search.typed}
          onChange={(typed) => setSearch({ typed, filter })}
        />
      }
    >
      {products.length > 0 && (
        <ProductFilters
          products={products}
          value={filter}
          onChange={(chosen) => navigation.setParams({ filter: chosen })}
        />
      )}
      <Rows products={found} header={filter === 'all' && !search.typed && links} empty={empty} />
    </Screen>
  );
}
