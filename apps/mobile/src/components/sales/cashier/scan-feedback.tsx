import type { Scanned, ShelfItem } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ItemThumbnail } from '@/components/catalog/item-thumbnail';
import { Banner, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useQuantityInCart } from '@/stores/cart';
import { useCan } from '@/stores/session';
import { nameWithPack } from './item-facts';
import type { ScanTrouble } from './ring-up';

interface ScanFeedbackProps {
  result: ScanTrouble;
  onChoose: (match: Scanned) => void;
  onAddProduct: (barcode: string) => void;
}

export function Added({ item }: { item: ShelfItem }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const qty = format.quantity(useQuantityInCart(item));
  return (
    <View aria-live="polite">
      <Banner tone="good" title={nameWithPack(item)} message={t('sales.inCart', { qty })} />
    </View>
  );
}

export function ScanFeedback({ result, onChoose, onAddProduct }: ScanFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const editsCatalog = useCan('editCatalog');

  switch (result.kind) {
    case 'notForSale':
      return <Banner tone="bad" title={result.item.name} message={t('sales.scan.notForSale')} />;
    case 'unknown': {
      const add = { label: t('sales.addProduct'), onPress: () => onAddProduct(result.code) };
      return (
        <Banner
          tone="bad"
          title={t('sales.scan.unknown', { code: result.code })}
          message={editsCatalog ? undefined : t('sales.scan.askOwner')}
          action={editsCatalog ? add : undefined}
        />
      );
    }
    case 'several':
      return (
        <View className="gap-1">
          <Text weight="semibold">{t('sales.scan.several')}</Text>
          <ScrollView keyboardShouldPersistTaps="handled" className="-mx-4 max-h-56">
            {result.matches.map((match, index) => (
              <ListRow
                key={index}
                leading={<ItemThumbnail item={match.item} size={40} />}
                title={nameWithPack(match.item)}
                value={format.money(match.item.price)}
                onPress={() => onChoose(match)}
              />
            ))}
          </ScrollView>
        </View>
      );
  }
}
