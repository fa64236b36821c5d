/** Returns one line of text: NFC, single spaces, no invisible characters. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\p{Cf}\p{Cs}]/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .normalize("NFC")
    .trim()
}

/** Keeps line breaks, as LF. PostgreSQL rejects NUL and unpaired surrogates. */
export function normalizeMultilineText(text: string): string {
  return text
    .replace(/\r\n?|[\v\f\u0085]/g, "\n")
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}]/gu, "")
    .normalize("NFC")
    .trim()
}
