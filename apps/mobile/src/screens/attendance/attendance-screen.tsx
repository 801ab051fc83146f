import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClockCard } from '@/components/attendance/clock-card';
import { OwnMonth } from '@/components/attendance/own-month';
import { TeamDay } from '@/components/attendance/team-day';
import { ScrollScreen } from '@/components/layout';
import { useCan } from '@/stores/session';
import { syncNow } from '@/stores/sync';

export function AttendanceScreen(): ReactElement {
  const { t } = useTranslation();
  const seesEveryone = useCan('seeAllAttendance');
  return (
    <ScrollScreen title={t('attendance.title')} onRefresh={syncNow}>
      {seesEveryone ? (
        <TeamDay />
      ) : (
        <>
          <ClockCard />
          <OwnMonth />
        </>
      )}
    </ScrollScreen>
  );
}
