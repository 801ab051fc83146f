import { LIMITS } from '../input/limits';
import type { ProblemCode } from '../input/problems';
import { currencyDigits, currencySymbol } from './currency';
import { isGtin } from './gtin';
import { toMoney, type Money } from './money';
import { NUMBER_MARKS, type Language } from './number-format';
import { fromMicros, QUANTITY_PLACES, type Quantity } from './quantity';
import { divideRounded } from './rounding';

export type Parsed<T> = { ok: true; value: T } | { ok: false; problem: ProblemCode };

const refuse = (problem: ProblemCode): Parsed<never> => ({ ok: false, problem });

/** Each captures the whole part, the mark that follows its first digits, and the decimals. */
export const PLAIN_NUMBER = /^(\d*)(?:([.,])(\d*))?$/;
export const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Reads digits with dots and commas as a whole number of `10^-places`. */
function readScaled(typed: string, places: number, language: Language): Parsed<number> {
  const text = typed.normalize('NFKC').replace(/\s/g, '');
  if (text === '') return refuse('required');
  if (/^[-−][\d.,]/.test(text)) return refuse('negative');

  const plain = PLAIN_NUMBER.exec(text);
  const grouped = GROUPED_NUMBER.exec(text);

  // `12.000` reads both ways. The language decides, unless there can be no decimals at all.
  let isGrouped = grouped !== null;
  if (plain && grouped && places > 0 && grouped[2] === NUMBER_MARKS[language].decimal) {
    if (places < 3) return refuse('ambiguous_number');
    isGrouped = false;
  }
  const [whole = '', decimals = ''] = isGrouped
    ? [grouped?.[1]?.replace(/[.,]/g, ''), grouped?.[3]]
    : [plain?.[1], plain?.[3]];
  if (whole + decimals === '') return refuse('not_a_number');
  // Spare zeros are harmless in `12.000,00`, but `12.00` is more likely a mistyped 12.000.
  const spare = isGrouped || places > 0 ? /[1-9]/ : /\d/;
  if (spare.test(decimals.slice(places))) return refuse('too_many_decimals');
  return { ok: true, value: Number(whole + decimals.slice(0, places).padEnd(places, '0')) };
}

const SHORTHAND = /^(.*\d)\s*(?:(k|rb|ribu)|jt|juta)\.?$/;

/** One dot or comma before three digits, which may mark thousands or decimals. */
export const readsTwoWays = (typed: string): boolean =>
  /^[1-9]\d{0,2}[.,]\d{3}$/.test(typed.replace(/\s/g, ''));

function readAmount(text: string, digits: number, language: Language): Parsed<number> {
  const [, figure, thousands] = SHORTHAND.exec(text.trim()) ?? [];
  if (figure === undefined) return readScaled(text, digits, language);
  if (readsTwoWays(figure)) return refuse('ambiguous_number');
  return readScaled(figure, digits + (thousands ? 3 : 6), language);
}

/** Reads an amount as people type it: `12.000`, `Rp 12.000,-`, `12,000`, `12rb`, `1,5jt`. */
export function parseMoney(typed: string, currency: string, language: Language): Parsed<Money> {
  let text = typed
    .trim()
    .toLowerCase()
    .replace(/[.,]-$/, '');
  for (const label of [currency, currencySymbol(currency)]) {
    // "Rp." is an abbreviation, but the dot of "$.50" is a decimal point.
    if (currencyDigits(currency) === 0) text = text.replace(`${label.toLowerCase()}.`, '');
    text = text.replace(label.toLowerCase(), '');
  }
  const read = readAmount(text, currencyDigits(currency), language);
  if (!read.ok) return read;
  if (read.value > LIMITS.amount) return refuse('amount_too_large');
  if (text.length >= 12 && isGtin(text)) return refuse('looks_scanned');
  return { ok: true, value: toMoney(read.value) };
}

const FRACTION = /^(?:(\d{1,10})\s+)?(\d{1,6})\s*[/⁄]\s*([1-9]\d{0,5})$/;

/** `1/4`, `1 1/2` or `1½`, as a whole number of `10^-places`. */
function readFraction(typed: string, places: number): Parsed<number> | undefined {
  const text = typed.replace(/[¼-¾⅐-⅞]/, ' $&').normalize('NFKC');
  const [, whole = '0', above, below] = FRACTION.exec(text.trim()) ?? [];
  if (!above || !below) return undefined;
  const parts = BigInt(whole) * BigInt(below) + BigInt(above);
  return { ok: true, value: Number(divideRounded(parts * 10n ** BigInt(places), BigInt(below))) };
}

/**
 * Reads a quantity: `2,5`, `2.5`, `1.000`, `1/4`. With `inThousandths` it was typed in g or ml, and
 * comes back in kg or litres.
 */
export function parseQuantity(
  typed: string,
  language: Language,
  inThousandths = false,
): Parsed<Quantity> {
  const places = QUANTITY_PLACES - (inThousandths ? 3 : 0);
  const read = readFraction(typed, places) ?? readScaled(typed, places, language);
  if (!read.ok) return read;
  if (read.value > LIMITS.quantity * 10 ** QUANTITY_PLACES) return refuse('quantity_too_large');
  return { ok: true, value: fromMicros(read.value) };
}

/** Reads a percentage from 0 to 100: `11`, `2,5 %`. */
export function parsePercent(typed: string, language: Language): Parsed<number> {
  const read = readScaled(typed.replace('%', ''), 2, language);
  if (!read.ok) return read;
  return read.value > 10_000 ? refuse('invalid_percentage') : { ok: true, value: read.value / 100 };
}
