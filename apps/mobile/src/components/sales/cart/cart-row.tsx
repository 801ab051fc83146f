import { keyOfLine, type BillLine } from '@cashier/core';
import { memo, type ReactElement } from 'react';
import { ItemThumbnail } from '@/components/catalog/item-thumbnail';
import { Badge, Box, Icon, IconButton, Pressable, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { nameWithPack } from '../cashier/item-facts';
import { addOrder } from './cart-actions';
import type { CartEdit } from './cart-dialog';

interface CartRowProps extends BillLine {
  hasPicture: boolean;
  onEdit: (edit: CartEdit) => void;
}

/** The line comes as separate values, so that a row whose values are the same is not drawn again. */
export const CartRow = memo(function CartRow(line: CartRowProps): ReactElement {
  const t = useQuickTranslation();
  const format = useFormat();
  const { item, qty, nextTier, cartLine } = line;
  const name = nameWithPack(item);
  const unitPrice = format.money(line.priceOfOne);
  const details = [...line.addOns.map((addOn) => addOn.name), cartLine.note].filter(Boolean);
  const isByHand = cartLine.price !== undefined && !item.openPrice && cartLine.price !== item.price;

  return (
    <Box
      testID="cart-line"
      className="flex-row gap-3 border-b border-line/70 px-4 py-2.5 web:[contain:content]"
    >
      {line.hasPicture && <ItemThumbnail item={item} size={44} />}
      <Box className="flex-1 gap-0.5">
        <Pressable
          aria-label={[t('sales.line.change', { name }), ...details].join(', ')}
          onPress={() => line.onEdit({ lineKey: keyOfLine(line), part: 'details' })}
          className="-mb-1 -mt-2.5 min-h-11 flex-row items-center gap-4 py-2 active:opacity-70"
        >
          <Box className="flex-1">
            <Text variant="small" weight="semibold">
              {name}
            </Text>
            {details.length > 0 && (
              <Text variant="caption" weight="regular" tone="second">
                {details.join(' · ')}
              </Text>
            )}
          </Box>
          <Icon name="create-outline" size={18} color="ink-faint" />
        </Pressable>
        <Box className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Box>
            <Text tabular weight="bold">
              {format.money(line.amount)}
            </Text>
            <Text tabular variant="caption" weight="regular" tone="faint">
              {item.unit ? `${unitPrice} / ${item.unit}` : unitPrice}
            </Text>
          </Box>
          <Box className="ml-auto flex-row items-center gap-1">
            <IconButton
              round
              variant={qty > 1 ? 'tinted' : 'dangerTinted'}
              icon={qty > 1 ? 'remove' : 'trash-outline'}
              label={t(qty > 1 ? 'sales.cart.less' : 'sales.cart.remove', { name })}
              onPress={() => addOrder(cartLine, -1)}
            />
            <Pressable
              aria-label={t('sales.cart.typeQuantity', { name, qty: format.quantity(qty) })}
              onPress={() => line.onEdit({ lineKey: keyOfLine(line), part: 'quantity' })}
              className="min-h-11 min-w-11 justify-center rounded border border-line px-2 active:opacity-70"
            >
              <Text tabular weight="bold" className="text-center">
                {format.quantity(qty)}
              </Text>
            </Pressable>
            <IconButton
              round
              variant="tinted"
              icon="add"
              label={t('sales.cart.more', { name })}
              onPress={() => addOrder(cartLine, 1)}
            />
          </Box>
        </Box>
        {(line.tierApplied || nextTier || isByHand) && (
          <Box className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {isByHand && (
              <Badge
                tone="warn"
                label={t('sales.line.usualPrice', { price: format.money(item.price) })}
              />
            )}
            {line.tierApplied && (
              <Badge tone="good" icon="pricetags" label={t('sales.wholesale')} />
            )}
            {nextTier && (
              <Text variant="caption" tone="primary" className="shrink">
                {t('sales.cart.nextTier', {
                  qty: format.quantity(nextTier.minQty, item.unit),
                  price: format.money(nextTier.unitPrice),
                })}
              </Text>
            )}
          </Box>
        )}
      </Box>
    </Box>
  );
});
