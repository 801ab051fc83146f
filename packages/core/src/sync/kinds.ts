import type { z } from 'zod';
import { attendanceKinds } from '../attendance/kinds';
import { businessKinds } from '../business/kinds';
import { catalogKinds } from '../catalog/kinds';
import { checkItemKinds } from '../checks/kinds';
import { expenseKinds } from '../expenses/kinds';
import { saleKinds } from '../sales/kinds';
import { stockKinds } from '../stock/kinds';

/** Every kind of outbox item. The server and the app each have tables that must name them all. */
export const ITEM_KINDS = {
  ...businessKinds,
  ...catalogKinds,
  ...stockKinds,
  ...saleKinds,
  ...expenseKinds,
  ...checkItemKinds,
  ...attendanceKinds,
};

export type ItemKind = keyof typeof ITEM_KINDS;
export type Payload<Kind extends ItemKind> = z.output<(typeof ITEM_KINDS)[Kind]['payload']>;
export type PayloadInput<Kind extends ItemKind> = z.input<(typeof ITEM_KINDS)[Kind]['payload']>;

export function isItemKind(name: string): name is ItemKind {
  return Object.hasOwn(ITEM_KINDS, name);
}
