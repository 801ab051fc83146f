import {
  dateField,
  doubtAboutOrder,
  previewOf,
  timeOfEntry,
  withOwnTime,
  type KnownCount,
  type LocalDate,
  type OrderDoubt,
  type Product,
  type SideOfCount,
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
import { AT_THE_END, countToZero, holesIn, lastCountsOf } from '@/services/stock/placing';
import { newId, submit } from '@/stores/outbox';
import { useBalances } from '@/stores/records';
import { now, useToday } from '@/stores/session';
import { useStockBook } from './use-stock-book';
import { useTrails } from './use-trails';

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
  order?: OrderDoubt & Asked<SideOfCount>;
  /** The products that a delivery finds below zero, and whether it brought the missing units. */
  missing?: { products: Product[] } & Asked<boolean>;
  /** A question stands at its likely answer, which the user may not have seen. */
  isUnanswered: boolean;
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
export function useStockEntry({ kind, entry, corrected, ...typed }: EntryDraft): StockEntryPlan {
  const { t } = useTranslation();
  const { utcOffsetMinutes } = useFormat();
  const book = useStockBook();
  const [today, minute] = [useToday(), useMinute()];
  const moneyCounts = useMoneyCounts(entry);
  const [chosenOrder, setOrder] = useState<{ date: LocalDate; side: SideOfCount }>();
  const [chosenFill, setFills] = useState<boolean>();
  const adds = entry ? [entry] : [];

  const date = dateField.safeParse(typed.date).data ?? today;
  const correctedAt = corrected?.createdAt;
  const dated = timeOfEntry({ kind, date, today, utcOffsetMinutes, correctedAt });
  const keepsPlace = correctedAt !== undefined && dated === Date.parse(correctedAt);
  const counts =
    keepsPlace || kind === 'stock.adjust' ? [] : lastCountsOf(book, adds).concat(moneyCounts);
  const doubt = doubtAboutOrder(dated, minute, counts);
  const chosenSide = chosenOrder?.date === date ? chosenOrder.side : undefined;
  const at = doubt ? doubt.times[chosenSide ?? doubt.asDated] : dated;

  const ids = previewOf(() => productsChangedBy(book, { adds, undoes: corrected })) ?? [];
  const { trails, isEstimate } = useTrails(book, ids, at, corrected);
  const resultsWith = (entries: StockEntry[], end = AT_THE_END): Results =>
    resultsOf(book, trails, { adds: entries, at: at ?? end, undoes: corrected });
  const plain = entry && previewOf(() => resultsWith(adds));
  const holes = plain && isDelivery(kind) && !keepsPlace ? holesIn(book, plain) : [];
  const fills = chosenFill ?? holes.every(({ isFilled }) => isFilled);
  const zeroed = fills ? [] : holes.map(({ product }) => product.id);
  const zeroCounts = zeroed.map((id) => countToZero(id, t('stock.missing.reason')));

  async function save(saved: StockEntry): Promise<void> {
    const time = keepsPlace ? undefined : (at ?? (corrected && now()));
    const outcomeBy = (results: Results, earlier?: Results) =>
      at !== undefined || corrected ? outcomeOf(book, results, earlier) : undefined;
    const counted = resultsOf(book, trails, { adds: zeroCounts, at: at ?? now() });
    const outcome = outcomeBy(resultsWith([...zeroCounts, saved], now()), counted);
    const zeroings = outcomeBy(counted);
    for (const [index, count] of zeroCounts.entries()) {
      const own = zeroings?.filter(({ productId }) => productId === zeroed[index]);
      await submit(count.kind, { ...withOwnTime(count, time).payload, id: newId(), outcome: own });
    }
    const payload = { ...withOwnTime(saved, time).payload, id: newId(), replaces: corrected?.id };
    await submit(saved.kind, { ...payload, outcome }, corrected && { stockRecords: [corrected] });
  }

  const products = holes.map(({ product }) => product);
  return {
    results: fills ? plain : previewOf(() => resultsWith([...zeroCounts, ...adds])),
    isEstimate,
    order: doubt && {
      ...doubt,
      answer: chosenSide ?? doubt.asDated,
      setAnswer: (side) => setOrder({ date, side }),
    },
    missing: holes[0] && { products, answer: fills, setAnswer: setFills },
    isUnanswered: Boolean((doubt && !chosenSide) || (holes[0] && chosenFill === undefined)),
    save,
  };
}
