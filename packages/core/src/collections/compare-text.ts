/** Orders text alike on every machine and database. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
