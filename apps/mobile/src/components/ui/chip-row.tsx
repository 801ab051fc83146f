import { createContext, use, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsWide } from '@/hooks/ui/use-is-wide';

/** Enough of the next chip to show that there is one. */
const MARGIN = 40;

const COVERING = {
  position: 'absolute',
  left: 0,
  right: 0,
  height: 1,
  pointerEvents: 'none',
} as const;

const ShowChip = createContext<((chip: View) => void) | undefined>(undefined);

/** Inside a chosen chip. It scrolls the row, if need be, until the chip is in sight. */
export function KeepInSight(): ReactElement | undefined {
  const show = use(ShowChip);
  const mark = useRef<View>(null);
  return (
    show && (
      <View
        ref={mark}
        collapsable={false}
        onLayout={() => mark.current && show(mark.current)}
        style={COVERING}
      />
    )
  );
}

/** Chips that scroll sideways through the 16 of padding around them, or with `wrap`, wrap. */
export function ChipRow({ wrap, children }: { wrap?: boolean; children: ReactNode }): ReactElement {
  // A mouse cannot swipe, so a wide screen shows the scroll bar.
  const isWide = useIsWide();
  const frame = useRef<View>(null);
  const row = useRef<ScrollView>(null);
  const scrolled = useRef(0);

  function show(chip: View): void {
    const around = frame.current?.getBoundingClientRect();
    if (!around?.width) return;
    const { left, right } = chip.getBoundingClientRect();
    if (left >= around.left && right <= around.right) return;
    const by = left < around.left ? left - around.left - MARGIN : right - around.right + MARGIN;
    row.current?.scrollTo({ x: Math.max(0, scrolled.current + by) });
  }

  if (wrap) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <View ref={frame} collapsable={false} className="-mx-4">
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={isWide}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x)}
        contentContainerClassName="gap-2 px-4"
      >
        <ShowChip value={show}>{children}</ShowChip>
      </ScrollView>
    </View>
  );
}

interface ChipGroupProps {
  /** Names the group for screen readers. */
  label: string;
  /** `group` where the chips are not of the role `radio`. */
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

/** Wrapping chips that answer one question. */
export function ChipGroup({ label, role = 'radiogroup', children }: ChipGroupProps): ReactElement {
  return (
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-2">
      {children}
    </View>
  );
}
