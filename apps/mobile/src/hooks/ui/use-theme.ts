import { Appearance } from 'react-native';
import { create } from 'zustand';
import { PALETTES, SHADOWS, type Palette } from '@/constants/theme';

interface Theme {
  isDark: boolean;
  colors: Palette;
  cardShadow: string | undefined;
}

const LIGHT: Theme = { isDark: false, colors: PALETTES.light, cardShadow: SHADOWS.card };
const DARK: Theme = { isDark: true, colors: PALETTES.dark, cardShadow: undefined };

const themeOf = (scheme: string | null | undefined): Theme => (scheme === 'dark' ? DARK : LIGHT);

/**
 * The theme's values, for what takes no class: SVG, icons, gradients and navigation. One for the
 * whole app: `useColorScheme` has every icon ask the system and listen to it.
 */
export const useTheme = create<Theme>(() => themeOf(Appearance.getColorScheme()));

Appearance.addChangeListener(({ colorScheme }) => useTheme.setState(themeOf(colorScheme), true));
