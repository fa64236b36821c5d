import type { Page } from "@playwright/test"

import {
  getVisibleText,
  selectPeople,
  submitDraft,
  tapButton,
} from "../support/actions"
import { expect, test as baseTest } from "../support/fixtures"
import { type FaultProxy, startFaultProxy } from "../support/startFaultProxy"

const SUBMIT_REQUEST = /^POST \/api\/orders$/
const ANY_API_REQUEST = / \/api\//
const UNCONFIRMED_MESSAGE = /^Não foi possível confirmar o envio/

const test = baseTest.extend<{
  faultProxy: FaultProxy
  /** The supervisor's Today screen behind the proxy, with 2 people ticked. */
  draftPage: Page
  /** The lunch quantity of each of the company's orders. */
  listOrderSizes: () => Promise<number[]>
}>({
  faultProxy: async ({ backend }, use) => {
    const faultProxy = await startFaultProxy(backend.origin)
    await use(faultProxy)
    await faultProxy.stop()
  },
  draftPage: async ({ faultProxy, company, openAppAs }, use) => {
    const baseURL = faultProxy.origin
    const page = await openAppAs(company.supervisor, { baseURL })
    await selectPeople(page, 2)
    await use(page)
  },
  listOrderSizes: async ({ backend, company }, use) => {
    await use(async () => {
      const orders = await backend.db
        .selectFrom("orders")
        .select("lunchQty")
        .where("companyId", "=", company.id)
        .execute()
      return orders.map((order) => order.lunchQty)
    })
  },
})

function getConfirmation(page: Page) {
  return page.getByRole("dialog", { name: "Pedido nº 1 enviado" })
}

for (const fault of [
  "dropRequest",
  "dropResponse",
  "truncateResponse",
  "badGateway",
] as const) {
  test(`a retry after ${fault} leaves one order`, async ({
    faultProxy,
    draftPage,
    listOrderSizes,
  }) => {
    faultProxy.injectFault(fault, SUBMIT_REQUEST)
    await submitDraft(draftPage)
    const reviewSheet = draftPage.getByRole("dialog")
    await expect(reviewSheet.getByRole("alert")).toHaveText(UNCONFIRMED_MESSAGE)
    faultProxy.clearFault()

    await tapButton(reviewSheet, "Tentar")

    await expect(getConfirmation(draftPage)).toBeVisible()
    expect(await listOrderSizes()).toEqual([2])
  })
}

test("a second tap during a delayed response leaves one order", async ({
  faultProxy,
  draftPage,
  listOrderSizes,
}) => {
  faultProxy.injectFault("delayResponse", SUBMIT_REQUEST)
  await submitDraft(draftPage)
  await expect.poll(listOrderSizes).toEqual([2])

  await draftPage
    .getByRole("button", { name: "Enviar pedido" })
    .tap({ force: true })
  faultProxy.releaseResponses()

  await expect(getConfirmation(draftPage)).toBeVisible()
  expect(await listOrderSizes()).toEqual([2])
})

test("a retry after a reload during a delayed response leaves one order", async ({
  faultProxy,
  draftPage,
  listOrderSizes,
}) => {
  faultProxy.injectFault("delayResponse", SUBMIT_REQUEST)
  await submitDraft(draftPage)
  await expect.poll(listOrderSizes).toEqual([2])
  faultProxy.clearFault()
  await draftPage.reload()
  await expect(getVisibleText(draftPage, UNCONFIRMED_MESSAGE)).toBeVisible()

  await tapButton(draftPage, "Tentar")

  await expect(getConfirmation(draftPage)).toBeVisible()
  expect(await listOrderSizes()).toEqual([2])
})

test("the draft survives a reload while every API response is truncated", async ({
  faultProxy,
  draftPage,
}) => {
  faultProxy.injectFault("truncateResponse", ANY_API_REQUEST)
  const failedRequest = draftPage.waitForEvent("requestfailed")

  await draftPage.reload()

  await failedRequest
  await expect(getVisibleText(draftPage, "2 de 10 presentes")).toBeVisible()
})
