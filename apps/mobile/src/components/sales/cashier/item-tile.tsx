import type { ShelfItem } from '@cashier/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ItemThumbnail } from '@/components/catalog/item-thumbnail';
import { Pressable, Text } from '@/components/ui';
import { useTheme } from '@/hooks/ui/use-theme';
import { InCart } from './in-cart';
import { useItemFacts } from './item-facts';

// Longer than this, a price needs smaller type to stay whole in half a phone's width.
const LONG_PRICE = 13;

const HEIGHTS = { picture: 72, spacing: 36, text: 64 };
/** Any larger, and a word would not fit a tile. The list goes on growing. */
const LARGEST_FONT_SCALE = 1.5;

/** With room for a name of two lines and a price, at the user's text size. */
export function tileHeight(fontScale: number): number {
  const text = HEIGHTS.text * Math.min(fontScale, LARGEST_FONT_SCALE);
  return HEIGHTS.picture + HEIGHTS.spacing + Math.ceil(text);
}

/** A price grows with the user's text only as far as it stays in its tile. */
const mostScaleOf = ({ length }: string): number =>
  Math.max(1, Math.min(LARGEST_FONT_SCALE, (LONG_PRICE - 1) / length));

/** A long name takes room from the picture, since its end is often what tells two items apart. */
function roomFor({ length }: string): { picture: number; lines: 2 | 3 | 4 } {
  if (length <= 26) return { picture: HEIGHTS.picture, lines: 2 };
  return length <= 40 ? { picture: 52, lines: 3 } : { picture: 48, lines: 4 };
}

export function ItemTile({ item }: { item: ShelfItem }): ReactElement {
  const { cardShadow } = useTheme();
  const { name, price, status, statusTone, inCart, button } = useItemFacts(item);
  const { picture, lines } = roomFor(name);
  return (
    <Pressable
      {...button}
      className={clsx(
        'm-1.5 grow rounded-md border-2 bg-card p-1 active:border-primary active:bg-primary-tint web:[contain:size_layout]',
        inCart ? 'border-primary' : 'border-card',
      )}
      style={{ boxShadow: cardShadow }}
    >
      <ItemThumbnail wide item={item} size={picture} />
      <Text
        variant={lines === 4 ? 'caption' : 'small'}
        weight="medium"
        numberOfLines={lines}
        maxFontSizeMultiplier={LARGEST_FONT_SCALE}
        className="mx-1.5 mb-0.5 mt-1.5"
      >
        {name}
      </Text>
      <Text
        tabular
        variant={price.length > LONG_PRICE ? 'caption' : 'body'}
        weight="bold"
        tone="good"
        maxFontSizeMultiplier={mostScaleOf(price)}
        className="mx-1.5 mb-1 mt-auto"
      >
        {price}
      </Text>
      {status ? (
        <Text
          tabular
          variant="caption"
          weight="semibold"
          tone={statusTone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          className="absolute right-2 top-2 max-w-[64%] overflow-hidden rounded-full bg-card px-2 py-0.5"
        >
          {status}
        </Text>
      ) : null}
      {inCart !== undefined && <InCart qty={inCart} className="absolute left-2 top-2" />}
    </Pressable>
  );
}
