export const DEFAULT_UNIT = 'pcs';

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

const THOUSANDS = new Map([
  ['g', 'kg'],
  ['gr', 'kg'],
  ['gram', 'kg'],
  ['ml', 'L'],
  ['cc', 'L'],
]);

/** The larger unit in which a quantity may be typed: kg for g, and litres for ml. */
export function thousandOf(unit: string): string | undefined {
  return THOUSANDS.get(unit.trim().toLowerCase());
}

const OTHER_SPELLINGS = new Map([
  ...['kilo', 'kilogram'].map((word) => [word, 'kg'] as const),
  ...['gr', 'gram'].map((word) => [word, 'g'] as const),
  ...['lt', 'ltr', 'liter', 'litre'].map((word) => [word, 'l'] as const),
  ['cc', 'ml'],
]);

/** The same for every spelling of one unit. */
export function unitKey(unit: string): string {
  const word = unit.trim().toLowerCase();
  return OTHER_SPELLINGS.get(word) ?? word;
}

/** Units whose quantities often have decimals, and seldom thousands. */
const LARGE_MEASURES = new Set([
  ...['kg', 'kilo', 'kilogram', 'ons', 'kuintal', 'ton', 'lb', 'oz'],
  ...['l', 'lt', 'ltr', 'liter', 'litre', 'm', 'meter', 'metre', 'yard', 'm2', 'm3'],
  ...['jam', 'hour'],
]);
const SMALL_MEASURES = new Set(['g', 'gr', 'gram', 'mg', 'ml', 'cc', 'cm', 'mm']);

/** A unit is the owner's own word. One that is not known as a measure is counted in pieces. */
export function unitKind(unit: string): 'largeMeasure' | 'smallMeasure' | 'piece' {
  const word = unit.trim().toLowerCase().normalize('NFKC');
  if (LARGE_MEASURES.has(word)) return 'largeMeasure';
  return SMALL_MEASURES.has(word) ? 'smallMeasure' : 'piece';
}
