import { DOUBLE_TAP, followsClosely, type Tap } from './timing';

const CONTROLS = 'button, input, textarea, a';

type ControlTap = Tap & { control: Element };

const tapOf = ({ clientX, clientY, timeStamp }: MouseEvent): Tap => {
  return { x: clientX, y: clientY, atMs: timeStamp };
};

const isStillThere = ({ control, x, y }: ControlTap): boolean =>
  control.contains(document.elementFromPoint(x, y));

/** Keeps what has appeared under the finger from lighting up or taking the focus, until it is safe. */
function coverOnceReplaced(tap: ControlTap): void {
  const msLeft = tap.atMs + DOUBLE_TAP.ms - performance.now();
  if (msLeft <= 0) return;
  if (isStillThere(tap)) return void requestAnimationFrame(() => coverOnceReplaced(tap));
  const { reach } = DOUBLE_TAP;
  const cover = document.body.appendChild(document.createElement('div'));
  cover.style.cssText = `position: fixed; z-index: 100000; touch-action: manipulation;
    left: ${tap.x - reach}px; top: ${tap.y - reach}px; width: ${2 * reach}px; height: ${2 * reach}px`;
  setTimeout(() => cover.remove(), msLeft);
}

/** In a browser `guardDoubleTaps` has stopped such a tap before any control hears of it. */
export const isStrayTap = (): boolean => false;

/**
 * Drops the second half of a double tap whose first half put something else under the finger. The
 * same control twice is two presses, and so are two neighbours. Answers how to stop.
 */
export function guardDoubleTaps(): () => void {
  let last: ControlTap | undefined;
  let isSecond = false;

  function onPointerDown(event: PointerEvent): void {
    isSecond = last !== undefined && followsClosely(last, tapOf(event));
  }

  function onPress(event: MouseEvent): void {
    // A keyboard or a screen reader presses at no place.
    if (event.detail === 0 || !(event.target instanceof Element)) return;
    if (last && isSecond && !last.control.contains(event.target) && !isStillThere(last)) {
      event.preventDefault();
      event.stopPropagation();
    } else if (event.type === 'click') {
      const tap = { ...tapOf(event), control: event.target.closest(CONTROLS) ?? event.target };
      last = tap;
      requestAnimationFrame(() => coverOnceReplaced(tap));
    }
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('pointerdown', onPointerDown, options);
  window.addEventListener('mousedown', onPress, options);
  window.addEventListener('click', onPress, options);
  return () => listening.abort();
}
