export type BusinessParams = {
  Employees: undefined;
  EmployeeForm: { memberId: string };
  Invite: undefined;
  BusinessProfile: undefined;
};
