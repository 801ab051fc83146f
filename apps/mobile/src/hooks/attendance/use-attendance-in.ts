import type { Attendance, Period } from '@cashier/core';
import { readAttendance, shownDays } from '@/services/attendance/days';
import { useOverlay } from '@/stores/overlay';
import { useToday } from '@/stores/session';
import { useServerRead } from '@/hooks/sync/use-server';

interface AttendanceIn {
  days: Attendance[];
  isPending: boolean;
  /** The server could not be asked, so absences may be missing. */
  isPartial: boolean;
  refetch(): Promise<unknown>;
}

export function useAttendanceIn(period: Period): AttendanceIn {
  // Absences appear at midnight, with no change that would make the read again.
  const today = useToday();
  const { data, isError, isPending, refetch } = useServerRead(
    ['attendance', period, today],
    (api) => readAttendance(api, period),
  );
  const days = shownDays(useOverlay(), data ?? [], period);
  return { days, isPending, isPartial: isError, refetch };
}
