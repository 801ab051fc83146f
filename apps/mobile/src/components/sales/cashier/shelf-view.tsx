import { prepareCodes, searchShelf, vocabularyOf } from '@cashier/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Box, EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import { useCan } from '@/stores/session';
import { useShelf } from '@/stores/shelf';
import { ItemGrid } from './item-grid';
import { SectionChips } from './section-chips';
import type { Search } from './till-search';

/** Codes and words are indexed once the till has been drawn, and before they are first needed. */
const INDEX_AFTER_MS = 100;

export function ShelfView({ search, width }: { search: Search; width: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editsCatalog = useCan('editCatalog');
  const shelf = useShelf();
  const typed = useStore(search);
  const [chosen, choose] = useState<string>();
  // A search looks through everything, so that a forgotten chip hides nothing.
  const section = typed.trim() === '' && chosen && shelf.sections.has(chosen) ? chosen : undefined;
  const items = searchShelf(shelf, typed, section);
  useEffect(() => {
    const timers = [
      setTimeout(() => prepareCodes(shelf), INDEX_AFTER_MS),
      setTimeout(() => vocabularyOf(shelf.forSale), 2 * INDEX_AFTER_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [shelf]);

  if (shelf.forSale.length === 0) {
    const add = { label: t('sales.addProduct'), onPress: () => navigation.navigate('ProductForm') };
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <EmptyState
          icon="storefront-outline"
          title={t('sales.noProducts.title')}
          message={t(editsCatalog ? 'sales.noProducts.owner' : 'sales.noProducts.staff')}
          action={editsCatalog ? add : undefined}
        />
      </ScrollView>
    );
  }
  return (
    <Box className="flex-1">
      <SectionChips
        sections={shelf.sections}
        chosen={section}
        onChoose={(next) => {
          choose(next);
          search.setState('');
        }}
      />
      {items.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('sales.noMatch.title')}
          message={t('sales.noMatch.message')}
        />
      )}
      <ItemGrid items={items} width={width} selection={`${section} ${typed}`} />
    </Box>
  );
}
