import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createStore } from 'zustand';
import { Screen } from '@/components/layout';
import { showFailure } from '@/components/sales/cart/cart-actions';
import { CartBar } from '@/components/sales/cart/cart-bar';
import type { CartEdit } from '@/components/sales/cart/cart-dialog';
import { CartView } from '@/components/sales/cart/cart-view';
import { HeldCartsButton, HeldCartsSheet } from '@/components/sales/cart/held-carts';
import { Scanners } from '@/components/sales/cashier/scanners';
import { ShelfView } from '@/components/sales/cashier/shelf-view';
import { TillSearch } from '@/components/sales/cashier/till-search';
import { useScanning } from '@/components/sales/cashier/use-scanning';
import { IconButton } from '@/components/ui';
import { useIsWide } from '@/hooks/ui/use-is-wide';
import type { TabProps } from '@/navigation/types';
import { dropCartIfSold } from '@/stores/cart';

const PANEL_WIDTH = 376;

export function CashierScreen({ navigation }: TabProps<'Cashier'>): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isWide = useIsWide();
  const scanning = useScanning();
  const [search] = useState(() => createStore<string>(() => ''));
  const [open, setOpen] = useState<'cart' | 'held' | 'camera'>();
  const [editing, setEditing] = useState<CartEdit>();
  const isCartOpen = open === 'cart' && !isWide;

  useEffect(() => void dropCartIfSold().catch(showFailure), []);

  const close = (): void => setOpen(undefined);

  function pay(): void {
    close();
    search.setState('');
    navigation.navigate('Payment');
  }

  function openCamera(): void {
    scanning.dismiss();
    setOpen('camera');
  }

  const cart = (
    <CartView isPanel={isWide} editing={editing} onEdit={setEditing} onPay={pay} onClose={close} />
  );

  return (
    <Screen
      width="full"
      title={t('common.tabs.Cashier')}
      actions={
        <>
          <HeldCartsButton onPress={() => setOpen('held')} />
          <IconButton
            variant="onGradient"
            icon="receipt-outline"
            label={t('sales.history.title')}
            onPress={() => navigation.navigate('Transactions')}
          />
        </>
      }
      search={<TillSearch search={search} onCode={scanning.scan} onOpenCamera={openCamera} />}
      footer={!isWide && <CartBar onOpen={() => setOpen('cart')} onPay={pay} />}
    >
      <View className="flex-1 flex-row">
        <ShelfView search={search} width={isWide ? width - PANEL_WIDTH : width} />
        {isWide && (
          <View className="pb-3 pr-4 pt-4" style={{ width: PANEL_WIDTH }}>
            {cart}
          </View>
        )}
      </View>
      {isCartOpen && cart}
      {open === 'held' && <HeldCartsSheet onClose={close} />}
      <Scanners
        scanning={scanning}
        isCameraOpen={open === 'camera'}
        isCovered={isCartOpen || open === 'held' || open === 'camera' || editing !== undefined}
        onCloseCamera={close}
      />
    </Screen>
  );
}
