import {
  addMoney,
  previewOf,
  type Money,
  type Outcome,
  type Product,
  type Quantity,
} from '@cashier/core';
import { outcomeOf, resultsOf } from './changes';
import { trailsOnDevice, type StockBook } from './past-moves';

interface CountedLine {
  countedQty: number;
  at: number;
  recordId: string;
}

export interface Difference extends CountedLine {
  product: Product;
  /** What the records had when it was counted. */
  recorded: Quantity;
  change: Quantity;
  value: Money;
  isOpening: boolean;
  outcome: Outcome;
}

/** Each line against the stock of its own time, the largest in money first. */
export function differencesOf(book: StockBook, lines: Record<string, CountedLine>): Difference[] {
  const saved = new Set(book.stockRecords().map(({ id }) => id));
  const open = Object.entries(lines).filter(([, { recordId }]) => !saved.has(recordId));
  const since = open.reduce((earliest, [, { at }]) => Math.min(earliest, at), Infinity);
  const trails = trailsOnDevice(book, Object.keys(lines), since);
  const differences = open.flatMap(([productId, line]): Difference[] => {
    const payload = { id: '', productId, countedQty: line.countedQty as Quantity, reason: '' };
    const change = { adds: [{ kind: 'stock.adjust', payload } as const], at: line.at };
    const results = previewOf(() => resultsOf(book, trails, change));
    const [product, added] = [book.product(productId), results?.get(productId)?.added];
    if (!product || !results || !added) return [];
    const { step, found } = added;
    const value = addMoney(step.bookedValue, step.unentered);
    const figures = { recorded: found.qty, change: step.change, isOpening: step.isOpeningStock };
    return [{ ...line, product, ...figures, value, outcome: outcomeOf(book, results) }];
  });
  const size = ({ value, change }: Difference): number => Math.abs(value) + Number(change !== 0);
  return differences.sort((a, b) => size(b) - size(a));
}
