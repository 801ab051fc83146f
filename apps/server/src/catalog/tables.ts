import type { Moment } from '@cashier/core';
import type { Flag } from '../db/values';

export type ItemType = 'product' | 'bundle';

export interface CategoryRow {
  businessId: string;
  id: string;
  name: string;
  sortOrder: number;
  archived: Flag;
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
  /** It has been sold, or has gone into something that was sold or made. */
  wasSold: Flag;
  updatedAt: number;
  changeSeq: number;
}

/** The fields that decide an item's cost, kept for each edit so that a late sale finds its own. */
export interface ItemVersionRow extends Moment {
  businessId: string;
  itemId: string;
  makeup: string;
}

export interface CatalogTables {
  categories: CategoryRow;
  items: ItemRow;
  itemVersions: ItemVersionRow;
  /** Every recipe and bundle that there has been, from the side of its parts. */
  recipeUses: { businessId: string; ingredientId: string; productId: string };
}
