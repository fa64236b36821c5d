import { getToday } from "@matula/domain/time/localTime"
import { differenceInMinutes } from "date-fns"
import { expect, it } from "vitest"

import { planOrderTimeline } from "../seed/planOrderTimeline"

const plan = {
  type: "field",
  serviceDate: "2027-01-01",
  status: "ready",
} as const

it("submits on the previous day when the usual time has not come", () => {
  const now = new Date("2027-01-01T00:01-03:00")

  const { submittedAt, steps } = planOrderTimeline(plan, now)

  expect(getToday(submittedAt)).toBe("2026-12-31")
  expect(steps).toEqual([])
})

it("omits the steps that come after now", () => {
  const now = new Date("2027-01-01T05:50-03:00")

  const { steps } = planOrderTimeline(plan, now)

  expect(steps.map(({ toStatus }) => toStatus)).toEqual(["preparing"])
})

it("submits an unfinished order shortly before now", () => {
  const now = new Date("2027-01-01T15:00-03:00")

  const { submittedAt } = planOrderTimeline(plan, now)

  expect(differenceInMinutes(now, submittedAt)).toBeLessThanOrEqual(80)
})
