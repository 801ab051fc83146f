import { useProductLookup } from '@/hooks/catalog/use-product-lookup';
import type { StockBook } from '@/services/stock/past-moves';
import { records, useSales, useStockRecords } from '@/stores/records';

export function useStockBook(): StockBook {
  const product = useProductLookup();
  const [sales, stockRecords] = [useSales(), useStockRecords()];
  return {
    product,
    bundle: records.bundles.get,
    sales: () => sales,
    stockRecords: () => stockRecords,
  };
}
