import type { ShelfItem } from '@cashier/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Box, Pressable, Text } from '@/components/ui';
import { InCart } from './in-cart';
import { useItemFacts } from './item-facts';

const LONG_NAME = 48;

/** With room for a name of two lines, at the user's text size. */
export const rowHeight = (fontScale: number): number => 14 + Math.ceil(40 * Math.min(fontScale, 2));

/** An item in the dense list. */
export function ItemRow({ item }: { item: ShelfItem }): ReactElement {
  const { name, price, status, statusTone, inCart, button } = useItemFacts(item);
  const isLong = name.length > LONG_NAME;
  return (
    <Pressable
      {...button}
      className={clsx(
        'mx-1.5 my-0.5 grow flex-row items-center gap-2.5 rounded border px-3 active:bg-primary-tint web:[contain:size_layout]',
        inCart ? 'border-primary bg-primary-tint' : 'border-line/70 bg-card',
      )}
    >
      <Text
        variant={isLong ? 'caption' : 'small'}
        weight="medium"
        numberOfLines={isLong ? 3 : 2}
        className="flex-1"
      >
        {name}
      </Text>
      {inCart !== undefined && <InCart qty={inCart} />}
      <Box className="items-end">
        <Text tabular variant="small" weight="bold" tone={inCart ? 'main' : 'good'}>
          {price}
        </Text>
        {status ? (
          <Text
            tabular
            variant="caption"
            tone={inCart ? 'second' : statusTone}
            numberOfLines={1}
            className="max-w-28"
          >
            {status}
          </Text>
        ) : null}
      </Box>
    </Pressable>
  );
}
