import type { Sale } from '@cashier/core';
import { useState } from 'react';
import type { Api } from '@/services/api/api';
import { device } from '@/stores/device';
import { records, stockTakenBy } from '@/stores/records';
import { useFormat } from '@/hooks/language/use-format';
import { useServerRead } from '@/hooks/sync/use-server';

export interface CountedSince {
  names: string[];
  isChecking: boolean;
  /** The server could not be asked, so only this device's unsent counts are known. */
  couldNotCheck: boolean;
}

const isAfter = (record: { createdAt: string }, sale: Sale): boolean =>
  Date.parse(record.createdAt) >= Date.parse(sale.createdAt);

function unsentCounts(sale: Sale): string[] {
  const items = device.outbox.items();
  const cancelled = items.flatMap((item) =>
    item.kind === 'stock.cancel' ? [item.payload.id] : [],
  );
  return items.flatMap((item) =>
    item.kind === 'stock.adjust' && isAfter(item, sale) && !cancelled.includes(item.payload.id)
      ? [item.payload.productId]
      : [],
  );
}

/** The products of a sale that have been counted since: a void leaves their stock as counted. */
export function useCountedSince(sale: Sale): CountedSince {
  const from = useFormat().dayOf(sale.createdAt);
  const [productIds] = useState(() => [...stockTakenBy(sale.lines).keys()]);
  const [unsent] = useState(() => unsentCounts(sale));

  async function readCounted(api: Api): Promise<string[]> {
    const pages = await Promise.all(
      productIds.map((productId) => api.stockMoves({ productId, type: 'adjust', from })),
    );
    return pages
      .flatMap(({ items }) => items)
      .filter((move) => !move.cancelled && isAfter(move, sale))
      .map(({ productId }) => productId);
  }

  const { data = [], isPending, isError } = useServerRead(['counted since', sale.id], readCounted);
  return {
    names: productIds
      .filter((id) => unsent.includes(id) || data.includes(id))
      .map((id) => records.products.get(id)?.name ?? ''),
    isChecking: isPending && productIds.length > 0,
    couldNotCheck: isError,
  };
}
