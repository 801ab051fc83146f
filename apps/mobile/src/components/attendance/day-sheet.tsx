import type { LocalDate } from '@cashier/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Sheet, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { usePhoto } from '@/hooks/media/use-photo';
import type { MemberDay } from '@/services/attendance/days';
import { useCan, useReadOnly } from '@/stores/session';
import { ClockTimes, StatusBadge } from './day-parts';
import { MarkForm } from './mark-form';

interface DaySheetProps extends MemberDay {
  date: LocalDate;
  onClose: () => void;
}

/** One member's day: its times and selfie or, with no clock-in, the form that marks it. */
export function DaySheet({ member, day, date, onClose }: DaySheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const selfie = usePhoto(day);
  const isReadOnly = useReadOnly();
  const canMark =
    useCan('markAttendance') && !isReadOnly && !day?.clockIn && member.userId !== null;
  const name = member.displayName || t('business.formerEmployee');
  return (
    <Sheet visible title={name} onClose={onClose}>
      <View className="flex-row items-center gap-2">
        <Text tone="second" className="flex-1">
          {format.date(date, 'full')}
        </Text>
        <StatusBadge day={day} />
      </View>
      <ClockTimes day={day} />
      {day?.offline && <Banner tone="neutral" message={t('attendance.offlineHelp')} />}
      {selfie && (
        <View className="aspect-square w-full max-w-80 self-center overflow-hidden rounded-lg bg-sunken">
          <Image
            source={selfie}
            accessibilityLabel={t('attendance.selfieOf', { name })}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      {!selfie && day?.photoKey && (
        <Banner tone="neutral" message={t('attendance.selfieMissing')} />
      )}
      {canMark ? (
        <MarkForm memberId={member.id} date={date} day={day} onSaved={onClose} />
      ) : (
        Boolean(day?.note) && <Text>{day?.note}</Text>
      )}
    </Sheet>
  );
}
