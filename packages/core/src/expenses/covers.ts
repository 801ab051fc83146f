import { productKind } from '../catalog/product-kind';
import type { Product } from '../catalog/records';
import { overlapsExtraCosts, soundsLikeStock } from './categories';
import { COVERS, type Covers } from './records';

const HAS_SUCH_COST: Record<Covers, (product: Product) => boolean> = {
  extra: ({ extraCostPerUnit }) => Boolean(extraCostPerUnit),
  goods: (product) =>
    product.stockQty < 0 || (productKind(product) === 'service' && Boolean(product.purchaseCost)),
};

/** The costs that these products count though no record pays for them. With none, nothing is asked. */
export function coverableCosts(products: readonly Product[]): Covers[] {
  return COVERS.filter((covers) => products.some(HAS_SUCH_COST[covers]));
}

/** The answer that the form proposes for a category that has none yet. */
export function likelyCovers(category: string, coverable: readonly Covers[]): Covers | null {
  const likely = { extra: overlapsExtraCosts(category), goods: soundsLikeStock(category) };
  return coverable.find((covers) => likely[covers]) ?? null;
}
