import {
  checkRecipes,
  ONE_UNIT,
  previewOf,
  shownCosts,
  type Average,
  type BundleItem,
  type CostMakeup,
  type Costing,
  type Money,
  type Product,
  type Quantity,
  type TypingUnit,
} from '@cashier/core';
import { useFormContext, useWatch, type UseFormReturn } from 'react-hook-form';
import { typedItems } from '@/components/catalog/component-lines';
import type { DraftOf } from '@/components/form';
import { useProductLookup, type ProductLookup } from '@/hooks/catalog/use-product-lookup';
import { recipeOf, type productForm } from '@/services/catalog/edits';
import { costingOver, costSourcesOver } from '@/services/catalog/lookups';

export type ProductDraft = DraftOf<typeof productForm>;
type CostDraft = Pick<
  ProductDraft,
  'items' | 'trackStock' | 'purchaseCost' | 'extraCostPerUnit' | 'perQty'
>;

export function useDraftForm(): UseFormReturn<ProductDraft> {
  return useFormContext<ProductDraft>();
}

/** The packs in the form that have both a name and a size yet. */
export function useTypedPacks(): TypingUnit[] {
  const packs = useWatch({ control: useDraftForm().control, name: 'packs' });
  return packs.flatMap(({ name, unitSize }) =>
    name && unitSize ? { name, unitSize: unitSize as Quantity } : [],
  );
}

/** Throws the `RuleError` that names a loop, or too deep a nest, in a recipe being edited. */
export function checkDraftRecipe(
  draft: Pick<Product, 'id' | 'name' | 'recipe'>,
  productOf: ProductLookup,
): void {
  checkRecipes([draft.id], (id) => (id === draft.id ? draft : productOf(id)));
}

export function makeupOfDraft(typed: CostDraft): CostMakeup {
  return {
    trackStock: typed.trackStock,
    recipe: recipeOf(typedItems(typed.items)),
    perQty: (typed.perQty || ONE_UNIT) as Quantity,
    purchaseCost: (typed.purchaseCost ?? 0) as Money,
    extraCostPerUnit: (typed.extraCostPerUnit ?? 0) as Money,
  };
}

/** What one costs by its purchase cost or recipe and its extra cost, whatever its stock cost. */
export function catalogCostOf(id: string, makeup: CostMakeup, productOf: ProductLookup): Average {
  const untracked = { ...makeup, recipe: [...makeup.recipe], trackStock: false };
  checkDraftRecipe({ id, name: '', recipe: untracked.recipe }, productOf);
  return shownCosts(costSourcesOver((each) => (each === id ? untracked : productOf(each))))(id);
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
  const [items, trackStock, purchaseCost, extraCostPerUnit, perQty] = useWatch({
    control,
    name: ['items', 'trackStock', 'purchaseCost', 'extraCostPerUnit', 'perQty'],
  });
  const makeup = makeupOfDraft({ items, trackStock, purchaseCost, extraCostPerUnit, perQty });
  const draft = { name: '', ...productOf(id), id, ...makeup, recipe: [...makeup.recipe] };
  const costing = previewOf(() => {
    checkDraftRecipe(draft, productOf);
    return costingOver((each) => (each === id ? draft : productOf(each)));
  });
  return { items: typedItems(items), costing };
}
