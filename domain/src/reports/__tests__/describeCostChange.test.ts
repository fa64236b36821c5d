import { expect, it } from "vitest"

import { describeCostChange } from "../describeCostChange"

it.each([
  [11250, 10000, 7, "12,5% a mais que nos 7 dias anteriores"],
  [5000, 10000, 1, "50% a menos que no dia anterior"],
  [10001, 10000, 7, "Mesmo nível que nos 7 dias anteriores"],
  [5000, 0, 7, "Sem custo nos 7 dias anteriores"],
])(
  "describes %i cents after %i in %i days",
  (totalCents, previousTotalCents, dayCount, expectedText) => {
    const byDay = Array.from({ length: dayCount })

    expect(describeCostChange({ totalCents, previousTotalCents, byDay })).toBe(
      expectedText
    )
  }
)
