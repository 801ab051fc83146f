import { isGtin } from '../numbers/gtin';

/** UPC-E leaves out a run of zeros, and its sixth digit says where they were. */
function expandUpcE(code: string): string {
  const digits = code.slice(1, 7);
  const place = Number(digits[5]);
  const middle =
    place <= 2
      ? `${digits.slice(0, 2)}${place}0000${digits.slice(2, 5)}`
      : place <= 4
        ? `${digits.slice(0, place)}00000${digits.slice(place, 5)}`
        : `${digits.slice(0, 5)}0000${place}`;
  return `${code[0]}${middle}${code[7]}`;
}

/** A barcode is text, but the UPC-E, EAN-8, UPC-A, EAN-13 and GTIN-14 forms of one are the same. */
export function barcodeKey(barcode: string): string {
  const code = barcode.replace(/\s/g, '').toUpperCase();
  const isUpcE = /^[01]\d{7}$/.test(code) && isGtin(expandUpcE(code));
  if (isUpcE) return expandUpcE(code).padStart(14, '0');
  return /^(\d{8}|\d{12,13})$/.test(code) ? code.padStart(14, '0') : code;
}

export function matchesBarcode(saved: string | null | undefined, scanned: string): boolean {
  return Boolean(saved) && barcodeKey(saved ?? '') === barcodeKey(scanned);
}

const LENGTHS = { longest: 48, shortest: 8 };

/**
 * The barcode that a scanner has typed at the end of a field's text. A short one is not looked for,
 * since it could be the end of another.
 */
export function barcodeEnding(
  text: string,
  isKnown: (code: string) => boolean,
): string | undefined {
  for (let length = Math.min(text.length, LENGTHS.longest); length >= LENGTHS.shortest; length--) {
    if (isKnown(text.slice(-length))) return text.slice(-length);
  }
  return [13, 12, 14]
    .map((length) => text.slice(-length))
    .find((end) => end.length >= 12 && isGtin(end));
}
