import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { SHADOWS, TONES, type Tone } from '@/constants/theme';
import { TONE_ICONS } from './banner';
import { Icon } from './icon';
import { Text } from './text';

const SHOWN_MS = { news: 2500, trouble: 6000 };

interface Toasts {
  current: { message: string; tone: Tone } | null;
  /** A sheet covers the app, so each has a host of its own, and the newest host shows the toast. */
  hosts: string[];
}

const useToasts = create<Toasts>(() => ({ current: null, hosts: [] }));

export function toast(message: string, tone: Tone = 'good'): void {
  useToasts.setState({ current: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement | null {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const shown = useToasts(({ current, hosts }) => (hosts.at(-1) === id ? current : null));

  useEffect(() => {
    useToasts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () =>
      useToasts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  useEffect(() => {
    if (!shown) return;
    const isTrouble = shown.tone === 'bad' || shown.tone === 'warn';
    const timer = setTimeout(
      () => useToasts.setState({ current: null }),
      isTrouble ? SHOWN_MS.trouble : SHOWN_MS.news,
    );
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <View
      className="absolute left-0 right-0 items-center px-4"
      style={{ top: top + 12, pointerEvents: 'none' }}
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
