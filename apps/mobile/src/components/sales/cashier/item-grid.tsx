import type { ShelfItem } from '@cashier/core';
import { createContext, use, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View, VirtualizedList } from 'react-native';
import { ItemTile, tileHeight } from './item-tile';

const TILE_WIDTH = 170;
/** The least that the header and the tab bar take of the screen's height. */
const BARS_HEIGHT = 216;

// Items reach the tiles past the list, so that a search draws no row again.
const FirstItems = createContext<readonly ShelfItem[]>([]);
/** For the rows that start below the screen's edge. They follow a search a moment later. */
const LaterItems = createContext<readonly ShelfItem[]>([]);

function TileAt({ index, isFirst }: { index: number; isFirst: boolean }): ReactElement | null {
  const item = use(isFirst ? FirstItems : LaterItems)[index];
  return item ? <ItemTile item={item} /> : null;
}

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
  const list = useRef<VirtualizedList<number>>(null);
  const screen = useWindowDimensions();
  const height = tileHeight(screen.fontScale);
  const columns = Math.max(2, Math.floor(width / TILE_WIDTH));
  const firstRows = Math.max(1, Math.ceil((screen.height - BARS_HEIGHT) / height));
  const laterItems = useDeferredValue(items);
  const isScrolled = useRef(false);
  // In a browser, scrolling lays the page out at once, even to where it already is.
  useEffect(() => {
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selection]);

  const tileCount = Math.max(laterItems.length, Math.min(items.length, firstRows * columns));
  const rowCount = Math.ceil(tileCount / columns);
  return (
    <FirstItems value={items}>
      <LaterItems value={laterItems}>
        <VirtualizedList<number>
          ref={list}
          data={rowCount}
          getItemCount={(rows: number) => rows}
          getItem={(_, row) => row}
          getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
          keyExtractor={String}
          renderItem={({ item: row }) => (
            <View className="flex-row px-2.5" style={{ height }}>
              {Array.from({ length: columns }, (_, column) => (
                <View key={column} style={{ width: `${100 / columns}%` }}>
                  <TileAt index={row * columns + column} isFirst={row < firstRows} />
                </View>
              ))}
            </View>
          )}
          initialNumToRender={firstRows}
          windowSize={3}
          onScroll={({ nativeEvent }) => {
            isScrolled.current = nativeEvent.contentOffset.y > 0;
          }}
          keyboardShouldPersistTaps="handled"
        />
      </LaterItems>
    </FirstItems>
  );
}
