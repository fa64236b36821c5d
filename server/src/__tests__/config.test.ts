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

it("treats an empty variable as unset", () => {
  const config = parseConfig({ ...environment, PORT: "", PUBLIC_URL: "" })

  expect(config).toMatchObject({ port: 3000, publicUrl: undefined })
})

it("reads TRUSTED_PROXIES as a list", () => {
  const config = parseConfig({
    ...environment,
    TRUSTED_PROXIES: "127.0.0.1, ::1,10.0.0.0/8",
  })

  expect(config.trustedProxies).toEqual(["127.0.0.1", "::1", "10.0.0.0/8"])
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
  ["PUBLIC_URL", "matula.example"],
  ["TRUSTED_PROXIES", "true"],
  ["TRUSTED_PROXIES", "0.0.0.0/0"],
])("names %s when it is %s", (name, value) => {
  expect(() => parseConfig({ ...environment, [name]: value })).toThrow(
    `${name} must`
  )
})
