import { localDateAt, weekEnding, type ShiftReport } from '@cashier/core';
import type { UseQueryResult } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useServerRead } from '@/hooks/sync/use-server';
import { heldShiftReport } from '@/services/shifts/held-report';
import { useOverlay } from '@/stores/overlay';
import { records, useShift } from '@/stores/records';
import { useToday, useUtcOffset } from '@/stores/session';
import { useUnsentCount } from '@/stores/sync';

interface ReadReport extends Pick<UseQueryResult, 'error' | 'refetch'> {
  report: ShiftReport | undefined;
  /** The server could not be asked, or has not got everything. */
  isFromDevice: boolean;
}

/** The server's where that is current, and else the device's own for a shift of this week. */
export function useShiftReport(shiftId: string): ReadReport {
  'use no memo'; // The device's report is read from the records, which the overlay only watches.
  const held = useShift(shiftId);
  const onDevice = { records, overlay: useOverlay(), utcOffsetMinutes: useUtcOffset() };
  const weekStart = weekEnding(useToday()).from;
  const hasUnsent = useUnsentCount() > 0;
  const { data, error, refetch } = useServerRead(
    ['shift', shiftId],
    (api) => api.shiftReport(shiftId),
    { quiet: held !== undefined },
  );
  const read = { error, refetch, isFromDevice: false };
  if (!held || (!hasUnsent && !error && isEqual(data?.shift, held)))
    return { ...read, report: data };

  const isOlder = localDateAt(held.openedAt, onDevice.utcOffsetMinutes) < weekStart;
  if (isOlder && data) return { ...read, report: { ...data, shift: held } };
  const isFromDevice = hasUnsent || error !== null;
  return { ...read, isFromDevice, report: heldShiftReport(held, onDevice) };
}
