import { data as iso4217 } from 'currency-codes';

// One table for every platform, since Hermes takes a currency's digits from the phone.
const DIGITS = new Map(iso4217.map(({ code, digits }) => [code, digits]));
// ISO 4217 still lists the sen, which no shop uses.
DIGITS.set('IDR', 0);

const SYMBOLS: Readonly<Record<string, string>> = {
  IDR: 'Rp',
  USD: '$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  MYR: 'RM',
  SGD: 'S$',
  AUD: 'A$',
};

export const DEFAULT_CURRENCY = 'IDR';

export function isCurrency(code: string): boolean {
  return DIGITS.has(code);
}

export function currencyDigits(code: string): number {
  const digits = DIGITS.get(code);
  if (digits === undefined) throw new RangeError(`Unknown currency ${code}`);
  return digits;
}

export function currencySymbol(code: string): string {
  return SYMBOLS[code] ?? code;
}
