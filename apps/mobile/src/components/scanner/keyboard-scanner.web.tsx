import { useEffect, type ReactElement } from 'react';
import { collectKeystrokes } from '@/services/scanner/keystrokes';
import type { ScanListener } from '@/services/scanner/scans';

type Field = HTMLInputElement | HTMLTextAreaElement;

const isField = (target: EventTarget | null): target is Field =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

/** Answers how to put a field back as it is now. React hears of that as of typing. */
function remember(field: Field): () => void {
  const { value, selectionStart, selectionEnd } = field;
  return () => {
    Reflect.set(Object.getPrototypeOf(field), 'value', value, field);
    field.dispatchEvent(new Event('input', { bubbles: true }));
    if (selectionStart !== null) field.setSelectionRange(selectionStart, selectionEnd);
  };
}

// It outlives the listener, since the screen may change in the middle of a code.
const press = collectKeystrokes<(() => void) | undefined>();

/** Hears every key of the page. What a scanner has typed into a field is taken out of it again. */
export function KeyboardScanner({ onCode, isKnown }: ScanListener): ReactElement | null {
  useEffect(() => {
    function onKeyDown(event: KeyboardEvent): void {
      // A browser's autofill sends events without a key.
      if (!event.key) return;
      const restore = isField(event.target) ? remember(event.target) : undefined;
      const burst = press(event.key, event.timeStamp, restore);
      if (!burst) return;
      const { code, isTooFastForHands, before } = burst;
      if (before && !(isTooFastForHands && (isKnown(code) || /\d{8}/.test(code)))) return;
      // Or the scanner's Enter would also press the button that was tapped last.
      event.preventDefault();
      event.stopPropagation();
      before?.();
      onCode(code);
    }
    window.addEventListener('keydown', onKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', onKeyDown, { capture: true });
  }, [onCode, isKnown]);

  return null;
}
