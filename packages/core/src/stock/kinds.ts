import type { z } from 'zod';
import { itemKind, itsId, keepsMeaning, noRecords, undoPayload } from '../changes/kind';
import { recordOfPlace, type Place } from '../money/places';
import {
  batchPayload,
  countPayload,
  outcomeField,
  purchasePayload,
  stockInPayload,
  stockOutPayload,
} from './payloads';

type Named = {
  id: string;
  replaces?: string;
  paidFrom?: Place | null;
  supplierId?: string | null;
} & ({ productId: string } | { lines: { productId: string }[] });

function stockKind<Schema extends z.ZodType<Named>>(payload: Schema) {
  return itemKind(payload, {
    needs: 'moveStock',
    changes: itsId,
    refersTo: (record: Named) => [
      ...('lines' in record ? record.lines : [record]).map(({ productId }) => productId),
      record.replaces,
      record.supplierId,
      recordOfPlace(record.paidFrom),
    ],
    undoes: ({ replaces }) => replaces,
    redefines: keepsMeaning,
    paid: false,
    posts: ['stockMove'],
  });
}

export const stockKinds = {
  'stock.in': stockKind(stockInPayload),
  'stock.purchase': stockKind(purchasePayload),
  'stock.adjust': stockKind(countPayload),
  'stock.produce': stockKind(batchPayload),
  'stock.out': stockKind(stockOutPayload),
  'stock.cancel': itemKind(undoPayload.extend({ outcome: outcomeField }), {
    needs: 'moveStock',
    changes: itsId,
    refersTo: noRecords,
    undoes: itsId,
    redefines: keepsMeaning,
    paid: false,
    posts: ['stockMove'],
  }),
};
