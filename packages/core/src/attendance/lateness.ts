export const GRACE_MINUTES = 15;

const minutesOf = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** `wallClock` is the shop's, as `wallClockAt` gives it. With no shift nobody is late. */
export function clockInStatus(wallClock: string, shiftStart: string | null): 'present' | 'late' {
  if (shiftStart === null) return 'present';
  return minutesOf(wallClock.slice(11)) > minutesOf(shiftStart) + GRACE_MINUTES
    ? 'late'
    : 'present';
}
