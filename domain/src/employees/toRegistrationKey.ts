import { toSearchKey } from "../text/search"

const GROUPED_DIGITS_PATTERN = /^\d{1,3}([., ]\d{3})+$/

/**
 * Equal for two spellings of one registration: "412" and "00412", "a12" and
 * "A12", "1.234" and "1234". A company has at most one employee for each key.
 */
export function toRegistrationKey(registration: string): string {
  const text = toSearchKey(registration)
  const ungroupedText = GROUPED_DIGITS_PATTERN.test(text)
    ? text.replace(/\D/g, "")
    : text
  return ungroupedText.replace(/^0+(?=.)/, "")
}
