import { z } from 'zod';
import { ignoreExpected } from '../failure';
import type { Ports } from '../ports';
import { createSharedRecord } from '../storage/shared-record';

const installationSchema = z.object({
  id: z.guid(),
  /** What the server gave this installation, by business. */
  prefixes: z.record(z.string(), z.string()),
  lastSaleNumber: z.int().min(0),
  /** The latest time that is known to have passed: no stamp is earlier. */
  lastStamp: z.number(),
  clockOffsetMs: z.number(),
});

type Stored = z.infer<typeof installationSchema>;

/** A till that has no prefix yet still sells, under the start of its random id. */
function prefixFor({ id, prefixes }: Stored, businessId: string): string {
  return prefixes[businessId] ?? id.slice(0, 8).toUpperCase();
}

const CLOCK_NOISE_MS = 1000;
const MINUTES_AHEAD_MS = 2 * 60_000;

export interface Installation {
  load(): Promise<void>;
  id(): string;
  hasPrefix(businessId: string): boolean;
  /** Those that have given it a prefix. */
  businessIds(): string[];
  forgetBusiness(businessId: string): Promise<void>;
  /** Whether this installation gave the sale its number. */
  numbered(sale: { businessId: string; number: string }): boolean;
  register(
    businessId: string,
    prefixOf: (id: string) => Promise<{ prefix: string }>,
  ): Promise<void>;
  /** The device's clock, corrected by the server's. */
  now(): number;
  correctClock(serverTime: string): Promise<void>;
  takeStamp(): Promise<string>;
  /** Stored before the sale is, so a crash between the two skips a number and repeats none. */
  takeSaleNumber(businessId: string): Promise<{ number: string; createdAt: string }>;
}

/** The id and the counter are one value: if it is lost, a new id brings a new prefix. */
export function createInstallation({ storage, clock, newId }: Ports): Installation {
  const record = createSharedRecord(storage, 'installation', installationSchema, {
    id: newId(),
    prefixes: {},
    lastSaleNumber: 0,
    lastStamp: 0,
    clockOffsetMs: 0,
  });
  const timeBy = (stored: Stored): number =>
    Math.max(clock() + stored.clockOffsetMs, stored.lastStamp);

  return {
    load: record.load,
    id: () => record.get().id,
    hasPrefix: (businessId) => businessId in record.get().prefixes,
    businessIds: () => Object.keys(record.get().prefixes),
    async forgetBusiness(businessId) {
      await record.update((stored) => {
        const { [businessId]: _, ...prefixes } = stored.prefixes;
        return { ...stored, prefixes };
      });
    },
    numbered: ({ businessId, number }) =>
      number.startsWith(`${prefixFor(record.get(), businessId)}-`),

    async register(businessId, prefixOf) {
      const { id } = await record.update((stored) => stored);
      const { prefix } = await prefixOf(id);
      await record.update((stored) => ({
        ...stored,
        prefixes: { ...stored.prefixes, [businessId]: prefix },
      }));
    },

    now: () => timeBy(record.get()),

    async correctClock(serverTime) {
      const time = Date.parse(serverTime);
      const clockOffsetMs = time - clock();
      const known = record.get();
      const drifted = Math.abs(clockOffsetMs - known.clockOffsetMs) > CLOCK_NOISE_MS;
      if (!drifted && Math.abs(time - known.lastStamp) <= MINUTES_AHEAD_MS) return;
      const floorAfter = (stamp: number): number =>
        stamp - time > MINUTES_AHEAD_MS ? time : Math.max(stamp, time);
      await record
        .update((stored) => ({ ...stored, clockOffsetMs, lastStamp: floorAfter(stored.lastStamp) }))
        .catch(ignoreExpected);
    },

    async takeStamp() {
      const taken = await record.update((stored) => ({ ...stored, lastStamp: timeBy(stored) }));
      return new Date(taken.lastStamp).toISOString();
    },

    async takeSaleNumber(businessId) {
      const taken = await record.update((stored) => ({
        ...stored,
        lastStamp: timeBy(stored),
        lastSaleNumber: stored.lastSaleNumber + 1,
      }));
      const prefix = prefixFor(taken, businessId);
      return {
        number: `${prefix}-${String(taken.lastSaleNumber).padStart(4, '0')}`,
        createdAt: new Date(taken.lastStamp).toISOString(),
      };
    },
  };
}
