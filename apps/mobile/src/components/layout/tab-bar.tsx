import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Pressable, Text } from '@/components/ui';
import { SHADOWS } from '@/constants/theme';
import { haptics } from '@/services/haptics';

const ICONS = {
  Cashier: { active: 'cart', idle: 'cart-outline' },
  Products: { active: 'cube', idle: 'cube-outline' },
  Reports: { active: 'stats-chart', idle: 'stats-chart-outline' },
  More: { active: 'grid', idle: 'grid-outline' },
} as const;

const hasButton = (name: string): name is keyof typeof ICONS => name in ICONS;

/** It looks afloat but has its own room, so no screen can end up under it. Home has no button. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="bg-page px-3" style={{ paddingBottom: Math.max(insets.bottom, 10) }}>
      <View
        role="tablist"
        className="w-full max-w-narrow flex-row self-center rounded-lg border border-line/70 bg-card px-1"
        style={{ boxShadow: SHADOWS.floating }}
      >
        {state.routes.map(({ key, name }, index) => {
          if (!hasButton(name)) return null;
          const isActive = index === state.index;
          return (
            <Pressable
              key={key}
              role="tab"
              aria-selected={isActive}
              onPress={() => {
                haptics.select();
                navigation.navigate(name);
              }}
              className="flex-1 items-center gap-0.5 py-1.5 active:opacity-70"
            >
              <View
                className={clsx(
                  'h-8 w-12 items-center justify-center rounded',
                  isActive ? 'bg-primary-tint' : 'bg-transparent',
                )}
              >
                <Icon
                  name={ICONS[name][isActive ? 'active' : 'idle']}
                  size={21}
                  color={isActive ? 'primary-ink' : 'ink-faint'}
                />
              </View>
              <Text
                variant="caption"
                weight={isActive ? 'semibold' : 'medium'}
                tone={isActive ? 'primary' : 'faint'}
                maxFontSizeMultiplier={1.3}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
