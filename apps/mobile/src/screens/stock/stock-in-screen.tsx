import {
  deliveryUnitCost,
  deliveryValue,
  isUnusualCost,
  roundAverage,
  startOfLocalDate,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, MoneyField, QuantityField, useZodForm, WORDED } from '@/components/form';
import {
  deliveryCostOf,
  deliveryForm,
  draftOfMove,
  type Delivery,
} from '@/components/stock/delivery';
import { DeliveryPreview } from '@/components/stock/delivery-preview';
import { MoveForm } from '@/components/stock/move-form';
import { ProductField } from '@/components/stock/product-field';
import { Card, confirm, SegmentedControl } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { DetailProps } from '@/navigation/types';
import { stockBefore, stockOf } from '@/services/stock/history';
import { newId, submit } from '@/stores/outbox';
import { useProduct } from '@/stores/records';
import { useToday } from '@/stores/session';

export function StockInScreen({ route }: DetailProps<'StockIn'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { productId: given = '', corrected } = route.params ?? {};
  const form = useZodForm(
    deliveryForm,
    corrected
      ? draftOfMove(corrected, format.dayOf(corrected.createdAt))
      : { productId: given, qty: null, costIs: 'unitCost', cost: null, date: today },
  );
  const { control } = form;
  const [productId, qty, costIs, cost, date] = useWatch({
    control,
    name: ['productId', 'qty', 'costIs', 'cost', 'date'],
  });
  const product = useProduct(productId);
  const unit = product?.unit ?? '';
  const before = corrected ? stockBefore(corrected) : product && stockOf(product);

  async function mayRecord(delivery: Delivery): Promise<boolean> {
    if (delivery.date > today) {
      form.setError('date', { type: WORDED, message: t('stock.in.future') });
      return false;
    }
    const paid = deliveryCostOf(delivery.costIs, delivery.cost);
    const unitCost = deliveryUnitCost(delivery.qty, paid);
    const total = deliveryValue(delivery.qty, paid);
    if (!before || !isUnusualCost(unitCost, before.average)) return true;
    return confirm({
      tone: 'warn',
      title: t('stock.in.unusual.title'),
      message: t(unitCost > before.average ? 'stock.in.unusual.high' : 'stock.in.unusual.low', {
        unit,
        cost: format.money(roundAverage(unitCost)),
        total: format.money(total),
        average: format.money(roundAverage(before.average)),
      }),
      confirmLabel: t('stock.in.unusual.confirm'),
      cancelLabel: t('stock.in.unusual.change'),
    });
  }

  function deliveryTime(day: string): string | undefined {
    const originalTime = corrected?.createdAt;
    if (originalTime && format.dayOf(originalTime) === day) return originalTime;
    return day === today ? undefined : startOfLocalDate(day, format.utcOffsetMinutes);
  }

  const record = (delivery: Delivery): Promise<void> =>
    submit('stock.in', {
      id: newId(),
      productId: delivery.productId,
      qty: delivery.qty,
      deliveredAt: deliveryTime(delivery.date),
      ...deliveryCostOf(delivery.costIs, delivery.cost),
    });

  return (
    <MoveForm title={t('stock.in.title')} {...{ form, corrected, mayRecord, record }}>
      <ProductField control={control} isFixed={given !== ''} />
      <Card>
        <QuantityField
          comesWhole
          control={control}
          name="qty"
          unit={unit}
          label={t('stock.in.qty')}
        />
        <SegmentedControl<Delivery['costIs']>
          label={t('stock.in.costIs')}
          value={costIs}
          onChange={(chosen) => form.setValue('costIs', chosen)}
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
          suffix={costIs === 'unitCost' && unit ? `/ ${unit}` : undefined}
        />
        <DateField
          control={control}
          name="date"
          max={today}
          label={t('stock.in.date')}
          hint={date < today && !corrected ? t('stock.in.datedBack') : undefined}
        />
      </Card>
      <DeliveryPreview
        {...{ qty, cost, costIs, unit, before }}
        isInThePast={date < today || Boolean(corrected)}
      />
    </MoveForm>
  );
}
