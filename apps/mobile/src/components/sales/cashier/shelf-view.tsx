import { searchShelf } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import { useCan } from '@/stores/session';
import { useShelf } from '@/stores/shelf';
import { ItemGrid } from './item-grid';
import { SectionChips } from './section-chips';

interface ShelfViewProps {
  search: string;
  onClearSearch: () => void;
  width: number;
}

export function ShelfView({ search, onClearSearch, width }: ShelfViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editsCatalog = useCan('editCatalog');
  const shelf = useShelf();
  const [chosen, choose] = useState<string>();
  // A search looks through everything, so that a forgotten chip hides nothing.
  const section = search.trim() === '' && chosen && shelf.sections.has(chosen) ? chosen : undefined;
  const items = searchShelf(shelf, search, section);

  if (shelf.forSale.length === 0) {
    const add = { label: t('till.addProduct'), onPress: () => navigation.navigate('ProductForm') };
    return (
      <ScrollView>
        <EmptyState
          icon="storefront-outline"
          title={t('till.noProducts.title')}
          message={t(editsCatalog ? 'till.noProducts.owner' : 'till.noProducts.staff')}
          action={editsCatalog ? add : undefined}
        />
      </ScrollView>
    );
  }
  return (
    <View className="flex-1">
      <SectionChips
        sections={shelf.sections}
        chosen={section}
        onChoose={(next) => {
          choose(next);
          onClearSearch();
        }}
      />
      {items.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('till.noMatch.title')}
          message={t('till.noMatch.message')}
        />
      )}
      <ItemGrid items={items} width={width} selection={`${section} ${search}`} />
    </View>
  );
}
