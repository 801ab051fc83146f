import {
  doubtAboutOrder,
  NO_QUANTITY,
  previewOf,
  timeOfEntry,
  withOwnTime,
  type KnownCount,
  type LocalDate,
  type OrderDoubt,
  type Product,
  type StockEntry,
  type StockRecord,
  type StockRecordKind,
} from '@cashier/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMinute } from '@/hooks/attendance/use-minute';
import { useFormat } from '@/hooks/language/use-format';
import { usePlaceName } from '@/hooks/money/use-place-name';
import { outcomeOf, productsChangedBy, resultsOf, type Results } from '@/services/stock/changes';
import { newId, submit } from '@/stores/outbox';
import { useBalances } from '@/stores/records';
import { now, useToday } from '@/stores/session';
import { useStockBook } from './use-stock-book';
import { useTrails } from './use-trails';

/** Later than any move, and still a date. */
const AT_THE_END = 8e15;

interface EntryDraft {
  kind: StockRecordKind;
  /** Undefined until enough of it is typed. It has no time yet. */
  entry: StockEntry | undefined;
  date: LocalDate;
  corrected: StockRecord | undefined;
}

interface Asked<Answer> {
  answer: Answer;
  setAnswer: (answer: Answer) => void;
}

export interface StockEntryPlan {
  /** What each product's stock will be today. */
  results: Results | undefined;
  isEstimate: boolean;
  /** The counts that the record may have come before. */
  order?: OrderDoubt & Asked<'before' | 'after'>;
  /** The products that a delivery finds below zero, and whether it brought the missing units. */
  missing?: { products: Product[] } & Asked<boolean>;
  save: (entry: StockEntry) => Promise<void>;
}

const isDelivery = (kind: StockRecordKind): boolean =>
  kind === 'stock.in' || kind === 'stock.purchase';

/** The last count of the money account that pays for a delivery. */
function useMoneyCounts(entry: StockEntry | undefined): KnownCount[] {
  const nameOf = usePlaceName();
  const paidFrom = entry && 'paidFrom' in entry.payload ? entry.payload.paidFrom : undefined;
  return useBalances().flatMap(({ id, countedAt }) =>
    id === paidFrom && countedAt ? { at: countedAt, name: nameOf(id) } : [],
  );
}

/** Places a record that is being typed among the others, and works out what it will leave. */
export function useStockEntry({ kind, entry, date, corrected }: EntryDraft): StockEntryPlan {
  const { t } = useTranslation();
  const { utcOffsetMinutes } = useFormat();
  const book = useStockBook();
  const [today, minute] = [useToday(), useMinute()];
  const moneyCounts = useMoneyCounts(entry);
  const [chosenOrder, setOrder] = useState<{ date: LocalDate; side: 'before' | 'after' }>();
  const [chosenFill, setFills] = useState<boolean>();

  const resultsAt = (trails: Parameters<typeof resultsOf>[1], adds: StockEntry[], time?: number) =>
    resultsOf(book, trails, { adds, at: time ?? AT_THE_END, undoes: corrected });
  const adds = entry ? [entry] : [];
  const ids = previewOf(() => productsChangedBy(book, { adds, undoes: corrected })) ?? [];
  const asTyped = previewOf(() => resultsOf(book, new Map(), { adds, at: AT_THE_END }));

  const correctedAt = corrected?.createdAt;
  const dated = timeOfEntry({ kind, date, today, utcOffsetMinutes, correctedAt });
  const keepsPlace = correctedAt !== undefined && dated === Date.parse(correctedAt);
  const stockCounts = [...(asTyped ?? [])].flatMap(([id, { added }]): KnownCount[] => {
    const { name = '', lastCount } = book.product(id) ?? {};
    const delivered = added && added.step.change > 0 ? added.step.change : undefined;
    return lastCount ? [{ ...lastCount, name, delivered }] : [];
  });
  const mayAskOrder = !keepsPlace && kind !== 'stock.adjust';
  const doubt = mayAskOrder && doubtAboutOrder(dated, minute, [...stockCounts, ...moneyCounts]);
  const side = doubt && (chosenOrder?.date === date ? chosenOrder.side : doubt.asDated);
  const at = doubt && side ? doubt.times[side] : dated;

  const { trails, isEstimate } = useTrails(book, ids, at, corrected);
  const plain = entry && previewOf(() => resultsAt(trails, adds, at));
  const holes = [...(plain ?? [])].flatMap(([id, { added }]) => {
    const product = book.product(id);
    const isHole = isDelivery(kind) && !keepsPlace && added && added.found.qty < 0;
    if (!product || !isHole) return [];
    return {
      product: { ...product, stockQty: added.found.qty },
      isFilled: added.step.after.qty >= 0,
    };
  });
  const fills = chosenFill ?? holes.every(({ isFilled }) => isFilled);
  const zeroCounts = (fills ? [] : holes).map(({ product }): StockEntry => {
    const count = { productId: product.id, countedQty: NO_QUANTITY };
    return {
      kind: 'stock.adjust',
      payload: { id: '', ...count, reason: t('stock.missing.reason') },
    };
  });

  async function save(saved: StockEntry): Promise<void> {
    const reachesBack = at !== undefined || corrected !== undefined;
    const time = keepsPlace ? undefined : (at ?? (corrected && now()));
    const timed = (each: StockEntry) => withOwnTime(each, time).payload;
    const counted = resultsOf(book, trails, { adds: zeroCounts, at: at ?? AT_THE_END });
    const results = resultsOf(book, trails, {
      adds: [...zeroCounts, saved],
      at: at ?? now(),
      undoes: corrected,
    });
    for (const count of zeroCounts) {
      const own = [...counted].filter(
        ([id]) => 'productId' in count.payload && id === count.payload.productId,
      );
      const outcome = reachesBack ? outcomeOf(book, new Map(own)) : undefined;
      await submit(count.kind, { ...timed(count), id: newId(), outcome });
    }
    const outcome = reachesBack ? outcomeOf(book, results, counted) : undefined;
    const payload = { ...timed(saved), id: newId(), replaces: corrected?.id, outcome };
    await submit(saved.kind, payload, corrected && { stockRecords: [corrected] });
  }

  return {
    results: fills ? plain : previewOf(() => resultsAt(trails, [...zeroCounts, ...adds], at)),
    isEstimate,
    order:
      doubt && side
        ? { ...doubt, answer: side, setAnswer: (chosen) => setOrder({ date, side: chosen }) }
        : undefined,
    missing:
      holes.length > 0
        ? { products: holes.map(({ product }) => product), answer: fills, setAnswer: setFills }
        : undefined,
    save,
  };
}
