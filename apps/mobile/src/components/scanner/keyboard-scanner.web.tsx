import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { collectKeystrokes } from '@/services/scanner/keystrokes';
import type { KeyboardScannerProps } from './keyboard-scanner';

export function KeyboardScanner({ onCode }: KeyboardScannerProps): ReactElement | null {
  const report = useEffectEvent(onCode);

  useEffect(() => {
    const press = collectKeystrokes();
    function onKeyDown(event: KeyboardEvent): void {
      if (event.target instanceof Element && event.target.matches('input, textarea')) return;
      const code = press(event.key, event.timeStamp);
      if (code === undefined) return;
      // Or the scanner's Enter would also press the button that was tapped last.
      event.preventDefault();
      event.stopPropagation();
      report(code);
    }
    window.addEventListener('keydown', onKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', onKeyDown, { capture: true });
  }, []);

  return null;
}
