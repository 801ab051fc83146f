import type { RouteTable } from '@/navigation/types';
import { ChecksOfKindScreen } from './checks-of-kind-screen';
import { ChecksScreen } from './checks-screen';
import { FillCostsScreen } from './fill-costs-screen';
import type { ChecksParams } from './params';

export const checksRoutes: RouteTable<ChecksParams> = {
  Checks: { screen: ChecksScreen, permission: 'seeBooks' },
  FillCosts: { screen: FillCostsScreen, permission: 'seeBooks' },
  ChecksOfKind: { screen: ChecksOfKindScreen, permission: 'seeBooks' },
};
