import type { Order } from "@matula/domain/orders/schemas"
import {
  CRITERION_CODES,
  criterionLabels,
} from "@matula/domain/ratings/criteria"
import type { Page } from "@playwright/test"

import {
  createImage,
  createPortraitJpeg,
  inspectImage,
  truncateFile,
} from "../../server/src/testing/images"
import { getVisibleText, openTab, tapButton } from "../support/actions"
import { callApi, createOrder } from "../support/api"
import { expect, test as baseTest } from "../support/fixtures"

type Finger = { x: number; y: number; stepX: number }

const test = baseTest.extend<{ order: Order; formPage: Page }>({
  order: async ({ backend, company }, use) => {
    await use(await createOrder(backend, company, { status: "picked_up" }))
  },
  /** The supervisor's rating form, with every criterion compliant. */
  formPage: async ({ company, order, openAppAs }, use) => {
    const page = await openAppAs(company.supervisor)
    await openTab(page, "Pedidos")
    await tapButton(page, `nº ${order.orderNumber}`)
    await tapButton(page, "Avaliar refeição")
    for (const label of Object.values(criterionLabels)) {
      await page.getByRole("radio", { name: `${label}: Conforme` }).tap()
    }
    await use(page)
  },
})

async function openFileChooser(page: Page, buttonName: string) {
  const chooser = page.waitForEvent("filechooser")
  await tapButton(page, buttonName)
  return chooser
}

async function chooseFiles(page: Page, files: Record<string, Buffer>) {
  const chooser = await openFileChooser(page, "Galeria")
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: "application/octet-stream",
    }))
  )
}

async function submitWithTwoPhotos(page: Page) {
  await chooseFiles(page, {
    "marmita.jpg": await createPortraitJpeg(),
    "caixa.png": await createImage(800, 600).png().toBuffer(),
  })
  await tapButton(page, "Enviar avaliação")
}

/** Moves each finger by `stepX` pixels, ten times. */
async function dragFingers(page: Page, fingers: Finger[]) {
  const session = await page.context().newCDPSession(page)
  for (let step = 0; step <= 10; step += 1) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: fingers.map(({ x, y, stepX }, id) => ({
        id,
        x: x + step * stepX,
        y,
      })),
    })
  }
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  })
}

async function openFirstPhoto(page: Page) {
  await submitWithTwoPhotos(page)
  await tapButton(page, "Abrir a foto 1")
  await getVisibleText(page, "1 de 2").waitFor()
}

function getPhotoBox(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).boundingBox()
}

test("a rating with two photos reaches the restaurant live, once", async ({
  backend,
  company,
  order,
  formPage,
  openAppAs,
}) => {
  const restaurantPage = await openAppAs(company.restaurant)
  await openTab(restaurantPage, "Avaliações")
  await getVisibleText(restaurantPage, "Nenhuma avaliação ainda").waitFor()
  await formPage.getByLabel("Temperatura: Não conforme").tap()
  await formPage.getByLabel("Comentário: Temperatura").fill("Chegou morno.")

  await submitWithTwoPhotos(formPage)

  const card = restaurantPage.getByLabel("Avaliação do pedido nº 1")
  await expect(card).toContainText("TemperaturaChegou morno.")
  await expect(card.locator("img")).toHaveCount(2)
  await expect(card.locator("img").last()).toHaveJSProperty("naturalWidth", 320)
  await expect(getVisibleText(restaurantPage, "1 avaliação")).toBeVisible()
  const secondResponse = await callApi(
    backend,
    company.supervisor,
    "POST",
    `/orders/${order.id}/rating`,
    { criteria: CRITERION_CODES.map((code) => ({ code, compliant: true })) }
  )
  expect(secondResponse.status).toBe(409)
})

test("an administrator opens a restaurant's ratings from Reports", async ({
  company,
  formPage,
  openAppAs,
}) => {
  await tapButton(formPage, "Enviar avaliação")
  const page = await openAppAs(company.admin)
  await openTab(page, "Relatórios")

  await tapButton(page, "Ver avaliações: Cantina do Cerrado")

  await expect(page.getByLabel("Avaliação do pedido nº 1")).toContainText(
    "Tudo conforme"
  )
})

test("a portrait photo from the camera is stored upright, without GPS", async ({
  formPage,
}) => {
  const chooser = await openFileChooser(formPage, "Câmera")
  expect(await chooser.element().getAttribute("capture")).toBe("environment")
  const upload = formPage.waitForResponse("**/api/media")

  await chooser.setFiles({
    name: "IMG_0001.jpg",
    mimeType: "image/jpeg",
    buffer: await createPortraitJpeg(),
  })

  const { url } = await (await upload).json()
  const photo = await (await formPage.request.get(url)).body()
  expect(await inspectImage(photo)).toEqual({
    format: "jpeg",
    width: 300,
    height: 400,
    topRightColor: "red",
    exif: undefined,
  })
})

test("each bad file gets its message, and the form stays", async ({
  formPage,
}) => {
  const jpeg = await createImage(800, 600).jpeg().toBuffer()
  const png = await createImage().png().toBuffer()

  await chooseFiles(formPage, {
    "vazia.jpg": Buffer.alloc(0),
    "grande.jpg": Buffer.concat([jpeg], 11_000_000),
    "cortada.jpg": truncateFile(jpeg),
    "cortada.png": truncateFile(png),
    "texto.jpg": Buffer.from("matrícula;nome"),
  })

  const unreadable =
    "O arquivo está incompleto ou não é uma foto JPEG, PNG ou WebP."
  await expect(formPage.getByRole("alert")).toHaveText([
    "vazia.jpg: O arquivo está vazio.",
    "grande.jpg: A foto passa do limite de 10 MB.",
    `cortada.jpg: ${unreadable}`,
    `cortada.png: ${unreadable}`,
    `texto.jpg: ${unreadable}`,
  ])
  await expect(formPage.getByText("6 de 6 respondidos")).toBeVisible()
})

test("the answers and an uploaded photo survive a reload", async ({
  formPage,
}) => {
  await chooseFiles(formPage, { "marmita.jpg": await createPortraitJpeg() })
  await formPage.getByLabel("Foto 1 enviada").waitFor()
  await formPage.waitForFunction(
    String.raw`/mediaId\W+[0-9a-f]{8}/.test(localStorage["matula:ratingDrafts"])`
  )

  await formPage.reload()
  await tapButton(formPage, "Enviar avaliação")
  await openTab(formPage, "Avaliações")
  await formPage.getByRole("radio", { name: "Enviadas" }).tap()

  await expect(formPage.getByLabel("Abrir a foto 1")).toBeVisible()
})

test("a swipe shows the next photo", async ({ formPage }) => {
  await openFirstPhoto(formPage)

  await dragFingers(formPage, [{ x: 300, y: 400, stepX: -24 }])

  await expect(getVisibleText(formPage, "2 de 2")).toBeVisible()
  await expect
    .poll(() => getPhotoBox(formPage, "Foto 2"))
    .toMatchObject({ x: 0, width: 360 })
})

test("a pinch zooms the photo", async ({ formPage }) => {
  await openFirstPhoto(formPage)

  await dragFingers(formPage, [
    { x: 150, y: 400, stepX: -12 },
    { x: 210, y: 400, stepX: 12 },
  ])

  await expect
    .poll(async () => (await getPhotoBox(formPage, "Foto 1"))?.width)
    .toBeGreaterThan(720)
})
