import { averageOf, setPriceOf, type Money, type Take } from '@cashier/core';
import { useCostCheck } from '@/hooks/catalog/use-cost-check';
import type { Results } from '@/services/stock/changes';
import { records } from '@/stores/records';

type Check = (
  goods: Take[],
  results: Results | undefined,
  newPrices?: ReadonlyMap<string, Money | null>,
) => Promise<boolean>;

/** Holds what each product of a delivery cost against the stock that it finds, and its price. */
export function useDeliveryCheck(): Check {
  const check = useCostCheck();
  return (goods, results, newPrices) =>
    check(
      goods.flatMap(({ productId, qty, value }) => {
        const product = records.products.get(productId);
        if (!product) return [];
        return {
          name: goods.length > 1 ? product.name : undefined,
          unit: product.unit,
          cost: averageOf(value, qty),
          usual: results?.get(productId)?.added?.found.average,
          price: newPrices?.get(productId) || setPriceOf(product),
        };
      }),
    );
}
