import { refusedAs, shortTextField } from '../input/fields';
import { isGtin } from '../numbers/gtin';

/**
 * The 13 digits of a scale's label, such as `20IIIIIWWWWWC`: those that mark it as one, the Item's
 * code, any that are skipped (X), the Weight in grams or the Price in minor units, a Check digit.
 */
const LAYOUT = /^(?=.{13}$)(\d+)(I+)X*(W+|P+)C$/;

/** Empty for a shop without such a scale. */
export const scaleLabelField = shortTextField
  .toUpperCase()
  .refine((layout) => layout === '' || LAYOUT.test(layout), refusedAs('invalid_scale_label'));

export interface ScaleFormat {
  prefix: string;
  itemDigits: number;
  valueDigits: number;
  carries: 'weight' | 'price';
}

export function scaleFormatOf(layout: string): ScaleFormat | undefined {
  const [, prefix, item = '', value = ''] = LAYOUT.exec(layout) ?? [];
  if (prefix === undefined) return undefined;
  const carries = value.startsWith('W') ? 'weight' : 'price';
  return { prefix, itemDigits: item.length, valueDigits: value.length, carries };
}

/** Too many digits give a layout that `scaleLabelField` refuses. */
export function scaleLayoutOf({ prefix, itemDigits, valueDigits, carries }: ScaleFormat): string {
  const value = (carries === 'weight' ? 'W' : 'P').repeat(valueDigits);
  return `${(prefix + 'I'.repeat(itemDigits)).padEnd(12 - valueDigits, 'X')}${value}C`;
}

export interface ScaleLabel extends Pick<ScaleFormat, 'carries'> {
  itemCode: string;
  value: number;
}

export function readScaleLabel(scanned: string, layout: string): ScaleLabel | undefined {
  const format = scaleFormatOf(layout);
  // A scanner may leave off the leading zero.
  const code = scanned.length === 12 ? `0${scanned}` : scanned;
  if (!format || code.length !== 13 || !code.startsWith(format.prefix) || !isGtin(code)) return;
  const { prefix, itemDigits, valueDigits, carries } = format;
  const itemCode = code.slice(prefix.length, prefix.length + itemDigits);
  const value = Number(code.slice(12 - valueDigits, 12));
  return value > 0 ? { itemCode, value, carries } : undefined;
}
