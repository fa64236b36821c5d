import { act, screen } from "@testing-library/react-native"
import { signOut } from "store/session/thunks"
import {
  pressButton,
  pressControl,
  pressHardwareBack,
  pressNotification,
  returnToForeground,
} from "testing/actions"
import { createFakeApi } from "testing/createFakeApi"
import { createFakeServices } from "testing/createFakeServices"
import {
  buildMembership,
  buildOrder,
  buildOrderEvent,
  buildPage,
  ids,
} from "testing/records"
import { advanceTime, renderApp } from "testing/renderApp"

const ORDER_HEADING = { name: "Pedido nº 1042" }
const SERVICE_SETTING = /Receber com a tela apagada/
const target = { companyId: ids.company, orderId: ids.order }
const orderCreated = buildOrderEvent("order.created", buildOrder())

function createOrderApi() {
  const api = createFakeApi()
  api.onGet(`/orders/${ids.order}`).reply(200, buildOrder())
  return api
}

/** A restaurant of two companies. The order is Florestal Araguaia's. */
function renderCompanyPicker() {
  const memberships = [
    buildMembership("restaurant"),
    buildMembership("restaurant", {
      companyId: ids.otherCompany,
      companyName: "Construtora Ipê",
    }),
  ]
  return renderApp({ memberships, api: createOrderApi() })
}

describe("a new order", () => {
  it("gives a notification and a badge on another tab of another company", async () => {
    const { api, services, emitMessages } = await renderCompanyPicker()
    await pressButton(/Construtora Ipê/)
    await pressControl("tab", "Avaliações")
    api.onGet("/orders").reply(200, buildPage([buildOrder()]))

    await emitMessages(orderCreated)

    expect(services.notifications.showNotification).toHaveBeenCalledTimes(1)
    expect(
      screen.getByRole("tab", { name: "Fila, 1 aguardando" })
    ).toBeOnTheScreen()
  })

  it("opens from its banner", async () => {
    const { emitMessages } = await renderApp({
      role: "restaurant",
      api: createOrderApi(),
    })
    await emitMessages(orderCreated)

    await pressButton(/Novo pedido nº 1042/)

    expect(await screen.findByRole("heading", ORDER_HEADING)).toBeOnTheScreen()
  })

  it("shows no banner over the company picker", async () => {
    const { emitMessages } = await renderCompanyPicker()

    await emitMessages(orderCreated)

    expect(screen.queryByText("Novo pedido nº 1042")).toBeNull()
  })
})

describe("a pressed notification", () => {
  it("switches to the order's company", async () => {
    const { services } = await renderCompanyPicker()
    await pressButton(/Construtora Ipê/)

    await pressNotification(services, target)
    await screen.findByRole("heading", ORDER_HEADING)
    await pressHardwareBack()

    expect(
      screen.getByLabelText("Trocar de empresa: Florestal Araguaia")
    ).toBeOnTheScreen()
  })

  it("opens its order before a company is selected", async () => {
    const { services } = await renderCompanyPicker()

    await pressNotification(services, target)

    expect(await screen.findByRole("heading", ORDER_HEADING)).toBeOnTheScreen()
  })

  it("opens its order from a cold start", async () => {
    const { api, services, closeApp } = await renderCompanyPicker()
    await closeApp()
    services.notifications.setPressHandler.mockImplementation((handler) =>
      handler(target)
    )

    await renderApp({ api, services })

    expect(await screen.findByRole("heading", ORDER_HEADING)).toBeOnTheScreen()
  })

  it("opens one screen when it is reported twice", async () => {
    const { services } = await renderApp({
      role: "restaurant",
      api: createOrderApi(),
    })

    await pressNotification(services, target)
    await pressNotification(services, target)
    await pressHardwareBack()

    expect(screen.getByRole("heading", { name: "Fila" })).toBeOnTheScreen()
  })

  it("is ignored when its company is not the user's", async () => {
    const { services } = await renderApp({ role: "restaurant" })

    await pressNotification(services, {
      ...target,
      companyId: ids.otherCompany,
    })

    expect(screen.getByRole("heading", { name: "Fila" })).toBeOnTheScreen()
  })
})

