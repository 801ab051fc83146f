import type { z } from 'zod';
import { attendanceKinds } from '../attendance/kinds';
import { businessKinds } from '../business/kinds';
import type { Permission } from '../business/roles';
import { catalogKinds } from '../catalog/kinds';
import type { KindRules } from '../changes/kind';
import { checkItemKinds } from '../checks/kinds';
import { expenseKinds } from '../expenses/kinds';
import { parseOrRefuse } from '../input/fields';
import { moneyKinds } from '../money/kinds';
import { claimsApproval } from '../pins/approvals';
import { refundKinds } from '../refunds/kinds';
import { saleKinds } from '../sales/kinds';
import { shiftKinds } from '../shifts/kinds';
import { stockKinds } from '../stock/kinds';

/** Every kind of outbox item. The server and the app each have tables that must name them all. */
export const ITEM_KINDS = {
  ...businessKinds,
  ...catalogKinds,
  ...stockKinds,
  ...saleKinds,
  ...refundKinds,
  ...expenseKinds,
  ...moneyKinds,
  ...shiftKinds,
  ...checkItemKinds,
  ...attendanceKinds,
};

export type ItemKind = keyof typeof ITEM_KINDS;
export type Payload<Kind extends ItemKind> = z.output<(typeof ITEM_KINDS)[Kind]['payload']>;
export type PayloadInput<Kind extends ItemKind> = z.input<(typeof ITEM_KINDS)[Kind]['payload']>;

export function isItemKind(name: string): name is ItemKind {
  return Object.hasOwn(ITEM_KINDS, name);
}

/** What an item's sender must be allowed. Where that depends on the payload, a bad one is refused. */
export function permissionFor(item: {
  kind: ItemKind;
  payload: unknown;
  createdAt?: string;
}): Permission {
  const { needs, payload } = ITEM_KINDS[item.kind] as KindRules<unknown> & { payload: z.ZodType };
  if (typeof needs === 'string') return needs;
  if ('unlessApproved' in needs)
    return claimsApproval(item.payload) ? 'sell' : needs.unlessApproved;
  return needs.of(parseOrRefuse(payload, item.payload), item.createdAt);
}
