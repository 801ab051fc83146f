import type { Money } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { newId, submit } from '@/stores/outbox';
import { deviceId } from '@/stores/session';
import { FloatDialog } from './float-dialog';

interface OpenShiftDialogProps {
  onOpened: () => void;
  /** Offers to go on with no shift. */
  onSkip?: () => void;
  onClose: () => void;
}

/** It proposes no float: one that is only confirmed says nothing about the drawer. */
export function OpenShiftDialog({ onOpened, onSkip, onClose }: OpenShiftDialogProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [id] = useState(newId);

  async function open(float: Money): Promise<void> {
    await submit('shift.open', { id, float, deviceId: deviceId() });
    toast(t('shifts.open.done', { amount: format.money(float) }));
    onOpened();
  }

  return (
    <FloatDialog
      title={t('shifts.open.title')}
      message={t('shifts.open.message')}
      float={null}
      confirmLabel={t('shifts.open.confirm')}
      onConfirm={open}
      onClose={onClose}
    >
      {onSkip && (
        <Button variant="plain" size="small" label={t('shifts.open.skip')} onPress={onSkip} />
      )}
    </FloatDialog>
  );
}
