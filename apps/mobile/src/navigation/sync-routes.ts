import { SyncReviewScreen } from '@/screens/detail/sync-review-screen';
import type { RouteTable } from './types';

export type SyncParams = {
  SyncReview: undefined;
};

export const syncRoutes: RouteTable<SyncParams> = {
  SyncReview: { screen: SyncReviewScreen },
};
