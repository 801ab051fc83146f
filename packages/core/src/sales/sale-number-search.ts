/** A sale's number as a search sees it: `A-0012` is prefix `a` and serial `12`. */
export interface SaleNumberKey {
  prefix: string;
  serial: string;
}

/** Letter case, spaces, punctuation and the serial's leading zeros make no difference. */
export function saleNumberKey(text: string): SaleNumberKey {
  const words = text
    .normalize('NFKC')
    .toLowerCase()
    .split(/[\s!-/:-@[-`{-~‐-―]+/)
    .filter(Boolean);
  const [, letters = '', digits = ''] = /^(.*?)(\d*)$/.exec(words.pop() ?? '') ?? [];
  return { prefix: words.join('') + letters, serial: digits.replace(/^0+(?=\d)/, '') };
}

/** `a-0012`, `A12`, `12` and `a` all find sale `A-0012`. */
export function matchesSaleNumber(number: string, typed: string): boolean {
  const sale = saleNumberKey(number);
  const { prefix, serial } = saleNumberKey(typed);
  return (!prefix || prefix === sale.prefix) && (!serial || serial === sale.serial);
}

/** A serial is printed with at least this many digits. */
export const SERIAL_DIGITS = 4;

/** What is typed of a number: the start of its prefix, and some digits of its serial as printed. */
export function saleNumberPart(typed: string): { prefix: string; digits: string } {
  const digits = /\d*$/.exec(typed.normalize('NFKC').trim())?.[0] ?? '';
  return { prefix: saleNumberKey(typed).prefix, digits };
}

/** `12` finds `A-0012`, `A-0120` and `B-3412`; `0012` and `a-012` find fewer. */
export function hasSaleNumberPart(number: string, typed: string): boolean {
  const sale = saleNumberKey(number);
  const { prefix, digits } = saleNumberPart(typed);
  return (
    sale.prefix.startsWith(prefix) && sale.serial.padStart(SERIAL_DIGITS, '0').includes(digits)
  );
}
