import { z } from 'zod';
import { ROLES, type Permission } from '../roles';
import { bundlePayload, categoryPayload, productPayload } from './catalog-payloads';
import {
  currencyField,
  dateField,
  idField,
  instantField,
  moneyField,
  nameField,
  noteField,
  percentField,
  positiveMoneyField,
  positiveQuantityField,
  quantityField,
  reasonField,
  refusedAs,
  timeOfDayField,
  timeZoneField,
} from './fields';
import { BUSINESS_TYPES } from './records';
import { salePayload } from './sale-payload';

export const businessFields = z.object({
  name: nameField,
  type: z.enum(BUSINESS_TYPES),
  currency: currencyField,
  taxRatePct: percentField,
  timeZone: timeZoneField,
  receiptFooter: noteField,
});

export const memberFields = z.object({
  displayName: nameField,
  role: z.enum(ROLES),
  active: z.boolean(),
  shiftStart: timeOfDayField.nullable(),
  payNote: noteField,
});

const stockInPayload = z
  .object({
    id: idField,
    productId: idField,
    qty: positiveQuantityField,
    unitCost: moneyField.optional(),
    totalCost: moneyField.optional(),
    deliveredAt: instantField.optional(),
  })
  .refine(({ unitCost, totalCost }) => (unitCost === undefined) !== (totalCost === undefined), {
    ...refusedAs('one_cost_needed'),
    path: ['unitCost'],
  });

const undoPayload = z.object({ id: idField, reason: reasonField });

function kind<Payload extends z.ZodType>(needs: Permission, payload: Payload) {
  return { needs, payload };
}

/** Every kind of outbox item: who may send it, and what it carries. */
export const ITEM_KINDS = {
  'business.update': kind('manageBusiness', businessFields.partial()),
  'member.update': kind('manageBusiness', memberFields.partial().extend({ id: idField })),
  'category.save': kind('editCatalog', categoryPayload),
  'product.save': kind('editCatalog', productPayload),
  'bundle.save': kind('editCatalog', bundlePayload),
  'stock.in': kind('moveStock', stockInPayload),
  'stock.adjust': kind(
    'moveStock',
    z.object({
      id: idField,
      productId: idField,
      countedQty: quantityField,
      reason: reasonField,
      countedAt: instantField.optional(),
    }),
  ),
  'stock.produce': kind(
    'moveStock',
    z.object({
      id: idField,
      productId: idField,
      qty: positiveQuantityField,
      madeAt: instantField.optional(),
    }),
  ),
  'stock.cancel': kind('moveStock', undoPayload),
  'sale.create': kind('sell', salePayload),
  'sale.void': kind('voidSale', undoPayload),
  'expense.save': kind(
    'recordExpenses',
    z.object({
      id: idField,
      date: dateField,
      category: nameField,
      amount: positiveMoneyField,
      leftOut: moneyField.optional(),
      note: noteField.optional(),
    }),
  ),
  'expense.delete': kind('recordExpenses', z.object({ id: idField })),
  'attendance.clock_in': kind(
    'clockIn',
    z.object({ offline: z.boolean(), photoKey: nameField.nullish() }),
  ),
  'attendance.clock_out': kind('clockIn', z.object({ offline: z.boolean() })),
  'attendance.photo': kind('clockIn', z.object({ date: dateField, photoKey: nameField })),
  'attendance.mark': kind(
    'markAttendance',
    z.object({
      memberId: idField,
      date: dateField,
      status: z.enum(['leave', 'absent']),
      note: noteField.optional(),
    }),
  ),
};

export type ItemKind = keyof typeof ITEM_KINDS;
export type Payload<Kind extends ItemKind> = z.output<(typeof ITEM_KINDS)[Kind]['payload']>;
export type PayloadInput<Kind extends ItemKind> = z.input<(typeof ITEM_KINDS)[Kind]['payload']>;

export function isItemKind(name: string): name is ItemKind {
  return Object.hasOwn(ITEM_KINDS, name);
}
