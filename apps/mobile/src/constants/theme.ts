import colors from './colors.json';
import { fontNamed } from './font-family';

/** Tailwind reads the same file, so a colour's name here is also its class: `bg-card`. */
export const PALETTES = colors;
export type Palette = typeof colors.light;
export type ColorName = keyof Palette;

export const FONTS = {
  regular: fontNamed('Inter_400Regular'),
  medium: fontNamed('Inter_500Medium'),
  semibold: fontNamed('Inter_600SemiBold'),
  bold: fontNamed('Inter_700Bold'),
} as const;
export type FontWeight = keyof typeof FONTS;

export const SHADOWS = {
  card: '0 2px 8px rgba(0, 0, 0, 0.08)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.14)',
} as const;

/** From this width a screen has room for two columns. */
export const WIDE_FROM = 768;

export const MAX_WIDTHS = {
  narrow: 'max-w-narrow',
  form: 'max-w-form',
  content: 'max-w-content',
  full: 'max-w-full',
} as const;
export type MaxWidth = keyof typeof MAX_WIDTHS;

/** What a colour means. `ink` is dark enough for text and under text; `bright` is not. */
export const TONES = {
  primary: { bright: 'primary', ink: 'primary-ink', tint: 'bg-primary-tint' },
  accent: { bright: 'accent', ink: 'accent-ink', tint: 'bg-accent-tint' },
  good: { bright: 'good', ink: 'good-ink', tint: 'bg-good-tint' },
  warn: { bright: 'warn', ink: 'warn-ink', tint: 'bg-warn-tint' },
  bad: { bright: 'bad', ink: 'bad-ink', tint: 'bg-bad-tint' },
  neutral: { bright: 'line-strong', ink: 'ink-second', tint: 'bg-sunken' },
} as const satisfies Record<string, { bright: ColorName; ink: ColorName; tint: string }>;
export type Tone = keyof typeof TONES;

// The action bar rides on the keyboard, so a focused field and its error must clear that too.
export const ABOVE_ACTION_BAR = 140;
