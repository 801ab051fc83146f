import {
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
  type Theme,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { RecoveryCodeScreen } from '@/screens/signed-out/recovery-code-screen';
import { useSession } from '@/stores/session';
import { BrowserBack } from './browser-back';
import { SignedIn } from './signed-in';
import { NoBusiness, SignedOut } from './signed-out';

const NAVIGATORS = {
  signed_out: SignedOut,
  no_business: NoBusiness,
  deactivated: NoBusiness,
  ready: SignedIn,
};

// Each weight is a family of its own, which a second weight would thicken again.
const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
};

/** There is no linking: on the web the app has one address, and the other paths are the API's. */
export function RootNavigation(): ReactElement | null {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const container = useNavigationContainerRef<ParamListBase>();
  const phase = useSession((session) => session.phase);
  const recoveryCode = useSession((session) => session.recoveryCode);
  if (recoveryCode) return <RecoveryCodeScreen code={recoveryCode} />;
  if (phase === 'loading') return null;

  const Navigator = NAVIGATORS[phase];
  const theme: Theme = {
    dark: isDark,
    fonts: NAVIGATION_FONTS,
    colors: {
      primary: colors['primary-ink'],
      background: colors.page,
      card: colors.card,
      text: colors.ink,
      border: colors.line,
      notification: colors.bad,
    },
  };
  return (
    <NavigationContainer
      key={phase}
      ref={container}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      {phase === 'ready' && <StatusBar style="inverted" />}
      <Navigator />
      <BrowserBack container={container} />
    </NavigationContainer>
  );
}
