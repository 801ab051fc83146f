import type { Draft } from '../records/draft';

/** Marks these items as sold, and all that goes into them short of stock. */
export function noteSold(draft: Draft, itemIds: readonly string[]): void {
  for (const id of itemIds) {
    const [product, bundle] = [draft.get('products', id), draft.get('bundles', id)];
    if (bundle && !bundle.wasSold) {
      draft.put('bundles', { ...bundle, wasSold: true });
      noteSold(
        draft,
        bundle.items.map(({ productId }) => productId),
      );
    }
    if (!product || product.wasSold) continue;
    draft.put('products', { ...product, wasSold: true });
    if (!product.trackStock)
      noteSold(
        draft,
        product.recipe.map(({ ingredientId }) => ingredientId),
      );
  }
}
