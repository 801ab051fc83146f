import type { RouteTable } from '@/navigation/types';
import { CountDrawerScreen } from './count-drawer-screen';
import { DrawerCashScreen } from './drawer-cash-screen';
import { DrawerScreen } from './drawer-screen';
import type { ShiftsParams } from './params';
import { ShiftEntriesScreen } from './shift-entries-screen';
import { ShiftReportScreen } from './shift-report-screen';
import { ShiftsScreen } from './shifts-screen';

export const shiftsRoutes: RouteTable<ShiftsParams> = {
  Drawer: { screen: DrawerScreen, permission: 'runShift' },
  DrawerCash: { screen: DrawerCashScreen, permission: 'runShift' },
  CountDrawer: { screen: CountDrawerScreen, permission: 'runShift' },
  Shifts: { screen: ShiftsScreen, permission: 'seeBooks' },
  ShiftReport: { screen: ShiftReportScreen, permission: 'seeBooks' },
  ShiftEntries: { screen: ShiftEntriesScreen, permission: 'seeBooks' },
};
