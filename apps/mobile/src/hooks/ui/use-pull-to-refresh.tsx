import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from './use-theme';

/** A scroll view's `refreshControl`. The screen shows a failure itself, so this only spins. */
export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setRefreshing(true);
        void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
      }}
    />
  );
}
