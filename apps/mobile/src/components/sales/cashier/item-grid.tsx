import type { ShelfItem } from '@cashier/core';
import {
  createContext,
  startTransition,
  use,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useWindowDimensions, VirtualizedList } from 'react-native';
import { Box } from '@/components/ui';
import { ItemTile, tileHeight } from './item-tile';

const TILE_WIDTH = 170;
/** The least that the header and the tab bar take of the screen's height. */
const BARS_HEIGHT = 216;
const TYPING_PAUSE_MS = 400;

// Items reach the rows past the list, so that a search does not draw the list again.
const FirstItems = createContext<readonly ShelfItem[]>([]);
/** For the rows that start below the screen's edge. They wait for a pause or a scroll. */
const LaterItems = createContext<readonly ShelfItem[]>([]);

interface TileRowProps {
  row: number;
  columns: number;
  height: number;
  isFirst: boolean;
}

function TileRow({ row, columns, height, isFirst }: TileRowProps): ReactElement | null {
  const items = use(isFirst ? FirstItems : LaterItems).slice(row * columns, (row + 1) * columns);
  if (items.length === 0) return null;
  return (
    <Box className="flex-row px-2.5" style={{ height }}>
      {items.map((item, column) => (
        <Box key={column} style={{ width: `${100 / columns}%` }}>
          <ItemTile item={item} />
        </Box>
      ))}
    </Box>
  );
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
  const [laterItems, setLaterItems] = useState(items);
  // Under a short list they would come into view.
  if (items.length <= firstRows * columns && laterItems.length > items.length) setLaterItems(items);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setLaterItems(items)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [items]);

  const isScrolled = useRef(false);
  // In a browser, scrolling lays the page out at once, even to where it already is.
  useEffect(() => {
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selection]);

  const rowCount = Math.max(firstRows, Math.ceil(laterItems.length / columns));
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
            <TileRow row={row} columns={columns} height={height} isFirst={row < firstRows} />
          )}
          initialNumToRender={firstRows}
          windowSize={3}
          onScroll={({ nativeEvent }) => {
            isScrolled.current = nativeEvent.contentOffset.y > 0;
            setLaterItems(items);
          }}
          keyboardShouldPersistTaps="handled"
        />
      </LaterItems>
    </FirstItems>
  );
}
