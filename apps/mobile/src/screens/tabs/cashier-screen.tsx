import type { LocalDate } from '@cashier/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createStore } from 'zustand';
import { Screen } from '@/components/layout';
import { SwitchButton } from '@/components/pins/switch-button';
import { showFailure } from '@/components/sales/cart/cart-actions';
import { CartBar } from '@/components/sales/cart/cart-bar';
import type { CartEdit } from '@/components/sales/cart/cart-dialog';
import { CartView } from '@/components/sales/cart/cart-view';
import { HeldCartsSheet } from '@/components/sales/cart/held-carts';
import { RepricingDialog } from '@/components/sales/cart/repricing-dialog';
import { dropQuestions } from '@/components/sales/cashier/ring-up';
import { Scanners } from '@/components/sales/cashier/scanners';
import { ShelfView } from '@/components/sales/cashier/shelf-view';
import { TillButtons } from '@/components/sales/cashier/till-buttons';
import { TillSearch } from '@/components/sales/cashier/till-search';
import { OpenShiftDialog } from '@/components/shifts/open-shift-dialog';
import { Box, dismissToast } from '@/components/ui';
import { usePhoto } from '@/hooks/media/use-photo';
import { useBillApproval } from '@/hooks/pins/use-bill-approval';
import { useIsWide } from '@/hooks/ui/use-is-wide';
import type { TabProps } from '@/navigation/types';
import { currentBill, dropCartIfSold, isRepriced } from '@/stores/cart';
import { today, useBusiness, useCan } from '@/stores/session';
import { openShift } from '@/stores/shifts';

const PANEL_WIDTH = 376;

export function CashierScreen({ navigation }: TabProps<'Cashier'>): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isWide = useIsWide();
  const [search] = useState(() => createStore<string>(() => ''));
  const [open, setOpen] = useState<'cart' | 'held' | 'camera'>();
  const [editing, setEditing] = useState<CartEdit>();
  const [repricedAt, setRepricedAt] = useState<'resuming' | 'paying'>();
  const [needsShift, setNeedsShift] = useState(false);
  const [skippedShiftOn, setSkippedShiftOn] = useState<LocalDate>();
  const maySkipShift = useCan('manageShifts');
  const business = useBusiness();
  const approveBill = useBillApproval();
  const isCartOpen = open === 'cart' && !isWide;

  useEffect(() => void dropCartIfSold().catch(showFailure), []);
  // Fetched now, so that a receipt has the logo offline.
  usePhoto(business);

  const close = (): void => setOpen(undefined);

  function openPayment(): void {
    setNeedsShift(false);
    close();
    dismissToast();
    search.setState('');
    navigation.navigate('Payment');
  }

  function payInShift(): void {
    const hasSkipped = maySkipShift && skippedShiftOn === today();
    if (business.useShifts && !openShift() && !hasSkipped) return setNeedsShift(true);
    openPayment();
  }

  function skipShift(): void {
    setSkippedShiftOn(today());
    openPayment();
  }

  function pay(): void {
    if (isRepriced()) return setRepricedAt('paying');
    const asking = approveBill(currentBill());
    if (asking) void asking.then((mayPay) => mayPay && payInShift());
    else payInShift();
  }

  function openCamera(): void {
    dropQuestions();
    setOpen('camera');
  }

  const cart = (
    <CartView isPanel={isWide} editing={editing} onEdit={setEditing} onPay={pay} onClose={close} />
  );

  return (
    <Screen
      width="full"
      title={t('common.tabs.Cashier')}
      actions={<TillButtons onOpenHeld={() => setOpen('held')} />}
      search={
        <Box className="flex-row items-center gap-2">
          <Box className="flex-1">
            <TillSearch search={search} onOpenCamera={openCamera} />
          </Box>
          <SwitchButton />
        </Box>
      }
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
      {open === 'held' && (
        <HeldCartsSheet
          onResumed={() => {
            close();
            if (isRepriced()) setRepricedAt('resuming');
          }}
          onClose={close}
        />
      )}
      {repricedAt && (
        <RepricingDialog
          onAnswered={() => {
            setRepricedAt(undefined);
            if (repricedAt === 'paying') pay();
          }}
          onClose={() => setRepricedAt(undefined)}
        />
      )}
      {needsShift && (
        <OpenShiftDialog
          onOpened={openPayment}
          onSkip={maySkipShift ? skipShift : undefined}
          onClose={() => setNeedsShift(false)}
        />
      )}
      <Scanners isCameraOpen={open === 'camera'} onCloseCamera={close} />
    </Screen>
  );
}
