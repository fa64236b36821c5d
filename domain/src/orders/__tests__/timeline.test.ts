import { expect, it } from "vitest"

import type { StatusEvent } from "../schemas"
import { listTimelineEntries } from "../timeline"

const preparingEvent: StatusEvent = {
  fromStatus: "pending",
  toStatus: "preparing",
  userId: "",
  userName: "Lúcia Andrade",
  userRole: "restaurant",
  reason: null,
  at: "2027-01-08T05:36:50-03:00",
}

function getReadyEntry(at: string, readyDelayMinutes: number) {
  return listTimelineEntries({
    statusEvents: [
      preparingEvent,
      { ...preparingEvent, toStatus: "ready", at },
    ],
    readyDelayMinutes,
  })[1]
}

it.each([
  ["2027-01-08T05:36:59-03:00", "menos de 1 min"],
  ["2027-01-08T05:37:01-03:00", "1 min"],
  ["2027-01-08T06:36:00-03:00", "1 h"],
  ["2027-01-08T06:41:00-03:00", "1 h 5 min"],
  ["2027-01-09T05:50:00-03:00", "1 dia"],
  ["2027-01-10T08:40:00-03:00", "2 dias 3 h"],
])("counts from 05:36:50 to %s as %s", (at, expectedElapsed) => {
  expect(getReadyEntry(at, 0)?.elapsed).toBe(expectedElapsed)
})

it.each([
  [-9, { isLate: false, label: "No prazo, 9 min antes" }],
  [0, { isLate: false, label: "No prazo" }],
  [1, { isLate: true, label: "1 min de atraso" }],
])("describes a delay of %i minutes", (delayMinutes, expected) => {
  const entry = getReadyEntry(preparingEvent.at, delayMinutes)

  expect(entry?.punctuality).toEqual(expected)
})
