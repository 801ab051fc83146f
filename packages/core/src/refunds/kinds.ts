import { z } from 'zod';
import { itemKind, itsId, keepsMeaning, noRecord } from '../changes/kind';
import {
  distinctBy,
  idField,
  listOf,
  moneyField,
  positiveQuantityField,
  reasonField,
  refusedAs,
} from '../input/fields';
import { LIMITS } from '../input/limits';
import { accountField, recordOfPlace } from '../money/places';
import { approvalField } from '../pins/approvals';
import { PAYMENT_METHODS } from '../sales/methods';
import { goesToAccount } from '../sales/payments';

const line = z.object({ lineId: idField, qty: positiveQuantityField, restock: z.boolean() });

const refundPayload = z
  .object({
    id: idField,
    saleId: idField,
    lines: listOf(line, LIMITS.saleLines, 'too_many_sale_lines')
      .refine((lines) => lines.length > 0, refusedAs('nothing_to_refund'))
      .superRefine(distinctBy('lineId', 'line_repeated')),
    amount: moneyField,
    method: z.enum(PAYMENT_METHODS),
    accountId: accountField.nullish(),
    reason: reasonField,
    shiftId: idField.nullish(),
    approval: approvalField.nullish(),
  })
  .refine(({ method, accountId }) => !accountId || goesToAccount(method), {
    ...refusedAs('no_account_or_fee'),
    path: ['accountId'],
  });

export const refundKinds = {
  'sale.refund': itemKind(refundPayload, {
    needs: { unlessApproved: 'voidSale' },
    changes: itsId,
    refersTo: ({ saleId, accountId }) => [saleId, recordOfPlace(accountId)],
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: ['refund', 'stockMove'],
  }),
};
