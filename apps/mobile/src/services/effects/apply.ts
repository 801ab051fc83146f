import type { ItemKind } from '@cashier/core';
import type { ChangeItem } from '../outbox/item';
import { attendanceEffects } from './attendance';
import { businessEffects } from './business';
import { catalogEffects } from './catalog';
import type { EffectContext, Effects } from './effect';
import { saleEffects } from './sales';
import { stockEffects } from './stock';

const EFFECTS: Effects<ItemKind> = {
  ...businessEffects,
  ...catalogEffects,
  ...stockEffects,
  ...saleEffects,
  ...attendanceEffects,
};

export function applyChange(item: ChangeItem, context: EffectContext): void {
  (EFFECTS[item.kind] as (item: ChangeItem, context: EffectContext) => void)(item, context);
}
