import type { CheckFacts, EntryTerm, Shift, ShiftsQuery } from '@cashier/core';

export type ShiftsParams = {
  Drawer: undefined;
  /** These two take the whole shift, since the device keeps only the last week's. */
  DrawerCash: { shift: Shift; way: 'in' | 'out' };
  CountDrawer: { shift: Shift };
  Shifts: ShiftsQuery | undefined;
  ShiftReport: { shiftId: string; gap?: CheckFacts<'oddFloat'> };
  ShiftEntries: { shiftId: string; term: EntryTerm };
};
