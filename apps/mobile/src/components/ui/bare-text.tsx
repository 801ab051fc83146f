import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

export interface BareTextProps {
  fontFamily: string;
  /** For a size that is worked out. Any other comes from a class. */
  fontSize?: number;
  color?: string;
  /** Digits of equal width, for amounts and quantities. */
  tabular?: boolean;
  /** Never broken over lines, and never cut. */
  whole?: boolean;
  numberOfLines?: 1 | 2 | 3 | 4;
  selectable?: boolean;
  /** The most that the user's text size may enlarge it. */
  maxFontSizeMultiplier?: number;
  allowFontScaling?: boolean;
  /** Makes it a heading for screen readers. */
  headingLevel?: 1 | 2;
  role?: 'alert';
  'aria-hidden'?: boolean;
  'aria-live'?: 'polite';
  className?: string;
  testID?: string;
  children?: ReactNode;
}

export function BareText({
  fontFamily,
  fontSize,
  color,
  tabular,
  whole,
  headingLevel,
  ...props
}: BareTextProps): ReactElement {
  return (
    <Text
      role={headingLevel && 'heading'}
      style={{
        fontFamily,
        ...(fontSize !== undefined && { fontSize }),
        ...(color && { color }),
        ...(tabular && { fontVariant: ['tabular-nums'] }),
      }}
      {...props}
      {...(whole && { numberOfLines: 1, adjustsFontSizeToFit: true })}
    />
  );
}
