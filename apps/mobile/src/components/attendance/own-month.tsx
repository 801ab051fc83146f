import { monthOf, type LocalDate } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  EmptyState,
  IconButton,
  ListRow,
  LoadingState,
  RowGroup,
  Text,
} from '@/components/ui';
import { useAttendanceIn } from '@/hooks/attendance/use-attendance-in';
import { useFormat } from '@/hooks/language/use-format';
import { today, useMe } from '@/stores/session';
import { ClockTimes, StatusBadge } from './day-parts';
import { DaySheet } from './day-sheet';
import { PartialBanner } from './partial-banner';
import { StatusCounts } from './status-counts';

/** A cashier's own days, which are all that the server gives them. */
export function OwnMonth(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const [month, setMonth] = useState(() => monthOf(today()));
  const [openDate, setOpenDate] = useState<LocalDate>();
  const { days, isPending, isPartial, refetch } = useAttendanceIn(month);
  const open = days.find(({ date }) => date === openDate);

  return (
    <>
      <Card>
        <View className="flex-row items-center gap-2">
          <IconButton
            variant="tinted"
            icon="chevron-back"
            label={t('attendance.previousMonth')}
            onPress={() => setMonth(monthOf(month.from, -1))}
          />
          <Text weight="semibold" className="flex-1 text-center">
            {format.date(month.from, 'month')}
          </Text>
          <IconButton
            variant="tinted"
            icon="chevron-forward"
            label={t('attendance.nextMonth')}
            onPress={() => setMonth(monthOf(month.from, 1))}
          />
        </View>
        <StatusCounts days={days} />
      </Card>
      {isPartial && <PartialBanner onRetry={refetch} />}
      {days.length > 0 && (
        <RowGroup>
          {days.map((day) => (
            <ListRow
              key={day.date}
              title={format.date(day.date, 'weekday')}
              subtitle={day.note ?? undefined}
              trailing={<StatusBadge day={day} />}
              onPress={() => setOpenDate(day.date)}
            >
              <ClockTimes day={day} />
            </ListRow>
          ))}
        </RowGroup>
      )}
      {isPending && <LoadingState compact />}
      {!isPending && !isPartial && days.length === 0 && (
        <EmptyState
          compact
          icon="calendar-outline"
          title={t('attendance.emptyOwn.title')}
          message={t('attendance.emptyOwn.message')}
        />
      )}
      {open && (
        <DaySheet member={me} day={open} date={open.date} onClose={() => setOpenDate(undefined)} />
      )}
    </>
  );
}
