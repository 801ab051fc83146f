import { MOST_COPIES_RETURNED } from '@cashier/core';

const LONGEST_BATCH = 500_000;

/** Splits what is returned or rescued into requests that the server takes and a weak signal carries. */
export function inBatches<Entry>(entries: readonly Entry[]): Entry[][] {
  const batches: Entry[][] = [];
  let length = Infinity;
  for (const entry of entries) {
    const added = JSON.stringify(entry).length;
    if (length + added > LONGEST_BATCH || batches.at(-1)?.length === MOST_COPIES_RETURNED) {
      batches.push([]);
      length = 0;
    }
    batches.at(-1)?.push(entry);
    length += added;
  }
  return batches;
}
