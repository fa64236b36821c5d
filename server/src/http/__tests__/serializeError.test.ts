import { sql } from "kysely"
import { expect, it } from "vitest"

import { db } from "../../testing/testServer"
import { serializeError } from "../serializeError"

it.each([
  ["23502", sql`INSERT INTO employees (full_name) VALUES (${"Edivaldo"})`],
  ["22P02", sql`SELECT ${"Edivaldo"}::uuid`],
  ["22P02", sql`SELECT ${'{"fullName": Edivaldo}'}::json`],
])(
  "keeps the code %s of a PostgreSQL error and none of its values",
  async (code, query) => {
    const error = await query.execute(db).catch((cause: unknown) => cause)

    const serialized = serializeError(new Error("Failed", { cause: error }))

    expect(serialized.cause?.code).toBe(code)
    expect(JSON.stringify(serialized)).not.toContain("Edivaldo")
  }
)

it("removes the query string of a URL in the message", () => {
  const error = new Error('Reply was already sent in "/media/1?signature=a1"')

  expect(serializeError(error).message).toBe(
    'Reply was already sent in "/media/1"'
  )
})

it("keeps the stack frames", () => {
  expect(serializeError(new Error("Failed")).stack).toContain(
    "serializeError.test.ts"
  )
})

it("lists the errors of an AggregateError", () => {
  const error = new AggregateError([new Error("550 Mailbox unavailable")])

  expect(serializeError(error).errors).toMatchObject([
    { message: "550 Mailbox unavailable" },
  ])
})
