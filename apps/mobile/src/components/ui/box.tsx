import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export interface BoxProps {
  className?: string;
  /** Only what means the same in CSS. */
  style?: {
    width?: number | `${number}%`;
    height?: number;
    flexBasis?: number;
    paddingTop?: number;
    paddingRight?: number;
    paddingBottom?: number;
    paddingLeft?: number;
    boxShadow?: string;
    backgroundColor?: string;
  };
  'aria-hidden'?: boolean;
  'aria-live'?: 'polite';
  testID?: string;
  children?: ReactNode;
}

/**
 * A `View` that is never measured or touched, which makes it much cheaper in a browser. Like
 * `Pressable`, it needs the class `relative` to hold an absolute child.
 */
export function Box(props: BoxProps): ReactElement {
  return <View {...props} />;
}
