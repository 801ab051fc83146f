import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card, confirm, IconButton, Sheet, Text } from '@/components/ui';
import { clearCart, useBill, useOpenCart } from '@/stores/cart';
import { CartLines } from './cart-lines';
import { CartTotals } from './cart-totals';
import { DiscountDialog } from './discount-dialog';
import { HoldDialog } from './hold-dialog';
import { QuantityDialog } from './quantity-dialog';

export type CartEdit = 'discount' | 'hold' | { itemId: string };

interface CartViewProps {
  /** Beside the grid, and not a sheet over it. */
  isPanel: boolean;
  editing: CartEdit | undefined;
  onEdit: (edit: CartEdit | undefined) => void;
  onPay: () => void;
  onClose: () => void;
}

export function CartView({
  isPanel,
  editing,
  onEdit,
  onPay,
  onClose,
}: CartViewProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const cart = useOpenCart();
  const bill = useBill(cart);
  const title = cart.name || t('till.cart.title');
  const stopEditing = (): void => onEdit(undefined);
  const typedLine =
    typeof editing === 'object' && bill.lines.find(({ item }) => item.id === editing.itemId);

  async function clear(): Promise<void> {
    const question = {
      title: t('till.cart.clearTitle'),
      confirmLabel: t('till.cart.clearConfirm'),
    };
    if (!(await confirm({ ...question, icon: 'trash-outline', tone: 'bad' }))) return;
    clearCart();
    onClose();
  }

  const clearButton = bill.lines.length > 0 && (
    <IconButton icon="trash-outline" label={t('till.cart.clear')} onPress={clear} />
  );
  const content = (
    <>
      <CartLines bill={bill} onTypeQuantity={(itemId) => onEdit({ itemId })} />
      {typedLine && <QuantityDialog line={typedLine} onClose={stopEditing} />}
      {editing === 'discount' && (
        <DiscountDialog discount={cart.discount} subtotal={bill.subtotal} onClose={stopEditing} />
      )}
      {editing === 'hold' && (
        <HoldDialog
          name={cart.name}
          onHeld={() => {
            stopEditing();
            onClose();
          }}
          onClose={stopEditing}
        />
      )}
    </>
  );
  const summary = (
    <CartTotals
      bill={bill}
      discount={cart.discount}
      onDiscount={() => onEdit('discount')}
      onHold={() => onEdit('hold')}
      onPay={onPay}
    />
  );

  if (!isPanel) {
    return (
      <Sheet
        visible
        scroll={false}
        title={title}
        action={clearButton}
        footer={summary}
        onClose={onClose}
      >
        {/* At full height from the start, or a growing line would move the steppers under a thumb. */}
        <View className="shrink" style={{ height }}>
          {content}
        </View>
      </Sheet>
    );
  }
  return (
    <Card flush className="flex-1">
      <View className="min-h-14 flex-row items-center border-b border-line/70 pl-4 pr-2">
        <Text headingLevel={2} variant="heading" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {clearButton}
      </View>
      <View className="flex-1">{content}</View>
      <View className="border-t border-line/70 p-4">{summary}</View>
    </Card>
  );
}
