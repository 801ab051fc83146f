import { stockLevel, type ShelfItem } from '@cashier/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ItemThumbnail } from '@/components/catalog/item-thumbnail';
import { Pressable, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useRowTranslation } from '@/hooks/language/use-language';
import { useTheme } from '@/hooks/ui/use-theme';
import { useQuantityInCart } from '@/stores/cart';
import { useProduct } from '@/stores/records';
import { stepItem } from '../cart/cart-actions';

// Longer than this, a price needs smaller type to stay whole in half a phone's width.
const LONG_PRICE = 13;

const HEIGHTS = { picture: 72, spacing: 36, text: 64 };
const LARGEST_FONT_SCALE = 2;

/** With room for a name of two lines and a price, at the user's text size. */
export function tileHeight(fontScale: number): number {
  const text = HEIGHTS.text * Math.min(fontScale, LARGEST_FONT_SCALE);
  return HEIGHTS.picture + HEIGHTS.spacing + Math.ceil(text);
}

/** It follows its own stock and its own line of the cart, so a tap redraws no other tile. */
export function ItemTile({ item }: { item: ShelfItem }): ReactElement {
  const format = useFormat();
  const t = useRowTranslation();
  const { cardShadow } = useTheme();
  const inCart = useQuantityInCart(item.id);
  const product = useProduct(item.id);
  const price = format.money(item.price);

  const level = product?.trackStock ? stockLevel(product) : undefined;
  const isOut = level === 'out' || level === 'below_zero';
  const stock = product && level && format.quantity(product.stockQty, item.unit);
  const corner = item.isBundle ? t('sales.bundle') : isOut ? t('sales.outOfStock') : stock;
  const tone = item.isBundle ? 'accent' : isOut ? 'bad' : level === 'low' ? 'warn' : 'second';
  const spoken = [
    item.name,
    price,
    corner,
    inCart > 0 && t('sales.inCart', { qty: format.quantity(inCart) }),
  ];

  return (
    <Pressable
      testID="tile"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => stepItem(item.id)}
      className={clsx(
        'm-1.5 grow rounded-md border-2 bg-card p-1 active:border-primary active:bg-primary-tint web:[contain:size_layout]',
        inCart > 0 ? 'border-primary' : 'border-card',
      )}
      style={{ boxShadow: cardShadow }}
    >
      <ItemThumbnail wide item={item} size={HEIGHTS.picture} />
      <Text variant="small" weight="medium" numberOfLines={2} className="mx-1.5 mb-0.5 mt-1.5">
        {item.name}
      </Text>
      <Text
        tabular
        variant={price.length > LONG_PRICE ? 'caption' : 'body'}
        weight="bold"
        tone="good"
        className="mx-1.5 mb-1 mt-auto"
      >
        {price}
      </Text>
      {corner ? (
        <Text
          tabular
          variant="caption"
          weight="semibold"
          tone={tone}
          numberOfLines={1}
          className="absolute right-2 top-2 max-w-[64%] overflow-hidden rounded-full bg-card px-2 py-0.5"
        >
          {corner}
        </Text>
      ) : null}
      {inCart > 0 && (
        <Text
          tabular
          variant="small"
          weight="bold"
          tone="onFill"
          className="absolute left-2 top-2 min-w-7 rounded-full native:overflow-hidden bg-primary-ink px-2 py-1 text-center"
        >
          {format.quantity(inCart)}
        </Text>
      )}
    </Pressable>
  );
}
