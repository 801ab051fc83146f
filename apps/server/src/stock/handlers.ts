import type { Handlers } from '../changes/push-context';
import { cancelStock, recordStock } from './record-stock';

export const stockHandlers = {
  'stock.in': { applyRun: recordStock('stock.in') },
  'stock.purchase': { applyRun: recordStock('stock.purchase') },
  'stock.adjust': { applyRun: recordStock('stock.adjust') },
  'stock.produce': { applyRun: recordStock('stock.produce') },
  'stock.out': { applyRun: recordStock('stock.out') },
  'stock.cancel': { applyRun: cancelStock },
} satisfies Handlers;
