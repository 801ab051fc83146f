import type { TableName } from '@cashier/core';
import type { Steps } from './format';
import { cacheHeadFromVersion1, rowsFromVersion1, unchanged } from './from-version-1';

// A released step never changes: a new shape adds a step to the end of its list.

export const rowStepsOf = (table: TableName): Steps => [rowsFromVersion1(table)];
export const CACHE_HEAD_STEPS: Steps = [cacheHeadFromVersion1];
export const OUTBOX_ITEM_STEPS: Steps = [unchanged];
export const SIGN_IN_STEPS: Steps = [unchanged];
export const TILL_STEPS: Steps = [unchanged];
