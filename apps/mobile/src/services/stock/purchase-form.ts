import {
  dateField,
  idField,
  LIMITS,
  moneyField,
  NO_MONEY,
  paidFromField,
  refusedAs,
  shortTextField,
  type Purchase,
} from '@cashier/core';
import { z } from 'zod';
import { deliveryLine, purchaseLineOf, typedLineOf } from './delivery-lines';

export const paymentFields = z.object({ paidFrom: paidFromField, dueDate: dateField.nullable() });

export const purchaseFields = paymentFields.extend({
  supplierId: idField.nullable(),
  reference: shortTextField,
  lines: z
    .array(deliveryLine.extend({ newPrice: moneyField.nullable() }))
    .min(1, refusedAs('empty_bundle'))
    .max(LIMITS.saleLines, refusedAs('too_many_purchase_lines')),
  discount: moneyField,
  freight: moneyField,
});

export type PurchaseValues = z.output<typeof purchaseFields>;

export function purchaseOf(values: PurchaseValues): Purchase {
  const { supplierId, reference, lines, discount, freight, paidFrom, dueDate } = values;
  const invoice = { supplierId, reference: reference || null, discount, freight };
  return { id: '', ...invoice, lines: lines.map(purchaseLineOf), paidFrom, dueDate };
}

export function purchaseValuesOf(purchase: Partial<Purchase>): PurchaseValues {
  return {
    supplierId: purchase.supplierId ?? null,
    reference: purchase.reference ?? '',
    lines: (purchase.lines ?? []).map((line) => ({ ...typedLineOf(line), newPrice: null })),
    discount: purchase.discount ?? NO_MONEY,
    freight: purchase.freight ?? NO_MONEY,
    paidFrom: purchase.paidFrom ?? 'owner',
    dueDate: purchase.dueDate ?? null,
  };
}
