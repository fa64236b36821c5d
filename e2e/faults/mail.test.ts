import { once } from "node:events"
import net, { type AddressInfo } from "node:net"

import { expect, onTestFinished } from "vitest"

import { requestCode } from "../support/api"
import type { Backend } from "../support/startBackend"
import { it, startAdditionalProcess } from "./fixtures"

const CODE_REQUEST_LIMIT = 3

/** Starts a process whose SMTP server is down, or accepts and never answers. */
async function startProcessWithoutMail(backend: Backend, state: string) {
  const smtpServer = net.createServer((socket) => socket.resume())
  await once(smtpServer.listen(0, "127.0.0.1"), "listening")
  const { port } = smtpServer.address() as AddressInfo
  onTestFinished(() => void smtpServer.close())

  const server = await startAdditionalProcess(backend, {
    SMTP_URL: `smtp://127.0.0.1:${port}`,
  })
  if (state === "down") {
    smtpServer.close()
  }
  return server
}

it.for(["down", "unresponsive"])(
  "explains the failure before the app's timeout when SMTP is %s",
  async (state, { backend, company }) => {
    const server = await startProcessWithoutMail(backend, state)

    const response = await requestCode(server, company.supervisor.email)

    expect(response.status).toBe(503)
    expect((await response.json()).message).toBe(
      "Não foi possível enviar o e-mail com o código. Tente novamente."
    )
  }
)

it.for(["down", "unresponsive"])(
  "does not count code requests towards the limit while SMTP is %s",
  async (state, { backend, company }) => {
    const { email } = company.supervisor
    const server = await startProcessWithoutMail(backend, state)
    await Promise.all(
      Array.from({ length: CODE_REQUEST_LIMIT }, () =>
        requestCode(server, email)
      )
    )

    const response = await requestCode(backend, email)

    expect(response.status).toBe(204)
  }
)
