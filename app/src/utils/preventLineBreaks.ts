/** Replaces each space with a no-break space, so that `text` wraps as a whole. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00A0")
}
