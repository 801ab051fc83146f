import { currencyDigits, currencySymbol } from './currency';
import type { Money } from './money';
import { QUANTITY_PLACES, toMicros, type Quantity } from './quantity';

export const LANGUAGES = ['id', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const NUMBER_MARKS: Readonly<Record<Language, { group: string; decimal: string }>> = {
  id: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
};

// Digits are cut from the integer, since dividing it would go through a float.
function writeScaled(scaled: number, places: number, group: string, decimal: string): string {
  const digits = String(Math.abs(scaled)).padStart(places + 1, '0');
  const point = digits.length - places;
  const whole = digits.slice(0, point).replace(/\B(?=(\d{3})+$)/g, group);
  return `${scaled < 0 ? '-' : ''}${whole}${places > 0 ? decimal + digits.slice(point) : ''}`;
}

/** `30.000`: an amount without its symbol, as a field or a narrow column shows it. */
export function formatAmount(amount: Money, currency: string, language: Language): string {
  const { group, decimal } = NUMBER_MARKS[language];
  return writeScaled(amount, currencyDigits(currency), group, decimal);
}

/** `Rp30.000`, `-£2.50` */
export function formatMoney(amount: Money, currency: string, language: Language): string {
  const symbol = currencySymbol(currency);
  const prefix = symbol === currency ? `${symbol}\u00a0` : symbol;
  return formatAmount(amount, currency, language).replace(/^-?/, (sign) => sign + prefix);
}

/** `30000`, `2.50`: major units for a program to read. */
export function toMajorUnits(amount: Money, currency: string): string {
  const digits = currencyDigits(currency);
  return digits === 0 ? String(amount) : writeScaled(amount, digits, '', '.');
}

/** `1.250,5` */
export function formatQuantity(qty: Quantity, language: Language): string {
  const { group, decimal } = NUMBER_MARKS[language];
  return writeScaled(toMicros(qty), QUANTITY_PLACES, group, decimal).replace(/[.,]?0{1,6}$/, '');
}

/** `12,5%` */
export function formatPercent(percent: number, language: Language): string {
  return `${formatQuantity(percent as Quantity, language)}%`;
}

/** A name in each language, for each key. */
export type Names<Key extends string> = Record<Key, Record<Language, string>>;
