import type { Money, Shift } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow, toast } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useFormat } from '@/hooks/language/use-format';
import { submit } from '@/stores/outbox';
import { FloatDialog } from './float-dialog';

/** A manager taps it to correct it. */
export function FloatRow({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const mayCorrect = useMayWrite('manageShifts');
  const [isCorrecting, setCorrecting] = useState(false);
  const { id, float, firstFloat } = shift;

  async function correct(typed: Money): Promise<void> {
    await submit('shift.float', { id, float: typed }, { shifts: [shift] });
    toast(t('common.saved'));
    setCorrecting(false);
  }

  return (
    <>
      <FigureRow
        label={t('shifts.float')}
        note={
          float === firstFloat
            ? undefined
            : t('shifts.refloat.was', { amount: format.money(firstFloat) })
        }
        value={format.money(float)}
        onPress={mayCorrect ? () => setCorrecting(true) : undefined}
      />
      {isCorrecting && (
        <FloatDialog
          title={t('shifts.refloat.title')}
          message={t('shifts.refloat.message')}
          float={float}
          confirmLabel={t('common.save')}
          onConfirm={correct}
          onClose={() => setCorrecting(false)}
        />
      )}
    </>
  );
}
