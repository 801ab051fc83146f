import { can } from '@cashier/core';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { DeletionBanner } from '@/components/deletion/deletion-banner';
import { ShellContext } from '@/components/layout/shell';
import { ApprovalHost } from '@/components/pins/approval-host';
import { SyncBadge } from '@/components/sync/sync-badge';
import { attendanceRoutes } from '@/screens/attendance/routes';
import { businessRoutes } from '@/screens/business/routes';
import { catalogRoutes } from '@/screens/catalog/routes';
import { checksRoutes } from '@/screens/checks/routes';
import { expensesRoutes } from '@/screens/expenses/routes';
import { moneyRoutes } from '@/screens/money/routes';
import { importsRoutes } from '@/screens/imports/routes';
import { pinsRoutes } from '@/screens/pins/routes';
import { reportsRoutes } from '@/screens/reports/routes';
import { salesRoutes } from '@/screens/sales/routes';
import { settingsRoutes } from '@/screens/settings/routes';
import { shiftsRoutes } from '@/screens/shifts/routes';
import { stockRoutes } from '@/screens/stock/routes';
import { syncRoutes } from '@/screens/sync/routes';
import { useMe } from '@/stores/session';
import { Tabs } from './tabs';
import type { AppParams, DetailParams } from './types';

const Stack = createNativeStackNavigator<AppParams>();

const DETAIL_ROUTES = Object.entries({
  ...attendanceRoutes,
  ...businessRoutes,
  ...catalogRoutes,
  ...checksRoutes,
  ...expensesRoutes,
  ...moneyRoutes,
  ...importsRoutes,
  ...pinsRoutes,
  ...reportsRoutes,
  ...salesRoutes,
  ...settingsRoutes,
  ...shiftsRoutes,
  ...stockRoutes,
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
      <ApprovalHost />
    </ShellContext>
  );
}
