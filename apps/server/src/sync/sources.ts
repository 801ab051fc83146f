import { attendanceSources } from '../attendance/sources';
import { businessSources } from '../business/sources';
import { catalogSources } from '../catalog/sources';
import { expenseSources } from '../expenses/sources';
import { moneySources } from '../money/sources';
import { saleSources } from '../sales/sources';
import { stockSources } from '../stock/sources';
import type { PullSources } from '../changes/pull-source';
import { shiftSources } from '../shifts/sources';

export const SOURCES: Required<PullSources> = {
  ...attendanceSources,
  ...businessSources,
  ...catalogSources,
  ...saleSources,
  ...stockSources,
  ...expenseSources,
  ...moneySources,
  ...shiftSources,
};
