import { expect, it } from "vitest"

import { getDefaultRequestedTime, isOverdue } from "../schedule"

it.each([
  ["2027-01-08", "05:30", "06:30"],
  ["2027-01-08", "06:30", "06:30"],
  ["2027-01-08", "09:10", "10:10"],
  ["2027-01-08", "23:20", "23:59"],
  ["2027-01-09", "09:10", "06:30"],
])(
  "defaults an order for %s, placed on 2027-01-08 at %s, to %s",
  (serviceDate, currentTime, expectedTime) => {
    const now = new Date(`2027-01-08T${currentTime}:00-03:00`)

    expect(getDefaultRequestedTime("06:30", serviceDate, now)).toBe(
      expectedTime
    )
  }
)

it.each([
  ["pending", "06:30", false],
  ["pending", "06:31", true],
  ["preparing", "06:31", true],
  ["ready", "06:31", false],
  ["cancelled", "06:31", false],
] as const)(
  "reports a %s order for 06:30 at %s as overdue: %s",
  (status, currentTime, expected) => {
    const order = { status, serviceDate: "2027-01-08", requestedTime: "06:30" }
    const now = new Date(`2027-01-08T${currentTime}:00-03:00`)

    expect(isOverdue(order, now)).toBe(expected)
  }
)
