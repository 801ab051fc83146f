import { z } from 'zod';
import {
  dateField,
  distinctBy,
  idField,
  listOf,
  moneyField,
  moneyFigure,
  nameField,
  noteField,
  percentField,
  positiveQuantityField,
  refusedAs,
  shortTextField,
} from '../input/fields';
import { LIMITS } from '../input/limits';
import { RuleError } from '../input/problems';
import { approvalField } from '../pins/approvals';
import { checkPayments, mainMethod, paymentsField, paymentsOf } from './payments';
import { changeDue, saleTotals, stockQtyOf } from './pricing';
import { PAYMENT_METHODS } from './records';

const line = z
  .object({
    id: idField,
    productId: idField.nullish(),
    bundleId: idField.nullish(),
    name: nameField,
    qty: positiveQuantityField,
    unitPrice: moneyField,
    tierApplied: z.boolean(),
    unit: shortTextField.nullish(),
    unitSize: positiveQuantityField.nullish(),
    parentId: idField.nullish(),
    note: noteField.nullish(),
  })
  .refine(({ productId, bundleId }) => !productId !== !bundleId, {
    ...refusedAs('one_item_needed'),
    path: ['productId'],
  });

const saleFields = z.object({
  id: idField,
  number: nameField,
  lines: listOf(line, LIMITS.saleLines, 'too_many_sale_lines')
    .refine((lines) => lines.length > 0, refusedAs('empty_sale'))
    .superRefine(distinctBy('id', 'line_repeated')),
  subtotal: moneyField,
  discount: moneyField,
  servicePct: percentField.optional(),
  service: moneyField.optional(),
  taxRatePct: percentField,
  taxIncluded: z.boolean().optional(),
  tax: moneyField,
  rounding: moneyFigure.optional(),
  total: moneyField.refine((total) => total <= LIMITS.saleTotal, refusedAs('sale_too_large')),
  paymentMethod: z.enum(PAYMENT_METHODS),
  payments: paymentsField.nullish(),
  tendered: moneyField,
  change: moneyField,
  customerId: idField.nullish(),
  dueDate: dateField.nullish(),
  shiftId: idField.nullish(),
  // One that cannot be read is no reason to refuse a paid sale.
  approval: approvalField.nullish().catch(undefined),
});

export type SalePayload = z.infer<typeof saleFields>;

function checkLines({ lines }: SalePayload): void {
  const mainIds = new Set(lines.filter(({ parentId }) => !parentId).map(({ id }) => id));
  lines.forEach((line, index) => {
    if (line.parentId && !mainIds.has(line.parentId)) {
      throw new RuleError('unknown_parent', `lines.${index}.parentId`);
    }
    if (stockQtyOf(line) > LIMITS.quantity) {
      throw new RuleError('quantity_too_large', `lines.${index}.unitSize`);
    }
  });
}

function checkTotals(sale: SalePayload): void {
  const { service = 0, rounding = 0 } = sale;
  const totals = saleTotals(sale.lines, { kind: 'amount', amount: sale.discount }, sale);
  if (sale.subtotal !== totals.subtotal) throw new RuleError('wrong_figure', 'subtotal');
  if (sale.discount !== totals.discount) throw new RuleError('discount_too_large', 'discount');
  if (service !== totals.service) throw new RuleError('wrong_figure', 'service');
  if (sale.tax !== totals.tax) throw new RuleError('wrong_figure', 'tax');
  // The shop's step may have changed since, so the largest that any step gives is allowed.
  if (Math.abs(rounding) > LIMITS.cashStep / 2) throw new RuleError('wrong_figure', 'rounding');
  if (sale.total !== totals.total + rounding) throw new RuleError('wrong_figure', 'total');
}

function checkPaid(sale: SalePayload): void {
  const payments = paymentsOf(sale);
  checkPayments(payments, sale);
  if (sale.paymentMethod !== mainMethod(payments)) {
    throw new RuleError('wrong_figure', 'paymentMethod');
  }
  const hasCash = payments.some(({ method }) => method === 'cash');
  const change = changeDue(sale.total, sale.tendered);
  if (!hasCash && sale.rounding) throw new RuleError('wrong_figure', 'rounding');
  if (!hasCash && change !== 0) throw new RuleError('wrong_figure', 'tendered');
  if (change < 0) throw new RuleError('cash_short', 'tendered');
  if (sale.change !== change) throw new RuleError('wrong_figure', 'change');
}

/** A sale is checked against its own arithmetic only: an old price is no reason to refuse it. */
export const salePayload = saleFields.superRefine((sale, context) => {
  if (context.issues.length > 0) return;
  try {
    checkLines(sale);
    checkTotals(sale);
    checkPaid(sale);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    context.addIssue({
      code: 'custom',
      message: error.code,
      path: (error.field ?? 'lines').split('.'),
    });
  }
});
