import { useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProductPicker } from '@/components/catalog/product-picker';
import { useBoundField } from '@/components/form';
import { Card, FieldFrame, ListRow } from '@/components/ui';
import { useProduct } from '@/stores/records';
import type { Delivery, DeliveryDraft } from './delivery';
import { LevelRow } from './level-row';

interface ProductFieldProps {
  control: Control<DeliveryDraft, unknown, Delivery>;
  isFixed: boolean;
}

/** The product of a stock-in. */
export function ProductField({ control, isFixed }: ProductFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useBoundField({ control, name: 'productId' });
  const product = useProduct(value);
  const [isPicking, setPicking] = useState(false);
  const pick = isFixed ? undefined : () => setPicking(true);
  return (
    <FieldFrame hideLabel label={t('catalog.product')} error={error}>
      {product ? (
        <LevelRow product={product} onPress={pick} />
      ) : (
        <Card flush>
          <ListRow icon="cube-outline" title={t('stock.in.choose')} onPress={pick} />
        </Card>
      )}
      {isPicking && (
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
