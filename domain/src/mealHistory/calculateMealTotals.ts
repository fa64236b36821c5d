import type { MealQuantities } from "../orders/quantities"
import type { MealHistoryEntry, MealTotals } from "./schemas"

function sumField(
  entries: MealHistoryEntry[],
  field: keyof MealQuantities | "totalCents"
): number {
  return entries.reduce((sum, entry) => sum + entry[field], 0)
}

function sumByTeam(entries: MealHistoryEntry[]): MealTotals["byTeam"] {
  const teamNames = new Map(
    entries.map((entry) => [entry.teamId, entry.teamName])
  )
  return Array.from(teamNames, ([teamId, teamName]) => {
    const teamEntries = entries.filter((entry) => entry.teamId === teamId)
    return {
      teamId,
      teamName,
      orderCount: teamEntries.length,
      totalCents: sumField(teamEntries, "totalCents"),
    }
  }).sort((first, second) => second.totalCents - first.totalCents)
}

export function calculateMealTotals(entries: MealHistoryEntry[]): MealTotals {
  const billedEntries = entries.filter(({ status }) => status !== "cancelled")
  return {
    orderCount: billedEntries.length,
    cancelledOrderCount: entries.length - billedEntries.length,
    coffeeQty: sumField(billedEntries, "coffeeQty"),
    lunchQty: sumField(billedEntries, "lunchQty"),
    dinnerQty: sumField(billedEntries, "dinnerQty"),
    totalCents: sumField(billedEntries, "totalCents"),
    notPickedUpCents: sumField(
      billedEntries.filter(({ status }) => status !== "picked_up"),
      "totalCents"
    ),
    byTeam: sumByTeam(billedEntries),
  }
}
