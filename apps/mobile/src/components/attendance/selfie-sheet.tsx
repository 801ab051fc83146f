import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Sheet, Text, toast } from '@/components/ui';

export type Selfie = { uri: string } | 'skipped' | 'no_camera';

interface SelfieSheetProps {
  onDone: (selfie: Selfie) => void;
  onClose: () => void;
}

export function SelfieSheet({ onDone, onClose }: SelfieSheetProps): ReactElement {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'asking' | 'starting' | 'ready' | 'taking'>('asking');
  const onAnswer = useEffectEvent((isGranted: boolean) =>
    isGranted ? setState('starting') : onDone('no_camera'),
  );

  useEffect(() => {
    let isOpen = true;
    void Camera.requestCameraPermissionsAsync()
      .catch(() => ({ granted: false }))
      .then(({ granted }) => isOpen && onAnswer(granted));
    return () => {
      isOpen = false;
    };
  }, []);

  async function take(): Promise<void> {
    setState('taking');
    const picture = await camera.current
      ?.takePictureAsync({ shutterSound: false })
      .catch(() => null);
    if (picture) return onDone(picture);
    // A browser's camera says that it is ready a moment before its first frame.
    setState('ready');
    toast(t('attendance.clock.selfie.notTaken'), 'warn');
  }

  const actions = (
    <>
      <Button
        icon="camera"
        label={t('attendance.clock.selfie.take')}
        disabled={state === 'asking' || state === 'starting'}
        busy={state === 'taking'}
        onPress={take}
      />
      <Button
        variant="outline"
        label={t('attendance.clock.selfie.skip')}
        disabled={state === 'taking'}
        onPress={() => onDone('skipped')}
      />
    </>
  );
  return (
    <Sheet visible title={t('attendance.clock.selfie.title')} onClose={onClose} footer={actions}>
      <View className="aspect-square w-full max-w-80 self-center overflow-hidden rounded-lg bg-black">
        {state !== 'asking' && (
          <CameraView
            ref={camera}
            facing="front"
            style={StyleSheet.absoluteFill}
            onCameraReady={() => setState('ready')}
            onMountError={() => onDone('no_camera')}
          />
        )}
      </View>
      <Text variant="small" tone="second" className="text-center">
        {t('attendance.clock.selfie.seenBy')}
      </Text>
    </Sheet>
  );
}
