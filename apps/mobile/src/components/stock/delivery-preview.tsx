import {
  applyLedgerEntry,
  deliveryUnitCost,
  deliveryValue,
  previewOf,
  roundAverage,
  type Money,
  type Quantity,
  type StockState,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, FigureRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { deliveryCostOf, type DeliveryDraft } from './delivery';

interface DeliveryPreviewProps extends Pick<DeliveryDraft, 'qty' | 'cost' | 'costIs'> {
  unit: string;
  /** The stock that the delivery finds, where that is known. */
  before: StockState | undefined;
  /** Later moves will be worked again after it. */
  isInThePast: boolean;
}

export function DeliveryPreview({
  unit,
  before,
  isInThePast,
  ...typed
}: DeliveryPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!typed.qty || typed.cost === null) return null;
  const qty = typed.qty as Quantity;
  const cost = deliveryCostOf(typed.costIs, typed.cost as Money);
  const figures = previewOf(() => ({
    unitCost: roundAverage(deliveryUnitCost(qty, cost)),
    total: deliveryValue(qty, cost),
    after: before && applyLedgerEntry(before, { effect: 'receive', qty, cost }).after,
  }));
  if (!figures) return null;
  const { unitCost, total, after } = figures;
  return (
    <Card edge="primary">
      {typed.costIs === 'unitCost' ? (
        <FigureRow label={t('stock.in.totalCost')} value={format.money(total)} />
      ) : (
        <FigureRow label={t('stock.in.costPer', { unit })} value={format.money(unitCost)} />
      )}
      {after && (
        <>
          <FigureRow label={t('stock.facts.qtyAfter')} value={format.quantity(after.qty, unit)} />
          <Divider />
          <FigureRow
            strong
            testID="new-average"
            label={t('stock.in.newAverage')}
            value={format.money(roundAverage(after.average))}
          />
        </>
      )}
      {after && isInThePast && (
        <Text variant="small" tone="faint">
          {t('stock.in.reworked')}
        </Text>
      )}
    </Card>
  );
}
