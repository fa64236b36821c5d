import { expect, it, onTestFinished } from "vitest"

import { buildServer } from "../../buildServer"
import { context } from "../../testing/testServer"

/** Returns a function that calls a sign-in route through a proxy at 10.0.0.1. */
async function createProxiedClient(trustedProxies?: string[]) {
  const config = { ...context.config, trustedProxies }
  const server = await buildServer({ ...context, config })
  onTestFinished(() => server.close())

  return async function sendRequests(forwardedFor: string, requestCount = 1) {
    const responses = await Promise.all(
      Array.from({ length: requestCount }, () =>
        server.inject({
          method: "POST",
          url: "/api/auth/code",
          remoteAddress: "10.0.0.1",
          headers: { "x-forwarded-for": forwardedFor },
          body: { email: "invalid" },
        })
      )
    )
    return responses.map((response) => response.statusCode)
  }
}

it("limits a client address to 120 sign-in requests a minute", async () => {
  const sendRequests = await createProxiedClient(["10.0.0.0/8"])

  expect(await sendRequests("203.0.113.1", 120)).not.toContain(429)
  expect(await sendRequests("203.0.113.1")).toEqual([429])
})

it("limits each client of a trusted proxy separately", async () => {
  const sendRequests = await createProxiedClient(["10.0.0.0/8"])
  await sendRequests("203.0.113.1", 120)

  expect(await sendRequests("203.0.113.2")).toEqual([422])
})

it("ignores an address that the client prepends to X-Forwarded-For", async () => {
  const sendRequests = await createProxiedClient(["10.0.0.0/8"])
  await sendRequests("203.0.113.1", 120)

  expect(await sendRequests("203.0.113.2, 203.0.113.1")).toEqual([429])
})

it("ignores X-Forwarded-For without TRUSTED_PROXIES", async () => {
  const sendRequests = await createProxiedClient()
  await sendRequests("203.0.113.1", 120)

  expect(await sendRequests("203.0.113.2")).toEqual([429])
})
