import type { ShelfItem } from '@cashier/core';
import {
  createContext,
  startTransition,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useWindowDimensions, VirtualizedList } from 'react-native';
import { Box } from '@/components/ui';
import { useShownHeight } from '@/hooks/ui/use-shown-height';
import { useTillHabits } from '@/stores/till-habits';
import { ItemRow, rowHeight } from './item-row';
import { ItemTile, tileHeight } from './item-tile';

const GRID = { Cell: ItemTile, cellWidth: 170, fewestColumns: 2, heightAt: tileHeight };
const LIST = { Cell: ItemRow, cellWidth: 340, fewestColumns: 1, heightAt: rowHeight };
const TYPING_PAUSE_MS = 400;

type Items = readonly ShelfItem[];

// Items reach the rows past the list, so that a search does not draw the list again.
const FirstItems = createContext<Items>([]);
/** For the rows that start below the grid's edge. */
const LaterItems = createContext<Items>([]);

/** While they are out of view, the later rows follow `items` only once typing pauses. */
function useLaterItems(items: Items, areInView: boolean): Items {
  const [later, setLater] = useState(items);
  if (areInView && later !== items) setLater(items);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setLater(items)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [items]);
  return later;
}

interface TileRowProps {
  row: number;
  columns: number;
  height: number;
  isFirst: boolean;
  Cell: typeof ItemTile;
}

function TileRow({ row, columns, height, isFirst, Cell }: TileRowProps): ReactElement | null {
  const items = use(isFirst ? FirstItems : LaterItems).slice(row * columns, (row + 1) * columns);
  if (items.length === 0) return null;
  return (
    <Box
      className="flex-row px-2.5 web:[content-visibility:auto] web:[overflow-clip-margin:8px]"
      style={{ height }}
    >
      {items.map((item, column) => (
        <Box key={column} style={{ width: `${100 / columns}%` }}>
          <Cell item={item} />
        </Box>
      ))}
    </Box>
  );
}

interface ItemGridProps {
  items: Items;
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
  const isDense = useTillHabits((habits) => habits.isDense);
  const { Cell, cellWidth, fewestColumns, heightAt } = isDense ? LIST : GRID;
  const height = heightAt(useWindowDimensions().fontScale);
  const columns = Math.max(fewestColumns, Math.floor(width / cellWidth));
  const [gridHeight, onLayout] = useShownHeight();
  const firstRows = Math.ceil(gridHeight / height);
  const [isScrolled, setScrolled] = useState(false);
  // Empty first rows have no height, so later rows would rise into their place.
  const laterItems = useLaterItems(items, isScrolled || items.length <= firstRows * columns);
  const rowCount = Math.max(firstRows, Math.ceil(laterItems.length / columns));

  // In a browser, scrolling lays the page out at once, even to where it already is.
  const returnToTop = useEffectEvent(() => {
    if (isScrolled) list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => returnToTop(), [selection, isDense]);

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
            <TileRow
              row={row}
              columns={columns}
              height={height}
              isFirst={row < firstRows}
              Cell={Cell}
            />
          )}
          initialNumToRender={firstRows}
          windowSize={3}
          onLayout={onLayout}
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
          keyboardShouldPersistTaps="handled"
        />
      </LaterItems>
    </FirstItems>
  );
}
