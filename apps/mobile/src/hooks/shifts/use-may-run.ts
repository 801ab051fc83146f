import type { Shift } from '@cashier/core';
import { useCan, useMe } from '@/stores/session';

/** Whether the member at the device may close this open shift, and take cash from it. */
export function useMayRun(shift: Shift): boolean {
  const isOwn = useMe().id === shift.memberId;
  return useCan('manageShifts') || isOwn;
}
