import { indexByName, searchIndex } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button, Divider, EmptyState, SearchField, Sheet } from '@/components/ui';
import { useProductListings, type ProductListing } from '@/stores/records';
import { ProductRow } from './product-row';

interface ProductPickerProps {
  title: string;
  /** What to do when nothing can be chosen. */
  emptyMessage: string;
  offers: (product: ProductListing) => boolean;
  ingredientsFirst?: boolean;
  /** Opens with the keyboard up, for picking one product after another. */
  startsTyping?: boolean;
  onPick: (productId: string) => void;
  /** Offers to add a product, by the name that was searched for. */
  onCreate?: (name: string) => void;
  onClose: () => void;
}

export function ProductPicker({
  title,
  emptyMessage,
  offers,
  ingredientsFirst,
  startsTyping,
  onPick,
  onCreate,
  onClose,
}: ProductPickerProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const index = indexByName(useProductListings());
  const found = searchIndex(index, typed).filter((item) => !item.archived && offers(item));
  const listed = ingredientsFirst
    ? [...found].sort((a, b) => Number(b.isIngredient) - Number(a.isIngredient))
    : found;

  function pick(productId: string): void {
    onClose();
    onPick(productId);
  }

  return (
    <Sheet
      visible
      scroll={false}
      title={title}
      onClose={onClose}
      footer={
        onCreate && (
          <Button
            variant="tinted"
            icon="add"
            label={t('catalog.new')}
            onPress={() => onCreate(typed.trim())}
          />
        )
      }
    >
      <View className="h-[520px] shrink">
        <View className="px-4 pb-2">
          <SearchField
            placeholder={t('catalog.search')}
            value={typed}
            onChange={setTyped}
            autoFocus={startsTyping}
            onSubmit={() => typed && listed[0] && pick(listed[0].id)}
          />
        </View>
        <FlatList
          tabIndex={0}
          data={listed}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ProductRow productId={item.id} onPress={pick} />}
          ItemSeparatorComponent={Divider}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <View className="px-4">
              <EmptyState
                compact
                icon="search-outline"
                title={t('catalog.noMatch.title')}
                message={typed ? t('catalog.noMatch.message') : emptyMessage}
              />
            </View>
          }
        />
      </View>
    </Sheet>
  );
}
