import { setTimeout } from "node:timers/promises"

import { getToday } from "@matula/domain/time/localTime"

const POLL_INTERVAL_MS = 1000

/**
 * The production server uses the system clock. Resolves once the next
 * `durationMs` fall on a single date in São Paulo.
 */
export async function waitUntilDateIsStable(durationMs: number) {
  while (getToday(new Date()) !== getToday(new Date(Date.now() + durationMs))) {
    await setTimeout(POLL_INTERVAL_MS)
  }
}
