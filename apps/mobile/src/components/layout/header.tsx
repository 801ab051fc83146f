import { useRoute } from '@react-navigation/native';
import { clsx } from 'clsx';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, GradientFill, IconButton, Pressable, Text } from '@/components/ui';
import { initialsOf } from '@/components/ui/initials';
import { MAX_WIDTHS, type MaxWidth } from '@/constants/theme';
import { useIsWide } from '@/hooks/ui/use-is-wide';
import { isTab, useAppNavigation, useOpenTab } from '@/navigation/hooks';
import { ShellContext } from './shell';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons of the variant `onGradient`. */
  actions?: ReactNode;
  /** A `SearchField`. */
  search?: ReactNode;
  /** In place of going back. */
  onBack?: () => void;
}

export function Header({
  title,
  subtitle,
  actions,
  search,
  onBack,
  width,
  isInFront,
}: HeaderProps & { width: MaxWidth; isInFront: boolean }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { userName, badge } = use(ShellContext);
  const { name } = useRoute();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const isCrowded = !useIsWide() && Boolean(actions);

  return (
    <Box
      className="relative overflow-hidden rounded-b-xl bg-primary-ink"
      style={{ paddingTop: top }}
    >
      <GradientFill />
      <Box className={clsx('w-full gap-3 self-center px-4 pb-4 pt-3', MAX_WIDTHS[width])}>
        <Box className={clsx('min-h-12 flex-row items-center', isCrowded ? 'gap-1' : 'gap-2')}>
          {!isTab(name) && (
            <IconButton
              variant="onGradient"
              icon="arrow-back"
              label={t('common.back')}
              onPress={onBack ?? navigation.goBack}
              className="mr-1"
            />
          )}
          {isTab(name) && name !== 'Home' && (
            <IconButton
              variant="onGradient"
              icon="home-outline"
              label={t('common.tabs.Home')}
              onPress={() => openTab('Home')}
              className="mr-1"
            />
          )}
          <Box className="flex-1">
            <Text
              headingLevel={1}
              variant="title"
              tone="onFill"
              numberOfLines={title.includes(' ') ? 2 : 1}
              maxFontSizeMultiplier={isCrowded ? 1.2 : 1.3}
              className="leading-6"
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" tone="onFill" numberOfLines={2} maxFontSizeMultiplier={1.3}>
                {subtitle}
              </Text>
            ) : null}
          </Box>
          {isInFront && badge}
          {actions}
          {isTab(name) && userName && !isCrowded ? (
            <Pressable
              aria-label={t('common.myAccount', { name: userName })}
              onPress={() => openTab('More')}
              className="h-11 w-11 items-center justify-center rounded-full bg-card active:opacity-70"
            >
              <Text weight="bold" tone="primary" allowFontScaling={false}>
                {initialsOf(userName)}
              </Text>
            </Pressable>
          ) : null}
        </Box>
        {search}
      </Box>
    </Box>
  );
}
