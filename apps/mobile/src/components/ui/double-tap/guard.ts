import type { GestureResponderEvent } from 'react-native';
import { followsClosely, type Tap } from './timing';

let last: (Tap & { control: unknown }) | undefined;

/**
 * Whether this press is the second half of a double tap whose first half put another control under
 * the finger. The same control twice is two presses, and so are two neighbours.
 */
export function isStrayTap(event?: GestureResponderEvent): boolean {
  // A keyboard or a screen reader presses at no place.
  if (!event?.nativeEvent?.pageX) return false;
  const { pageX: x, pageY: y, timestamp: atMs } = event.nativeEvent;
  const control = event.currentTarget;
  if (last && last.control !== control && followsClosely(last, { x, y, atMs })) {
    const { left, right, top, bottom } = control.getBoundingClientRect();
    if (left < last.x && last.x < right && top < last.y && last.y < bottom) return true;
  }
  last = { x, y, atMs, control };
  return false;
}

/** A phone needs no listener: each `Pressable` asks `isStrayTap`. */
export function guardDoubleTaps(): (() => void) | undefined {
  return undefined;
}
