import type { ItemKind, UtcOffsetMinutes } from '@cashier/core';
import type { ChangeItem } from '../outbox/item';
import type { Draft } from './draft';
import type { ListedRow, ListName } from './lists';

export interface EffectContext {
  draft: Draft;
  utcOffsetMinutes: UtcOffsetMinutes;
  /** Whether a later unsent item voids or cancels this sale or move. */
  isUndone(id: string): boolean;
  /** Adds a row to a list that only the server keeps. */
  list<Name extends ListName>(name: Name, row: ListedRow<Name>): void;
  /** The rows that earlier unsent items have added. */
  listedSoFar<Name extends ListName>(name: Name): ListedRow<Name>[];
}

/**
 * What an unsent item does to the records on screen. Where the server would refuse it, it throws
 * that `RuleError` before it changes anything.
 */
export type Effects<Kinds extends ItemKind> = {
  [Kind in Kinds]: (item: ChangeItem<Kind>, context: EffectContext) => void;
};
