import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext } from 'react';
import type { AppParams, TabParams } from './types';

const TABS: readonly string[] = [
  'Home',
  'Cashier',
  'Products',
  'Reports',
  'More',
] satisfies (keyof TabParams)[];

export const isTab = (routeName: string): boolean => TABS.includes(routeName);

/** The open tab's name, also under a detail screen. `useNavigationState` misses a `useOpenTab`. */
export const OpenTabContext = createContext<string | undefined>(undefined);

export function useAppNavigation(): NativeStackNavigationProp<AppParams> {
  return useNavigation();
}

/** Goes to a tab from anywhere, closing the screens above the tabs. */
export function useOpenTab(): <Name extends keyof TabParams>(
  screen: Name,
  params?: TabParams[Name],
) => void {
  const navigation = useAppNavigation();
  return (screen, params) =>
    navigation.navigate('Tabs', { screen, params } as NavigatorScreenParams<TabParams>, {
      pop: true,
    });
}
