import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, DialogAnswers } from '@/components/ui';

interface CameOutDialogProps {
  onAnswer: (job: 'print' | 'share', cameOut: boolean) => void;
  onClose: () => void;
}

/** Android's print dialog does not say whether it printed, was cancelled or found no printer. */
export function CameOutDialog({ onAnswer, onClose }: CameOutDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      visible
      icon="print-outline"
      title={t('sales.receipt.cameOut.title')}
      message={t('sales.receipt.cameOut.message')}
      onClose={onClose}
    >
      <DialogAnswers>
        <Button label={t('sales.receipt.cameOut.no')} onPress={() => onAnswer('print', false)} />
        <Button
          variant="tinted"
          label={t('sales.receipt.cameOut.yes')}
          onPress={() => onAnswer('print', true)}
        />
        <Button
          variant="tinted"
          label={t('sales.receipt.cameOut.noPrinter')}
          onPress={() => onAnswer('share', false)}
        />
      </DialogAnswers>
    </Dialog>
  );
}
