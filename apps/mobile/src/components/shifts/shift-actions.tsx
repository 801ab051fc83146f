import type { Shift } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, SideBySide } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import { useReadOnly } from '@/stores/session';

/** On a closed shift these put right what was forgotten or mistyped. */
export function ShiftActions({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const disabled = useReadOnly();
  return (
    <Box className="gap-2">
      <SideBySide>
        {(['out', 'in'] as const).map((way) => (
          <Button
            key={way}
            variant="tinted"
            size="small"
            icon={way === 'out' ? 'arrow-up' : 'arrow-down'}
            label={t(`shifts.cash.${way}`)}
            disabled={disabled}
            onPress={() => navigation.navigate('DrawerCash', { shift, way })}
          />
        ))}
      </SideBySide>
      <Button
        variant={shift.closedAt ? 'tinted' : 'primary'}
        size="small"
        icon={shift.closedAt ? 'create-outline' : 'lock-closed-outline'}
        label={t(shift.closedAt ? 'shifts.correct.title' : 'shifts.close.title')}
        disabled={disabled}
        onPress={() => navigation.navigate('CountDrawer', { shift })}
      />
    </Box>
  );
}
