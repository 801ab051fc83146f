import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TabBar } from '@/components/layout/tab-bar';
import { CashierScreen } from '@/screens/tabs/cashier-screen';
import { HomeScreen } from '@/screens/tabs/home-screen';
import { MoreScreen } from '@/screens/tabs/more-screen';
import { ProductsScreen } from '@/screens/tabs/products-screen';
import { ReportsScreen } from '@/screens/tabs/reports-screen';
import { useCan } from '@/stores/session';
import { OpenTabContext } from './hooks';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

/** In a browser the other tabs lie behind the open one, where the Tab key would reach them. */
function HiddenWhenBehind({ children }: { children: ReactNode }): ReactElement {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

export function Tabs(): ReactElement {
  const seesBooks = useCan('seeBooks');
  return (
    <Tab.Navigator
      layout={({ state, children }) => (
        <OpenTabContext value={state.routes[state.index]?.name}>{children}</OpenTabContext>
      )}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <HiddenWhenBehind>{children}</HiddenWhenBehind>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Cashier" component={CashierScreen} />
      <Tab.Screen name="Products" component={ProductsScreen} />
      {seesBooks && <Tab.Screen name="Reports" component={ReportsScreen} />}
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
