export const ROLES = ['owner', 'manager', 'cashier'] as const;
export type Role = (typeof ROLES)[number];

const MANAGERS = ['owner', 'manager'] as const;
const OWNER = ['owner'] as const;

const GRANTS = {
  /** The shop's profile, its people and its catalogue. */
  seeShop: ROLES,
  sell: ROLES,
  clockIn: ROLES,
  /** Adding a customer, and taking their instalment or deposit. */
  collectDebts: ROLES,
  /** One's own, with its cash in and out. */
  runShift: ROLES,
  manageShifts: MANAGERS,
  seeAllSales: MANAGERS,
  seeAllAttendance: MANAGERS,
  /** Costs, stock history, expenses, reports and exports. */
  seeBooks: MANAGERS,
  voidSale: MANAGERS,
  changePrice: MANAGERS,
  moveStock: MANAGERS,
  recordExpenses: MANAGERS,
  recordMoney: MANAGERS,
  markAttendance: MANAGERS,
  /** Every member's unsent items on the device, and discarding one. */
  reviewOutboxes: MANAGERS,
  editCatalog: OWNER,
  editMoneyAccounts: OWNER,
  /** Employees, pay notes, the business profile and deletion. */
  manageBusiness: OWNER,
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof GRANTS;

export function can(role: Role, permission: Permission): boolean {
  return (GRANTS[permission] as readonly Role[]).includes(role);
}
