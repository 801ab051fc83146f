import { SERIAL_DIGITS } from '@cashier/core';
import { z } from 'zod';
import type { Ports } from '../ports';
import { createSharedRecord } from '../storage/shared-record';
import { clockSchema, countedOn, timeBy, type ClockState, type Dated } from './clock';

const LAST_SALES_NOTED = 10;

const installationSchema = clockSchema.extend({
  id: z.guid(),
  /** What the server gave this installation, by business. */
  prefixes: z.record(z.string(), z.string()),
  lastSaleNumber: z.int().min(0),
  /** Their ids. A cart that was paid and not yet emptied is among them. */
  lastSales: z.array(z.string()).optional(),
});

type Stored = z.infer<typeof installationSchema>;

/** A till that has no prefix yet still sells, under the start of its random id. */
function prefixFor({ id, prefixes }: Stored, businessId: string): string {
  return prefixes[businessId] ?? id.slice(0, 8).toUpperCase();
}

const datedBy = ({ lastStamp, clockOffsetMs }: Stored): Dated => ({
  createdAt: new Date(lastStamp).toISOString(),
  clockOffsetMs,
});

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
  clock(): ClockState;
  setClock(state: ClockState): Promise<void>;
  takeStamp(): Promise<Dated>;
  /** Stored before the sale is, so a crash between the two skips a number and repeats none. */
  takeSaleNumber(businessId: string, saleId: string): Promise<Dated & { number: string }>;
  mayHaveSold(saleId: string): boolean;
}

/** The id and the counter are one value: if it is lost, a new id brings a new prefix. */
export function createInstallation({ storage, clock, newId }: Ports): Installation {
  const record = createSharedRecord<Stored>(storage, 'installation', installationSchema, {
    id: newId(),
    prefixes: {},
    lastSaleNumber: 0,
    lastStamp: 0,
    clockOffsetMs: 0,
  });

  function stamped(stored: Stored): Stored {
    const own = clock();
    const state = countedOn(stored, own);
    return { ...state, lastStamp: timeBy(state, own) };
  }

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

    now: () => timeBy(record.get(), clock()),
    clock: record.get,
    async setClock(state) {
      await record.update((stored) => ({ ...stored, ...state }));
    },

    takeStamp: async () => datedBy(await record.update(stamped)),

    async takeSaleNumber(businessId, saleId) {
      const taken = await record.update((stored) => ({
        ...stamped(stored),
        lastSaleNumber: stored.lastSaleNumber + 1,
        lastSales: [...(stored.lastSales ?? []), saleId].slice(-LAST_SALES_NOTED),
      }));
      const serial = String(taken.lastSaleNumber).padStart(SERIAL_DIGITS, '0');
      return { number: `${prefixFor(taken, businessId)}-${serial}`, ...datedBy(taken) };
    },
    mayHaveSold: (saleId) => record.get().lastSales?.includes(saleId) ?? true,
  };
}
