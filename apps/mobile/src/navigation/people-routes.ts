import { AttendanceScreen } from '@/screens/detail/attendance-screen';
import { EmployeesScreen } from '@/screens/detail/employees-screen';
import { SettingsScreen } from '@/screens/detail/settings-screen';
import type { RouteTable } from './types';

export type PeopleParams = {
  Attendance: undefined;
  Employees: undefined;
  Settings: undefined;
};

export const peopleRoutes: RouteTable<PeopleParams> = {
  Attendance: { screen: AttendanceScreen },
  Employees: { screen: EmployeesScreen, permission: 'manageBusiness' },
  Settings: { screen: SettingsScreen },
};
