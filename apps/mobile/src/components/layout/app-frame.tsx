import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ScanHost } from '@/components/scanner/scan-host';
import { ConfirmHost } from '@/components/ui/confirm';
import { guardDoubleTaps } from '@/components/ui/double-tap/guard';
import { PageToasts } from '@/components/ui/toast';
import { useIsTopLayer } from '@/components/ui/use-top-layer';
import '@/language/i18n';

/** What every screen needs around it. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const isOnTop = useIsTopLayer();
  useEffect(() => guardDoubleTaps(), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <View className="flex-1 bg-page">{children}</View>
          <PageToasts />
          <ScanHost isPage isOnTop={isOnTop} />
          <ConfirmHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
