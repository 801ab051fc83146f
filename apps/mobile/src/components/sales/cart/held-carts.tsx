import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirm, CountButton, IconButton, ListRow, Sheet, Text, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import {
  discardHeldCart,
  resumeCart,
  useBill,
  useHasCartInHand,
  useHeldCarts,
  type HeldCart,
} from '@/stores/cart';
import { warnIfUnsaved } from './cart-actions';

/** In the header while any cart is held. */
export function HeldCartsButton({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const count = useHeldCarts().length;
  if (count === 0) return null;
  return (
    <CountButton
      icon="pause"
      count={count}
      label={t('sales.held.open', { count })}
      onPress={onPress}
    />
  );
}

function HeldRow({ cart, onResume }: { cart: HeldCart; onResume: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const bill = useBill(cart);
  const name = cart.name || t('sales.held.unnamed');

  async function discard(): Promise<void> {
    const question = {
      title: t('sales.held.discardTitle', { name }),
      confirmLabel: t('common.delete'),
    };
    if (await confirm({ ...question, icon: 'trash-outline', tone: 'bad' }))
      discardHeldCart(cart.saleId);
  }

  return (
    <View className="flex-row items-center rounded border border-line pr-1">
      <View className="flex-1 overflow-hidden rounded">
        <ListRow title={name} value={format.money(bill.total)} onPress={onResume}>
          <Text variant="small" tone="faint">
            {`${t('sales.items', { count: bill.itemCount })} · ${format.dateTime(cart.heldAt, 'short')}`}
          </Text>
        </ListRow>
      </View>
      <IconButton
        icon="trash-outline"
        label={t('sales.held.discard', { name })}
        onPress={discard}
      />
    </View>
  );
}

interface HeldCartsSheetProps {
  onResumed: () => void;
  onClose: () => void;
}

export function HeldCartsSheet({ onResumed, onClose }: HeldCartsSheetProps): ReactElement {
  const { t } = useTranslation();
  const held = useHeldCarts();
  const hasCartInHand = useHasCartInHand();

  function resume({ saleId }: HeldCart): void {
    resumeCart(saleId);
    onResumed();
    if (hasCartInHand) toast(t('sales.held.swapped'), 'primary');
    warnIfUnsaved();
  }

  return (
    <Sheet visible title={t('sales.held.title')} onClose={onClose}>
      <Text variant="small" tone="second">
        {t(held.length > 0 ? 'sales.held.hint' : 'sales.held.none')}
      </Text>
      {held.map((cart) => (
        <HeldRow key={cart.saleId} cart={cart} onResume={() => resume(cart)} />
      ))}
    </Sheet>
  );
}
