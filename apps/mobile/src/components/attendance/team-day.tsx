import { dateField, shiftDate } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PartialBanner } from '@/components/sync/partial-banner';
import {
  Card,
  DateInput,
  EmptyState,
  IconButton,
  LoadingState,
  Text,
  Thumbnail,
} from '@/components/ui';
import { useAttendanceIn } from '@/hooks/attendance/use-attendance-in';
import { useFormat } from '@/hooks/language/use-format';
import { usePhoto } from '@/hooks/media/use-photo';
import { rollCall, type MemberDay } from '@/services/attendance/days';
import { useMembers } from '@/stores/records';
import { today } from '@/stores/session';
import { ClockTimes, StatusBadge } from './day-parts';
import { DaySheet } from './day-sheet';
import { StatusCounts } from './status-counts';

/** The daily grid. Days to come are there too, for marking leave ahead. */
export function TeamDay(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [date, setDate] = useState(today);
  // In a browser a date passes through impossible ones while it is typed.
  const [typed, setTyped] = useState(date);
  const [openId, setOpenId] = useState<string>();
  const { days, isPending, isPartial, refetch } = useAttendanceIn({ from: date, to: date });
  const roll = rollCall(useMembers(), days);
  const open = roll.find(({ member }) => member.id === openId);
  const isLoading = isPending && days.length === 0 && date < today();

  function choose(text: string): void {
    setTyped(text);
    if (dateField.safeParse(text).success) setDate(text);
  }

  return (
    <>
      <Card title={format.date(date, 'full')}>
        <View className="flex-row items-center gap-2">
          <IconButton
            variant="tinted"
            icon="chevron-back"
            label={t('attendance.previousDay')}
            onPress={() => choose(shiftDate(date, -1))}
          />
          <DateInput
            hideLabel
            label={t('attendance.day')}
            value={typed}
            onChange={choose}
            className="flex-1"
          />
          <IconButton
            variant="tinted"
            icon="chevron-forward"
            label={t('attendance.nextDay')}
            onPress={() => choose(shiftDate(date, 1))}
          />
        </View>
        <StatusCounts days={days} />
      </Card>
      {isPartial && <PartialBanner message={t('attendance.partial')} onRetry={refetch} />}
      {isLoading ? (
        <LoadingState />
      ) : (
        <View className="-m-1 flex-row flex-wrap">
          {roll.map((entry) => (
            <MemberTile
              key={entry.member.id}
              {...entry}
              onPress={() => setOpenId(entry.member.id)}
            />
          ))}
        </View>
      )}
      {!isLoading && roll.length === 0 && (
        <EmptyState
          compact
          icon="people-outline"
          title={t('attendance.emptyTeam.title')}
          message={t('attendance.emptyTeam.message')}
        />
      )}
      {open && <DaySheet {...open} date={date} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

function MemberTile({ member, day, onPress }: MemberDay & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const selfie = usePhoto(day);
  const name = member.displayName || t('business.formerEmployee');
  return (
    <View className="w-1/2 p-1 md:w-1/3">
      <Card flush onPress={onPress} className="grow gap-2 p-3">
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Thumbnail round size={40} name={name} source={selfie} />
          <StatusBadge day={day} />
        </View>
        <Text weight="medium" numberOfLines={2}>
          {name}
        </Text>
        <ClockTimes day={day} />
        {day?.note ? (
          <Text variant="small" tone="second" numberOfLines={2}>
            {day.note}
          </Text>
        ) : null}
      </Card>
    </View>
  );
}
