import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { ScanHost } from '@/components/scanner/scan-host';
import { useBrowserBack } from '@/hooks/ui/use-browser-back';
import { isStrayTap } from './double-tap/guard';
import { ToastHost } from './toast';
import { useIsTopLayer } from './use-top-layer';

interface OverlayProps {
  label: string;
  onClose: () => void;
  /** May open while a sheet is open. iOS presents only one modal at a time, so there it is none. */
  overSheets?: boolean;
  /** For content with fields, whose text a stray tap would lose. */
  ignoresTapOutside?: boolean;
  /** As a function, it is given the toasts and finds them a place clear of its buttons. */
  children: ReactNode | ((toasts: ReactNode) => ReactNode);
}

/** The dimmed layer under a sheet or a dialog. It keeps its content above the keyboard. */
export function Overlay({
  label,
  onClose,
  overSheets,
  ignoresTapOutside,
  children,
}: OverlayProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const isOnTop = useIsTopLayer();
  useBrowserBack(1, onClose);
  const layer = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: top }}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          disabled={ignoresTapOutside}
          onPress={(event) => isStrayTap(event) || onClose()}
          className="absolute inset-0 bg-scrim/60"
        />
        {typeof children === 'function'
          ? children(isOnTop && <ToastHost place="foot" />)
          : children}
      </KeyboardAvoidingView>
      {isOnTop && typeof children !== 'function' && <ToastHost place="top" />}
      <ScanHost isOnTop={isOnTop} />
    </GestureHandlerRootView>
  );
  if (overSheets && Platform.OS === 'ios') return <FullWindowOverlay>{layer}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // In a browser a covered modal loses its role but not its other attributes.
      aria-hidden={Platform.OS === 'web' && !isOnTop}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {layer}
    </Modal>
  );
}
