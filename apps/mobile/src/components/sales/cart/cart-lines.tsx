import type { Bill } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/ui';
import { CartRow } from './cart-row';
import { ShortageWarning } from './shortage-warning';

interface CartLinesProps {
  bill: Bill;
  onTypeQuantity: (itemId: string) => void;
}

/** The newest line is at the top, where it is in view however long the cart is. */
export function CartLines({ bill, onTypeQuantity }: CartLinesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FlatList
      data={[...bill.lines].reverse()}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: line }) => <CartRow {...line} onTypeQuantity={onTypeQuantity} />}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      ListFooterComponent={<ShortageWarning lines={bill.lines} className="mx-4 my-3" />}
      ListEmptyComponent={
        <EmptyState
          icon="cart-outline"
          title={t('till.cart.empty')}
          message={t('till.cart.emptyHint')}
        />
      }
    />
  );
}
