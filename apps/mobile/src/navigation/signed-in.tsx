import { can } from '@cashier/core';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { DeletionBanner } from '@/components/deletion/deletion-banner';
import { ShellContext } from '@/components/layout/shell';
import { SyncBadge } from '@/components/sync/sync-badge';
import { useMe } from '@/stores/session';
import { catalogRoutes } from './catalog-routes';
import { peopleRoutes } from './people-routes';
import { reportsRoutes } from './reports-routes';
import { syncRoutes } from './sync-routes';
import { Tabs } from './tabs';
import { tillRoutes } from './till-routes';
import type { AppParams, DetailParams } from './types';

const Stack = createNativeStackNavigator<AppParams>();

const DETAIL_ROUTES = Object.entries({
  ...tillRoutes,
  ...catalogRoutes,
  ...reportsRoutes,
  ...peopleRoutes,
  ...syncRoutes,
});

export function SignedIn(): ReactElement {
  const { role, displayName } = useMe();
  const allowed = DETAIL_ROUTES.filter(
    ([, { permission }]) => !permission || can(role, permission),
  );
  return (
    <ShellContext
      value={{
        userName: displayName,
        badge: <SyncBadge />,
        banners: <DeletionBanner />,
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {allowed.map(([name, { screen }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof DetailParams}
            component={screen as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </ShellContext>
  );
}
