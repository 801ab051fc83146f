import { attendanceSources } from '../attendance/source';
import { businessSources } from '../business/sources';
import { catalogSources } from '../catalog/sources';
import { expenseSources } from '../expenses/sources';
import { saleSources } from '../sales/sources';
import type { PullSources } from './pull-source';

export const SOURCES: PullSources = {
  ...attendanceSources,
  ...businessSources,
  ...catalogSources,
  ...saleSources,
  ...expenseSources,
};
