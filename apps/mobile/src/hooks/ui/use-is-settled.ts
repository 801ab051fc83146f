import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/** False for a moment after a screen opens, while the second tap of a double tap may still land. */
export function useIsSettled(): boolean {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}
