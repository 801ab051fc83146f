import type { CheckKind } from '@cashier/core';

export type ChecksParams = {
  Checks: undefined;
  /** The item whose costs come first. */
  FillCosts: { itemId?: string } | undefined;
  ChecksOfKind: { kind: CheckKind };
};
