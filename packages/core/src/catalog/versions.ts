import type { BundleItem, CostMakeup } from './product-kind';

/** The `costsFrom` of a cost or recipe that was wrong all along. */
export const SINCE_THE_START = '1900-01-01T00:00:00.000Z';

/** The fields of a product whose past a save with `costsFrom` can correct. */
export const COST_FIELDS = [
  'trackStock',
  'recipe',
  'perQty',
  'purchaseCost',
  'extraCostPerUnit',
] as const satisfies (keyof CostMakeup)[];

export type ItemMakeup = CostMakeup | { items: BundleItem[] };

/** Records and edits stand in order of time, then of arrival. */
export interface Moment {
  createdAt: number;
  arrival: number;
}

export function compareMoments(left: Moment, right: Moment): number {
  return left.createdAt - right.createdAt || left.arrival - right.arrival;
}

/** An item's makeup from a moment on. The first of its versions also holds before that. */
export interface Version<Makeup extends ItemMakeup = ItemMakeup> extends Moment {
  makeup: Makeup;
}

/** Of versions that are oldest first, the position of the one in force at a moment. */
export function versionIndexAt(versions: readonly Version[], at: Moment): number {
  let index = versions.length - 1;
  while (index > 0 && compareMoments(versions[index] as Version, at) > 0) index--;
  return index;
}

/** Only the fields that bear on cost, always in one order. */
export function makeupOf(fields: ItemMakeup): ItemMakeup {
  if ('items' in fields) return { items: fields.items };
  const { trackStock, recipe, perQty, purchaseCost, extraCostPerUnit } = fields;
  return { trackStock, recipe, perQty, purchaseCost, extraCostPerUnit };
}

export function isSameMakeup(left: ItemMakeup, right: ItemMakeup): boolean {
  return JSON.stringify(makeupOf(left)) === JSON.stringify(makeupOf(right));
}

/** The versions with `fields` in force from a moment on, over every edit since. */
export function correctedVersions(
  versions: readonly Version[],
  from: Moment,
  fields: Partial<ItemMakeup>,
): Version[] {
  const index = versionIndexAt(versions, from);
  const isFromStart = compareMoments(from, versions[index] as Version) <= 0;
  const corrected = versions.slice(index).map((version, position) => ({
    ...version,
    ...(position === 0 && !isFromStart && from),
    makeup: { ...version.makeup, ...fields },
  }));
  return [...versions.slice(0, isFromStart ? index : index + 1), ...corrected].filter(
    ({ makeup }, position, all) =>
      !position || !isSameMakeup(makeup, all[position - 1]?.makeup ?? makeup),
  );
}

/** When each field last changed. One that never did is left out. */
export function lastEdits(versions: readonly Version[]): Map<string, number> {
  const edits = new Map<string, number>();
  versions.slice(1).forEach(({ createdAt, makeup }, index) => {
    const before = new Map(Object.entries(versions[index]?.makeup ?? {}));
    for (const [field, value] of Object.entries(makeup)) {
      if (JSON.stringify(value) !== JSON.stringify(before.get(field))) edits.set(field, createdAt);
    }
  });
  return edits;
}
