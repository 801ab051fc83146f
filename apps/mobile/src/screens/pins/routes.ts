import type { RouteTable } from '@/navigation/types';
import { ApprovalsScreen } from './approvals-screen';
import { DevicesScreen } from './devices-screen';
import type { PinsParams } from './params';
import { PinScreen } from './pin-screen';

export const pinsRoutes: RouteTable<PinsParams> = {
  Pin: { screen: PinScreen },
  Approvals: { screen: ApprovalsScreen, permission: 'manageBusiness' },
  Devices: { screen: DevicesScreen, permission: 'manageBusiness' },
};
