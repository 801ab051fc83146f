import type { ShelfItem } from '@cashier/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { ItemTile } from './item-tile';

const TILE_WIDTH = 170;

interface ItemGridProps {
  items: readonly ShelfItem[];
  width: number;
  /** The grid returns to its top when this changes. */
  selection: string;
}

const renderTile = ({ item }: { item: ShelfItem }): ReactElement => <ItemTile item={item} />;

export function ItemGrid({ items, width, selection }: ItemGridProps): ReactElement {
  const list = useRef<FlashListRef<ShelfItem>>(null);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [selection]);
  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={renderTile}
      numColumns={Math.max(2, Math.floor(width / TILE_WIDTH))}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="none"
      contentContainerStyle={{ paddingHorizontal: 10, paddingBottom: 6 }}
    />
  );
}
