import { screen } from "@testing-library/react-native"
import { openOrder } from "testing/openOrder"
import { buildOrder, ids } from "testing/records"

it("offers the rating of a picked-up order to its author", async () => {
  await openOrder("supervisor", buildOrder({ status: "picked_up" }))

  expect(screen.getByText("Avaliar refeição")).toBeOnTheScreen()
})

it.each([
  ["another supervisor's order", { createdBy: ids.otherUser }],
  ["a rated order", { hasRating: true }],
])("offers no rating of %s", async (_description, overrides) => {
  await openOrder(
    "supervisor",
    buildOrder({ status: "picked_up", ...overrides })
  )

  expect(screen.queryByText("Avaliar refeição")).toBeNull()
})