describe("the notices", () => {
  it("explain the permission to a restaurant before it is requested", async () => {
    const services = createFakeServices()
    services.notifications.getStatus.mockResolvedValue("undetermined")
    await renderApp({ role: "restaurant", services })
    expect(services.notifications.requestPermission).not.toHaveBeenCalled()

    await pressButton(/Ative as notificações para saber de cada pedido/)

    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1)
  })

  it("offer the permission to a supervisor once an order is sent", async () => {
    const { api, services } = await renderApp({ role: "supervisor" })
    services.notifications.getStatus.mockResolvedValue("undetermined")
    api.onPost("/orders").reply(201, buildOrder())
    await pressControl("checkbox", /Adriana/)
    await pressButton(/Revisar pedido/)
    await pressButton("Enviar pedido")

    await pressButton(/quando o pedido ficar pronto/)

    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1)
  })

  it("open the notification settings after a denial", async () => {
    const services = createFakeServices()
    services.notifications.getStatus.mockResolvedValue("denied")
    await renderApp({ role: "restaurant", services })

    await pressButton(/As notificações estão bloqueadas/)

    expect(services.notifications.openSettings).toHaveBeenCalledTimes(1)
  })

  it("open the battery settings while the app is optimized", async () => {
    const services = createFakeServices()
    services.foregroundService.isBatteryOptimized.mockResolvedValue(true)
    await renderApp({ role: "restaurant", services })

    await pressButton(/economia de bateria/)
    await pressButton("Abrir configurações")

    expect(
      services.foregroundService.openBatterySettings
    ).toHaveBeenCalledTimes(1)
  })

  it("disappear on return from the system settings", async () => {
    const services = createFakeServices()
    services.notifications.getStatus.mockResolvedValue("denied")
    await renderApp({ role: "restaurant", services })
    const notice = await screen.findByText(/As notificações estão bloqueadas/)
    services.notifications.getStatus.mockResolvedValue("granted")

    await returnToForeground()

    expect(notice).not.toBeOnTheScreen()
  })
})

describe("the foreground service", () => {
  it.each([
    ["restaurant", true],
    ["supervisor", false],
  ] as const)("runs for a %s: %s", async (role, expectedIsRunning) => {
    const { services } = await renderApp({ role })

    expect(services.foregroundService.isRunning).toBe(expectedIsRunning)
  })

  it("stops at sign-out", async () => {
    const { services, store } = await renderApp({ role: "restaurant" })

    await act(() => store.dispatch(signOut(ids.user)))
    await advanceTime(100)

    expect(services.foregroundService.isRunning).toBe(false)
  })

  it("stays paused from Profile after a restart", async () => {
    const { services, closeApp } = await renderApp({ role: "restaurant" })
    await pressButton("Perfil")

    await pressControl("checkbox", SERVICE_SETTING)
    await closeApp()
    await renderApp({ services })

    expect(services.foregroundService.isRunning).toBe(false)
  })

  it("resumes from the Queue's notice", async () => {
    const { services } = await renderApp({ role: "restaurant" })
    await pressButton("Perfil")
    await pressControl("checkbox", SERVICE_SETTING)
    await pressHardwareBack()

    await pressButton(/Toque para retomar/)

    expect(services.foregroundService.isRunning).toBe(true)
  })

  it("starts in the foreground after a refusal in the background", async () => {
    const services = createFakeServices()
    jest.spyOn(console, "warn").mockImplementationOnce(() => {})
    jest
      .spyOn(services.foregroundService, "startService")
      .mockRejectedValueOnce(
        new Error("ForegroundServiceStartNotAllowedException")
      )
    await renderApp({ role: "restaurant", services })
    expect(services.foregroundService.isRunning).toBe(false)

    await returnToForeground()

    expect(services.foregroundService.isRunning).toBe(true)
  })
})
