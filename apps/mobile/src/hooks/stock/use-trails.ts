import { weekEnding, type StockRecord } from '@cashier/core';
import { useFormat } from '@/hooks/language/use-format';
import { useServerRead } from '@/hooks/sync/use-server';
import { NO_TRAILS, reachOf } from '@/services/stock/changes';
import { trailsOnDevice, type StockBook, type Trails } from '@/services/stock/past-moves';
import { daysAround, readTrails } from '@/services/stock/read-trails';
import { useOverlay } from '@/stores/overlay';
import { useToday } from '@/stores/session';

/** The server is asked about each product by itself. The device does for a long, recent invoice. */
const MOST_ASKED = { recent: 5, older: 100 };

interface KnownTrails {
  trails: Trails;
  /** The change reaches further back than the device knows, and the server has not answered. */
  isEstimate: boolean;
}

/** The moves that stand after a record which is dated `at`, or is corrected or cancelled. */
export function useTrails(
  book: StockBook,
  productIds: readonly string[],
  at: number | undefined,
  undone: StockRecord | undefined,
): KnownTrails {
  const { utcOffsetMinutes, dayOf } = useFormat();
  const keptFrom = weekEnding(useToday()).from;
  const { stateOf } = useOverlay();
  const times = [at, undone && Date.parse(undone.createdAt)].filter((time) => time !== undefined);
  const reachesBack = times.length > 0 && productIds.length > 0;
  // As plain values, so that typing a quantity does not go through the week's sales again.
  const idList = productIds.join();
  const since = reachesBack ? reachOf(book, productIds, times) : undefined;
  const days = since === undefined ? [] : daysAround([since, ...times], utcOffsetMinutes);
  const isOlder = since !== undefined && dayOf(since) < keptFrom;

  const enabled = reachesBack && productIds.length <= MOST_ASKED[isOlder ? 'older' : 'recent'];
  const { data, isError } = useServerRead(
    ['stock-trails', idList, days],
    (api) => readTrails(api, productIds, days),
    { enabled, quiet: true },
  );
  if (since === undefined) return { trails: NO_TRAILS, isEstimate: false };
  const hasUnsent = book.stockRecords().some(({ id }) => stateOf(id) === 'unsent');
  if (data && !isError && !hasUnsent) return { trails: data, isEstimate: false };
  return { trails: trailsOnDevice(book, idList.split(','), since, undone), isEstimate: isOlder };
}
