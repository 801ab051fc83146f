import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { FONTS, type FontWeight } from '@/constants/theme';
import { BareText, type BareTextProps } from './bare-text';

const VARIANTS = {
  display: { size: 'text-3xl tracking-tight', weight: 'bold' },
  figure: { size: 'text-2xl tracking-tight', weight: 'bold' },
  title: { size: 'text-xl tracking-tight', weight: 'bold' },
  heading: { size: 'text-lg', weight: 'semibold' },
  body: { size: 'text-base', weight: 'regular' },
  small: { size: 'text-sm', weight: 'regular' },
  caption: { size: 'text-xs', weight: 'medium' },
} as const satisfies Record<string, { size: string; weight: FontWeight }>;

/** Type that is large already grows less with the user's text size, so an amount stays in its card. */
const MOST_SCALES: Partial<Record<keyof typeof VARIANTS, number>> = { display: 1.2, figure: 1.5 };

const COLORS = {
  main: 'text-ink',
  second: 'text-ink-second',
  faint: 'text-ink-faint',
  neutral: 'text-ink-second',
  primary: 'text-primary-ink',
  accent: 'text-accent-ink',
  good: 'text-good-ink',
  warn: 'text-warn-ink',
  bad: 'text-bad-ink',
  onFill: 'text-on-fill',
  white: 'text-white',
} as const;

export type TextTone = keyof typeof COLORS;

export interface TextProps extends Omit<BareTextProps, 'fontFamily' | 'color' | 'whole'> {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  weight?: FontWeight;
}

/** `Rp1.500.000`, `-£2.50`, `KWD 0.005` */
const AMOUNT = /^[-+−]?\D{0,4}\d[\d.,]*$/;

export function Text({
  variant = 'body',
  tone = 'main',
  weight,
  className,
  ...props
}: TextProps): ReactElement {
  const { tabular, numberOfLines, children } = props;
  const isAmount =
    tabular && !numberOfLines && typeof children === 'string' && AMOUNT.test(children);
  return (
    <BareText
      whole={isAmount}
      fontFamily={FONTS[weight ?? VARIANTS[variant].weight]}
      className={clsx(VARIANTS[variant].size, COLORS[tone], className)}
      maxFontSizeMultiplier={MOST_SCALES[variant] ?? 2}
      {...props}
    />
  );
}
