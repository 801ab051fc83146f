import type {
  NavigationContainerRefWithCurrent,
  NavigationState,
  ParamListBase,
  PartialState,
} from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useBrowserBack } from '@/hooks/ui/use-browser-back';

/** From any tab, Back leads straight to the first. */
function stepsBack(state?: NavigationState | PartialState<NavigationState>): number {
  if (!state) return 0;
  const { index = 0, type, routes } = state;
  return (type === 'tab' ? Math.min(index, 1) : index) + stepsBack(routes[index]?.state);
}

export function BrowserBack({
  container,
}: {
  container: NavigationContainerRefWithCurrent<ParamListBase>;
}): null {
  const steps = useSyncExternalStore(
    (onChange) => container.addListener('state', onChange),
    () => (container.isReady() ? stepsBack(container.getRootState()) : 0),
  );
  useBrowserBack(steps, () => container.goBack());
  return null;
}
