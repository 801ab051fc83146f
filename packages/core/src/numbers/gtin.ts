/** Whether these 8, 12, 13 or 14 digits end in the check digit of a product's barcode. */
export function isGtin(code: string): boolean {
  if (!/^(\d{8}|\d{12,14})$/.test(code)) return false;
  const weighted = [...code].reverse().map((digit, index) => Number(digit) * (index % 2 ? 3 : 1));
  return weighted.reduce((sum, each) => sum + each) % 10 === 0;
}
