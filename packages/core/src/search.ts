/** Text as a search compares it: without letter case, accents or spare spaces. */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** A barcode is text, but a 12-digit UPC is the same code as its 13-digit form with a zero. */
export function barcodeKey(barcode: string): string {
  const code = barcode.replace(/\s/g, '').toUpperCase();
  return /^\d{12}$/.test(code) ? `0${code}` : code;
}

export function matchesBarcode(saved: string | null | undefined, scanned: string): boolean {
  return Boolean(saved) && barcodeKey(saved ?? '') === barcodeKey(scanned);
}
