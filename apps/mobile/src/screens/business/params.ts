export type BusinessParams = {
  Employees: undefined;
  EmployeeForm: { memberId: string };
  ConfirmStaff: undefined;
  Invite: undefined;
  BusinessProfile: { forAddress: true } | undefined;
};
