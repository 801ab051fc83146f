import { useColorScheme } from 'react-native';
import { PALETTES, SHADOWS, type Palette } from '@/constants/theme';

export interface Theme {
  isDark: boolean;
  colors: Palette;
  cardShadow: string | undefined;
}

const LIGHT: Theme = { isDark: false, colors: PALETTES.light, cardShadow: SHADOWS.card };
const DARK: Theme = { isDark: true, colors: PALETTES.dark, cardShadow: undefined };

/** The theme's values, for what takes no class: SVG, icons, gradients and navigation. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}
