import { parseISO } from "date-fns/parseISO"

import type { Period } from "../time/calendar"
import { toLocalDateTime } from "../time/localTime"

const MONTH_NAMES = [
  "janeiro",
  "fevereiro",
  "março",
  "abril",
  "maio",
  "junho",
  "julho",
  "agosto",
  "setembro",
  "outubro",
  "novembro",
  "dezembro",
]

export const WEEKDAY_NAMES = [
  "domingo",
  "segunda",
  "terça",
  "quarta",
  "quinta",
  "sexta",
  "sábado",
]

/** "2027-01-08" → "08/01/2027" */
export function formatDate(date: string): string {
  return date.split("-").reverse().join("/")
}

/** "2027-01-08" → "sexta, 08/01/2027" */
export function formatDateWithWeekday(date: string): string {
  return `${WEEKDAY_NAMES[parseISO(date).getDay()]}, ${formatDate(date)}`
}

/** "2027-01-08" → "janeiro" */
export function formatMonthName(date: string): string {
  return `${MONTH_NAMES[parseISO(date).getMonth()]}`
}

/** "04/01/2027 a 10/01/2027", or one date for a period of one day. */
export function formatPeriod({ startDate, endDate }: Period): string {
  return startDate === endDate
    ? formatDate(startDate)
    : `${formatDate(startDate)} a ${formatDate(endDate)}`
}

/** "08/01/2027 05:32", in America/Sao_Paulo. */
export function formatDateTime(instant: Date | string | number): string {
  const { date, time } = toLocalDateTime(new Date(instant))
  return `${formatDate(date)} ${time}`
}
