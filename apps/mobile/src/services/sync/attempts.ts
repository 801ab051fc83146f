import { outdatedOf } from '../api/versions';
import type { ApiError } from '../failure';
import { createListeners } from '../listeners';
import {
  FLAG_AFTER_ATTEMPTS,
  waitsForRetry,
  type OutboxItem,
  type OutboxKind,
} from '../outbox/item';
import type { DeviceData } from '../device-data';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;
/** Statuses that judge what a request carried. A 403 for all of it judges its member instead. */
const VERDICTS = [413, 415, 422];

export interface FailedItem {
  item: OutboxItem;
  error: ApiError;
  /** The server refused this one item of a push. */
  judged?: boolean;
}

export interface FlaggedItem {
  kind: OutboxKind;
  code: string;
}

export interface Attempts {
  isDue(item: OutboxItem): boolean;
  /** Counts the attempts that count, and pauses each item for longer than the last time. */
  failed(failures: readonly FailedItem[]): Promise<void>;
  /** Makes refused items due, also those that wait for Retry. */
  allowAgain(items: readonly OutboxItem[]): Promise<void>;
  endPauses(): void;
  onFlagged(listener: (item: FlaggedItem) => void): () => void;
}

function pauseAfter(attempts: number): number {
  return Math.min(FIRST_PAUSE_MS * 2 ** Math.max(0, attempts - 1), LONGEST_PAUSE_MS);
}

export function createAttempts({ ports, outbox }: DeviceData): Attempts {
  const flagged = createListeners<FlaggedItem>();
  const pauses = new Map<string, { from: number; ms: number }>();

  function afterFailure({ item, error, judged }: FailedItem): OutboxItem[] {
    const { reason, failure, status = 0 } = error;
    if (reason === 'signed_out' || (reason === 'offline' && !ports.isOnline())) return [];
    const counts = failure.code !== 'read_only' && !outdatedOf(failure);
    const attempts = item.attempts + (counts ? 1 : 0);
    pauses.set(item.id, { from: ports.clock(), ms: pauseAfter(attempts) });
    if (!counts) return [];
    if (attempts === FLAG_AFTER_ATTEMPTS) flagged.emit({ kind: item.kind, code: failure.code });
    const refused = judged ?? (item.refused || VERDICTS.includes(status));
    return [{ ...item, attempts, lastError: failure, refused }];
  }

  return {
    isDue(item) {
      const pause = pauses.get(item.id);
      // A clock that was put back must not stretch the pause.
      const isPaused = pause && Math.abs(ports.clock() - pause.from) < pause.ms;
      return !isPaused && !waitsForRetry(item);
    },
    failed: (failures) => outbox.noteAttempts(failures.flatMap(afterFailure)),
    allowAgain(items) {
      for (const { id } of items) pauses.delete(id);
      const refused = items.filter((item) => item.refused);
      return outbox.noteAttempts(refused.map((item) => ({ ...item, refused: false })));
    },
    endPauses: () => pauses.clear(),
    onFlagged: flagged.add,
  };
}
