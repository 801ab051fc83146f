import { accountRoutes } from './accounts/routes';
import { businessRoutes } from './business/routes';
import { deviceRoutes } from './devices/routes';
import { expenseRoutes } from './expenses/routes';
import { exportRoutes } from './exports/routes';
import { healthRoutes } from './http/health';
import type { App, Services } from './http/services';
import { reportRoutes } from './reports/routes';
import { saleRoutes } from './sales/routes';
import { stockRoutes } from './stock/routes';
import { syncRoutes } from './sync/routes';

export const ROUTES: ((app: App, services: Services) => void)[] = [
  healthRoutes,
  accountRoutes,
  businessRoutes,
  deviceRoutes,
  syncRoutes,
  saleRoutes,
  stockRoutes,
  expenseRoutes,
  reportRoutes,
  exportRoutes,
];
