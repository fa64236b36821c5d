import { screen } from "@testing-library/react-native"
import { navigationRef } from "navigation/navigationRef"
import { pressButton, pressControl, typeText } from "testing/actions"
import { listRequestBodies } from "testing/createFakeApi"
import {
  farmFront,
  farmSupplier,
  officeFront,
  renderOrganizationTab,
  restaurantUser,
} from "testing/organization"
import { buildId, ids } from "testing/records"

const SUPPLIER_PATH = `/suppliers/${ids.supplier}`

async function renderSupplierForm(supplier = farmSupplier) {
  const { api } = await renderOrganizationTab({ suppliers: [supplier] })
  api.onPatch(SUPPLIER_PATH).reply(200, supplier)
  await pressButton("Editar Fazenda Boa Vista")
  await pressButton(/Ver ou alterar/)
  await pressButton(/Recebe os pedidos/)
  return api
}

describe("a front without an available restaurant", () => {
  it.each([
    {
      notice: /^Escolha um restaurante/,
      records: { suppliers: [] },
      expectedRoute: { name: "SupplierForm", params: { frontId: ids.front } },
    },
    {
      notice: /Cantina do Cerrado: restaurante desativado/,
      records: { suppliers: [{ ...farmSupplier, active: false }] },
      expectedRoute: { name: "Suppliers", params: { frontId: ids.front } },
    },
    {
      notice: /Conceda acesso a alguém de lá/,
      records: { memberships: [] },
      expectedRoute: {
        name: "MembershipForm",
        params: { role: "restaurant", supplierId: ids.supplier },
      },
    },
    {
      notice: /Inclua-a no acesso de Lúcia Andrade/,
      records: {
        memberships: [{ ...restaurantUser, frontIds: [officeFront.id] }],
      },
      expectedRoute: {
        name: "MembershipForm",
        params: { membershipId: restaurantUser.id },
      },
    },
  ])(
    "opens $expectedRoute.name from $notice",
    async ({ notice, records, expectedRoute }) => {
      await renderOrganizationTab(records)

      await pressButton(notice)

      expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute)
    }
  )

  it("is added to the fronts of an existing restaurant", async () => {
    const { api } = await renderOrganizationTab({
      fronts: [farmFront, officeFront],
    })
    api.onPatch(SUPPLIER_PATH).reply(200, farmSupplier)
    await pressButton(/^Escolha um restaurante/)

    await pressButton("Incluir Cantina do Cerrado")

    expect(listRequestBodies(api, SUPPLIER_PATH)).toEqual([
      { frontIds: [ids.front, officeFront.id] },
    ])
  })
})

it("marks a restaurant of all fronts that the front's own restaurant overrides", async () => {
  const supplierId = buildId(210)
  await renderOrganizationTab({
    suppliers: [
      farmSupplier,
      { ...farmSupplier, id: supplierId, name: "Bom Prato", frontIds: [] },
    ],
    memberships: [
      restaurantUser,
      { ...restaurantUser, id: buildId(211), supplierId },
    ],
  })
  await pressButton("Editar Fazenda Boa Vista")

  await pressButton(/Ver ou alterar/)

  expect(screen.getByRole("button", { name: /Bom Prato/ })).toHaveTextContent(
    /Não recebe os pedidos/
  )
})

describe("a retry after a new restaurant's response is lost", () => {
  async function renderUnconfirmedSupplier() {
    const { api } = await renderOrganizationTab({ suppliers: [] })
    api.onPost("/suppliers").networkError()
    await pressButton(/^Escolha um restaurante/)
    await typeText("Nome do restaurante", "Bom Prato")
    await pressButton("Cadastrar restaurante")
    const [{ id }] = listRequestBodies(api, "/suppliers")
    api
      .onPost("/suppliers")
      .reply(409, { code: "duplicate_id", message: "", details: { id } })
    api.onPatch(`/suppliers/${id}`).reply(200, farmSupplier)
    return { api, id }
  }

  it("sends the id of the first attempt", async () => {
    const { api, id } = await renderUnconfirmedSupplier()

    await pressButton("Cadastrar restaurante")

    expect(listRequestBodies(api, "/suppliers")).toMatchObject([{ id }, { id }])
  })

  it("saves later edits to the restaurant that was created", async () => {
    const { api, id } = await renderUnconfirmedSupplier()
    await typeText("Nome do restaurante", "Bom Prato Centro")

    await pressButton("Cadastrar restaurante")

    expect(listRequestBodies(api, `/suppliers/${id}`)).toMatchObject([
      { name: "Bom Prato Centro" },
    ])
    expect(screen.getByText("Restaurante cadastrado")).toBeOnTheScreen()
  })
})

describe("the restaurant form", () => {
  it("sends the typed phone in standard form and only the typed prices", async () => {
    const { api } = await renderOrganizationTab({ suppliers: [] })
    api.onPost("/suppliers").reply(201, farmSupplier)
    await pressButton(/^Escolha um restaurante/)
    await typeText("Nome do restaurante", "Bom Prato")
    await typeText("Telefone (opcional)", "+55 63 9 9999 0101")
    await typeText("Almoço", "24,5")

    await pressButton("Cadastrar restaurante")

    expect(listRequestBodies(api, "/suppliers")).toEqual([
      {
        id: expect.any(String),
        companyId: ids.company,
        name: "Bom Prato",
        frontIds: [ids.front],
        phone: "(63) 99999-0101",
        pricesCents: { lunch: 2450 },
      },
    ])
  })

  it("removes an own price that is cleared", async () => {
    const api = await renderSupplierForm({
      ...farmSupplier,
      pricesCents: { coffee: 0, lunch: 2450 },
    })
    await typeText("Almoço", "")

    await pressButton("Salvar")

    expect(listRequestBodies(api, SUPPLIER_PATH)[0].pricesCents).toEqual({
      coffee: 0,
    })
  })

  it("refuses to save when the last front is cleared", async () => {
    const api = await renderSupplierForm()
    await pressControl("checkbox", "Fazenda Boa Vista")

    await pressButton("Salvar")

    expect(
      screen.getByText("Escolha pelo menos uma frente, ou “Todas as frentes”.")
    ).toBeOnTheScreen()
    expect(listRequestBodies(api, SUPPLIER_PATH)).toEqual([])
  })

  it("sends no front ids for the explicit choice of all fronts", async () => {
    const api = await renderSupplierForm()
    await pressControl("radio", /Todas as frentes/)

    await pressButton("Salvar")

    expect(listRequestBodies(api, SUPPLIER_PATH)[0].frontIds).toEqual([])
  })

  it("shows why a deactivation failed", async () => {
    const api = await renderSupplierForm()
    api.onPatch(SUPPLIER_PATH).networkError()

    await pressButton("Desativar restaurante")
    await pressButton("Desativar")

    expect(
      await screen.findByText(
        "O servidor não respondeu. Confira a sua conexão."
      )
    ).toBeOnTheScreen()
  })
})
