import type { ItemKind } from '@cashier/core';
import type { ChangeItem } from '../outbox/item';
import { attendanceEffects } from '../attendance/effects';
import { businessEffects } from '../business/effects';
import { catalogEffects } from '../catalog/effects';
import { checkEffects } from '../checks/effects';
import { expenseEffects } from '../expenses/effects';
import { moneyEffects } from '../money/effects';
import type { EffectContext, Effects } from './effect';
import { refundEffects } from '../refunds/effects';
import { saleEffects } from '../sales/effects';
import { shiftEffects } from '../shifts/effects';
import { stockEffects } from '../stock/effects';

const EFFECTS: Effects<ItemKind> = {
  ...businessEffects,
  ...catalogEffects,
  ...stockEffects,
  ...saleEffects,
  ...refundEffects,
  ...expenseEffects,
  ...moneyEffects,
  ...shiftEffects,
  ...checkEffects,
  ...attendanceEffects,
};

export function applyChange(item: ChangeItem, context: EffectContext): void {
  (EFFECTS[item.kind] as (item: ChangeItem, context: EffectContext) => void)(item, context);
}
