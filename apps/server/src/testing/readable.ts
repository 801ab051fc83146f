/** Text without its seals and tokens, whose random letters spell any short word sooner or later. */
export function readable(text: string): string {
  return text.replace(/[\w-]{40,}/g, '…');
}
