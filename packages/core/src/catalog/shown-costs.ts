import { memoizeById } from '../collections/memoize';
import { toMicros } from '../numbers/quantity';
import { averageOf, averageOver, exactValue, type Average } from '../stock/average';
import { createCosting, usageOfProduct, type CostSources } from './costing';
import { productKind } from './product-kind';

/** Past this, costing each product of a nest down to its stock would take time by the square. */
const MOST_LINES_OPENED = 1000;

/** Each product's `avgCost`: what its stock is valued at, or what one costs if it is untracked. */
export function shownCosts(sources: CostSources): (productId: string) => Average {
  const costing = createCosting(sources);

  const linesUnder = memoizeById((id): number => {
    const product = sources.productAt(id);
    if (productKind(product) !== 'made_to_order') return 0;
    return product.recipe.reduce((sum, line) => sum + 1 + linesUnder(line.ingredientId), 0);
  });

  function fromIngredients(id: string): Average {
    const { recipe, perQty, extraCostPerUnit } = sources.productAt(id);
    const value = recipe.reduce(
      (sum, { ingredientId, qty }) => {
        const part = sources.productAt(ingredientId);
        const extra =
          productKind(part) === 'bought_in' ? exactValue(part.extraCostPerUnit, qty) : 0n;
        return sum + exactValue(shownCost(ingredientId), qty) + extra;
      },
      exactValue(extraCostPerUnit, perQty),
    );
    return averageOver(value, toMicros(perQty));
  }

  const shownCost = memoizeById((id): Average => {
    const { trackStock, perQty } = sources.productAt(id);
    if (trackStock) return costing.average(id);
    if (linesUnder(id) > MOST_LINES_OPENED) return fromIngredients(id);
    return averageOf(costing.lineCost(usageOfProduct(id, perQty)).total, perQty);
  });
  return shownCost;
}
