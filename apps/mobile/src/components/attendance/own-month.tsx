import { monthOf, type LocalDate } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthStepper } from '@/components/reports/stepper';
import { PartialBanner } from '@/components/sync/partial-banner';
import { Card, EmptyState, ListRow, LoadingState, RowGroup } from '@/components/ui';
import { useAttendanceIn } from '@/hooks/attendance/use-attendance-in';
import { useFormat } from '@/hooks/language/use-format';
import { today, useMe } from '@/stores/session';
import { ClockTimes, StatusBadge } from './day-parts';
import { DaySheet } from './day-sheet';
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
        <MonthStepper month={month} onChange={setMonth} />
        <StatusCounts days={days} />
      </Card>
      {isPartial && <PartialBanner message={t('attendance.partial')} onRetry={refetch} />}
      {days.length > 0 && (
        <RowGroup>
          {days.map((day) => (
            <ListRow
              key={day.date}
              title={format.date(day.date, 'weekday')}
              subtitle={day.note ?? undefined}
              value={<StatusBadge day={day} />}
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
