import { useState, type ReactElement } from 'react';
import { Box, Button, IconButton, toast } from '@/components/ui';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useIsCramped } from '@/hooks/ui/use-is-cramped';
import { shareText } from '@/services/platform/share-text';
import { printReceipt, shareReceipt } from '@/services/sales/receipt/print-receipt';
import { receiptText, type Receipt } from '@/services/sales/receipt/receipt';
import { CameOutDialog } from './came-out-dialog';

type Original = 'unprinted' | 'printed' | 'unknown';

interface ReceiptButtonsProps {
  receiptWith: (mark?: 'reprint') => Receipt;
  isNew?: boolean;
}

/** Only the first print of a receipt just made is the original. */
export function ReceiptButtons({ receiptWith, isNew }: ReceiptButtonsProps): ReactElement {
  const t = useQuickTranslation();
  const [original, setOriginal] = useState<Original>(isNew ? 'unprinted' : 'printed');
  const [isAsking, setAsking] = useState(false);
  const [busyWith, setBusyWith] = useState<'print' | 'share'>();
  const isCramped = useIsCramped();
  const wasPrinted = original === 'printed';

  async function print(receipt: Receipt, isCopy: boolean): Promise<void> {
    const outcome = await printReceipt(receipt);
    if (outcome === 'shared') toast(t('sales.receipt.noPrinter'), 'primary');
    else if (outcome !== 'cancelled' && !isCopy) setOriginal(outcome);
  }

  function run(job: 'print' | 'share', isCopy = wasPrinted): void {
    if (busyWith) return;
    setBusyWith(job);
    const receipt = receiptWith(isCopy ? 'reprint' : undefined);
    void (job === 'print' ? print(receipt, isCopy) : shareReceipt(receipt))
      .catch(() => toast(t('sales.receipt.failed'), 'bad'))
      .then(() => setBusyWith(undefined));
  }

  function answer(job: 'print' | 'share', cameOut: boolean): void {
    setAsking(false);
    setOriginal(cameOut ? 'printed' : 'unprinted');
    run(job, cameOut);
  }

  function shareAsText(): void {
    shareText(receiptText(receiptWith())).then(
      (outcome) => outcome === 'copied' && toast(t('sales.receipt.copied')),
      () => toast(t('sales.receipt.failed'), 'bad'),
    );
  }

  return (
    <Box className="flex-row items-center gap-2">
      <Button
        variant="tinted"
        size="small"
        icon={isCramped ? undefined : 'print-outline'}
        label={t(wasPrinted ? 'sales.receipt.printAgain' : 'sales.receipt.print')}
        busy={busyWith === 'print'}
        onPress={() => (original === 'unknown' ? setAsking(true) : run('print'))}
        className="shrink grow"
      />
      <Button
        variant="tinted"
        size="small"
        icon={isCramped ? undefined : 'share-outline'}
        label={t('sales.receipt.share')}
        busy={busyWith === 'share'}
        onPress={() => run('share')}
        className="shrink grow"
      />
      <IconButton
        variant="tinted"
        icon="chatbubble-ellipses-outline"
        label={t('sales.receipt.asText')}
        onPress={shareAsText}
      />
      {isAsking && <CameOutDialog onAnswer={answer} onClose={() => setAsking(false)} />}
    </Box>
  );
}
