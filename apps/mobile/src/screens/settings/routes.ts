import type { RouteTable } from '@/navigation/types';
import { ChangePasswordScreen } from './change-password-screen';
import type { SettingsParams } from './params';
import { SettingsScreen } from './settings-screen';

export const settingsRoutes: RouteTable<SettingsParams> = {
  Settings: { screen: SettingsScreen },
  ChangePassword: { screen: ChangePasswordScreen },
};
