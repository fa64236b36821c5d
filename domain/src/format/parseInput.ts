// "1.000" or "1.000,00": in pt-BR a dot before three digits groups thousands.
const GROUPED_AMOUNT_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d{0,2})?$/
const AMOUNT_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/
const LITERS_PATTERN = /^(\d+([.,]\d{0,3})?|[.,]\d{1,3})$/
const TIME_PATTERN = /^([01]?\d|2[0-3])(?:[:h.,]?([0-5]\d))?h?$/i

/** Returns the cents of a typed price, or null when it is not one. */
export function parseCurrency(text: string): number | null {
  const typedAmount = text.trim().replace(/^R?\$\s*/i, "")
  const amount = GROUPED_AMOUNT_PATTERN.test(typedAmount)
    ? typedAmount.replaceAll(".", "")
    : typedAmount
  return AMOUNT_PATTERN.test(amount)
    ? Math.round(Number(amount.replace(",", ".")) * 100)
    : null
}

/** Returns the liters of "1,5", "1.5" or "5 L", or null for other text. */
export function parseLiters(text: string): number | null {
  const liters = text.trim().replace(/\s*(l|litros?)$/i, "")
  return LITERS_PATTERN.test(liters) ? Number(liters.replace(",", ".")) : null
}

/** Returns HH:mm for "6", "630", "6h30" or "06:30", or null for other text. */
export function parseTime(text: string): string | null {
  const [, hour, minute = "00"] = text.trim().match(TIME_PATTERN) ?? []
  return hour ? `${hour.padStart(2, "0")}:${minute}` : null
}
