import type { AuditEntry } from "@matula/domain/audit/schemas"
import { act, screen } from "@testing-library/react-native"
import { navigationRef } from "navigation/navigationRef"
import { pressButton, pressControl, typeText } from "testing/actions"
import { createFakeApi } from "testing/createFakeApi"
import { buildPage, ids } from "testing/records"
import { advanceTime, renderApp } from "testing/renderApp"

const teamEntry: AuditEntry = {
  id: 1,
  companyId: ids.company,
  userId: ids.otherUser,
  userName: "Paula Azevedo",
  kind: "team",
  action: "updated",
  subjectId: ids.team,
  subjectName: "Plantio 1",
  changes: [{ label: "Supervisor", oldValue: "Rosana", newValue: null }],
  at: "2027-01-08T01:40:00.000Z",
}

async function openAuditLog(entries: AuditEntry[]) {
  const api = createFakeApi()
  api.onGet("/audit-entries").reply(200, buildPage(entries))
  await renderApp({ role: "admin", api })
  act(() => navigationRef.navigate("AuditLog"))
  await advanceTime(100)
  return api
}

it("shows who changed a field, and its old and new values", async () => {
  await openAuditLog([teamEntry])

  expect(
    screen.getByText("Equipe alterada por Paula Azevedo")
  ).toBeOnTheScreen()
  expect(screen.getByText("de Rosana")).toBeOnTheScreen()
  expect(screen.getByText("para (em branco)")).toBeOnTheScreen()
})

it("dates an entry in São Paulo's time zone", async () => {
  await openAuditLog([teamEntry])

  expect(screen.getByText("Ontem · quinta, 07/01/2027")).toBeOnTheScreen()
  expect(screen.getByText("22:40")).toBeOnTheScreen()
})

it("shows the values that a removed access had", async () => {
  const changes = [{ label: "Perfil", oldValue: "Espectador", newValue: null }]

  await openAuditLog([
    { ...teamEntry, kind: "membership", action: "removed", changes },
  ])

  expect(
    screen.getByText("Acesso removido por Paula Azevedo")
  ).toBeOnTheScreen()
  expect(screen.getByText("Perfil: Espectador")).toBeOnTheScreen()
})

it("shows the front of a new team that has the same name", async () => {
  const changes = [
    { label: "Nome", oldValue: null, newValue: "Sede" },
    { label: "Frente", oldValue: null, newValue: "Sede" },
  ]

  await openAuditLog([
    { ...teamEntry, action: "created", subjectName: "Sede", changes },
  ])

  expect(screen.getByText(/: Sede$/)).toHaveTextContent("Frente: Sede")
})

it("combines the kind, the period and the search", async () => {
  const api = await openAuditLog([])
  await pressButton("Tipo")
  await pressControl("checkbox", "Acessos")
  await pressButton("Aplicar")
  await pressButton("Período")
  await pressControl("radio", "Mês passado")

  await typeText("Buscar nome, campo ou valor", "fábio")
  await advanceTime(500)

  expect(
    api.history.findLast(({ url }) => url === "/audit-entries")?.params
  ).toMatchObject({
    kind: ["membership"],
    startDate: "2026-12-01",
    endDate: "2026-12-31",
    searchText: "fábio",
  })
})
