import { screen } from "@testing-library/react-native"
import { pressButton, pressControl } from "testing/actions"
import { advanceTime, renderApp } from "testing/renderApp"

import { findPerson } from "./support"

it("offers no month before today's in the calendar", async () => {
  await renderApp({ role: "supervisor" })

  await pressButton(/Data do pedido/)

  expect(screen.getByLabelText("Mês anterior")).toBeDisabled()
})

it("moves to the new date overnight without yesterday's selection", async () => {
  await renderApp({ role: "supervisor" })
  await pressControl("checkbox", /João/)

  jest.setSystemTime(new Date("2027-01-09T05:00:00-03:00"))
  await advanceTime(10_000)

  expect(screen.getByText("09/01/2027")).toBeOnTheScreen()
  expect(await findPerson(/João/)).not.toBeChecked()
})

it("moves an expired draft to today on request", async () => {
  await renderApp({ role: "supervisor" })
  await pressControl("checkbox", /João/)
  await pressControl("radio", "Jantar")
  jest.setSystemTime(new Date("2027-01-09T05:00:00-03:00"))
  await advanceTime(10_000)

  await pressButton("Usar hoje")

  expect(await findPerson(/João/)).toBeChecked()
})
