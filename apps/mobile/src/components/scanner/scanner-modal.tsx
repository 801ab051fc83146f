import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/components/ui';
import { Overlay } from '@/components/ui/overlay';
import { ScannerCamera } from './scanner-camera';
import { TypedCode } from './typed-code';

interface ScannerModalProps {
  visible: boolean;
  /** Called once each time a code is held up or typed. The scanner stays open. */
  onCode: (code: string) => void;
  onClose: () => void;
  /** What came of the last code, shown under the camera. */
  children?: ReactNode;
}

export function ScannerModal({ visible, ...props }: ScannerModalProps): ReactElement | null {
  return visible ? <Scanner {...props} /> : null;
}

function Scanner({ onCode, onClose, children }: Omit<ScannerModalProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [torch, setTorch] = useState(false);

  return (
    <Overlay label={t('scanner.title')} onClose={onClose}>
      <View className="flex-1 bg-black">
        <View className="flex-row items-center gap-3 p-3">
          <IconButton variant="onCamera" icon="close" label={t('common.close')} onPress={onClose} />
          <Text headingLevel={2} variant="heading" tone="white" className="flex-1 text-center">
            {t('scanner.title')}
          </Text>
          <IconButton
            variant="onCamera"
            icon={torch ? 'flash' : 'flash-outline'}
            label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        </View>
        <ScannerCamera torch={torch} onCode={onCode} />
        <View className="rounded-t-xl bg-card" style={{ paddingBottom: bottom }}>
          <View className="w-full max-w-form gap-3 self-center p-4">
            {children}
            <TypedCode onCode={onCode} />
          </View>
        </View>
      </View>
    </Overlay>
  );
}
