import { businessSources } from '../business/sources';
import type { PullSources } from './pull-source';

export const SOURCES: PullSources = {
  ...businessSources,
};
