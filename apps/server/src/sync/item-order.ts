import { CLOCK_SLACK_MS, type Business } from '@cashier/core';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';

/** So that a long push of items with one time moves the order by no real time. */
const PLACES_PER_MS = 1000;

/** The lowest number that an item of this time can have. */
const firstOrderAt = (time: number): number => time * PLACES_PER_MS;

const updateLast = prepared((db, { id, lastOrder }: { id: string; lastOrder: number }) =>
  db.updateTable('businesses').set({ lastOrder }).where('id', '=', id),
);

/**
 * Numbers a business's items as they are accepted. A number is never below its item's time, so
 * what is done after a restore stands after what was lost in it.
 */
export interface ItemOrder {
  /** The time of the latest record. */
  latestAt: number;
  /** The server's clock is behind that, so it cannot say what lies in the future. */
  isClockBehind: boolean;
  next(createdAt: number): number;
  /** Keeps later numbers above one that was given before a restore. */
  pass(order: number): void;
  save(): Promise<void>;
}

export function openItemOrder(db: Db, business: Business, stored: number, now: number): ItemOrder {
  const { id } = business;
  const latestAt = Math.floor(stored / PLACES_PER_MS) || Date.parse(business.createdAt);
  const isClockBehind = now < latestAt - CLOCK_SLACK_MS;
  let lastOrder = stored;
  return {
    latestAt,
    isClockBehind,
    next: (createdAt) =>
      (lastOrder = Math.max(lastOrder + 1, firstOrderAt(isClockBehind ? latestAt : createdAt))),
    pass: (order) => void (lastOrder = Math.max(lastOrder, order)),
    async save() {
      if (lastOrder !== stored) await updateLast(db, { id, lastOrder });
    },
  };
}
