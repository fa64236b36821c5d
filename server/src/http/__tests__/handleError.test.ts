import { expect, it } from "vitest"

import { createTestCompany } from "../../testing/fixtures"
import { server } from "../../testing/testServer"

function postBody(body: string, contentType = "application/json") {
  const headers = { "content-type": contentType }
  return server.inject({ method: "POST", url: "/api/auth/code", headers, body })
}

it.each([
  ["truncated JSON", '{"email":', "application/json"],
  ["an unsupported content type", "<email/>", "application/xml"],
])("returns 422 for %s", async (_description, body, contentType) => {
  const response = await postBody(body, contentType)

  expect(response.statusCode).toBe(422)
  expect(response.json().message).toBe(
    "Não foi possível ler os dados enviados."
  )
})

it("returns 413 and names the limit for an oversized body", async () => {
  const response = await postBody(
    JSON.stringify({ email: "a".repeat(2_000_000) })
  )

  expect(response.statusCode).toBe(413)
  expect(response.json().message).toBe(
    "Os dados enviados passam do limite de 1 MB."
  )
})

it("names an invalid field in Portuguese", async () => {
  const { supervisor } = await createTestCompany()

  const response = await supervisor.get("/orders?status=lost")

  expect(response.statusCode).toBe(422)
  expect(response.json().message).toBe(
    "O campo “status” está ausente ou é inválido."
  )
})

it.each(["/orders/not-an-id", "/unknown-route"])(
  "returns 404 for %s",
  async (path) => {
    const { supervisor } = await createTestCompany()

    const response = await supervisor.get(path)

    expect(response.statusCode).toBe(404)
    expect(response.json().code).toBe("not_found")
  }
)
