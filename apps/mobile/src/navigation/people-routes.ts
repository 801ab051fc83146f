import { AttendanceScreen } from '@/screens/detail/attendance-screen';
import { BusinessProfileScreen } from '@/screens/detail/business-profile-screen';
import { EmployeeFormScreen } from '@/screens/detail/employee-form-screen';
import { EmployeesScreen } from '@/screens/detail/employees-screen';
import { InviteScreen } from '@/screens/detail/invite-screen';
import { SettingsScreen } from '@/screens/detail/settings-screen';
import type { RouteTable } from './types';

export type PeopleParams = {
  Attendance: undefined;
  Employees: undefined;
  EmployeeForm: { memberId: string };
  Invite: undefined;
  Settings: undefined;
  BusinessProfile: undefined;
};

export const peopleRoutes: RouteTable<PeopleParams> = {
  Attendance: { screen: AttendanceScreen },
  Employees: { screen: EmployeesScreen, permission: 'manageBusiness' },
  EmployeeForm: { screen: EmployeeFormScreen, permission: 'manageBusiness' },
  Invite: { screen: InviteScreen, permission: 'manageBusiness' },
  Settings: { screen: SettingsScreen },
  BusinessProfile: { screen: BusinessProfileScreen, permission: 'manageBusiness' },
};
