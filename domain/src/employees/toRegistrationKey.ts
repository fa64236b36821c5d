import { toSearchKey } from "../text/search"

/**
 * Equal for two spellings of one registration, such as "412" and "00412", or
 * "a12" and "A12". A company has at most one employee for each key.
 */
export function toRegistrationKey(registration: string): string {
  return toSearchKey(registration).replace(/^0+(?=.)/, "")
}
