import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

interface GradientFillProps {
  from?: ColorName;
  to?: ColorName;
}

/** Fills a parent that is `relative overflow-hidden`. Text on it takes the tone `onFill`. */
export function GradientFill({
  from = 'primary-ink',
  to = 'accent-ink',
}: GradientFillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors[from], colors[to]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
