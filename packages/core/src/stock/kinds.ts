import { z } from 'zod';
import {
  itemKind,
  itsId,
  itsProduct,
  keepsMeaning,
  noRecord,
  noRecords,
  undoPayload,
} from '../changes/kind';
import {
  idField,
  instantField,
  moneyField,
  positiveQuantityField,
  quantityField,
  reasonField,
  refusedAs,
} from '../input/fields';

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

const countPayload = z.object({
  id: idField,
  productId: idField,
  countedQty: quantityField,
  reason: reasonField,
  countedAt: instantField.optional(),
});

const batchPayload = z.object({
  id: idField,
  productId: idField,
  qty: positiveQuantityField,
  madeAt: instantField.optional(),
});

export const stockKinds = {
  'stock.in': itemKind(stockInPayload, {
    needs: 'moveStock',
    changes: itsId,
    refersTo: itsProduct,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: ['stockMove'],
  }),
  'stock.adjust': itemKind(countPayload, {
    needs: 'moveStock',
    changes: itsId,
    refersTo: itsProduct,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: ['stockMove'],
  }),
  'stock.produce': itemKind(batchPayload, {
    needs: 'moveStock',
    changes: itsId,
    refersTo: itsProduct,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: ['stockMove'],
  }),
  'stock.cancel': itemKind(undoPayload, {
    needs: 'moveStock',
    changes: itsId,
    refersTo: noRecords,
    undoes: itsId,
    redefines: keepsMeaning,
    paid: false,
    posts: ['stockMove'],
  }),
};
