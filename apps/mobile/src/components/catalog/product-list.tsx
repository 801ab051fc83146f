import { needsRestocking, stockLevel } from '@cashier/core';
import type { ReactElement, ReactNode } from 'react';
import { Card, List } from '@/components/ui';
import { useProductLookup } from '@/hooks/catalog/use-product-lookup';
import { useAppNavigation } from '@/navigation/hooks';
import type { ProductListing } from '@/stores/records';
import { syncNow } from '@/stores/sync';
import { ProductRow } from './product-row';

interface ProductListProps {
  products: readonly ProductListing[];
  header?: ReactNode;
  empty: ReactNode;
}

export function ProductList({ products, header, empty }: ProductListProps): ReactElement {
  const navigation = useAppNavigation();
  const open = (productId: string): void => navigation.navigate('ProductDetail', { productId });
  return (
    <List
      items={products}
      keyOf={({ id }) => id}
      renderItem={({ id }) => (
        <Card flush>
          <ProductRow productId={id} onPress={open} />
        </Card>
      )}
      header={header}
      empty={empty}
      onRefresh={syncNow}
    />
  );
}

/** A part of its own, since it alone has to be worked again after every sale. */
export function LowStockList({ products, ...list }: ProductListProps): ReactElement {
  const productOf = useProductLookup();
  const low = products.filter(({ id }) => {
    const product = productOf(id);
    return product && needsRestocking(stockLevel(product));
  });
  return <ProductList products={low} {...list} />;
}
