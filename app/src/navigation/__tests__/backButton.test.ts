import { act, screen } from "@testing-library/react-native"
import { navigationRef } from "navigation/navigationRef"
import { Keyboard } from "react-native"
import {
  pressButton,
  pressControl,
  pressHardwareBack,
  pressNotification,
  typeText,
} from "testing/actions"
import { buildMembership, buildPage, ids, settings } from "testing/records"
import { renderApp } from "testing/renderApp"

describe("a sheet", () => {
  const SHEET_TITLE = "Pedido para 1 pessoa"

  async function renderSheet() {
    const app = await renderApp({ role: "supervisor" })
    await pressControl("checkbox", /Adriana/)
    await pressButton(/Revisar pedido/)
    await screen.findByText(SHEET_TITLE)
    return app
  }

  it("closes the keyboard when it opens", async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss")

    await renderSheet()

    expect(dismissKeyboard).toHaveBeenCalled()
  })

  it("closes on the back button, keeping its screen", async () => {
    await renderSheet()

    await pressHardwareBack()

    expect(screen.queryByText(SHEET_TITLE)).toBeNull()
    expect(screen.getByRole("checkbox", { name: /Adriana/ })).toBeChecked()
  })

  it("ignores the back button during its request", async () => {
    const { api } = await renderSheet()
    api.onPost("/orders").reply(() => new Promise(() => {}))
    await pressButton("Enviar pedido")

    await pressHardwareBack()

    expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen()
  })

  it("is hidden while a notification's order covers its screen", async () => {
    const { services } = await renderSheet()

    await pressNotification(services, {
      companyId: ids.company,
      orderId: ids.order,
    })
    expect(
      screen.queryByText(SHEET_TITLE, { includeHiddenElements: true })
    ).toBeNull()

    await pressHardwareBack()
    expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen()
  })
})

describe("a form", () => {
  const FIELD_LABEL = "Nome da frente"

  async function renderForm() {
    const app = await renderApp({
      memberships: [
        buildMembership("admin"),
        buildMembership("restaurant", { companyId: ids.otherCompany }),
      ],
    })
    app.api.onGet("/memberships").reply(200, buildPage([]))
    app.api.onGet("/settings").reply(200, settings)
    await pressButton(/Administrador/)
    act(() => navigationRef.navigate("FrontForm"))
    await screen.findByLabelText(FIELD_LABEL)
    return app
  }

  async function renderEditedForm() {
    const app = await renderForm()
    await typeText(FIELD_LABEL, "Sede")
    return app
  }

  it("closes on the back button while unedited", async () => {
    await renderForm()

    await pressHardwareBack()

    expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull()
  })

  it("closes once the user confirms discarding its edits", async () => {
    await renderEditedForm()

    await pressHardwareBack()
    await pressButton("Descartar")

    expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull()
  })

  it.each([
    ["its button", () => pressButton("Continuar editando")],
    ["the back button", pressHardwareBack],
  ])(
    "keeps its edits when the question is dismissed with %s",
    async (_control, dismissQuestion) => {
      await renderEditedForm()
      await pressHardwareBack()
      const question = screen.getByText("Descartar alterações?")

      await dismissQuestion()

      expect(question).not.toBeOnTheScreen()
      expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue("Sede")
    }
  )

  it("keeps its edits when another company's notification is pressed", async () => {
    const { services } = await renderEditedForm()

    await pressNotification(services, {
      companyId: ids.otherCompany,
      orderId: ids.order,
    })
    await pressHardwareBack()
    await pressButton("Continuar editando")

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue("Sede")
  })
})
