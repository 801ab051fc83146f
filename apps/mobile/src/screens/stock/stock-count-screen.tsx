import { quantityField, reasonField, type Quantity } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MissingProduct } from '@/components/catalog/missing-product';
import { QuantityField, TextField, useZodForm } from '@/components/form';
import { CountPreview } from '@/components/stock/count-preview';
import { LevelRow } from '@/components/stock/level-row';
import { MoveForm } from '@/components/stock/move-form';
import { Card, Chip, ChipRow } from '@/components/ui';
import type { DetailProps } from '@/navigation/types';
import { stockOf } from '@/services/stock/history';
import { newId, submit } from '@/stores/outbox';
import { useProduct } from '@/stores/records';

const countForm = z.object({ countedQty: quantityField, reason: reasonField });
const READY_REASONS = ['routine', 'damaged', 'expired', 'lost', 'ownUse'] as const;

export function StockCountScreen({ route }: DetailProps<'StockCount'>): ReactElement {
  const { t } = useTranslation();
  const { productId, corrected } = route.params;
  const product = useProduct(productId);
  const form = useZodForm(countForm, {
    countedQty: corrected?.countedQty ?? null,
    reason: '',
  });
  const { control } = form;
  const [countedQty, reason] = useWatch({ control, name: ['countedQty', 'reason'] });
  if (!product) return <MissingProduct />;

  const record = (count: z.output<typeof countForm>): Promise<void> =>
    submit('stock.adjust', {
      id: newId(),
      productId,
      ...count,
      countedAt: corrected?.createdAt,
    });

  return (
    <MoveForm hasReason title={t('stock.count.title')} {...{ form, corrected, record }}>
      <LevelRow product={product} />
      <Card>
        <QuantityField
          control={control}
          name="countedQty"
          unit={product.unit}
          label={t('stock.count.qty')}
          hint={t(corrected ? 'stock.count.hintThen' : 'stock.count.hint')}
        />
        <TextField control={control} name="reason" label={t('common.reason')} />
        <ChipRow wrap>
          {READY_REASONS.map((key) => t(`stock.count.reasons.${key}`)).map((ready) => (
            <Chip
              key={ready}
              label={ready}
              selected={ready === reason}
              onPress={() =>
                form.setValue('reason', ready, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      </Card>
      {countedQty !== null && !corrected && (
        <CountPreview
          before={stockOf(product)}
          countedQty={countedQty as Quantity}
          unit={product.unit}
        />
      )}
    </MoveForm>
  );
}
