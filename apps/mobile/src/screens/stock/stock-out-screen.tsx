import {
  negateMoney,
  noteField,
  payloadOf,
  positiveQuantityField,
  STOCK_USES,
  type StockEntry,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MissingProduct } from '@/components/catalog/missing-product';
import { QuantityField, TextField, useZodForm } from '@/components/form';
import { entryFields, EntryForm, useEntryDefaults } from '@/components/stock/entry-form';
import { LevelRow } from '@/components/stock/level-row';
import { ResultRows } from '@/components/stock/result-rows';
import { WhenField } from '@/components/stock/when-field';
import { Card, Divider, FigureRow, RadioList } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useStockEntry } from '@/hooks/stock/use-stock-entry';
import type { DetailProps } from '@/navigation/types';
import { useProduct } from '@/stores/records';

const kind = 'stock.out';
const outForm = entryFields.extend({
  qty: positiveQuantityField,
  use: z.enum(STOCK_USES),
  note: noteField,
});
type Taken = Pick<z.output<typeof outForm>, 'qty' | 'use' | 'note'>;

export function StockOutScreen({ route }: DetailProps<'StockOut'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { productId, corrected } = route.params;
  const product = useProduct(productId);
  const entered = payloadOf(corrected, kind);
  const form = useZodForm(outForm, {
    qty: entered?.qty ?? null,
    use: entered?.use ?? 'waste',
    note: entered?.note ?? '',
    ...useEntryDefaults(corrected),
  });
  const { control } = form;
  const [typed, use, date] = useWatch({ control, name: ['qty', 'use', 'date'] });
  const entryOf = ({ qty, use, note }: Taken): StockEntry => ({
    kind,
    payload: { id: '', productId, qty, use, note: note || null },
  });
  const qty = positiveQuantityField.safeParse(typed).data;
  const entry = qty === undefined ? undefined : entryOf({ qty, use, note: '' });
  const plan = useStockEntry({ kind, entry, date, corrected });
  if (!product) return <MissingProduct />;

  const result = plan.results?.get(productId);
  const preview = result?.added && (
    <Card edge="primary">
      <FigureRow
        label={t('stock.out.value')}
        value={format.money(negateMoney(result.added.step.bookedValue))}
      />
      <Divider />
      <ResultRows product={product} result={result} />
    </Card>
  );
  return (
    <EntryForm
      title={t('stock.out.title')}
      result={preview}
      {...{ form, kind, corrected, plan, entryOf }}
    >
      <LevelRow product={product} />
      <Card>
        <QuantityField
          control={control}
          name="qty"
          unit={product.unit}
          packs={product.packs}
          label={t('stock.out.qty')}
        />
        <RadioList
          label={t('common.reason')}
          value={use}
          onChange={(chosen) => form.setValue('use', chosen, { shouldDirty: true })}
          options={STOCK_USES.map((value) => ({
            value,
            label: t(`stock.moves.${value}`),
            note: t(`stock.out.${value}`),
          }))}
        />
        <TextField control={control} name="note" label={t('stock.out.note')} />
        <WhenField control={control} />
      </Card>
    </EntryForm>
  );
}
