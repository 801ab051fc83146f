/** Divides by a positive number, rounding half away from zero. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const half = dividend < 0n ? -divisor : divisor;
  return (dividend * 2n + half) / (divisor * 2n);
}

/** `round(whole × part ÷ all)` of whole numbers; nothing, where there is no `all`. */
export function proportionOf(whole: number, part: number, all: number): number {
  return all === 0 ? 0 : Number(divideRounded(BigInt(whole) * BigInt(part), BigInt(all)));
}
