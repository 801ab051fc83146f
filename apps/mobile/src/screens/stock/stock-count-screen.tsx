import { payloadOf, previewOf, reasonField, RuleError, type StockEntry } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MissingProduct } from '@/components/catalog/missing-product';
import { QuantityField, TextField, useZodForm } from '@/components/form';
import { CountPreview } from '@/components/stock/count-preview';
import { entryFields, EntryForm, useEntryDefaults } from '@/components/stock/entry-form';
import { LevelRow } from '@/components/stock/level-row';
import { PackTallyFields } from '@/components/stock/tally-fields';
import { WhenField } from '@/components/stock/when-field';
import { Card, Chip, ChipRow, FigureRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useStockEntry } from '@/hooks/stock/use-stock-entry';
import type { DetailProps } from '@/navigation/types';
import { tallyFields, totalOfTally, type Tally } from '@/services/stock/tallies';
import { useProduct } from '@/stores/records';
import { useToday } from '@/stores/session';

const kind = 'stock.adjust';
const countForm = entryFields.extend({ ...tallyFields.shape, reason: reasonField });
const READY_REASONS = ['routine', 'damaged', 'expired', 'lost'] as const;

export function StockCountScreen({ route }: DetailProps<'StockCount'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { productId, corrected } = route.params;
  const product = useProduct(productId);
  const productPacks = product?.packs ?? [];
  const entered = payloadOf(corrected, kind);
  const form = useZodForm(countForm, {
    loose: entered?.countedQty ?? null,
    packs: productPacks.map(() => null),
    reason: entered?.reason ?? '',
    ...useEntryDefaults(corrected),
  });
  const { control } = form;
  const [loose, packs, reason, date] = useWatch({
    control,
    name: ['loose', 'packs', 'reason', 'date'],
  });

  function entryOf(count: Tally & { reason: string }): StockEntry {
    const countedQty = totalOfTally(count, productPacks);
    if (countedQty === undefined) throw new RuleError('required', 'loose');
    return { kind, payload: { id: '', productId, countedQty, reason: count.reason } };
  }

  const entry = previewOf(() => entryOf({ loose, packs, reason }));
  const plan = useStockEntry({ kind, entry, date, corrected });
  if (!product) return <MissingProduct />;

  const result = plan.results?.get(productId);
  const hasPacks = productPacks.length > 0;
  return (
    <EntryForm
      title={t('stock.count.title')}
      {...{ form, kind, corrected, plan, entryOf }}
      result={result && <CountPreview product={product} result={result} />}
    >
      <LevelRow product={product} />
      <Card>
        <PackTallyFields control={control} product={product} />
        <QuantityField
          control={control}
          name="loose"
          unit={product.unit}
          label={t(hasPacks ? 'stock.count.loose' : 'stock.count.qty')}
          hint={t(corrected || date < today ? 'stock.count.hintThen' : 'stock.count.hint')}
        />
        {hasPacks && result?.added && (
          <FigureRow
            label={t('stock.count.qty')}
            value={format.quantity(result.added.step.after.qty, product.unit)}
          />
        )}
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
        <WhenField control={control} />
      </Card>
    </EntryForm>
  );
}
