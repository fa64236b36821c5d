export const TIME_ZONE = "America/Sao_Paulo"
const MILLISECONDS_PER_MINUTE = 60_000

/** A wall-clock reading in America/Sao_Paulo. */
export type LocalDateTime = {
  /** yyyy-MM-dd */
  date: string
  /** HH:mm */
  time: string
}

const localFormat = new Intl.DateTimeFormat("pt-BR", {
  timeZone: TIME_ZONE,
  hourCycle: "h23",
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
  hour: "2-digit",
  minute: "2-digit",
})

export function toLocalDateTime(instant: Date): LocalDateTime {
  const [day, month, year, hour, minute] = localFormat
    .format(instant)
    .split(/\D+/)
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` }
}

export function getToday(now: Date): string {
  return toLocalDateTime(now).date
}

export function countMinutesBetween(
  start: LocalDateTime,
  end: LocalDateTime
): number {
  const startMs = Date.parse(`${start.date}T${start.time}:00Z`)
  const endMs = Date.parse(`${end.date}T${end.time}:00Z`)
  return (endMs - startMs) / MILLISECONDS_PER_MINUTE
}
