import { accountRoutes } from './auth/account-routes';
import { authRoutes } from './auth/routes';
import { attendanceRoutes } from './attendance/routes';
import { reworkRoutes } from './books/rework-routes';
import { invitationRoutes } from './business/invitation-routes';
import { businessRoutes } from './business/routes';
import { checkRoutes } from './checks/routes';
import { deletionRoutes } from './deletion/routes';
import { deviceRoutes } from './devices/routes';
import { expenseRoutes } from './expenses/routes';
import { exportRoutes } from './exports/routes';
import { healthRoutes } from './http/health';
import { openApiRoutes } from './http/openapi';
import type { App, Services } from './http/services';
import { importRoutes } from './imports/routes';
import { mediaRoutes } from './media/routes';
import { moneyRoutes } from './money/routes';
import { pinRoutes } from './pins/routes';
import { refundRoutes } from './refunds/routes';
import { reportRoutes } from './reports/routes';
import { statementRoutes } from './reports/statement-routes';
import { saleRoutes } from './sales/routes';
import { shiftRoutes } from './shifts/routes';
import { stockRoutes } from './stock/routes';
import { syncRoutes } from './sync/routes';

export const ROUTES: ((app: App, services: Services) => void)[] = [
  healthRoutes,
  openApiRoutes,
  authRoutes,
  accountRoutes,
  businessRoutes,
  invitationRoutes,
  deletionRoutes,
  deviceRoutes,
  mediaRoutes,
  attendanceRoutes,
  syncRoutes,
  saleRoutes,
  refundRoutes,
  stockRoutes,
  reworkRoutes,
  expenseRoutes,
  moneyRoutes,
  shiftRoutes,
  pinRoutes,
  reportRoutes,
  statementRoutes,
  checkRoutes,
  exportRoutes,
  importRoutes,
];
