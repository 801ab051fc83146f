import { hasNoClockOut, isBlankDay, latestClockIn, wallClockAt, workdayOf } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OpenSettingsButton } from '@/components/scanner/open-settings-button';
import { Button, Card, confirm, Text, toast } from '@/components/ui';
import { useMinute } from '@/hooks/attendance/use-minute';
import { useAction } from '@/hooks/ui/use-action';
import { useFormat } from '@/hooks/language/use-format';
import { haptics } from '@/services/haptics';
import { shrinkPhoto } from '@/services/media/shrink-photo';
import { attachPhoto, submit } from '@/stores/outbox';
import { useAttendance, useAttendanceOn } from '@/stores/records';
import { useMe, useReadOnly, useUtcOffset } from '@/stores/session';
import { ClockTimes, StatusBadge } from './day-parts';
import { SelfieSheet, type Selfie } from './selfie-sheet';

export function ClockCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id: memberId, shiftStart } = useMe();
  const minute = useMinute();
  const { date } = workdayOf(wallClockAt(minute, useUtcOffset()), shiftStart);
  const isReadOnly = useReadOnly();
  const record = useAttendanceOn(memberId, date);
  const day = record && !isBlankDay(record) ? record : undefined;
  const latest = latestClockIn(useAttendance(), memberId);
  const { run, busy } = useAction();
  const [isPosing, setPosing] = useState(false);
  const [lacksCamera, setLacksCamera] = useState(false);
  const openSince = latest && !latest.clockOut && !hasNoClockOut(latest, minute) && latest.clockIn;

  async function clockIn(selfie: Selfie): Promise<void> {
    setPosing(false);
    setLacksCamera(selfie === 'no_camera');
    await submit('attendance.clock_in', { offline: false });
    haptics.success();
    if (selfie === 'no_camera') return toast(t('attendance.clock.selfie.noCamera'), 'warn');
    toast(t('attendance.clock.clockedIn'));
    if (selfie === 'skipped') return;
    await shrinkPhoto(selfie.uri)
      .then((uri) => attachPhoto({ type: 'selfie' }, uri))
      .catch(() => toast(t('attendance.clock.selfie.notSaved'), 'warn'));
  }

  async function clockOut(): Promise<void> {
    const isSure = await confirm({
      icon: 'exit-outline',
      title: t('attendance.clock.confirmOut.title'),
      message: t('attendance.clock.confirmOut.message'),
      confirmLabel: t('attendance.clock.out'),
    });
    if (!isSure) return;
    await submit('attendance.clock_out', { offline: false });
    toast(t('attendance.clock.clockedOut'));
  }

  const button = { disabled: isReadOnly || busy, className: 'grow', size: 'small' } as const;
  return (
    <Card
      testID="clock-card"
      icon="time-outline"
      title={t('attendance.clock.title')}
      subtitle={day || openSince ? undefined : t('attendance.clock.notYet')}
      action={day && <StatusBadge day={day} />}
    >
      <ClockTimes day={day} />
      {openSince && !day?.clockIn && (
        <Text variant="small" tone="second">
          {t('attendance.clock.stillOpen', { time: format.dateTime(openSince, 'weekday') })}
        </Text>
      )}
      {openSince && (
        <Button
          {...button}
          variant="tinted"
          icon="exit-outline"
          label={t('attendance.clock.out')}
          onPress={() => run(clockOut)}
        />
      )}
      {!day?.clockIn && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            {...button}
            icon="enter-outline"
            label={t('attendance.clock.in')}
            onPress={() => run(() => clockIn('skipped'))}
          />
          <Button
            {...button}
            variant="tinted"
            icon="camera-outline"
            label={t('attendance.clock.withSelfie')}
            onPress={() => setPosing(true)}
          />
        </View>
      )}
      {lacksCamera && <OpenSettingsButton />}
      {isPosing && (
        <SelfieSheet
          onDone={(selfie) => run(() => clockIn(selfie))}
          onClose={() => setPosing(false)}
        />
      )}
    </Card>
  );
}
