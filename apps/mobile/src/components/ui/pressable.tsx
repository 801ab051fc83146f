import type { ReactElement, ReactNode } from 'react';
import { Pressable as NativePressable, type AccessibilityState } from 'react-native';
import { isStrayTap } from './double-tap/guard';

export interface PressableProps {
  role?: 'button' | 'radio' | 'switch' | 'tab';
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
  'aria-busy'?: boolean;
  'aria-checked'?: boolean;
  'aria-selected'?: boolean;
  /** A button that stays down, such as a chosen chip. */
  'aria-pressed'?: boolean;
  'aria-valuetext'?: string;
  className?: string;
  style?: { boxShadow?: string };
  testID?: string;
  children?: ReactNode;
}

export function Pressable({
  role = 'button',
  onPress,
  'aria-pressed': selected,
  ...props
}: PressableProps): ReactElement {
  // Phones know a selected button, and browsers a pressed one.
  const state: AccessibilityState = { selected };
  return (
    <NativePressable
      role={role}
      accessibilityState={state}
      onPress={(event) => isStrayTap(event) || onPress?.()}
      {...props}
    />
  );
}
