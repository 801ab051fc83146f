import { itemKind, itsId, keepsMeaning, noRecord, noRecords, undoPayload } from '../changes/kind';
import { recordOfPlace } from '../money/places';
import { approvalField } from '../pins/approvals';
import { paymentsPayload } from './corrected-payments';
import { salePayload } from './payloads';

export const saleKinds = {
  'sale.create': itemKind(salePayload, {
    needs: 'sell',
    changes: itsId,
    refersTo: ({ lines, customerId, payments }) => [
      ...lines.map((line) => line.productId ?? line.bundleId),
      customerId,
      ...(payments ?? []).map(({ accountId }) => recordOfPlace(accountId)),
    ],
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: true,
    posts: ['sale', 'stockMove'],
  }),
  'sale.payments': itemKind(paymentsPayload, {
    needs: 'recordMoney',
    changes: itsId,
    refersTo: ({ customerId, payments }) => [
      customerId,
      ...payments.map(({ accountId }) => recordOfPlace(accountId)),
    ],
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: ['sale'],
  }),
  'sale.void': itemKind(undoPayload.extend({ approval: approvalField.nullish() }), {
    needs: { unlessApproved: 'voidSale' },
    changes: itsId,
    refersTo: noRecords,
    undoes: itsId,
    redefines: keepsMeaning,
    paid: false,
    posts: ['sale', 'stockMove'],
  }),
};
