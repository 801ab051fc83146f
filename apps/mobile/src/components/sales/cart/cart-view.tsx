import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Box, Card, confirm, IconButton, Sheet, Text } from '@/components/ui';
import { clearCart, useHasCartInHand, useOpenCart } from '@/stores/cart';
import { CartDialog, type CartEdit } from './cart-dialog';
import { CartLines } from './cart-lines';
import { CartTotals } from './cart-totals';

interface CartViewProps {
  /** Beside the grid, and not a sheet over it. */
  isPanel: boolean;
  editing: CartEdit | undefined;
  onEdit: (edit: CartEdit | undefined) => void;
  onPay: () => void;
  onClose: () => void;
}

/** The lines and the totals follow the cart themselves, so a tap does not draw their frame again. */
export function CartView({
  isPanel,
  editing,
  onEdit,
  onPay,
  onClose,
}: CartViewProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const hasLines = useHasCartInHand();
  const title = useOpenCart(({ name }) => name) || t('sales.cart.title');

  async function clear(): Promise<void> {
    const question = {
      title: t('sales.cart.clearTitle'),
      confirmLabel: t('sales.cart.clearConfirm'),
    };
    if (!(await confirm({ ...question, icon: 'trash-outline', tone: 'bad' }))) return;
    clearCart();
    onClose();
  }

  const clearButton = hasLines && (
    <IconButton icon="trash-outline" label={t('sales.cart.clear')} onPress={clear} />
  );
  const content = (
    <>
      <CartLines onEdit={onEdit} />
      {editing && (
        <CartDialog
          edit={editing}
          onHeld={() => {
            onEdit(undefined);
            onClose();
          }}
          onClose={() => onEdit(undefined)}
        />
      )}
    </>
  );
  const summary = (
    <CartTotals onDiscount={() => onEdit('discount')} onHold={() => onEdit('hold')} onPay={onPay} />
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
        <Box className="shrink" style={{ height }}>
          {content}
        </Box>
      </Sheet>
    );
  }
  return (
    <Card flush className="flex-1">
      <Box className="min-h-14 flex-row items-center border-b border-line/70 pl-4 pr-2">
        <Text headingLevel={2} variant="heading" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {clearButton}
      </Box>
      <Box className="flex-1">{content}</Box>
      <Box className="border-t border-line/70 p-4">{summary}</Box>
    </Card>
  );
}
