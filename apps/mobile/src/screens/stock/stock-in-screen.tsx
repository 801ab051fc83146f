import { payloadOf, previewOf, type StockEntry, type TypingUnit } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { DateField, MoneyField, QuantityField, useBoundField, useZodForm } from '@/components/form';
import { PaidFromField } from '@/components/money/paid-from-field';
import { DeliveryPreview } from '@/components/stock/delivery-preview';
import { entryFields, EntryForm, useEntryDefaults } from '@/components/stock/entry-form';
import { ProductField } from '@/components/stock/product-field';
import { Card, SegmentedControl } from '@/components/ui';
import { useDeliveryCheck } from '@/hooks/stock/use-delivery-check';
import { useStockEntry } from '@/hooks/stock/use-stock-entry';
import type { DetailProps } from '@/navigation/types';
import {
  deliveryLine,
  emptyLine,
  pricedUnit,
  stockInLineOf,
  totalOfLine,
  typedLineOf,
  type DeliveryLine,
} from '@/services/stock/delivery-lines';
import { paymentFields } from '@/services/stock/purchase-form';
import { rememberPaidFrom, usualPaidFrom } from '@/stores/money-habits';
import { useProduct } from '@/stores/records';
import { useToday } from '@/stores/session';

const kind = 'stock.in';
const deliveryForm = deliveryLine.extend({ ...entryFields.shape, ...paymentFields.shape });
type Delivery = z.output<typeof deliveryForm>;

function entryOf(delivery: DeliveryLine & Pick<Delivery, 'paidFrom' | 'dueDate'>): StockEntry {
  const { paidFrom, dueDate } = delivery;
  return { kind, payload: { id: '', ...stockInLineOf(delivery), paidFrom, dueDate } };
}

export function StockInScreen({ route }: DetailProps<'StockIn'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const checkCosts = useDeliveryCheck();
  const { productId: given = '', corrected } = route.params ?? {};
  const entered = payloadOf(corrected, kind);
  const form = useZodForm(deliveryForm, {
    ...(entered ? typedLineOf(entered) : emptyLine(given)),
    ...useEntryDefaults(corrected),
    paidFrom: entered ? (entered.paidFrom ?? 'owner') : usualPaidFrom(),
    dueDate: entered?.dueDate ?? null,
  });
  const { control, setValue } = form;
  const productField = useBoundField({ control, name: 'productId' });
  const values = useWatch({ control });
  const { costIs = 'unitCost', date = today, paidFrom = 'owner', dueDate = null } = values;
  const typedIn = (values.typedIn ?? null) as TypingUnit | null;
  const product = useProduct(values.productId);
  const unit = product?.unit ?? '';
  const line = deliveryLine.safeParse(values).data;
  const entry = line && previewOf(() => entryOf({ ...line, paidFrom, dueDate }));
  const plan = useStockEntry({ kind, entry, date, corrected });
  const result = product && plan.results?.get(product.id);

  function choose(productId: string): void {
    productField.onChange(productId);
    if (typedIn) setValue('qty', null);
    setValue('typedIn', null);
  }

  const mayRecord = (delivery: Delivery): Promise<boolean> =>
    checkCosts([{ ...delivery, value: totalOfLine(delivery) }], plan.results);

  return (
    <EntryForm
      title={t('stock.in.title')}
      {...{ form, kind, corrected, plan, entryOf, mayRecord }}
      onSaved={(delivery) => rememberPaidFrom(delivery.paidFrom)}
      result={product && line && result && <DeliveryPreview {...{ product, line, result }} />}
    >
      <ProductField
        value={productField.value}
        error={productField.error}
        onChange={given === '' || corrected ? choose : undefined}
      />
      <Card>
        <QuantityField
          comesWhole
          control={control}
          name="qty"
          unit={unit}
          packs={product?.packs}
          typedIn={typedIn}
          onTypedIn={(chosen) => setValue('typedIn', chosen)}
          label={t('stock.in.qty')}
        />
        <SegmentedControl<Delivery['costIs']>
          label={t('stock.in.costIs')}
          value={costIs}
          onChange={(chosen) => setValue('costIs', chosen)}
          options={[
            { value: 'unitCost', label: t('stock.facts.unitCost') },
            { value: 'totalCost', label: t('stock.in.totalCost') },
          ]}
        />
        <MoneyField
          hideLabel
          control={control}
          name="cost"
          label={t(costIs === 'unitCost' ? 'stock.facts.unitCost' : 'stock.in.totalCost')}
          suffix={costIs === 'unitCost' && unit ? `/ ${pricedUnit(typedIn, unit).name}` : undefined}
        />
        <DateField control={control} name="date" max={today} label={t('stock.in.date')} />
        <PaidFromField control={control} day={date} />
      </Card>
    </EntryForm>
  );
}
