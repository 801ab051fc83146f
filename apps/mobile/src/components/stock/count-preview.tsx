import {
  addMoney,
  applyLedgerEntry,
  previewOf,
  type Quantity,
  type StockState,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FigureRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { signedQuantity } from './move-label';

interface CountPreviewProps {
  before: StockState;
  countedQty: Quantity;
  unit: string;
}

export function CountPreview({ before, countedQty, unit }: CountPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const step = previewOf(() => applyLedgerEntry(before, { effect: 'count', countedQty }));
  if (!step) return null;
  const { change, bookedValue, unentered, isOpeningStock } = step;
  const outcome = isOpeningStock ? 'opening' : change < 0 ? 'loss' : change > 0 ? 'gain' : 'same';
  const tone = change < 0 ? 'bad' : 'good';
  return (
    <Card edge={tone}>
      <FigureRow label={t('stock.count.difference')} value={signedQuantity(change, unit, format)} />
      <FigureRow
        strong
        tone={tone}
        label={t('stock.facts.value')}
        value={format.money(addMoney(bookedValue, unentered))}
      />
      <Text variant="small" tone="faint">
        {t(`stock.count.outcomes.${outcome}`)}
      </Text>
    </Card>
  );
}
