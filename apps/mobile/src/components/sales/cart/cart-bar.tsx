import type { ReactElement } from 'react';
import { Box, Icon, Pressable, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useShortages } from '@/hooks/sales/use-shortages';
import { useIsCramped } from '@/hooks/ui/use-is-cramped';
import { useOpenBill, useOpenCart } from '@/stores/cart';
import { PayButton } from './pay-button';

/** A longer total needs smaller type to stay clear of the arrow. */
function variantFor({ length }: string, isCramped: boolean): 'heading' | 'small' | 'caption' {
  if (length > 14) return 'caption';
  return isCramped && length > 10 ? 'small' : 'heading';
}

/** The cart in one line under the grid. It keeps its height when empty, so no tile moves. */
export function CartBar({
  onOpen,
  onPay,
}: {
  onOpen: () => void;
  onPay: () => void;
}): ReactElement {
  const t = useQuickTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const name = useOpenCart((cart) => cart.name);
  const bill = useOpenBill();
  const isShort = useShortages(bill.sold).length > 0;
  const total = format.money(bill.total);
  const count = t('sales.items', { count: bill.itemCount });
  const notes = [
    count,
    bill.discount > 0 && t('sales.cart.discounted'),
    isShort && t('sales.cart.short'),
    name,
  ]
    .filter(Boolean)
    .join(' · ');
  const summary = bill.lines.length > 0 ? notes : t('sales.cart.empty');

  return (
    <Box className="flex-row gap-2">
      <Pressable
        aria-label={t('sales.cart.open', { summary, total })}
        onPress={onOpen}
        className="min-h-14 flex-1 flex-row items-center gap-2.5 rounded bg-primary-tint px-3 py-1 active:opacity-70"
      >
        {(isShort || !isCramped) && (
          <Icon
            name={isShort ? 'warning' : 'cart'}
            size={22}
            color={isShort ? 'warn-ink' : 'primary-ink'}
          />
        )}
        <Box className="flex-1">
          <Text variant="caption" tone="second" numberOfLines={1}>
            {summary}
          </Text>
          <Text
            tabular
            testID="cart-total"
            variant={variantFor(total, isCramped)}
            maxFontSizeMultiplier={1.2}
            weight="bold"
          >
            {bill.isTooLarge ? t('sales.cart.tooLarge') : total}
          </Text>
        </Box>
        <Icon name="chevron-up" size={18} color="primary-ink" />
      </Pressable>
      <PayButton bill={bill} onPay={onPay} className="min-w-24" />
    </Box>
  );
}
