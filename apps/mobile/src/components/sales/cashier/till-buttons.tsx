import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { DrawerButton } from '@/components/shifts/drawer-button';
import { IconButton } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import { useHeldCarts } from '@/stores/cart';
import { useOpenShift } from '@/stores/shifts';
import { HeldCartsButton } from '../cart/held-carts';

/** The title, all three buttons and the sync badge, at the usual text size. */
const WIDTH_FOR_ALL = 360;

/** In the till's header. Transactions is under More too, so it is the one that gives way. */
export function TillButtons({ onOpenHeld }: { onOpenHeld: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasShift = Boolean(useOpenShift());
  const hasHeld = useHeldCarts().length > 0;
  const isFull = hasShift && hasHeld && width / fontScale < WIDTH_FOR_ALL;
  return (
    <>
      <DrawerButton />
      <HeldCartsButton onPress={onOpenHeld} />
      {!isFull && (
        <IconButton
          variant="onGradient"
          icon="receipt-outline"
          label={t('sales.history.title')}
          onPress={() => navigation.navigate('Transactions')}
        />
      )}
    </>
  );
}
