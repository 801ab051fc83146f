import { DRAWER, sumFigures, type CheckFacts, type Shift } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Box, Button, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAction } from '@/hooks/ui/use-action';
import { useAppNavigation } from '@/navigation/hooks';
import { newId, submit } from '@/stores/outbox';

/** Cash that came or went between two shifts belongs to neither. */
export function FloatGapBanner({
  shift,
  gap,
}: {
  shift: Shift;
  gap: CheckFacts<'oddFloat'>;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { run, busy } = useAction();
  const [id] = useState(newId);
  // The float may have been corrected on this screen since the entry was read.
  const unexplained = sumFigures(gap.unexplained, shift.float, -gap.float);
  const side = unexplained < 0 ? 'less' : 'more';
  const amount = sumFigures(Math.abs(unexplained));
  const shown = { amount: useFormat().money(amount) };

  async function record(): Promise<void> {
    const ends = side === 'less' ? { from: DRAWER, to: 'owner' } : { from: 'owner', to: DRAWER };
    await submit('money.move', { id, ...ends, amount, at: shift.openedAt, shiftId: null });
    toast(t('common.saved'));
    navigation.goBack();
  }

  if (unexplained === 0) return null;
  return (
    <Banner tone="warn" message={t(`shifts.gap.${side}.message`, shown)}>
      <Box className="gap-1 pt-2">
        <Button
          size="small"
          label={t(`shifts.gap.${side}.record`, shown)}
          busy={busy}
          onPress={() => run(record)}
        />
        <Button
          variant="plain"
          size="small"
          label={t('shifts.gap.last')}
          onPress={() => navigation.replace('ShiftReport', { shiftId: gap.lastShiftId })}
        />
      </Box>
    </Banner>
  );
}
