import { randomUUID } from 'node:crypto';
import {
  ONE_UNIT,
  stockTakes,
  usesOfLine,
  type ItemKind,
  type Makeup,
  type Quantity,
} from '@cashier/core';
import { MENU, type MenuItem, type Parts } from './menu';

export type Entry = MenuItem & { id: string };
export type Action = [kind: ItemKind, payload: object];

/** One café's catalogue with its ids, and what should be on its shelves. */
export class Cafe {
  readonly entries: Entry[] = MENU.map((item) => ({ ...item, id: randomUUID() }));
  readonly stocked = this.entries.filter(({ pack }) => pack !== undefined);
  readonly onShelf = new Map<string, number>();

  named(name: string): Entry {
    const entry = this.entries.find((item) => item.name === name);
    if (!entry) throw new Error(`${name} is not on the menu.`);
    return entry;
  }

  catalogue(): Action[] {
    const names = new Set(this.entries.flatMap(({ category }) => category ?? []));
    const [ingredients = '', ...sold] = names;
    const categories = [...sold, ingredients].map((name, sortOrder) => {
      return { id: randomUUID(), name, sortOrder };
    });
    const items = this.entries.map((entry): Action => {
      const { id, name, price = 0, pack = 0, unit, barcode, tiers } = entry;
      if (entry.bundle)
        return ['bundle.save', { id, name, price, items: this.parts(entry.bundle) }];
      const categoryId = categories.find((category) => category.name === entry.category)?.id;
      const use = { sellable: 'appeal' in entry, isIngredient: price === 0, lowStockAt: pack };
      const productIds = entry.addOns?.map((addOn) => this.named(addOn).id);
      const choices = productIds && [{ name: 'Tambahan', min: 0, max: 2, productIds }];
      const costs = { purchaseCost: entry.cost, extraCostPerUnit: entry.extraCost };
      const labels = { name, price, unit, barcode, tiers, choices, categoryId };
      return ['product.save', { id, ...labels, ...use, ...costs, ...this.makeupOf(id) }];
    });
    return [...categories.map((category): Action => ['category.save', category]), ...items];
  }

  /** What these quantities of dishes, bundles or ingredients take from the shelves. */
  takenBy(orders: readonly [Parts, number][]): Map<string, number> {
    const usages = orders.map(([parts, qty]) => ({
      items: this.parts(parts),
      qty: qty as Quantity,
    }));
    const makeupOf = (id: string): Makeup => this.makeupOf(id);
    return stockTakes(
      usages.map((usage) => usesOfLine(usage, makeupOf)),
      makeupOf,
    );
  }

  shelve(id: string, change: number): void {
    this.onShelf.set(id, (this.onShelf.get(id) ?? 0) + change);
  }

  private parts(parts: Parts): { productId: string; qty: Quantity }[] {
    return Object.entries(parts).map(([name, qty]) => {
      return { productId: this.named(name).id, qty: qty as Quantity };
    });
  }

  private makeupOf(id: string): Makeup {
    const entry = this.entries.find((item) => item.id === id);
    const recipe = this.parts(entry?.recipe ?? {}).map(({ productId, qty }) => {
      return { ingredientId: productId, qty };
    });
    return { trackStock: entry?.pack !== undefined, recipe, perQty: ONE_UNIT };
  }
}
