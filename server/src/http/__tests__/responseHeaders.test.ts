import { gunzipSync } from "node:zlib"

import { expect, it } from "vitest"

import { createTestCompany } from "../../testing/fixtures"
import { server } from "../../testing/testServer"

it.each(["/api/health", "/api/orders", "/api/unknown-route"])(
  "sends the security headers for %s",
  async (url) => {
    const response = await server.inject(url)

    expect(response.headers).toMatchObject({
      "content-security-policy": expect.stringContaining("default-src 'self';"),
      "strict-transport-security": "max-age=31536000",
      "x-content-type-options": "nosniff",
      "x-frame-options": "DENY",
      "referrer-policy": "no-referrer",
    })
  }
)

it.each([
  "/employees",
  "/reports/export?format=csv&startDate=2027-01-08&endDate=2027-01-08",
])("forbids caching of %s", async (path) => {
  const { admin } = await createTestCompany()

  const response = await admin.get(path)

  expect(response.headers["cache-control"]).toBe("no-store")
})

it("compresses a list for a client that accepts gzip", async () => {
  const { admin } = await createTestCompany()

  const response = await server.inject({
    url: "/api/employees",
    headers: {
      authorization: `Bearer ${admin.token}`,
      "accept-encoding": "gzip",
    },
  })

  expect(response.headers["content-encoding"]).toBe("gzip")
  expect(gunzipSync(response.rawPayload).toString()).toContain("Edivaldo Nunes")
})
