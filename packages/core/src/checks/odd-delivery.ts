import { isUnusualCost } from '../catalog/previews';
import { sumFigures, type Money } from '../numbers/money';
import type { Quantity } from '../numbers/quantity';
import type { Average } from '../stock/average';
import type { CheckFacts } from './entries';

interface Delivery {
  qty: Quantity;
  bookedValue: Money;
  /** 0 for a product's first. */
  averageBefore: Average;
}

interface Priced {
  price: Money;
  sellable: boolean;
  purchaseCost: Money;
  perQty: Quantity;
}

/**
 * Sets a delivery against the average before it; a first one against the product's purchase cost,
 * or without that, its price. These are only hints to the owner, so they need not be exact.
 */
export function oddDelivery(
  { qty, bookedValue, averageBefore }: Delivery,
  product?: Priced,
): Pick<CheckFacts<'oddDelivery'>, 'paid' | 'expected' | 'against'> | undefined {
  const unitCost = (bookedValue / qty) as Average;
  const usual = averageBefore || (product ? product.purchaseCost / product.perQty : 0);
  const found = (against: 'cost' | 'price', each: number) => {
    return { against, paid: bookedValue, expected: sumFigures(Math.round(each * qty)) };
  };
  if (usual > 0)
    return isUnusualCost(unitCost, usual as Average) ? found('cost', usual) : undefined;
  const price = product?.sellable ? product.price : 0;
  return price > 0 && unitCost > price ? found('price', price) : undefined;
}
