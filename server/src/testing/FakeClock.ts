import { addMinutes } from "date-fns/addMinutes"

import type { Clock } from "../clock"

export class FakeClock implements Clock {
  private instant = new Date(0)

  now(): Date {
    return this.instant
  }

  /** `localTime` is "yyyy-MM-dd HH:mm" in America/Sao_Paulo. */
  setLocalTime(localTime: string): void {
    this.instant = new Date(`${localTime.replace(" ", "T")}:00-03:00`)
  }

  advanceMinutes(minuteCount: number): void {
    this.instant = addMinutes(this.instant, minuteCount)
  }
}
