import { useEffect, useRef, type RefObject } from 'react';

const callers: RefObject<{ steps: number; goBack: () => void }>[] = [];

const entryDepth = (): number => window.history.state?.depth ?? 0;
let lastDepth = entryDepth();

// Each step gets its entry at the tap that makes it, since Chrome skips entries that a page adds
// after a Back. The entries keep the page's address, as every other path is the API's.
function addMissingEntries(): void {
  const steps = callers.reduce((sum, { current }) => sum + current.steps, 0);
  while (lastDepth < steps) window.history.pushState({ depth: ++lastDepth }, '');
}

window.addEventListener('popstate', () => {
  const wentBack = entryDepth() < lastDepth;
  lastDepth = entryDepth();
  if (!wentBack) return;
  const caller = callers.findLast(({ current }) => current.steps > 0);
  if (caller) caller.current.goBack();
  // This entry was left over from a screen that the app's own button closed.
  else window.history.back();
});

export function useBrowserBack(steps: number, goBack: () => void): void {
  const caller = useRef({ steps, goBack });
  useEffect(() => {
    callers.push(caller);
    return () => void callers.splice(callers.indexOf(caller), 1);
  }, []);
  useEffect(() => {
    caller.current = { steps, goBack };
  });
  useEffect(addMissingEntries, [steps]);
}
