import { refileAttendance } from '../attendance/refile';
import { refileBooks } from '../books/refile';
import type { Tables } from '../db/tables';
import type { Push } from '../changes/push-context';

/** Each files its subject's past again after a change of time zone; `push.business` has the new one. */
export const REFILERS: ((push: Push) => Promise<void>)[] = [refileAttendance, refileBooks];

/** A row in any of these holds an amount, and so fixes the business's currency. */
export const TABLES_WITH_MONEY: (keyof Tables)[] = [
  'items',
  'expenses',
  'moneyMoves',
  'moneyCounts',
  'shifts',
];
