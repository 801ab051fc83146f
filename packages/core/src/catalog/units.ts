const THOUSANDTHS = new Map([
  ['kg', 'g'],
  ['l', 'ml'],
  ['liter', 'ml'],
  ['litre', 'ml'],
]);

/** The smaller unit in which a quantity may be typed: g for kg, and ml for litres. */
export function thousandthOf(unit: string): string | undefined {
  return THOUSANDTHS.get(unit.trim().toLowerCase());
}
