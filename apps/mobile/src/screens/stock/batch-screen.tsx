import { payloadOf, positiveQuantityField, type Quantity, type StockEntry } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MissingProduct } from '@/components/catalog/missing-product';
import { QuantityField, useZodForm } from '@/components/form';
import { BatchPreview } from '@/components/stock/batch-preview';
import { entryFields, EntryForm, useEntryDefaults } from '@/components/stock/entry-form';
import { LevelRow } from '@/components/stock/level-row';
import { WhenField } from '@/components/stock/when-field';
import { Card } from '@/components/ui';
import { useStockEntry } from '@/hooks/stock/use-stock-entry';
import type { DetailProps } from '@/navigation/types';
import { useProduct } from '@/stores/records';

const kind = 'stock.produce';
const batchForm = entryFields.extend({ qty: positiveQuantityField });

export function BatchScreen({ route }: DetailProps<'Batch'>): ReactElement {
  const { t } = useTranslation();
  const { productId, corrected } = route.params;
  const product = useProduct(productId);
  const oneRecipe = product && product.perQty !== 1 ? product.perQty : null;
  const form = useZodForm(batchForm, {
    qty: payloadOf(corrected, kind)?.qty ?? oneRecipe,
    ...useEntryDefaults(corrected),
  });
  const { control } = form;
  const [typed, date] = useWatch({ control, name: ['qty', 'date'] });
  const entryOf = ({ qty }: { qty: Quantity }): StockEntry => ({
    kind,
    payload: { id: '', productId, qty },
  });
  const qty = positiveQuantityField.safeParse(typed).data;
  const entry = qty === undefined ? undefined : entryOf({ qty });
  const plan = useStockEntry({ kind, entry, date, corrected });
  if (!product) return <MissingProduct />;

  return (
    <EntryForm
      title={t('stock.batch.title')}
      {...{ form, kind, corrected, plan, entryOf }}
      result={plan.results && <BatchPreview product={product} results={plan.results} />}
    >
      <LevelRow product={product} />
      <Card>
        <QuantityField
          control={control}
          name="qty"
          unit={product.unit}
          packs={product.packs}
          label={t('stock.batch.qty')}
          hint={t('stock.batch.hint')}
        />
        <WhenField control={control} />
      </Card>
    </EntryForm>
  );
}
