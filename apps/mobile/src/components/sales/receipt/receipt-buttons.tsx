import type { Sale } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, toast } from '@/components/ui';
import { printReceipt, shareReceipt } from '@/services/sales/receipt/print-receipt';
import type { Receipt } from '@/services/sales/receipt/receipt';
import { CameOutDialog } from './came-out-dialog';
import { useReceiptOf } from './use-receipt-of';

type Original = 'unprinted' | 'printed' | 'unknown';

/** Only the first print of a sale just made is the original. */
export function ReceiptButtons({ sale, isNew }: { sale: Sale; isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [original, setOriginal] = useState<Original>(isNew ? 'unprinted' : 'printed');
  const [isAsking, setAsking] = useState(false);
  const [busyWith, setBusyWith] = useState<'print' | 'share'>();
  const receiptOf = useReceiptOf(sale.memberId);
  const wasPrinted = original === 'printed';

  async function print(receipt: Receipt, isCopy: boolean): Promise<void> {
    const outcome = await printReceipt(receipt);
    if (outcome === 'shared') toast(t('sales.receipt.noPrinter'), 'primary');
    else if (outcome !== 'cancelled' && !isCopy) setOriginal(outcome);
  }

  function answer(job: 'print' | 'share', cameOut: boolean): void {
    setAsking(false);
    setOriginal(cameOut ? 'printed' : 'unprinted');
    run(job, cameOut);
  }

  function run(job: 'print' | 'share', isCopy = wasPrinted): void {
    if (busyWith) return;
    setBusyWith(job);
    const receipt = receiptOf(sale, isCopy ? 'reprint' : undefined);
    void (job === 'print' ? print(receipt, isCopy) : shareReceipt(receipt))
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
        onPress={() => (original === 'unknown' ? setAsking(true) : run('print'))}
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
      {isAsking && <CameOutDialog onAnswer={answer} onClose={() => setAsking(false)} />}
    </Box>
  );
}
