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
