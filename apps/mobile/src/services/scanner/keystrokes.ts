// A scanner types a key every few milliseconds; Bluetooth ones are the slowest.
const LONGEST_PAUSE_MS = 150;
const SHORTEST_CODE = 3;

/** Answers the code when a key is the Enter that ends a scanner's burst of typing. */
export function collectKeystrokes(): (key: string, nowMs: number) => string | undefined {
  let typed = '';
  let lastKeyMs = -Infinity;
  return (key, nowMs) => {
    if (nowMs - lastKeyMs > LONGEST_PAUSE_MS) typed = '';
    lastKeyMs = nowMs;
    if (key.length === 1) typed += key;
    if (key !== 'Enter') return undefined;
    const code = typed.trim();
    typed = '';
    return code.length >= SHORTEST_CODE ? code : undefined;
  };
}
