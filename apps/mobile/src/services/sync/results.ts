import type { PushResult } from '@cashier/core';
import type { DeviceData } from '../device-data';
import { ApiError, refusalOf } from '../failure';
import { heldItemsOver } from '../outbox/dependencies';
import type { OutboxItem } from '../outbox/item';
import type { Attempts, FailedItem } from './attempts';

/** Notes what the server made of each item of a batch, and answers how many it took. */
export async function takeResults(
  { cache, copies, outbox }: DeviceData,
  attempts: Attempts,
  batch: readonly OutboxItem[],
  results: readonly PushResult[],
): Promise<number> {
  const byId = new Map(results.map((result) => [result.id, result]));
  const held = heldItemsOver(cache.rows());
  const accepted: string[] = [];
  const failures: FailedItem[] = [];
  for (const item of batch) {
    const { status = 500, error, seal } = byId.get(item.id) ?? {};
    if (seal) copies.add(item.businessId, [{ id: item.id, seal }]);
    if (status === 200) {
      accepted.push(item.id);
      continue;
    }
    const judged = status !== 500 && error !== undefined;
    const reason = judged ? new ApiError('refused', error, status) : refusalOf('internal');
    if (!held.blockerOf(item)) failures.push({ item, error: reason, judged });
    held.hold(item);
  }
  outbox.setAccepted(accepted, true);
  await attempts.failed(failures);
  return accepted.length;
}
