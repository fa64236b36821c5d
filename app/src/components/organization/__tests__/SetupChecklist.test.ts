import { SETUP_STEPS, type SetupStep } from "@matula/domain/setup/schemas"
import { screen } from "@testing-library/react-native"
import { navigationRef } from "navigation/navigationRef"
import { pressButton } from "testing/actions"
import { createFakeApi } from "testing/createFakeApi"
import { ids } from "testing/records"
import { renderApp } from "testing/renderApp"

function buildSetup(missingSteps: readonly SetupStep[]) {
  return {
    missingSteps,
    frontId: ids.front,
    teamId: ids.team,
    supplierId: ids.supplier,
  }
}

function renderChecklist(missingSteps: readonly SetupStep[]) {
  const api = createFakeApi()
  api.onGet("/setup").reply(200, buildSetup(missingSteps))
  return renderApp({ role: "admin", api })
}

it("opens the next step with the record that it refers to", async () => {
  await renderChecklist(["restaurantUser", "supervisor"])

  await pressButton("Convidar restaurante")

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "MembershipForm",
    params: { role: "restaurant", supplierId: ids.supplier },
  })
})

it("offers a later step only when its prerequisite is done", async () => {
  await renderChecklist(SETUP_STEPS)

  expect(
    await screen.findByRole("button", { name: /Primeira frente/ })
  ).toBeEnabled()
  expect(screen.getByRole("button", { name: /Primeira equipe/ })).toBeDisabled()
})

it("numbers the missing steps after the completed ones", async () => {
  await renderChecklist(["prices", "employees", "supervisor"])

  expect(
    await screen.findByRole("button", { name: "Funcionários" })
  ).toHaveTextContent(/^6/)
})

it("is replaced by a confirmation when the last step is done", async () => {
  const { api, emitMessages } = await renderChecklist(["supervisor"])
  await screen.findByText("6 de 7 passos concluídos")
  api.onGet("/setup").reply(200, buildSetup([]))

  await emitMessages({ type: "company.updated", companyId: ids.company })

  expect(await screen.findByText(/^Tudo pronto/)).toBeOnTheScreen()
  expect(screen.queryByText("Prepare o primeiro pedido")).toBeNull()
})

it("shows nothing in a company that was already set up", async () => {
  await renderChecklist([])

  expect(screen.queryByText(/primeiro pedido/)).toBeNull()
})
