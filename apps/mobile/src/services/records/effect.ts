import type { ItemKind } from '@cashier/core';
import type { ChangeItem } from '../outbox/item';
import type { Draft } from './draft';

export interface EffectContext {
  draft: Draft;
  utcOffsetMinutes: number;
  /** Whether a later unsent item voids or cancels this sale or move. */
  isUndone(id: string): boolean;
  /** The products that an unsent count has settled since this time. */
  countedSince(time: string): string[];
}

/**
 * What an unsent item does to the records on screen. Where the server would refuse it, it throws
 * that `RuleError` before it changes anything.
 */
export type Effects<Kinds extends ItemKind> = {
  [Kind in Kinds]: (item: ChangeItem<Kind>, context: EffectContext) => void;
};
