import type { RouteTable } from '@/navigation/types';
import { BusinessProfileScreen } from './business-profile-screen';
import { ConfirmStaffScreen } from './confirm-staff-screen';
import { EmployeeFormScreen } from './employee-form-screen';
import { EmployeesScreen } from './employees-screen';
import { InviteScreen } from './invite-screen';
import type { BusinessParams } from './params';

export const businessRoutes: RouteTable<BusinessParams> = {
  Employees: { screen: EmployeesScreen, permission: 'manageBusiness' },
  EmployeeForm: { screen: EmployeeFormScreen, permission: 'manageBusiness' },
  ConfirmStaff: { screen: ConfirmStaffScreen, permission: 'manageBusiness' },
  Invite: { screen: InviteScreen, permission: 'manageBusiness' },
  BusinessProfile: { screen: BusinessProfileScreen, permission: 'manageBusiness' },
};
