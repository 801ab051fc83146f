/** The start of a list, and an ellipsis if there is more. */
export function firstFew(texts: readonly string[], most: number): string[] {
  return texts.length > most ? [...texts.slice(0, most), '…'] : [...texts];
}
