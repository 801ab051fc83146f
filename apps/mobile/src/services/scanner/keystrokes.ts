// A scanner types a key every few milliseconds; Bluetooth ones are the slowest.
const LONGEST_PAUSE_MS = 150;
const SHORTEST_CODE = 3;
/** No hand types this fast, key after key. */
const MACHINE_PACE_MS = 40;

export interface Burst<Before> {
  code: string;
  isTooFastForHands: boolean;
  /** What was noted at its first key. */
  before: Before;
}

/** Answers the burst when a key is the Enter or Tab that ends a run of quick typing. */
export function collectKeystrokes<Before>(): (
  key: string,
  nowMs: number,
  before: Before,
) => Burst<Before> | undefined {
  let run: { typed: string; startMs: number; before: Before } | undefined;
  let lastKeyMs = -Infinity;
  return (key, nowMs, before) => {
    if (nowMs - lastKeyMs > LONGEST_PAUSE_MS) run = undefined;
    lastKeyMs = nowMs;
    if (key.length === 1) (run ??= { typed: '', startMs: nowMs, before }).typed += key;
    if (!run || (key !== 'Enter' && key !== 'Tab')) return undefined;
    const ended = run;
    run = undefined;
    const code = ended.typed.trim();
    const isTooFastForHands = nowMs - ended.startMs < ended.typed.length * MACHINE_PACE_MS;
    const isCode = code.length >= SHORTEST_CODE && (key === 'Enter' || isTooFastForHands);
    return isCode ? { code, isTooFastForHands, before: ended.before } : undefined;
  };
}
