import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductPicker } from '@/components/catalog/product-picker';
import { Card, FieldFrame, ListRow } from '@/components/ui';
import { useProduct } from '@/stores/records';
import { LevelRow } from './level-row';

interface ProductFieldProps {
  value: string;
  error: string | undefined;
  /** Left out where the product is settled. */
  onChange?: (productId: string) => void;
}

/** The product of a stock-in. */
export function ProductField({ value, error, onChange }: ProductFieldProps): ReactElement {
  const { t } = useTranslation();
  const product = useProduct(value);
  const [isPicking, setPicking] = useState(false);
  const pick = onChange && (() => setPicking(true));
  return (
    <FieldFrame hideLabel label={t('catalog.product')} error={error}>
      {product ? (
        <LevelRow product={product} onPress={pick} />
      ) : (
        <Card flush>
          <ListRow icon="cube-outline" title={t('stock.in.choose')} onPress={pick} />
        </Card>
      )}
      {isPicking && onChange && (
        <ProductPicker
          title={t('stock.in.choose')}
          emptyMessage={t('stock.empty.message')}
          offers={({ trackStock }) => trackStock}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
