import { NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppFrame } from '@/components/layout/app-frame';
import { isTab } from '@/navigation/hooks';
import type { DetailParams, TabParams } from '@/navigation/types';
import { SignedIn } from '@/navigation/signed-in';

type Routes = TabParams & DetailParams;

/** Renders the signed-in app at one route, over the shop that `openTestShop` opened. */
export function renderScreen<Name extends keyof Routes>(name: Name, params?: Routes[Name]) {
  const route = { name, params };
  const routes = isTab(name)
    ? [{ name: 'Tabs', state: { routes: [route] } }]
    : [{ name: 'Tabs', state: { routes: [{ name: 'More' }] } }, route];
  return renderPart(
    <NavigationContainer initialState={{ routes }}>
      <SignedIn />
    </NavigationContainer>,
  );
}

/** Renders a component with what the app puts around every screen, but no navigator. */
export function renderPart(part: ReactElement) {
  return renderAsync(<AppFrame>{part}</AppFrame>);
}
