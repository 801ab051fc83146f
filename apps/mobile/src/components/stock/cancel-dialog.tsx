import { previewOf, type StockRecord } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog } from '@/components/form';
import { Text, toast } from '@/components/ui';
import { useStockBook } from '@/hooks/stock/use-stock-book';
import { useTrails } from '@/hooks/stock/use-trails';
import { outcomeOf, productsChangedBy, resultsOf } from '@/services/stock/changes';
import { submit } from '@/stores/outbox';
import { StockChanges } from './stock-changes';

interface CancelDialogProps {
  record: StockRecord;
  onCancelled?: () => void;
  onClose: () => void;
}

export function CancelDialog({ record, onCancelled, onClose }: CancelDialogProps): ReactElement {
  const { t } = useTranslation();
  const book = useStockBook();
  const change = { adds: [], at: Date.parse(record.createdAt), undoes: record };
  const { trails, isEstimate } = useTrails(
    book,
    productsChangedBy(book, change),
    change.at,
    record,
  );
  const results = previewOf(() => resultsOf(book, trails, change));

  async function cancel(reason: string): Promise<void> {
    const outcome = results && outcomeOf(book, results);
    await submit('stock.cancel', { id: record.id, reason, outcome }, { stockRecords: [record] });
    toast(t('stock.cancel.done'));
    onCancelled?.();
  }

  return (
    <ReasonDialog
      visible
      icon="arrow-undo-outline"
      title={t('stock.cancel.title')}
      message={t(record.kind === 'stock.produce' ? 'stock.cancel.batch' : 'stock.cancel.message')}
      confirmLabel={t('stock.cancel.confirm')}
      closeLabel={t('stock.cancel.keep')}
      onConfirm={cancel}
      onClose={onClose}
    >
      {results && <StockChanges results={results} most={4} />}
      {isEstimate && (
        <Text variant="caption" tone="warn">
          {t('stock.result.estimate')}
        </Text>
      )}
    </ReasonDialog>
  );
}
