import { entryOfRecord, productKind, type StockRecord } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useAppNavigation } from '@/navigation/hooks';
import { useProduct } from '@/stores/records';
import { CancelDialog } from './cancel-dialog';

const FORMS = {
  'stock.in': 'StockIn',
  'stock.adjust': 'StockCount',
  'stock.produce': 'Batch',
  'stock.out': 'StockOut',
} as const;

interface RecordActionsProps {
  record: StockRecord;
  /** The record is about to be corrected, or has been cancelled. */
  onLeave?: () => void;
}

/** The two ways to put a record right. */
export function RecordActions({ record, onLeave }: RecordActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mayMove = useMayWrite('moveStock');
  const [isCancelling, setCancelling] = useState(false);
  const entry = entryOfRecord(record);
  const product = useProduct(entry.kind === 'stock.purchase' ? undefined : entry.payload.productId);
  if (!mayMove || record.cancelledAt) return null;
  const isMade =
    entry.kind !== 'stock.produce' || (product && productKind(product) === 'made_ahead');
  const mayCorrect = entry.kind === 'stock.purchase' || (product?.trackStock && isMade);

  function correct(): void {
    onLeave?.();
    if (entry.kind === 'stock.purchase')
      return navigation.navigate('Purchase', { corrected: record });
    navigation.navigate(FORMS[entry.kind], {
      productId: entry.payload.productId,
      corrected: record,
    });
  }

  return (
    <>
      {mayCorrect && (
        <Button
          variant="tinted"
          icon="create-outline"
          label={t('stock.correct.action')}
          onPress={correct}
        />
      )}
      <Button
        variant="dangerTinted"
        icon="arrow-undo-outline"
        label={t('stock.cancel.action')}
        onPress={() => setCancelling(true)}
      />
      {isCancelling && (
        <CancelDialog record={record} onCancelled={onLeave} onClose={() => setCancelling(false)} />
      )}
    </>
  );
}
