import { productKind } from '../catalog/product-kind';
import type { Product } from '../catalog/records';
import { costingUnit, stockUnit, type TypingUnit } from '../catalog/typing-units';
import { NO_QUANTITY, toMicros, type Quantity } from '../numbers/quantity';
import { needsRestocking, stockLevel } from './levels';

export interface ShoppingLine {
  product: Product;
  usedInWeek: Quantity;
  /** What it is bought in, and how many of those. */
  unit: TypingUnit;
  count: number;
}

/** The largest pack that the need fills at least half of. */
function unitToBuy({ unit, packs }: Product, neededMicros: number): TypingUnit {
  const fitting = [costingUnit(unit), ...packs]
    .filter(({ unitSize }) => unitSize > 1 && toMicros(unitSize) <= neededMicros * 2)
    .sort((a, b) => b.unitSize - a.unitSize);
  const [{ name, unitSize } = stockUnit(unit)] = fitting;
  return { name, unitSize };
}

function lineOf(product: Product, usedInWeek: Quantity, days: number): ShoppingLine[] {
  const held = Math.max(toMicros(product.stockQty), 0);
  const low = toMicros(product.lowStockAt);
  const willUse = (toMicros(usedInWeek) * days) / 7;
  const isLow = needsRestocking(stockLevel(product)) && (product.hasMoves || low > 0);
  if (!isLow && held >= willUse) return [];
  const needed = Math.max(willUse, low) + low - held;
  const unit = unitToBuy(product, needed);
  const count = Math.max(1, Math.ceil(needed / toMicros(unit.unitSize)));
  return [{ product, usedInWeek, unit, count }];
}

const weeksLeft = ({ product, usedInWeek }: ShoppingLine): number =>
  usedInWeek > 0 ? Math.max(product.stockQty, 0) / usedInWeek : Number.MAX_VALUE;

/**
 * What is low, or will run out within `days` at last week's pace, with enough to last those days
 * and stay above its low-stock level. What runs out first comes first.
 */
export function shoppingList(
  products: readonly Product[],
  usedInWeek: ReadonlyMap<string, Quantity>,
  days: number,
): ShoppingLine[] {
  return products
    .filter((product) => !product.archived && productKind(product) === 'bought_in')
    .flatMap((product) => lineOf(product, usedInWeek.get(product.id) ?? NO_QUANTITY, days))
    .sort((a, b) => weeksLeft(a) - weeksLeft(b) || a.product.name.localeCompare(b.product.name));
}
