import type { ShelfItem } from '@cashier/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View, VirtualizedList } from 'react-native';
import { ItemTile, tileHeight } from './item-tile';

const TILE_WIDTH = 170;

interface ItemGridProps {
  items: readonly ShelfItem[];
  width: number;
  /** The grid returns to its top when this changes. */
  selection: string;
}

/**
 * Rows have a set height and are never measured: behind another screen a browser measures them as
 * nothing, and thousands would seem to fit. Keys are positions, so a search reuses the tiles.
 */
export function ItemGrid({ items, width, selection }: ItemGridProps): ReactElement {
  const list = useRef<VirtualizedList<ShelfItem[]>>(null);
  const screen = useWindowDimensions();
  const height = tileHeight(screen.fontScale);
  const columns = Math.max(2, Math.floor(width / TILE_WIDTH));
  const isScrolled = useRef(false);
  // In a browser, scrolling lays the page out at once, even to where it already is.
  useEffect(() => {
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selection]);

  return (
    <VirtualizedList<ShelfItem[]>
      ref={list}
      data={items}
      getItemCount={() => Math.ceil(items.length / columns)}
      getItem={(_, row) => items.slice(row * columns, (row + 1) * columns)}
      getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
      keyExtractor={(_, row) => String(row)}
      renderItem={({ item: row }) => (
        <View className="flex-row px-2.5" style={{ height }}>
          {row.map((item, column) => (
            <View key={column} style={{ width: `${100 / columns}%` }}>
              <ItemTile item={item} />
            </View>
          ))}
        </View>
      )}
      initialNumToRender={Math.floor(screen.height / height)}
      windowSize={3}
      onScroll={({ nativeEvent }) => {
        isScrolled.current = nativeEvent.contentOffset.y > 0;
      }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
