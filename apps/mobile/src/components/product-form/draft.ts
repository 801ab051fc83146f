import {
  checkRecipes,
  previewOf,
  type BundleItem,
  type Costing,
  type Money,
  type Product,
} from '@cashier/core';
import { useFormContext, useWatch, type UseFormReturn } from 'react-hook-form';
import { typedItems } from '@/components/catalog/component-lines';
import type { DraftOf } from '@/components/form';
import { useProductLookup, type ProductLookup } from '@/hooks/catalog/use-product-lookup';
import { recipeOf, type productForm } from '@/services/catalog/edits';
import { costingOver } from '@/services/catalog/lookups';

export type ProductDraft = DraftOf<typeof productForm>;

export function useDraftForm(): UseFormReturn<ProductDraft> {
  return useFormContext<ProductDraft>();
}

/** Throws the `RuleError` that names a loop, or too deep a nest, in a recipe being edited. */
export function checkDraftRecipe(
  draft: Pick<Product, 'id' | 'name' | 'recipe'>,
  productOf: ProductLookup,
): void {
  checkRecipes([draft.id], (id) => (id === draft.id ? draft : productOf(id)));
}

interface DraftCosts {
  items: BundleItem[];
  /** Undefined while the recipe has a loop, which another device's edit can bring about. */
  costing: Costing | undefined;
}

/** The catalogue's costs with what is typed in the form laid over the product. */
export function useDraftCosts(id: string): DraftCosts {
  const { control } = useDraftForm();
  const productOf = useProductLookup();
  const [lines, trackStock, purchaseCost, extraCost] = useWatch({
    control,
    name: ['items', 'trackStock', 'purchaseCost', 'extraCostPerUnit'],
  });
  const items = typedItems(lines);
  const draft = {
    name: '',
    ...productOf(id),
    id,
    trackStock,
    recipe: recipeOf(items),
    purchaseCost: (purchaseCost ?? 0) as Money,
    extraCostPerUnit: (extraCost ?? 0) as Money,
  };
  const costing = previewOf(() => {
    checkDraftRecipe(draft, productOf);
    return costingOver((each) => (each === id ? draft : productOf(each)));
  });
  return { items, costing };
}
