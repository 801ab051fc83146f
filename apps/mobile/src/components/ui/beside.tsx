import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Box } from './box';

/** Inter's letters, as a share of the font size. */
const LETTER_WIDTH = 0.6;
const LETTERS = { least: 6, most: 12 };

/** The width in which a label keeps its words whole, and a short one fits two lines. */
export function roomFor(label: string, fontSize: number): number {
  const longestWord = Math.max(...label.split(' ').map((word) => word.length));
  const letters = Math.min(LETTERS.most, Math.max(LETTERS.least, longestWord, label.length / 2));
  return Math.ceil(letters * fontSize * LETTER_WIDTH);
}

interface BesideProps {
  /** The least width that the children need at the usual text size. */
  room: number;
  /** At the right, such as an amount. */
  end: ReactNode;
  className?: string;
  testID?: string;
  children: ReactNode;
}

/** Words with something at their right, which moves under them sooner than squeeze them. */
export function Beside({ room, end, className, testID, children }: BesideProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Box
      testID={testID}
      className={clsx('flex-row flex-wrap items-center justify-end gap-x-2', className)}
    >
      <Box className="shrink grow" style={{ flexBasis: room * fontScale }}>
        {children}
      </Box>
      {end}
    </Box>
  );
}

const FIELD_WIDTH = { frame: 72, text: 72 };

/** A row's short field, for a quantity or a cost, with its words at the left. */
export function BesideField({
  field,
  children,
}: {
  field: ReactNode;
  children: ReactNode;
}): ReactElement {
  const width = FIELD_WIDTH.frame + FIELD_WIDTH.text * useWindowDimensions().fontScale;
  return (
    <Beside room={92} end={<Box style={{ width }}>{field}</Box>} className="gap-y-1">
      {children}
    </Beside>
  );
}

interface SideBySideProps {
  /** The least width that each needs at the usual text size. */
  room?: number;
  className?: string;
  children: ReactNode;
}

/** Fields or buttons of equal width, or one under the other where they would be too narrow. */
export function SideBySide({ room = 120, className, children }: SideBySideProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Box className={clsx('flex-row flex-wrap gap-2', className)}>
      {Children.map(
        children,
        (child) =>
          child && (
            <Box className="shrink grow" style={{ flexBasis: room * fontScale }}>
              {child}
            </Box>
          ),
      )}
    </Box>
  );
}
