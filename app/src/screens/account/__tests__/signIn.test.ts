import { screen } from "@testing-library/react-native"
import { pressButton, pressControl, typeText } from "testing/actions"
import { createFakeApi, listRequestBodies } from "testing/createFakeApi"
import { createRatingApi, openRatingForm } from "testing/ratingActions"
import { buildMembership, buildSession, ids } from "testing/records"
import { advanceTime, renderApp } from "testing/renderApp"

function createSignInApi(memberships = [buildMembership("supervisor")]) {
  const api = createFakeApi()
  api.onPost("/auth/code").reply(204)
  api
    .onPost("/auth/verify")
    .reply(200, { ...buildSession(memberships), token: "new-token" })
  api.onDelete("/auth/session").reply(204)
  return api
}

async function requestCode() {
  await typeText("E-mail", " Marcos@Araguaia.example ")
  await pressButton("Receber código")
}

async function signInWithCode() {
  await requestCode()
  await typeText("Código", "123456")
}

async function signOut() {
  await pressControl("tab", "Perfil")
  await pressButton("Sair")
  await pressButton("Sair da conta")
}

it("sends the digits of a pasted code", async () => {
  const { api } = await renderApp({ api: createSignInApi() })
  await requestCode()

  await typeText("Código", "Seu código é 123 456. Ele vale por 10 minutos")

  expect(listRequestBodies(api, "/auth/verify")).toEqual([
    { email: "marcos@araguaia.example", code: "123456" },
  ])
})

it("clears the field after a wrong code", async () => {
  const { api } = await renderApp({ api: createSignInApi() })
  api
    .onPost("/auth/verify")
    .reply(401, { code: "invalid_code", message: "Incorreto.", details: {} })

  await signInWithCode()

  expect(screen.getByLabelText("Código")).toHaveDisplayValue("")
  expect(screen.getByText("Incorreto.")).toBeOnTheScreen()
})

it.each([
  ["supervisor", "Hoje"],
  ["restaurant", "Fila"],
  ["admin", "Funcionários"],
  ["management", "Painel"],
  ["spectator", "Painel"],
] as const)("opens the %s's home tab, %s", async (role, tabName) => {
  await renderApp({ api: createSignInApi([buildMembership(role)]) })

  await signInWithCode()

  expect(await screen.findByRole("tab", { name: tabName })).toBeSelected()
})

it("asks a user of several companies to pick one", async () => {
  const memberships = [
    buildMembership("supervisor"),
    buildMembership("admin", { companyId: ids.otherCompany }),
  ]
  await renderApp({ api: createSignInApi(memberships) })

  await signInWithCode()

  expect(await screen.findByText("Escolha a empresa")).toBeOnTheScreen()
})

it("offers a retry after the 15 s timeout", async () => {
  const { api } = await renderApp()
  api.onPost("/auth/code").timeout()

  await requestCode()

  expect(api.history.post[0]?.timeout).toBe(15_000)
  expect(screen.getByText(/O servidor demorou a responder/)).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Tentar novamente" })).toBeEnabled()
})

it("allows a resend only after the countdown", async () => {
  await renderApp({ api: createSignInApi() })
  await requestCode()
  expect(
    screen.getByRole("button", { name: "Reenviar código em 30 s" })
  ).toBeDisabled()

  await advanceTime(31_000)

  expect(screen.getByRole("button", { name: "Reenviar código" })).toBeEnabled()
})

it("keeps the drafts when the session expires", async () => {
  const { emitMessages } = await renderApp({
    role: "supervisor",
    api: createSignInApi(),
  })
  await pressControl("checkbox", /Adriana/)

  await emitMessages({ type: "unauthenticated" })
  await signInWithCode()

  expect(await screen.findByRole("checkbox", { name: /Adriana/ })).toBeChecked()
})

it("deletes the drafts at sign-out", async () => {
  await renderApp({ role: "supervisor", api: createSignInApi() })
  await pressControl("checkbox", /Adriana/)

  await signOut()
  await signInWithCode()

  expect(
    await screen.findByRole("checkbox", { name: /Adriana/ })
  ).not.toBeChecked()
})

it("warns about an unsent rating before sign-out", async () => {
  await renderApp({ role: "supervisor", api: createRatingApi() })
  await openRatingForm()
  await pressControl("radio", "Higiene: Conforme")
  await pressButton("Voltar")
  await pressControl("tab", "Perfil")

  await pressButton("Sair")

  expect(screen.getByText(/Há 1 rascunho não enviado/)).toBeOnTheScreen()
})

it("revokes and forgets the token at sign-out", async () => {
  const { api, services } = await renderApp({
    role: "supervisor",
    api: createSignInApi(),
  })

  await signOut()

  expect(api.history.delete[0]?.headers?.Authorization).toBe(
    "Bearer session-token"
  )
  expect(await services.tokenStorage.loadToken()).toBeNull()
})
