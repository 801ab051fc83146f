import type { Product, Quantity } from '@cashier/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { focusField, QuantityField, useZodForm } from '@/components/form';
import { PackTallyFields } from '@/components/stock/tally-fields';
import { BesideField, Card, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { tallyFields, type Tally } from '@/services/stock/tallies';
import { noteCount, tallyOf, useCountSheet } from '@/stores/count-sheet';
import { useToday } from '@/stores/session';

interface SheetRowProps {
  product: Product;
  /** How to focus each row that is on the screen, by product. */
  focusers: Map<string, () => void>;
  onNext: (productId: string) => void;
}

export function SheetRow({ product, focusers, onNext }: SheetRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { id, name, unit, packs } = product;
  const counted = useCountSheet(({ lines }) => lines[id]);
  const { loose, packs: typedPacks } = tallyOf(product);
  const form = useZodForm(tallyFields, { loose, packs: [...typedPacks] });
  const { control, subscribe, trigger } = form;

  const note = useEffectEvent((tally: Tally) => noteCount(product, tally));
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => void (type === 'change' && note(values)),
      }),
    [subscribe],
  );
  useEffect(() => {
    focusers.set(id, () => focusField(control, 'loose'));
    return () => void focusers.delete(id);
  }, [focusers, id, control]);

  const field = (
    <QuantityField
      hideLabel
      control={control}
      name="loose"
      unit={unit}
      label={t('stock.sheet.countOf', { name })}
      placeholder={packs.length > 0 ? t('stock.count.loose') : undefined}
      enterKeyHint="next"
      submitBehavior="submit"
      onBlur={() => void trigger()}
      onSubmitEditing={() => onNext(id)}
    />
  );

  return (
    <Card testID="count-row" edge={counted && 'good'} className="gap-2">
      <BesideField field={field}>
        <Text weight="medium">{name}</Text>
        <Text variant="small" tone={counted ? 'good' : 'faint'}>
          {counted
            ? t('stock.sheet.countedAt', {
                qty: format.quantity(counted.countedQty as Quantity, unit),
                time:
                  format.dayOf(counted.at) === today
                    ? format.time(counted.at)
                    : format.dateTime(counted.at, 'short'),
              })
            : t('stock.sheet.recorded', { qty: format.quantity(product.stockQty, unit) })}
        </Text>
      </BesideField>
      <PackTallyFields control={control} product={product} onBlur={() => void trigger()} />
    </Card>
  );
}
