import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button, Input } from '@/components/ui';

/** For a code that the camera cannot read. A USB or Bluetooth scanner may type here too. */
export function TypedCode({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // A phone does not empty a field once the next code has begun, which then follows on the last.
  const leftOver = useRef('');

  function change(text: string): void {
    const followsOn = text.length > leftOver.current.length && text.startsWith(leftOver.current);
    if (!followsOn) leftOver.current = '';
    setTyped(text);
  }

  function enter(text: string): void {
    const code = text.slice(leftOver.current.length).trim();
    if (Platform.OS !== 'web') leftOver.current = text;
    setTyped('');
    if (code) onCode(code);
  }

  return (
    <View className="flex-row items-end gap-2">
      <Input
        keepsScans
        label={t('scanner.typeIt')}
        icon="barcode-outline"
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        value={typed}
        onChangeText={change}
        onSubmitEditing={({ nativeEvent }) => enter(nativeEvent.text)}
        className="flex-1"
      />
      <Button label={t('scanner.enter')} onPress={() => enter(typed)} />
    </View>
  );
}
