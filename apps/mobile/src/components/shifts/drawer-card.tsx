import type { Shift } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '@/components/ui';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useFormat } from '@/hooks/language/use-format';
import { useMayRun } from '@/hooks/shifts/use-may-run';
import { useBusiness, useReadOnly, useToday } from '@/stores/session';
import { useOpenShift } from '@/stores/shifts';
import { FloatRow } from './float-row';
import { OpenShiftDialog } from './open-shift-dialog';
import { ShiftActions } from './shift-actions';

function OpenButton({ label }: { label: string }): ReactElement | null {
  const [isOpening, setOpening] = useState(false);
  const isReadOnly = useReadOnly();
  const close = (): void => setOpening(false);
  if (!useBusiness().useShifts) return null;
  return (
    <>
      <Button
        size="small"
        icon="lock-open-outline"
        label={label}
        disabled={isReadOnly}
        onPress={() => setOpening(true)}
      />
      {isOpening && <OpenShiftDialog onOpened={close} onClose={close} />}
    </>
  );
}

function OpenDrawer({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useMemberName()(shift.memberId);
  const { openedAt } = shift;
  const isOfToday = format.dayOf(openedAt) === useToday();
  const time = isOfToday ? format.time(openedAt) : format.dateTime(openedAt, 'weekday');
  return (
    <Card
      testID="drawer"
      icon="lock-open-outline"
      iconTone={isOfToday ? 'good' : 'warn'}
      title={t('shifts.drawer.of', { name })}
      subtitle={t('shifts.drawer.since', { time })}
    >
      {useMayRun(shift) ? (
        <>
          <FloatRow shift={shift} />
          <ShiftActions shift={shift} />
        </>
      ) : (
        <>
          <Text variant="small" tone="second">
            {t('shifts.drawer.anothers', { name })}
          </Text>
          <OpenButton label={t('shifts.drawer.openOwn')} />
        </>
      )}
    </Card>
  );
}

/** This device's drawer. Absent in a shop that keeps no shifts. */
export function DrawerCard(): ReactElement | null {
  const { t } = useTranslation();
  const shift = useOpenShift();
  const isOn = useBusiness().useShifts;
  if (shift) return <OpenDrawer shift={shift} />;
  if (!isOn) return null;
  return (
    <Card
      testID="drawer"
      icon="lock-closed-outline"
      iconTone="neutral"
      title={t('shifts.title')}
      subtitle={t('shifts.drawer.none')}
    >
      <OpenButton label={t('shifts.open.title')} />
    </Card>
  );
}
