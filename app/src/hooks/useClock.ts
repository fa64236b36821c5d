import { getToday } from "@matula/domain/time/localTime"
import { useMemo, useSyncExternalStore } from "react"
import { AppState } from "react-native"

const MILLISECONDS_PER_MINUTE = 60_000
const TICK_INTERVAL_MS = 10_000

// Timers pause in the background, so a return to the foreground also ticks.
function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS)
  const subscription = AppState.addEventListener("change", onTick)
  return () => {
    clearInterval(timer)
    subscription.remove()
  }
}

function getEpochMinute(): number {
  return Math.floor(Date.now() / MILLISECONDS_PER_MINUTE)
}

/** The current minute, and today's date in America/Sao_Paulo. */
export function useClock(): { now: Date; today: string } {
  const epochMinute = useSyncExternalStore(subscribeToTicks, getEpochMinute)
  return useMemo(() => {
    const now = new Date(epochMinute * MILLISECONDS_PER_MINUTE)
    return { now, today: getToday(now) }
  }, [epochMinute])
}
