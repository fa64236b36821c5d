/** Returns one line of text: NFC, single spaces, no invisible characters. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\p{Cf}\p{Cs}]/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .normalize("NFC")
    .trim()
}

/** Keeps line breaks. PostgreSQL rejects NUL and unpaired surrogates. */
export function normalizeMultilineText(text: string): string {
  return text
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}]/gu, "")
    .normalize("NFC")
    .trim()
}
