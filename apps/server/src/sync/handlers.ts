import { attendanceHandlers } from '../attendance/handlers';
import { businessHandlers } from '../business/handlers';
import { catalogHandlers } from '../catalog/handlers';
import { checkHandlers } from '../checks/handlers';
import { expenseHandlers } from '../expenses/handlers';
import { moneyHandlers } from '../money/handlers';
import { refundHandlers } from '../refunds/handlers';
import { saleHandlers } from '../sales/handlers';
import { stockHandlers } from '../stock/handlers';
import type { Handlers } from '../changes/push-context';
import { shiftHandlers } from '../shifts/handlers';

export const HANDLERS: Required<Handlers> = {
  ...attendanceHandlers,
  ...businessHandlers,
  ...catalogHandlers,
  ...checkHandlers,
  ...stockHandlers,
  ...saleHandlers,
  ...refundHandlers,
  ...expenseHandlers,
  ...moneyHandlers,
  ...shiftHandlers,
};
