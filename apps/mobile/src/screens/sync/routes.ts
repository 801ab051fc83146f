import type { RouteTable } from '@/navigation/types';
import type { SyncParams } from './params';
import { SyncReviewScreen } from './sync-review-screen';

export const syncRoutes: RouteTable<SyncParams> = {
  SyncReview: { screen: SyncReviewScreen },
};
