import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, TextInput } from 'react-native';
import type { ScanListener } from '@/services/scanner/scans';

const REFOCUS_MS = 500;

/**
 * Listens for a USB or Bluetooth scanner while it is mounted. A phone gives keys only to a field,
 * so this is an unseen one that holds the focus whenever no other field does.
 */
export function KeyboardScanner({ onCode }: ScanListener): ReactElement | null {
  const field = useRef<TextInput>(null);
  // The field is never cleared: a phone ignores that once the next code has begun.
  const takenLength = useRef(0);

  useEffect(() => {
    function takeFreeFocus(): void {
      if (!TextInput.State.currentlyFocusedInput() && !Keyboard.isVisible()) field.current?.focus();
    }
    takeFreeFocus();
    const timer = setInterval(takeFreeFocus, REFOCUS_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <TextInput
      ref={field}
      aria-hidden
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={(text) => {
        takenLength.current = Math.min(takenLength.current, text.length);
      }}
      onSubmitEditing={({ nativeEvent: { text } }) => {
        const code = text.slice(takenLength.current).trim();
        takenLength.current = text.length;
        if (code) onCode(code);
      }}
      className="absolute h-px w-px opacity-0"
    />
  );
}
