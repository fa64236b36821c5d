const PHONE_TEXT_PATTERN = /^[\d\s().+\p{Pd}]{1,30}$/u
// An optional country code and trunk prefix, the area code, then a mobile
// number of 9 digits or a landline of 8.
const PHONE_PATTERN = /^(?:55)?0?([1-9]{2})(9?\d{4})(\d{4})$/
const TOLL_FREE_PATTERN = /^(0800)(\d{3})(\d{4})$/

/** Returns "(63) 99999-0101" for a typed Brazilian phone, or null for other text. */
export function parsePhone(text: string): string | null {
  if (!PHONE_TEXT_PATTERN.test(text)) {
    return null
  }
  const digits = text.replace(/\D/g, "")
  if (TOLL_FREE_PATTERN.test(digits)) {
    return digits.replace(TOLL_FREE_PATTERN, "$1 $2 $3")
  }
  return PHONE_PATTERN.test(digits)
    ? digits.replace(PHONE_PATTERN, "($1) $2-$3")
    : null
}
