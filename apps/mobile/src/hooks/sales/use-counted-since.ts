import type { Sale, StockMove } from '@cashier/core';
import { useState } from 'react';
import type { Api } from '@/services/api/api';
import { countedSince } from '@/services/stock/unsent-moves';
import { useOverlay } from '@/stores/overlay';
import { records, stockTakenBy } from '@/stores/records';
import { useCan } from '@/stores/session';
import { useFormat } from '@/hooks/language/use-format';
import { useServerRead } from '@/hooks/sync/use-server';

interface CountedSince {
  names: string[];
  isChecking: boolean;
  /** The server could not be asked, so only this device's unsent counts are known. */
  couldNotCheck: boolean;
}

/** The products of a sale that have been counted since: a void leaves their stock as counted. */
export function useCountedSince(sale: Sale): CountedSince {
  const from = useFormat().dayOf(sale.createdAt);
  const [productIds] = useState(() => [...stockTakenBy(sale.lines).keys()]);
  const enabled = useCan('seeBooks');
  const { listed, stateOf } = useOverlay();

  async function readCounts(api: Api): Promise<StockMove[]> {
    const pages = await Promise.all(
      productIds.map((productId) => api.stockMoves({ productId, type: 'adjust', from })),
    );
    return pages.flatMap(({ items }) => items);
  }

  const {
    data = [],
    isPending,
    isError,
  } = useServerRead(['counted since', sale.id], readCounts, { enabled });
  const moves = listed('stockMoves', data).filter(
    (move) => move.qtyAfter !== undefined || stateOf(move.refId) !== 'refused',
  );
  const counted = countedSince(moves, sale.createdAt);
  return {
    names: productIds
      .filter((id) => counted.includes(id))
      .map((id) => records.products.get(id)?.name ?? ''),
    isChecking: enabled && isPending && productIds.length > 0,
    couldNotCheck: isError,
  };
}
