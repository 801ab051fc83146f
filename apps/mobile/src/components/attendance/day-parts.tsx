import { hasNoClockOut, type Attendance, type AttendanceStatus } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useMinute } from '@/hooks/attendance/use-minute';
import { useFormat } from '@/hooks/language/use-format';

export const STATUS_TONES: Readonly<Record<AttendanceStatus, Tone>> = {
  present: 'good',
  late: 'warn',
  absent: 'bad',
  leave: 'primary',
};

export function StatusBadge({ day }: { day: Attendance | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      tone={day && STATUS_TONES[day.status]}
      label={t(`attendance.status.${day?.status ?? 'none'}`)}
    />
  );
}

/** When they came and went, and whether the device's own clock said so. */
export function ClockTimes({ day }: { day: Attendance | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const minute = useMinute();
  if (!day?.clockIn) return null;
  const time = format.time(day.clockIn);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Text tabular variant="small" tone="second" className="shrink">
        {day.clockOut
          ? t('attendance.inAndOut', { time, out: format.time(day.clockOut) })
          : t('attendance.in', { time })}
      </Text>
      {hasNoClockOut(day, minute) && <Badge tone="warn" label={t('attendance.noClockOut')} />}
      {day.offline && <Badge icon="cloud-offline-outline" label={t('attendance.offline')} />}
    </View>
  );
}
