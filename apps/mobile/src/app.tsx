import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppFrame } from '@/components/layout/app-frame';
import { CrashBoundary } from '@/components/layout/crash-boundary';
import { FailedScreen } from '@/components/ui';
import { useAppFonts } from '@/hooks/ui/use-app-fonts';
import { useAppliedLanguage } from '@/language/use-applied-language';
import { RootNavigation } from '@/navigation/root';
import { startCrashReports } from '@/stores/crash-reports';
import { startDevice } from '@/stores/start';

startCrashReports();
void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement {
  const hasFonts = useAppFonts();
  const [storage, setStorage] = useState<'opening' | 'open' | 'failed'>('opening');
  const isReady = hasFonts && storage !== 'opening';
  useAppliedLanguage();

  useEffect(() => {
    if (storage !== 'opening') return;
    startDevice().then(
      () => setStorage('open'),
      () => setStorage('failed'),
    );
  }, [storage]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <AppFrame>
      {isReady && storage === 'open' && (
        <CrashBoundary>
          <RootNavigation />
        </CrashBoundary>
      )}
      {isReady && storage === 'failed' && <StorageFailed onRetry={() => setStorage('opening')} />}
    </AppFrame>
  );
}

function StorageFailed({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <FailedScreen
      icon="file-tray-outline"
      tone="bad"
      title={t('auth.storageFailed.title')}
      message={t('auth.storageFailed.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
