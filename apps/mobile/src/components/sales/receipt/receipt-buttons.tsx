import type { Sale } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, toast } from '@/components/ui';
import { printReceipt, shareReceipt } from '@/services/sales/receipt/print-receipt';
import type { Receipt } from '@/services/sales/receipt/receipt';
import { useReceiptOf } from './use-receipt-of';

/** Only the first print of a sale just made is the original. */
export function ReceiptButtons({ sale, isNew }: { sale: Sale; isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [wasPrinted, setPrinted] = useState(!isNew);
  const [busyWith, setBusyWith] = useState<'print' | 'share'>();
  const receiptOf = useReceiptOf(sale.memberId);
  const receipt = (): Receipt => receiptOf(sale, wasPrinted ? 'reprint' : undefined);

  async function print(): Promise<void> {
    if ((await printReceipt(receipt())) === 'shared')
      toast(t('sales.receipt.noPrinter'), 'primary');
    else setPrinted(true);
  }

  function run(job: 'print' | 'share'): void {
    if (busyWith) return;
    setBusyWith(job);
    void (job === 'print' ? print() : shareReceipt(receipt()))
      .catch(() => toast(t('sales.receipt.failed'), 'bad'))
      .then(() => setBusyWith(undefined));
  }

  return (
    <Box className="flex-row gap-2">
      <Button
        variant="tinted"
        size="small"
        icon="print-outline"
        label={t(wasPrinted ? 'sales.receipt.printAgain' : 'sales.receipt.print')}
        busy={busyWith === 'print'}
        onPress={() => run('print')}
        className="flex-1"
      />
      <Button
        variant="tinted"
        size="small"
        icon="share-outline"
        label={t('sales.receipt.share')}
        busy={busyWith === 'share'}
        onPress={() => run('share')}
        className="flex-1"
      />
    </Box>
  );
}
