import { Camera, CameraView, type BarcodeType } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { trackPresentations } from '@/services/scanner/presentations';
import { prepareBarcodeReader } from '@/services/scanner/reader';
import { OpenSettingsButton } from './open-settings-button';

// No QR: packets often carry one beside the barcode, and it is a web address.
const BARCODE_TYPES: BarcodeType[] = [
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'code128',
  'code39',
  'code93',
  'itf14',
];

type CameraState = 'starting' | 'ready' | 'refused' | 'failed';

async function startCamera(permission: Promise<{ granted: boolean }>): Promise<CameraState> {
  const { granted } = await permission;
  if (!granted) return 'refused';
  await prepareBarcodeReader();
  return 'ready';
}

interface ScannerCameraProps {
  torch: boolean;
  onCode: (code: string) => void;
}

export function ScannerCamera({ torch, onCode }: ScannerCameraProps): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<CameraState>('starting');
  const [isNewPresentation] = useState(trackPresentations);
  // On the web, the camera keeps calling the first handler that it was given.
  const latestOnCode = useRef(onCode);

  useEffect(() => {
    latestOnCode.current = onCode;
  });
  useEffect(() => {
    startCamera(Camera.requestCameraPermissionsAsync()).then(setState, () => setState('failed'));
  }, []);
  useEffect(() => {
    if (state !== 'refused') return;
    // Back from the settings. Asking again would open a prompt, whose closing would ask again.
    const returns = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      startCamera(Camera.getCameraPermissionsAsync()).then(setState, () => setState('failed'));
    });
    return () => returns.remove();
  }, [state]);

  return (
    <View className="flex-1 items-center justify-center gap-4 overflow-hidden px-6">
      {state === 'ready' ? (
        <>
          <CameraView
            facing="back"
            enableTorch={torch}
            style={StyleSheet.absoluteFill}
            barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
            onMountError={() => setState('failed')}
            onBarcodeScanned={({ data }) => {
              if (isNewPresentation(data, Date.now())) latestOnCode.current(data);
            }}
          />
          <View className="h-40 w-full max-w-72 rounded-lg border-4 border-primary" />
        </>
      ) : (
        <Icon name="camera-outline" size={48} color="white" />
      )}
      <View className="max-w-narrow rounded bg-black/80 px-4 py-2">
        <Text variant="small" tone="white" className="text-center">
          {t(`scanner.${state}`)}
        </Text>
      </View>
      {state === 'refused' && <OpenSettingsButton />}
    </View>
  );
}
