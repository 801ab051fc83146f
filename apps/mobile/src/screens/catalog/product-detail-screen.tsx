import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchivedBanner, DeleteButton } from '@/components/catalog/archive-controls';
import { MissingProduct } from '@/components/catalog/missing-product';
import { ProductSummary, RecipeFacts } from '@/components/catalog/product-facts';
import { ScrollScreen } from '@/components/layout';
import { StockActions } from '@/components/stock/stock-actions';
import { StockFacts } from '@/components/stock/stock-facts';
import { IconButton } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import type { DetailProps } from '@/navigation/types';
import { useProduct } from '@/stores/records';

export function ProductDetailScreen({
  navigation,
  route,
}: DetailProps<'ProductDetail'>): ReactElement {
  const { t } = useTranslation();
  const { productId } = route.params;
  const product = useProduct(productId);
  const mayEdit = useMayWrite('editCatalog');
  if (!product) return <MissingProduct />;

  const edit = (): void => navigation.navigate('ProductForm', { productId });
  return (
    <ScrollScreen
      title={t('catalog.product')}
      actions={
        mayEdit && (
          <IconButton
            variant="onGradient"
            icon="create-outline"
            label={t('catalog.edit')}
            onPress={edit}
          />
        )
      }
    >
      <ArchivedBanner type="product" item={product} />
      <ProductSummary product={product} />
      <StockFacts product={product} />
      <StockActions withHistory product={product} />
      <RecipeFacts product={product} />
      <DeleteButton type="product" item={product} onDeleted={navigation.goBack} />
    </ScrollScreen>
  );
}
