import { DOUBLE_TAP, followsClosely, type Tap } from './timing';

const CONTROLS = 'button, input, textarea, a';

type ControlTap = Tap & { control: Element };

const tapOf = ({ clientX, clientY, timeStamp }: MouseEvent): Tap => {
  return { x: clientX, y: clientY, atMs: timeStamp };
};

const isStillThere = ({ control, x, y }: ControlTap): boolean =>
  control.contains(document.elementFromPoint(x, y));

function cover({ x, y }: Tap, forMs: number): void {
  const { reach } = DOUBLE_TAP;
  const patch = document.body.appendChild(document.createElement('div'));
  patch.style.cssText = `position: fixed; z-index: 100000; touch-action: manipulation;
    left: ${x - reach}px; top: ${y - reach}px; width: ${2 * reach}px; height: ${2 * reach}px`;
  setTimeout(() => patch.remove(), forMs);
}

/** Keeps what appears under the finger from lighting up or taking the focus, until it is safe. */
function coverOnceReplaced(tap: ControlTap): void {
  const msLeft = (): number => tap.atMs + DOUBLE_TAP.ms - performance.now();
  let frame = 0;
  function look(): void {
    if (msLeft() <= 0 || isStillThere(tap)) return;
    changes.disconnect();
    cover(tap, msLeft());
  }
  // Just after a frame, which has worked out the layout and need not wait for this.
  const changes = new MutationObserver(() => {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(() => setTimeout(look));
  });
  changes.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
  setTimeout(() => changes.disconnect(), msLeft());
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
      coverOnceReplaced(tap);
    }
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('pointerdown', onPointerDown, options);
  window.addEventListener('mousedown', onPress, options);
  window.addEventListener('click', onPress, options);
  return () => listening.abort();
}
