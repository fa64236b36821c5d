import { sql } from "kysely"
import { expect, onTestFinished } from "vitest"

import { createImage } from "../../server/src/testing/images"
import { callApi, requestCode } from "../support/api"
import type { Backend } from "../support/startBackend"
import { it, postOrder } from "./fixtures"

/** Returns the whole output, once it has the entry of a request to `route`. */
async function readLogAfter({ outputLines }: Backend, route: string) {
  await expect.poll(() => outputLines.join()).toContain(`"route":"${route}"`)
  return outputLines.join("\n")
}

it("logs no sign-in code or session token", async ({ backend, company }) => {
  const { email } = company.supervisor
  await requestCode(backend, email)
  const code = backend.smtp.getLastCode(email)
  const response = await callApi(
    backend,
    company.supervisor,
    "POST",
    "/auth/verify",
    { email, code }
  )
  const { token } = await response.json()

  await callApi(backend, { token }, "GET", "/auth/session")

  const log = await readLogAfter(backend, "/api/auth/session")
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`))
  expect(log).not.toContain(token)
})

it("logs no signature of a photo URL", async ({ backend, company }) => {
  const content = await createImage().jpeg().toBuffer()
  const body = new FormData()
  body.append("file", new Blob([new Uint8Array(content)]))
  const upload = await fetch(`${backend.origin}/api/media`, {
    method: "POST",
    headers: { authorization: `Bearer ${company.supervisor.token}` },
    body,
  })
  const url = new URL((await upload.json()).url, backend.origin)

  await (await fetch(url)).arrayBuffer()

  expect(await readLogAfter(backend, "/api/media/:id")).not.toContain(
    url.searchParams.get("signature")
  )
})

it("logs no searched name", async ({ backend, company }) => {
  await callApi(backend, company.admin, "GET", "/employees?searchText=Edivaldo")

  expect(await readLogAfter(backend, "/api/employees")).not.toContain(
    "Edivaldo"
  )
})

it("logs a PostgreSQL error without the refused row", async ({
  backend,
  company,
}) => {
  await sql`
    ALTER TABLE order_people ADD CONSTRAINT injected_fault
    CHECK (name_snapshot NOT LIKE 'Edivaldo%') NOT VALID
  `.execute(backend.db)
  onTestFinished(async () => {
    await sql`ALTER TABLE order_people DROP CONSTRAINT injected_fault`.execute(
      backend.db
    )
  })

  await postOrder(backend, company)

  const log = await readLogAfter(backend, "/api/orders")
  expect(log).toContain("injected_fault")
  expect(log).not.toContain("Edivaldo")
})
