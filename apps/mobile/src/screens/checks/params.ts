import type { CheckKind } from '@cashier/core';

export type ChecksParams = {
  Checks: undefined;
  ChecksOfKind: { kind: CheckKind };
};
