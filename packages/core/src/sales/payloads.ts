import { z } from 'zod';
import {
  distinctBy,
  idField,
  listOf,
  moneyField,
  nameField,
  percentField,
  positiveQuantityField,
  refusedAs,
} from '../input/fields';
import { LIMITS } from '../input/limits';
import { RuleError } from '../input/problems';
import { changeDue, saleTotals } from './pricing';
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
  taxRatePct: percentField,
  tax: moneyField,
  total: moneyField,
  paymentMethod: z.enum(PAYMENT_METHODS),
  tendered: moneyField,
  change: moneyField,
});

/** A sale is checked against its own arithmetic only: an old price is no reason to refuse it. */
function checkArithmetic(sale: z.infer<typeof saleFields>): void {
  const totals = saleTotals(sale.lines, { kind: 'amount', amount: sale.discount }, sale.taxRatePct);
  if (sale.subtotal !== totals.subtotal) throw new RuleError('wrong_figure', 'subtotal');
  if (sale.discount !== totals.discount) throw new RuleError('discount_too_large', 'discount');
  if (sale.tax !== totals.tax) throw new RuleError('wrong_figure', 'tax');
  if (sale.total !== totals.total) throw new RuleError('wrong_figure', 'total');
  const change = changeDue(sale.total, sale.tendered);
  if (sale.paymentMethod !== 'cash' && change !== 0)
    throw new RuleError('wrong_figure', 'tendered');
  if (change < 0) throw new RuleError('cash_short', 'tendered');
  if (sale.change !== change) throw new RuleError('wrong_figure', 'change');
}

export const salePayload = saleFields.superRefine((sale, context) => {
  if (context.issues.length > 0) return;
  try {
    checkArithmetic(sale);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    context.addIssue({ code: 'custom', message: error.code, path: [error.field ?? 'lines'] });
  }
});
