import type { Money } from '../numbers/money';
import type { Quantity } from '../numbers/quantity';

export interface RecipeLine {
  ingredientId: string;
  qty: Quantity;
}

export interface BundleItem {
  productId: string;
  qty: Quantity;
}

/** What a product is made of, which is all that a cashier's device knows of its costing. */
export interface Makeup {
  trackStock: boolean;
  recipe: readonly RecipeLine[];
  /** The number of units that the recipe, or the purchase cost, is for. */
  perQty: Quantity;
}

/** All that decides what a product costs. */
export interface CostMakeup extends Makeup {
  purchaseCost: Money;
  extraCostPerUnit: Money;
}

export type ProductKind = 'bought_in' | 'made_to_order' | 'made_ahead' | 'service';

export function productKind({ trackStock, recipe }: Omit<Makeup, 'perQty'>): ProductKind {
  if (recipe.length > 0) return trackStock ? 'made_ahead' : 'made_to_order';
  return trackStock ? 'bought_in' : 'service';
}

/** A recipe as a list of products, in the shape that a bundle has. */
export function ingredientsOf({ recipe }: Pick<Makeup, 'recipe'>): BundleItem[] {
  return recipe.map(({ ingredientId, qty }) => ({ productId: ingredientId, qty }));
}
