const MINUTES_PER_HOUR = 60
const HOURS_PER_DAY = 24

/** "45 min", "1 h 5 min" or "2 dias 3 h". Minutes are dropped from one day up. */
export function formatDuration(totalMinutes: number): string {
  const totalHours = Math.floor(totalMinutes / MINUTES_PER_HOUR)
  const days = Math.floor(totalHours / HOURS_PER_DAY)
  const hours = totalHours % HOURS_PER_DAY
  const minutes = totalMinutes % MINUTES_PER_HOUR
  const parts = [
    days > 0 && `${days} ${days === 1 ? "dia" : "dias"}`,
    hours > 0 && `${hours} h`,
    days === 0 && minutes > 0 && `${minutes} min`,
  ]
  return parts.filter(Boolean).join(" ") || "menos de 1 min"
}
