import { moneyFigure, type Shift } from '@cashier/core';
import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { openShiftOf } from '@/services/shifts/open-shift';
import { device } from './device';
import { createPersistedStore } from './persisted';
import { useBusiness } from './session';

const { onChange, records } = device.view;

export const openShift = (): Shift | undefined => openShiftOf(device);

/** The one on this device, whoever opened it. */
export const useOpenShift = (): Shift | undefined => useSyncExternalStore(onChange, openShift);

export const useIsAnyShiftOpen = (): boolean =>
  useSyncExternalStore(onChange, () => records.shifts.list().some(({ closedAt }) => !closedAt));

/** A shift that was open when the owner turned them off can still be closed. */
export function useHasShifts(): boolean {
  const isAnyOpen = useIsAnyShiftOpen();
  return useBusiness().useShifts || isAnyOpen;
}

const slipSchema = z.object({
  id: z.string(),
  shiftId: z.string(),
  at: z.string(),
  label: z.string(),
  amount: moneyFigure,
});

type Slip = z.infer<typeof slipSchema>;

/** A cashier pulls no expenses, so the device notes the cash in and out that they enter. */
export const useSlips = createPersistedStore<{ slips: Slip[] }>({
  name: 'drawer-slips',
  scope: 'member',
  schema: z.object({ slips: z.array(slipSchema) }),
  initial: { slips: [] },
});

export function noteSlip(slip: Slip): void {
  if (slip.shiftId !== openShift()?.id) return;
  const ofShift = useSlips.getState().slips.filter(({ shiftId }) => shiftId === slip.shiftId);
  useSlips.setState({ slips: [slip, ...ofShift] });
}
