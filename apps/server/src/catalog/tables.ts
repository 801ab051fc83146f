export type ItemType = 'product' | 'bundle';

export interface CategoryRow {
  businessId: string;
  id: string;
  name: string;
  sortOrder: number;
  changeSeq: number;
}

/** A product or a bundle, as it is now. */
export interface ItemRow {
  businessId: string;
  id: string;
  kind: ItemType;
  name: string;
  /** Core's `ProductFields` or `BundleFields`, as JSON. */
  fields: string;
  /** When its newest version came into force. */
  costedFrom: number;
  updatedAt: number;
  changeSeq: number;
}

/** The fields that decide an item's cost, kept for each edit so that a late sale finds its own. */
export interface ItemVersionRow {
  businessId: string;
  itemId: string;
  arrival: number;
  inForceFrom: number;
  makeup: string;
}

export interface CatalogTables {
  categories: CategoryRow;
  items: ItemRow;
  itemVersions: ItemVersionRow;
  /** Today's recipes, from the ingredient's side. */
  recipeUses: { businessId: string; ingredientId: string; productId: string };
}
