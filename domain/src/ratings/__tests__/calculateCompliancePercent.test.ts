import { expect, it } from "vitest"

import { calculateCompliancePercent } from "../calculateCompliancePercent"

it.each([
  [0, 4, 0],
  [2, 3, 67],
  [299, 300, 99],
  [300, 300, 100],
])(
  "returns %i of %i as %i percent",
  (compliantCount, ratingCount, expectedPercent) => {
    expect(calculateCompliancePercent(compliantCount, ratingCount)).toBe(
      expectedPercent
    )
  }
)
