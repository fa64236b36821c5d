import { expect, it } from "vitest"

import { parseConfig } from "../config"

const environment = {
  DATABASE_URL: "postgres://matula@localhost/matula",
  SMTP_URL: "smtp://127.0.0.1:2525",
  MAIL_FROM: "Matula <matula@matula.example>",
  SECRET_KEY: "k".repeat(32),
}

it("listens on 127.0.0.1:3000 by default", () => {
  expect(parseConfig(environment)).toMatchObject({
    host: "127.0.0.1",
    port: 3000,
  })
})

it.each(Object.keys(environment))("names %s when it is missing", (name) => {
  expect(() => parseConfig({ ...environment, [name]: undefined })).toThrow(name)
})

it.each([
  ["DATABASE_URL", "mysql://localhost/matula"],
  ["SMTP_URL", "localhost:25"],
  ["MAIL_FROM", "Matula"],
  ["SECRET_KEY", "k".repeat(31)],
  ["PORT", "http"],
])("names %s when it is %s", (name, value) => {
  expect(() => parseConfig({ ...environment, [name]: value })).toThrow(
    `${name} must`
  )
})
