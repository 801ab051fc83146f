import { useIsFocused, useRoute } from '@react-navigation/native';
import { clsx } from 'clsx';
import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/components/ui';
import { ScreenToasts } from '@/components/ui/toast';
import { MAX_WIDTHS, type MaxWidth } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/ui/use-pull-to-refresh';
import { isTab } from '@/navigation/hooks';
import { ActionBar } from './action-bar';
import { Header, type HeaderProps } from './header';
import { OutOfDateBanner } from './out-of-date-banner';
import { ShellContext } from './shell';

export interface ScreenProps extends HeaderProps {
  /** How wide the header and the content grow. */
  width?: MaxWidth;
  /** A bar that stays in view under the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A header over content that lays itself out, such as a list. */
export function Screen({ width = 'form', footer, children, ...header }: ScreenProps): ReactElement {
  const { banners } = use(ShellContext);
  const { left, right, bottom } = useSafeAreaInsets();
  const isInFront = useIsFocused();
  const isOverTabBar = isTab(useRoute().name);
  return (
    // Contained, so that a browser lays out a change from here and not from the top of the page.
    <Box
      className="flex-1 bg-page web:absolute web:inset-0 web:[contain:strict]"
      style={{ paddingLeft: left, paddingRight: right }}
    >
      <Header {...header} width={width} isInFront={isInFront} />
      {isInFront && (
        <Box className={clsx('w-full self-center px-4', MAX_WIDTHS[width])}>
          {banners}
          <OutOfDateBanner />
        </Box>
      )}
      <Box
        className="relative flex-1"
        style={{ paddingBottom: isOverTabBar || footer ? 0 : bottom }}
      >
        {children}
        {isInFront && <ScreenToasts />}
      </Box>
      {footer && isOverTabBar && (
        <Box className={clsx('w-full gap-2 self-center px-3 py-2', MAX_WIDTHS[width])}>
          {footer}
        </Box>
      )}
      {footer && !isOverTabBar && <ActionBar width={width}>{footer}</ActionBar>}
    </Box>
  );
}

/** A header over a scrolling column of cards. */
export function ScrollScreen({
  onRefresh,
  children,
  width = 'form',
  ...screen
}: ScreenProps & { onRefresh?: () => Promise<unknown> }): ReactElement {
  const refresh = usePullToRefresh(onRefresh);
  return (
    <Screen {...screen} width={width}>
      <ScrollView
        tabIndex={0}
        refreshControl={refresh}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={clsx('w-full gap-4 self-center p-4', MAX_WIDTHS[width])}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
