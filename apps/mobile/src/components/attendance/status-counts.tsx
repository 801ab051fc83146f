import { ATTENDANCE_STATUSES, type Attendance } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { STATUS_TONES } from './day-parts';

export function StatusCounts({ days }: { days: readonly Attendance[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {ATTENDANCE_STATUSES.map((status) => (
        <View
          key={status}
          accessible
          testID={`count-${status}`}
          className="min-w-14 grow items-center"
        >
          <Text tabular variant="figure" tone={STATUS_TONES[status]}>
            {days.filter((day) => day.status === status).length}
          </Text>
          <Text variant="caption" tone="second">
            {t(`attendance.status.${status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
