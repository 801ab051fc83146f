import { positiveQuantityField, reasonField, type Quantity } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MissingProduct } from '@/components/catalog/missing-product';
import { QuantityField, useZodForm } from '@/components/form';
import { BatchPreview } from '@/components/stock/batch-preview';
import { LevelRow } from '@/components/stock/level-row';
import { MoveForm } from '@/components/stock/move-form';
import { Card } from '@/components/ui';
import type { DetailProps } from '@/navigation/types';
import { newId, submit } from '@/stores/outbox';
import { useProduct } from '@/stores/records';

const batchForm = z.object({ qty: positiveQuantityField, reason: reasonField.optional() });

export function BatchScreen({ route }: DetailProps<'Batch'>): ReactElement {
  const { t } = useTranslation();
  const { productId, corrected } = route.params;
  const product = useProduct(productId);
  const form = useZodForm(
    batchForm,
    corrected ? { qty: corrected.qty, reason: '' } : { qty: null },
  );
  const qty = useWatch({ control: form.control, name: 'qty' });
  if (!product) return <MissingProduct />;

  const record = (batch: z.output<typeof batchForm>): Promise<void> =>
    submit('stock.produce', {
      id: newId(),
      productId,
      qty: batch.qty,
      madeAt: corrected?.createdAt,
    });

  return (
    <MoveForm title={t('stock.batch.title')} {...{ form, corrected, record }}>
      <LevelRow product={product} />
      <Card>
        <QuantityField
          control={form.control}
          name="qty"
          unit={product.unit}
          label={t('stock.batch.qty')}
          hint={t('stock.batch.hint')}
        />
      </Card>
      {qty && !corrected ? <BatchPreview product={product} qty={qty as Quantity} /> : null}
    </MoveForm>
  );
}
