import { clsx } from 'clsx';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { SHADOWS, TONES, type Tone } from '@/constants/theme';
import { TONE_ICONS } from './banner';
import { Icon } from './icon';
import { Text } from './text';
import { useIsCovered } from './use-top-layer';

const SHOWN_MS = { news: 2500, trouble: 6000 };

const useToasts = create<{ current: { message: string; tone: Tone; until: number } | null }>(
  () => ({
    current: null,
  }),
);

export function toast(message: string, tone: Tone = 'good'): void {
  const until = Date.now() + SHOWN_MS[tone === 'bad' || tone === 'warn' ? 'trouble' : 'news'];
  useToasts.setState({ current: { message, tone, until } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const dismissToast = (): void => useToasts.setState({ current: null });

const useScreensWithHost = create<number>(() => 0);

/**
 * Only the top layer renders this, since a sheet would cover a toast of the app under it. At the
 * `foot` of what scrolls, it is clear of the buttons of the header and of the bar below.
 */
export function ToastHost({ place }: { place: 'foot' | 'top' }): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const shown = useToasts(({ current }) => current);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(dismissToast, shown.until - Date.now());
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <View
      className={clsx(
        'absolute left-0 right-0 items-center px-4',
        place === 'foot' && 'bottom-2 md:max-w-sm md:items-start',
      )}
      style={{ top: place === 'top' ? top + 12 : undefined, pointerEvents: 'none' }}
    >
      <View
        role="alert"
        className="max-w-full flex-row items-center gap-2.5 rounded-md border border-line bg-card px-4 py-3"
        style={{ boxShadow: SHADOWS.floating }}
      >
        <Icon name={TONE_ICONS[shown.tone]} size={22} color={TONES[shown.tone].ink} />
        <Text variant="small" weight="medium" className="shrink">
          {shown.message}
        </Text>
      </View>
    </View>
  );
}

/** For the screen in front. */
export function ScreenToasts(): ReactElement | null {
  useEffect(() => {
    useScreensWithHost.setState((count) => count + 1);
    return () => useScreensWithHost.setState((count) => count - 1);
  }, []);
  return useIsCovered() ? null : <ToastHost place="foot" />;
}

/** For the pages that are no `Screen`, such as sign-in. */
export function PageToasts(): ReactElement | null {
  const isCovered = useIsCovered();
  return useScreensWithHost() > 0 || isCovered ? null : <ToastHost place="top" />;
}
