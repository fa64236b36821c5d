import type { Settings } from "@matula/domain/settings/schemas"
import { fireEvent, screen } from "@testing-library/react-native"
import { ScrollView, View } from "react-native"
import {
  pressButton,
  pressControl,
  pressHardwareBack,
  typeText,
} from "testing/actions"
import { createFakeApi, listRequestBodies } from "testing/createFakeApi"
import { ids, settings } from "testing/records"
import { advanceTime, renderApp } from "testing/renderApp"

async function openSettingsForm(
  buttonName: string | RegExp,
  savedSettings: Settings = settings
) {
  const api = createFakeApi()
  api.onGet("/settings").reply(200, savedSettings)
  api.onPut("/settings").reply(({ data }) => {
    api.onGet("/settings").reply(200, data)
    return [200, data]
  })
  const app = await renderApp({ role: "admin", api })
  await pressControl("tab", "Ajustes")
  await pressButton(buttonName)
  return app
}

it.each([
  ["22", 2200],
  ["22,5", 2250],
  ["22,50", 2250],
  ["R$ 1.000,00", 100_000],
])("saves the price typed as %s as %i cents", async (text, expectedCents) => {
  const { api } = await openSettingsForm(/Preços das refeições/)

  await typeText("Jantar", text)
  await pressButton("Salvar")

  expect(listRequestBodies(api, "/settings")).toEqual([
    {
      ...settings,
      pricesCents: { coffee: 850, lunch: 2200, dinner: expectedCents },
    },
  ])
})

it.each(["1,5", "1.5"])("saves the liters typed as %s as 1.5", async (text) => {
  const { api } = await openSettingsForm(/Garrafão/, {
    ...settings,
    iceLitersPerPerson: 3,
  })

  await typeText("Gelo por pessoa", text)
  await pressButton("Salvar")

  expect(listRequestBodies(api, "/settings")).toMatchObject([
    { iceLitersPerPerson: 1.5 },
  ])
})

it("rewrites a price in full when its field loses focus", async () => {
  await openSettingsForm(/Preços das refeições/)
  await typeText("Almoço", "22.5")

  fireEvent(screen.getByLabelText("Almoço"), "blur")
  await advanceTime(100)

  expect(screen.getByLabelText("Almoço")).toHaveDisplayValue("22,50")
})

it.each([
  ["", "Informe o preço em reais, como 22,50."],
  ["1000,01", "O preço deve ficar entre R$ 0,00 e R$ 1.000,00."],
])(
  "refuses %j as one of a new company's prices",
  async (text, expectedMessage) => {
    const { api } = await openSettingsForm("Definir preços", {
      ...settings,
      pricesCents: null,
    })

    await typeText("Café", "8,50")
    await typeText("Almoço", "22")
    await typeText("Jantar", text)
    await pressButton("Salvar")

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(api.history.put).toHaveLength(0)
  }
)

it("updates the example while the liters are typed", async () => {
  await openSettingsForm(/Garrafão/)

  await typeText("Gelo por pessoa", "3")

  expect(
    screen.getByText(
      "7 pessoas: 7 cafés, 7 almoços e 21 L de gelo em 5 garrafões"
    )
  ).toBeOnTheScreen()
})

it("shows an order type's saved meals, ice and time on the tab", async () => {
  await openSettingsForm(/Escritório/)

  await pressControl("checkbox", "Café")
  await pressControl("checkbox", /Incluir 1,5 L de gelo/)
  await typeText("Horário de retirada", "7h15")
  await pressButton("Salvar")

  expect(
    await screen.findByText("Café, almoço e gelo · retirada às 07:15")
  ).toBeOnTheScreen()
})

it("refuses an order type without a meal", async () => {
  await openSettingsForm(/Escritório/)

  await pressControl("checkbox", "Almoço")
  await pressButton("Salvar")

  expect(screen.getByText(/pelo menos uma refeição/)).toBeOnTheScreen()
})

it("keeps the typed price when the save fails", async () => {
  const { api } = await openSettingsForm(/Preços das refeições/)
  api.onPut("/settings").networkError()

  await typeText("Almoço", "25")
  await pressButton("Salvar")

  expect(screen.getByText(/O servidor não respondeu/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Almoço")).toHaveDisplayValue("25")
})

describe("when another administrator saves during an edit", () => {
  async function editDuringOtherSave() {
    const { api, emitMessages } = await openSettingsForm(/Preços das refeições/)
    await typeText("Almoço", "25")
    api.onGet("/settings").reply(200, {
      ...settings,
      bottleLiters: 10,
      pricesCents: { coffee: 900, lunch: 2200, dinner: 2000 },
    })
    await emitMessages({ type: "company.updated", companyId: ids.company })
    await screen.findByDisplayValue("9,00")
    return api
  }

  it("saves the changes of both", async () => {
    const api = await editDuringOtherSave()

    await pressButton("Salvar")

    expect(listRequestBodies(api, "/settings")).toMatchObject([
      { bottleLiters: 10, pricesCents: { coffee: 900, lunch: 2500 } },
    ])
  })

  it("still asks before Android's back button discards the edit", async () => {
    await editDuringOtherSave()

    await pressHardwareBack()

    expect(screen.getByText("Descartar alterações?")).toBeOnTheScreen()
  })
})

it("scrolls to an invalid field that has no text input", async () => {
  await openSettingsForm(/^Escritório/)
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce((_ancestor, onSuccess) =>
      onSuccess(0, 240, 328, 56)
    )
  await pressControl("checkbox", "Almoço")

  await pressButton("Salvar")

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 240 })
})
